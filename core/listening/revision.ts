// A recogniser rewrites words that it has already reported: "dois quilos" becomes "2 kg", and "do dote" becomes "Dodot".
import { NUMBER_IN_WORDS, valueOf } from '@/core/command/numbers';
import { fold } from '@/core/text';

/** The likeness from which two texts are the same words, and that from which they may be. */
const SAME = 0.8;
const SIMILAR = 0.5;
/** How many words a rewriting may add or remove: "cento e vinte e cinco" is "125". */
const MOST_SHIFT = 4;

const NUMBER = new RegExp(String.raw`\b${NUMBER_IN_WORDS}`, 'g');
const SHORT_FORMS: [RegExp, string][] = [
  [/\+/g, 'mais'],
  [/\bquilos?\b/g, 'kg'],
  [/\bgramas?\b/g, 'g'],
  [/\blitros?\b/g, 'l'],
  [/\bmei[ao]\b/g, '1/2'],
];

/** The letters of the words, the same however a recogniser chose to write them. */
export function spellingOf(words: readonly string[]): string {
  const text = fold(words.join(' ')).replace(NUMBER, (numeral) => `${valueOf(numeral)}`);
  return SHORT_FORMS.reduce((short, [form, letters]) => short.replace(form, letters), text).replace(/[^a-z\d]/g, '');
}

const pairsIn = (text: string): string[] => [...text].map((letter, at) => letter + (text[at + 1] ?? ' '));

/** From 0 to 1: the Dice coefficient of the pairs of letters. */
function likeness(first: string, second: string): number {
  const unmatched = new Map<string, number>();
  for (const pair of pairsIn(first)) unmatched.set(pair, (unmatched.get(pair) ?? 0) + 1);
  const shared = pairsIn(second).filter((pair) => {
    const count = unmatched.get(pair) ?? 0;
    unmatched.set(pair, count - 1);
    return count > 0;
  });
  return (2 * shared.length) / (first.length + second.length || 1);
}

/** The start of `later` that is most like `earlier`. Among equals, the one nearest to it in length. */
function closestStart(earlier: readonly string[], later: readonly string[]): { length: number; likeness: number } {
  const spelling = spellingOf(earlier);
  let best = { length: earlier.length, likeness: 0 };
  for (let shift = 0; shift <= MOST_SHIFT && best.likeness < 1; shift++) {
    for (const length of [Math.max(0, earlier.length - shift), earlier.length + shift]) {
      const start = { length, likeness: likeness(spelling, spellingOf(later.slice(0, length))) };
      if (start.likeness > best.likeness) best = start;
    }
  }
  return best;
}

/** The words that a transcript has gained since it read `earlier`. */
export function wordsAfter(earlier: readonly string[], later: readonly string[]): string[] {
  const start = closestStart(earlier, later);
  return later.slice(start.likeness >= SIMILAR ? start.length : earlier.length);
}

/** Whether `later` is `earlier` rewritten or grown. A fresh transcript starts short, so a longer one needs less proof. */
export function continues(earlier: readonly string[], later: readonly string[]): boolean {
  return closestStart(earlier, later).likeness >= (later.length > earlier.length ? SIMILAR : SAME);
}

/** Whether `later` is `earlier` word for word, and then some more. */
export function outgrows(earlier: readonly string[], later: readonly string[]): boolean {
  return later.length > earlier.length && spellingOf(later.slice(0, earlier.length)) === spellingOf(earlier);
}
