import { isUnfinished } from '@/core/command/unfinished';

const QUIET_MS = 1_500;
const UNFINISHED_QUIET_MS = 4_000;
/** With no word for so long, the microphone closes. */
export const SILENCE_MS = 8_000;
const MOST_OVERHEARD = 3;

/** How long a quiet ends a phrase of these words. */
export function quietAfter(words: string): number {
  return isUnfinished(words) ? UNFINISHED_QUIET_MS : QUIET_MS;
}

/** The phrases that have run since the microphone opened. */
export interface Conversation {
  hasBegun: boolean;
  overheardInARow: number;
}

export const NEW_CONVERSATION: Conversation = { hasBegun: false, overheardInARow: 0 };

export function afterPhrase({ overheardInARow }: Conversation, wasOverheard: boolean): Conversation {
  return { hasBegun: true, overheardInARow: wasOverheard ? overheardInARow + 1 : 0 };
}

/** The first phrase follows the tap, so it is surely the shopper's. Later ones may be anybody's. */
export function doubtsIn({
  hasBegun,
  overheardInARow,
}: Conversation): Record<'mayBeOverheard' | 'followsTalk', boolean> {
  return { mayBeOverheard: hasBegun, followsTalk: overheardInARow > 0 };
}

export function isOnlyTalk({ overheardInARow }: Conversation): boolean {
  return overheardInARow >= MOST_OVERHEARD;
}
