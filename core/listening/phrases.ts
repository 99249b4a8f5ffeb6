import { parseCommand, type ParsedCommand } from '@/core/command/parse';
import type { Phrase } from '@/core/listening/transcript';

/** The quiets, from the last new word, that end a phrase, end an unfinished one, and close the microphone. */
export const QUIET_MS = { finished: 1_500, unfinished: 4_000, closing: 8_000 };

export const NO_PHRASE: Phrase = { words: '', alternatives: [] };

/** These are never the rest of another phrase. A bare number may be: "leite e… dois". */
const STANDS_ALONE: ParsedCommand['intent'][] = ['pay', 'done', 'undo', 'remove', 'pick', 'usuals', 'raise-quantity'];

function isCommand(words: string): boolean {
  const parsed = parseCommand(words);
  return parsed.intent === 'add' ? parsed.terms.length > 0 : parsed.intent !== 'other';
}

export function joined(first: Phrase, second: Phrase): Phrase {
  const after = (words: string): string => `${first.words} ${words}`.trim();
  return second.words ? { words: after(second.words), alternatives: second.alternatives.map(after) } : first;
}

/** Whether what follows an unfinished phrase leaves it as it is: "mais um… pagar", but not "mais um… leite". */
export function standApart(unfinished: Phrase, next: Phrase): boolean {
  return isCommand(unfinished.words) && STANDS_ALONE.includes(parseCommand(next.words).intent);
}

/** "leite sem" is not ordinary milk. */
export function breaksOff({ words }: Phrase): boolean {
  return /\s(sem|com|de|d[oa]s?|em|para)$/i.test(words);
}
