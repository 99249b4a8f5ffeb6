import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { CODE_DIGITS } from '@/core/account';
import { type Reason } from '@/core/refusal';
import { useCountdown } from '@/src/hooks/useCountdown';
import { useLanguage } from '@/src/hooks/useLanguage';
import type { Task } from '@/src/hooks/useTask';
import { diagnose } from '@/src/logger';
import { goTo } from '@/src/navigation/navigator';
import { present } from '@/src/presenter';
import { requestCode, signIn } from '@/src/services/account';
import { resumeDue } from '@/src/services/requests/resume';
import { useSessionStore } from '@/src/stores/session';

interface SignInForm {
  email: string;
  setEmail: (email: string) => void;
  code: string;
  setCode: (code: string) => void;
  digits: number;
  hasExpired: boolean;
  refusedEmail: string | null;
  isMailDelayed: boolean;
  wantsCode: boolean;
  secondsToResend: number;
  emailProblem: Reason | null;
  codeProblem: Reason | null;
  send: Task;
  confirm: Task;
  continueAsGuest: () => void;
}

function continueAsGuest(): void {
  if (useSessionStore.getState().isGuest) goTo('Tabs', { screen: 'Home' });
  useSessionStore.setState({ isGuest: true, refusedEmail: null });
}

async function signInAndResume(email: string, code: string): Promise<void> {
  present(await signIn(email, code));
  void resumeDue().then((outcomes) => outcomes.forEach(present));
}

export function useSignIn(): SignInForm {
  const language = useLanguage();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [lastMail, setLastMail] = useState<{ to: string; digits: number; isDelayed: boolean } | null>(null);
  const mail = lastMail?.to === email ? lastMail : null;
  const digits = mail?.digits ?? CODE_DIGITS;
  const [secondsLeft, startCountdown] = useCountdown();

  const confirmation = useMutation({
    mutationKey: ['signIn'],
    mutationFn: (typed: string) => signInAndResume(email, typed),
  });
  const request = useMutation({
    mutationFn: (address: string) => requestCode(address, language),
    onSuccess: ({ resendAfterSeconds, ...sent }, to) => {
      setLastMail({ to, ...sent });
      setCode('');
      confirmation.reset();
      startCountdown(resendAfterSeconds);
    },
  });
  const isBusy = request.isPending || confirmation.isPending;
  const confirm = (typed: string): void => (isBusy ? undefined : confirmation.mutate(typed));

  return {
    email,
    setEmail,
    code,
    setCode: (text) => {
      const typed = text.replace(/\D/g, '').slice(0, digits);
      setCode(typed);
      if (typed.length === digits && typed !== code) confirm(typed);
    },
    digits,
    hasExpired: useSessionStore(({ expired, isGuest }) => expired.length > 0 && !isGuest),
    refusedEmail: useSessionStore(({ refusedEmail }) => refusedEmail),
    isMailDelayed: mail?.isDelayed ?? false,
    wantsCode: mail !== null || code !== '',
    secondsToResend: mail ? secondsLeft : 0,
    emailProblem: request.error && request.variables === email ? diagnose(request.error) : null,
    codeProblem: confirmation.error && diagnose(confirmation.error),
    send: { run: () => (isBusy ? undefined : request.mutate(email)), busy: request.isPending },
    confirm: { run: () => confirm(code), busy: confirmation.isPending },
    continueAsGuest,
  };
}
