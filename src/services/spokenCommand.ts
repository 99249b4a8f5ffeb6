import type { Command } from '@/core/model';
import { runCommand as run } from '@/src/services/command';
import type { Destination } from '@/src/types';

export interface CommandOutcome {
  kind: string;
}

export async function runCommand(
  command: Command,
  options: { destination: Destination; alternatives: string[]; isCutShort: boolean },
): Promise<CommandOutcome> {
  const context = { ...options, runRest: async () => false };
  const outcome: object = await run(command, context);
  return { kind: 'shown', ...outcome };
}
