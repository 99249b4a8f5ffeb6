import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { CODE_DIGITS } from '@/core/account';
import { type Reason } from '@/core/refusal';
import { useLink } from '@/src/hooks/useAccount';
import { useCountdown } from '@/src/hooks/useCountdown';
import { useLanguage } from '@/src/hooks/useLanguage';
import type { Task } from '@/src/hooks/useTask';
import { diagnose } from '@/src/logger';
import { goTo } from '@/src/navigation/navigator';
import { signIn } from '@/src/services/account';
import { call } from '@/src/services/backend';
import { useSessionStore } from '@/src/stores/session';

interface SignInForm {
  email: string;
  setEmail: (email: string) => void;
  code: string;
  setCode: (code: string) => void;
  hasExpired: boolean;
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
  else useSessionStore.setState({ isGuest: true });
}

export function useSignIn(): SignInForm {
  const language = useLanguage();
  const link = useLink();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [secondsLeft, startCountdown] = useCountdown();

  const confirmation = useMutation({ mutationKey: ['signIn'], mutationFn: signIn, onSuccess: link.attempt });
  const request = useMutation({
    mutationFn: (address: string) => call('requestCode', { email: address, language }),
    onSuccess: ({ resendAfterSeconds }, address) => {
      setSentTo(address);
      setCode('');
      confirmation.reset();
      startCountdown(resendAfterSeconds);
    },
  });
  const isBusy = request.isPending || confirmation.isPending;
  const confirm = (digits: string): void => (isBusy ? undefined : confirmation.mutate({ email, code: digits }));

  return {
    email,
    setEmail,
    code,
    setCode: (typed) => {
      const digits = typed.replace(/\D/g, '').slice(0, CODE_DIGITS);
      setCode(digits);
      if (digits.length === CODE_DIGITS && digits !== code) confirm(digits);
    },
    hasExpired: useSessionStore(({ expired, isGuest }) => expired.length > 0 && !isGuest),
    wantsCode: sentTo === email || code !== '',
    secondsToResend: sentTo === email ? secondsLeft : 0,
    emailProblem: request.error && request.variables === email ? diagnose(request.error) : null,
    codeProblem: confirmation.error && diagnose(confirmation.error),
    send: { run: () => (isBusy ? undefined : request.mutate(email)), busy: request.isPending },
    confirm: { run: () => confirm(code), busy: confirmation.isPending },
    continueAsGuest,
  };
}
