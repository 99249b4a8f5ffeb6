// A recogniser rewrites words that it has already reported: "dois quilos" becomes "2 kg", and "do dote" becomes "Dodot".
import { NUMBER_IN_WORDS, valueOf } from '@/core/command/numbers';
import { fold } from '@/core/text';

/** The Dice coefficient from which two spellings are the same words, and that from which they may be. */
const SAME = 0.9;
const SIMILAR = 0.5;
/** How many words a fresh transcript has when it is first reported. */
const MOST_FRESH = 2;
/** How many words a rewriting may add or remove: "cento e vinte e cinco" is "125". */
const MOST_SHIFT = 4;
/** So many last letters show where a text ends. */
const ENDING = 8;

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

const pairsIn = (text: string): string[] => [...text].map((letter, at) => (text[at - 1] ?? ' ') + letter);

/** How many pairs of letters one spelling has and the other lacks. */
function difference(first: string, second: string): number {
  const surplus = new Map<string, number>();
  for (const pair of pairsIn(first)) surplus.set(pair, (surplus.get(pair) ?? 0) + 1);
  for (const pair of pairsIn(second)) surplus.set(pair, (surplus.get(pair) ?? 0) - 1);
  return [...surplus.values()].reduce((sum, count) => sum + Math.abs(count), 0);
}

/** How many words of `later` stand for `earlier`: as many as before, unless another end fits twice as well. */
function lengthOf(earlier: readonly string[], later: readonly string[]): number {
  const changedAt = earlier.findIndex((word, at) => word !== later[at]);
  if (changedAt < 0) return earlier.length;
  const endOf = (words: readonly string[]): string => spellingOf(words.slice(changedAt)).slice(-ENDING);
  const misfit = (length: number): number => difference(endOf(earlier), endOf(later.slice(0, length)));

  let best = earlier.length;
  for (let shift = 1; shift <= MOST_SHIFT && misfit(best) > 0; shift++) {
    for (const length of [Math.max(changedAt, earlier.length - shift), earlier.length + shift]) {
      if (misfit(length) <= misfit(best) / 2) best = length;
    }
  }
  return best;
}

/** The words that a transcript has gained since it read `earlier`. */
export function wordsAfter(earlier: readonly string[], later: readonly string[]): string[] {
  return later.slice(lengthOf(earlier, later));
}

/** Whether `later` is `earlier` rewritten or grown. One that is too long to be a fresh start needs less proof. */
export function continues(earlier: readonly string[], later: readonly string[]): boolean {
  const [before, after] = [spellingOf(earlier), spellingOf(later.slice(0, lengthOf(earlier, later)))];
  const likeness = 1 - difference(before, after) / (before.length + after.length);
  return likeness >= (later.length > Math.min(earlier.length, MOST_FRESH) ? SIMILAR : SAME);
}

/** Whether `later` is `earlier` word for word, and then some more. */
export function outgrows(earlier: readonly string[], later: readonly string[]): boolean {
  return later.length > earlier.length && spellingOf(later.slice(0, earlier.length)) === spellingOf(earlier);
}
