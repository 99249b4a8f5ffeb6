import { PARAPHRASES } from '@/core/command/lexicon/paraphrases';
import { anyOf, entriesOf } from '@/core/command/pattern';
import { fold } from '@/core/text';

const PLAIN = new Map(
  Object.entries(PARAPHRASES).flatMap(([plain, others]) => entriesOf(others).map((other) => [fold(other), plain])),
);
const PARAPHRASE = new RegExp(`(^| )(${anyOf(...Object.values(PARAPHRASES))})(?= |$)`, 'g');

/** The text with the plain wording in place of each paraphrase. */
export function withoutParaphrases(text: string): string {
  if (text.search(PARAPHRASE) < 0) return text;
  return text.replace(PARAPHRASE, (_, space: string, other: string) => space + (PLAIN.get(fold(other)) ?? other));
}
