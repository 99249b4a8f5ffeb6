import { z } from 'zod';
import { commandSchema, type Command } from '@/core/model';
import { fold } from '@/core/text';
import { createSavedStore } from '@/src/stores/saved';

const RECENT_COMMANDS = 5;

export const useCommandsStore = createSavedStore(
  'commands',
  z.object({ recent: z.array(commandSchema).default([]), queued: z.array(commandSchema).default([]) }),
);

const without = (commands: Command[], { raw }: Command): Command[] =>
  commands.filter((command) => fold(command.raw) !== fold(raw));

export function rememberCommand(command: Command): void {
  useCommandsStore.setState(({ recent }) => ({
    // A chip that was tapped stays where it is, ready for another tap.
    recent: recent.includes(command) ? recent : [command, ...without(recent, command)].slice(0, RECENT_COMMANDS),
  }));
}

export function forgetRecentCommands(): void {
  useCommandsStore.setState({ recent: [] });
}

export function queueCommand(command: Command): void {
  useCommandsStore.setState(({ queued }) => ({ queued: queued.includes(command) ? queued : [...queued, command] }));
}

export function isQueued(command: Command): boolean {
  return useCommandsStore.getState().queued.includes(command);
}

export function unqueueCommand(command: Command): void {
  if (isQueued(command)) useCommandsStore.setState(({ queued }) => ({ queued: queued.filter((c) => c !== command) }));
}
