const MOST_OVERHEARD = 3;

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
