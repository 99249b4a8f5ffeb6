import { z } from 'zod';
import { commandSchema, type Command } from '@/core/model';
import { fold } from '@/core/text';
import { createSavedStore } from '@/src/stores/saved';

const RECENT_COMMANDS = 5;

export const useCommandsStore = createSavedStore(
  'commands',
  z.object({
    recent: z.array(commandSchema).default([]),
    /** What version 1.0 queued offline. It is there only until `openQueuedCommands` has made requests of it. */
    queued: z.array(commandSchema).optional(),
  }),
);

export function rememberCommand(command: Command): void {
  useCommandsStore.setState(({ recent }) => {
    // A chip that was tapped stays where it is, ready for another tap.
    if (recent.includes(command)) return {};
    const others = recent.filter(({ raw }) => fold(raw) !== fold(command.raw));
    return { recent: [command, ...others].slice(0, RECENT_COMMANDS) };
  });
}

export function forgetRecentCommands(): void {
  useCommandsStore.setState({ recent: [] });
}
