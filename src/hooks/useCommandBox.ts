import { useState } from 'react';
import type { Destination } from '@/core/destination';
import type { Command } from '@/core/model';
import { present } from '@/src/presenter';
import { runCommand } from '@/src/services/command';
import type { CommandOutcome } from '@/src/services/requests/outcomes';
import { usePendingStore } from '@/src/stores/requests';

interface CommandBox {
  text: string;
  setText: (text: string) => void;
  submit: () => void;
  busy: boolean;
}

/** These words became no request, and may be worth correcting. */
const leavesWords = (outcome: CommandOutcome): boolean =>
  outcome.kind === 'failed' || (outcome.kind === 'declined' && !outcome.why.startsWith('pay'));

/** A text box that feeds the command pipeline. */
export function useCommandBox(destination: Destination, initialText = ''): CommandBox {
  const [text, setText] = useState(initialText);

  async function submit(): Promise<void> {
    const command: Command = { raw: text.trim(), source: 'text', createdAt: new Date().toISOString() };
    if (command.raw === '') return;
    setText('');
    const outcome = await runCommand(command, { destination });
    if (!outcome.earlier && leavesWords(outcome)) setText((typed) => [command.raw, typed].filter(Boolean).join('\n'));
    present(outcome);
  }

  return { text, setText, submit: () => void submit(), busy: usePendingStore(({ ids }) => ids.length > 0) };
}
