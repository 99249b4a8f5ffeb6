import { parseCommand } from '@/core/command/parse';
import { termOfText } from '@/core/command/term';
import { CART } from '@/core/destination';
import { waiting } from '@/core/requests/states';
import { rememberCommand, useCommandsStore } from '@/src/stores/commands';
import { editRequests } from '@/src/stores/requests';

/** Migrates the commands that version 1.0 queued offline. A queued "pagar" becomes a chip, which still needs its tap. */
export function openQueuedCommands(): void {
  const { queued } = useCommandsStore.getState();
  if (!queued) return;
  const put = queued.flatMap((command, place) => {
    const parsed = parseCommand(command.raw);
    if (parsed.intent === 'pay') {
      rememberCommand(command);
      return [];
    }
    const terms = parsed.intent === 'add' && parsed.terms.length > 0 ? parsed.terms : [termOfText(command.raw, 1)];
    const origin = { destination: CART, via: command.source, askedAt: Date.parse(command.createdAt) };
    // The same ids each time, should the app close before the queue's removal is saved.
    return terms.map((term, position) => waiting(term, origin, position, `${origin.askedAt}-${place}-${position}`));
  });
  editRequests({ put });
  useCommandsStore.setState({ queued: undefined });
}
