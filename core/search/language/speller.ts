import { append, memoize, MOST_KEPT } from '@/core/search/collections';
import { stem } from '@/core/search/language/stem';
import { TYPOS } from '@/core/search/weights';

/** By their length and their first letters, and again by their length and their last two. One typo changes only one. */
type ByEnds = Map<string, string[]>;

/** The words that are known to exist. */
export interface Speller {
  words: Set<string>;
  bySound: Map<string, string[]>;
  byRoot: Map<string, string[]>;
  spellings: ByEnds;
  sounds: ByEnds;
}

/** Spellings that sound alike in Portugal, where unstressed "o" is "u" and "e" is "i" or nothing. In this order. */
const SOUNDS: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/[cs]h/g, 'x'],
  [/(?<![ln])h/g, ''],
  [/y/g, 'i'],
  [/[sx]?c(?=[ei]|ao$)|z/g, 's'],
  [/g(?=[ei])/g, 'j'],
  [/qu(?=[ei])|[qk]/g, 'c'],
  [/am$/, 'ao'],
  [/m(?![aeiou])/g, 'n'],
  [/l(?=[^aeiouh])/g, 'u'],
  [/ou|[ow]/g, 'u'],
  [/(?<=[^aeiu])e$/, ''],
  [/e/g, 'i'],
  [/(.)\1+/g, '$1'],
];

export const soundOf = memoize((key) => SOUNDS.reduce((sound, rule) => sound.replace(...rule), key), MOST_KEPT);

const ROOT_LENGTH = 5;
const rootOf = (key: string): string => key.slice(0, ROOT_LENGTH);

const endsOf = (word: string, length = word.length): string[] => [
  word.slice(0, length > 4 ? 2 : 1) + length,
  length + word.slice(-2),
];

export function buildSpeller(vocabulary: Iterable<string>): Speller {
  const speller: Speller = {
    words: new Set(vocabulary),
    bySound: new Map(),
    byRoot: new Map(),
    spellings: new Map(),
    sounds: new Map(),
  };
  for (const word of speller.words) {
    const sound = soundOf(word);
    append(speller.bySound, sound, word);
    append(speller.byRoot, rootOf(word), word);
    for (const end of endsOf(word)) append(speller.spellings, end, word);
    for (const end of endsOf(sound)) append(speller.sounds, end, sound);
  }
  return speller;
}

/** Beyond this, two words share a sound only because the rules are rough. */
const MOST_LETTERS_APART = 2;
/** In a word this short the first vowel is stressed, and so heard as it is: "mula" is not "mola". */
const STRESSED_VOWEL = /^(?=.{1,4}$)[^aeiou]*([aeiou])/;

export function soundAlikes({ bySound }: Speller, key: string): string[] {
  const alike = bySound.get(soundOf(key)) ?? [];
  const hasVowel = (word: string): boolean => word.includes(STRESSED_VOWEL.exec(key)?.[1] ?? '');
  return alike.filter(
    (word) => word !== key && hasVowel(word) && Math.abs(word.length - key.length) <= MOST_LETTERS_APART,
  );
}

/** The words that begin as this one does: "nutritivo" and "nutrição". */
export function relatives({ byRoot }: Speller, key: string): string[] {
  return (byRoot.get(rootOf(key)) ?? []).filter((word) => word !== key);
}

/** Whether one letter more, less or other is all that parts two words. */
export function differsByALetter(a: string, b: string): boolean {
  let start = 0;
  let end = 0;
  const shortest = Math.min(a.length, b.length);
  while (start < shortest && a[start] === b[start]) start++;
  while (start + end < shortest && a[a.length - 1 - end] === b[b.length - 1 - end]) end++;
  return start + end + 1 >= Math.max(a.length, b.length);
}

const KEYBOARD = 'qwertyuiop asdfghjkl zxcvbnm';
/** One vowel for another, and one hissing letter for another. */
const CONFUSED = /^(?:[aeiou]+|[csxz]+)$/;

const areKeysNear = (a: string, b = '.'): boolean => a === b || KEYBOARD.includes(a + b) || KEYBOARD.includes(b + a);

/** Whether one typo makes `typed` of `word`: a letter missed, two swapped, one too many, or a wrong one. */
function isTypoOf(typed: string, word: string): boolean {
  const { length } = typed;
  let at = 0;
  while (at < length && at < word.length && typed.charCodeAt(at) === word.charCodeAt(at)) at++;
  if (length < word.length) return word.endsWith(typed.slice(at));

  const here = typed.charAt(at);
  const meant = word.charAt(at);
  if (length === word.length && typed[at + 1] === meant && here === word[at + 1])
    return word.endsWith(typed.slice(at + 2));
  if (length < TYPOS.nearLetter || !word.endsWith(typed.slice(at + 1))) return false;
  return length > word.length
    ? areKeysNear(here, typed[at - 1]) || areKeysNear(here, typed[at + 1]) || (at > 0 && length >= TYPOS.anyAdded)
    : areKeysNear(here, meant) || CONFUSED.test(here + meant) || (at > 0 && length >= TYPOS.anyWrong);
}

/** The words that are one typo away from `typed`. */
function undoTypos(byEnds: ByEnds, typed: string): string[] {
  const words: string[] = [];
  if (typed.length < TYPOS.missedOrSwapped) return words;
  for (const length of [typed.length + 1, typed.length, typed.length - 1]) {
    for (const end of endsOf(typed, length)) {
      for (const word of byEnds.get(end) ?? []) if (isTypoOf(typed, word)) words.push(word);
    }
  }
  return words;
}

/** Faults that folding and stemming hide: "assúcar", "vaçoura", "fritaz", "cereias", "limoe", "ovso". */
function undoStemming(key: string): string[] {
  const plurals = [`${key}s`, key.replace(/s(.)$/, '$1s'), key.replace(/z$/, 's'), key.replace(/i([aeo])$/, '$1is')];
  return [key.replace('ss', 'c'), key.replace(/\Bc(?=[aou])/, 'ss'), ...plurals.map(stem)];
}

/** The known words that `key` may stand for and that `isLikely` accepts: those one fault away, or else two. */
export function corrections(speller: Speller, key: string, isLikely: (word: string) => boolean): string[] {
  const accepts = (word: string): boolean => word !== key && speller.words.has(word) && isLikely(word);

  const retyped = undoTypos(speller.spellings, key);
  const guesses = [...soundAlikes(speller, key), ...undoStemming(key), ...retyped];
  const near = guesses.filter(accepts);
  const sound = soundOf(key);
  if (near.length > 0 || sound.length < TYPOS.twoFaults) return near;
  return undoTypos(speller.sounds, sound)
    .flatMap((other) => speller.bySound.get(other) ?? [])
    .filter(accepts);
}
