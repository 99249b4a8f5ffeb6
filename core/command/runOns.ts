import { joinPhrases, nounPhrases } from '@/core/command/grammar/chunks';
import { textOf, type Tag, type Words } from '@/core/command/grammar/tags';
import { MAX_TERM_LENGTH } from '@/core/command/term';

/** How full a term may be before a noun phrase that opens so begins the next. The surer the place, the sooner. */
const FULL_BEFORE: Partial<Record<Tag, number>> = { number: 0.5, article: 0.5, and: 0.7 };
const TERM_SIZED = new RegExp(`\\S.{0,${MAX_TERM_LENGTH - 1}}(?= |$)|\\S{${MAX_TERM_LENGTH}}`, 'g');

/** The words as texts that each fit a term. A longer run-on is cut where a product most likely begins. */
export function cutToLength(words: Words): string[] {
  const whole = textOf(words);
  if (whole.length <= MAX_TERM_LENGTH) return [whole];

  const pieces: Words[][] = [];
  let length = Infinity;
  for (const phrase of nounPhrases(words)) {
    const added = textOf(phrase).length + 1;
    const isFull = length + added > MAX_TERM_LENGTH * (FULL_BEFORE[phrase[0]?.tag ?? 'noun'] ?? 1);
    if (isFull) pieces.push([]);
    pieces.at(-1)?.push(phrase);
    length = added + (isFull ? 0 : length);
  }
  return pieces.flatMap((phrases) => textOf(joinPhrases(phrases)).match(TERM_SIZED) ?? []);
}
