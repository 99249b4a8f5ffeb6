import { onlineManager } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { Command } from '@/core/model';
import type { Section } from '@/core/search/section';
import { useVoice, type Voice } from '@/src/hooks/useVoice';
import { t } from '@/src/i18n';
import { runCommand } from '@/src/services/command';
import { openSettings } from '@/src/services/permissions';
import { isQueued } from '@/src/stores/commands';
import { dismissToast, showToast } from '@/src/stores/toast';
import type { Action, Destination } from '@/src/types';

export interface CommandBox {
  destination: Destination;
  text: string;
  setText: (text: string) => void;
  submit: () => void;
  /** Runs a recent or a queued command. */
  run: (command: Command) => void;
  voice: Voice;
  busy: boolean;
  notice: { message: string; action?: Action } | null;
}

const newCommand = (raw: string, source: Command['source']): Command => ({
  raw: raw.trim(),
  source,
  createdAt: new Date().toISOString(),
});

/** A text box and a microphone that feed the command pipeline. Words that are not acted on end up in the box. */
export function useCommandBox(destination: Destination, replacing?: Section): CommandBox {
  const [text, setText] = useState('');
  const [notice, setNotice] = useState<CommandBox['notice']>(null);
  const [busy, setBusy] = useState(false);
  const isRunning = useRef(false);
  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && setNotice(null)), []);
  const putBack = (words: string): void => setText((typed) => [words, typed].filter(Boolean).join('\n'));

  async function run(command: Command): Promise<string | null> {
    isRunning.current = true;
    setBusy(true);
    dismissToast();
    setNotice(null);
    const outcome = await runCommand(command, { destination, replacing, runRest });
    isRunning.current = false;
    setBusy(false);
    if (outcome.notice) setNotice({ message: outcome.notice });
    if (!isQueued(command)) putBack(outcome.leftover);
    return outcome.leftover === command.raw ? outcome.notice : null;
  }

  /** The shopper is looking at the results and not at this box, so a refusal also gets a toast. */
  async function runRest(rest: string): Promise<boolean> {
    setText((typed) => typed.replace(rest, '').trim());
    const refusal = await run(newCommand(rest, 'text'));
    if (refusal) showToast('problem', refusal);
    return refusal === null;
  }

  const voice = useVoice((heard) => {
    if ('problem' in heard) {
      const settings = { label: t('common.openSettings'), run: () => void openSettings() };
      // iOS calls its recogniser unavailable when it only cannot be reached.
      const problem = heard.problem === 'unavailable' && !onlineManager.isOnline() ? 'network' : heard.problem;
      setNotice({ message: t(`voice.${problem}`), action: problem === 'denied' ? settings : undefined });
    } else if (isRunning.current) putBack(heard.words);
    else {
      // The words put there to be tried again have now been said instead.
      if (replacing) setText('');
      void run(newCommand(heard.words, 'voice'));
    }
  });

  return {
    destination,
    text,
    setText: (typed) => {
      setText(typed);
      setNotice(null);
    },
    submit: () => {
      if (isRunning.current || text.trim() === '') return;
      setText('');
      void run(newCommand(text, 'text'));
    },
    run: (command) => (isRunning.current ? undefined : void run(command)),
    voice,
    busy,
    notice: voice.state === 'listening' ? null : notice,
  };
}
