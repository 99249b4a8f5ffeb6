import { append } from '@/core/search/collections';
import { stem } from '@/core/search/language/stem';
import { TYPOS } from '@/core/search/weights';

/** The words that are known to exist. */
export interface Speller {
  /** Each with its sound. */
  words: Map<string, string>;
  bySound: Map<string, string[]>;
  byRoot: Map<string, string[]>;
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

export function soundOf(key: string): string {
  return SOUNDS.reduce((sound, [spelling, letter]) => sound.replace(spelling, letter), key);
}

const ROOT_LENGTH = 5;
const rootOf = (key: string): string => key.slice(0, ROOT_LENGTH);

export function buildSpeller(vocabulary: Iterable<string>): Speller {
  const speller: Speller = { words: new Map(), bySound: new Map(), byRoot: new Map() };
  for (const word of new Set(vocabulary)) {
    const sound = soundOf(word);
    speller.words.set(word, sound);
    append(speller.bySound, sound, word);
    append(speller.byRoot, rootOf(word), word);
  }
  return speller;
}

/** Beyond this, two words share a sound only because the rules are rough. */
const MOST_LETTERS_APART = 2;
/** In a word this short the first vowel is stressed, and so heard as it is: "mula" is not "mola". */
const STRESSED_VOWEL = /^(?=.{1,4}$)[^aeiou]*([aeiou])/;

export function soundAlikes({ words, bySound }: Speller, key: string): string[] {
  const alike = bySound.get(words.get(key) ?? soundOf(key)) ?? [];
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

const LETTERS = [...'abcdefghijlmnopqrstuvxz'];
const KEYBOARD = 'qwertyuiop asdfghjkl zxcvbnm';
/** One vowel for another, and one hissing letter for another. */
const CONFUSED = /^(?:[aeiou]+|[csxz]+)$/;

const areKeysNear = (a: string, b = '.'): boolean => a === b || KEYBOARD.includes(a + b) || KEYBOARD.includes(b + a);

/** What `typed` would be but for one typo: a letter missed, two swapped, one too many, or a wrong one. */
function undoTypos(typed: string): string[] {
  const { length } = typed;
  const words: string[] = [];
  for (let position = 0; position <= length && length >= TYPOS.missedOrSwapped; position++) {
    const [before, here, after] = [typed.slice(0, position), typed.charAt(position), typed.slice(position + 1)];
    for (const letter of LETTERS) words.push(before + letter + here + after);
    words.push(before + after.charAt(0) + here + after.slice(1));
    if (!here || length < TYPOS.nearLetter) continue;

    const isBesideNear = areKeysNear(here, typed[position - 1]) || areKeysNear(here, after[0]);
    if (isBesideNear || (before && length >= TYPOS.anyAdded)) words.push(before + after);
    for (const letter of LETTERS) {
      const isNear = areKeysNear(here, letter) || CONFUSED.test(here + letter);
      if (isNear || (before && length >= TYPOS.anyWrong)) words.push(before + letter + after);
    }
  }
  return words;
}

/** Faults that folding and stemming hide: "assúcar", "vaçoura", "fritaz", "cereias". */
function undoStemming(key: string): string[] {
  const plurals = [key.replace(/z$/, 's'), key.replace(/i([aeo])$/, '$1is')];
  return [key.replace('ss', 'c'), key.replace(/\Bc(?=[aou])/, 'ss'), ...plurals.map(stem)];
}

/** The known words that `key` may stand for and that `isLikely` accepts: those one fault away, or else two. */
export function corrections(speller: Speller, key: string, isLikely: (word: string) => boolean): string[] {
  const accepts = (word: string): boolean => word !== key && speller.words.has(word) && isLikely(word);

  const retyped = undoTypos(key).map((word) => (word.endsWith('s') ? stem(word) : word));
  const guesses = [...soundAlikes(speller, key), ...undoStemming(key), ...retyped];
  const near = guesses.filter(accepts);
  const sound = soundOf(key);
  if (near.length > 0 || sound.length < TYPOS.twoFaults) return near;
  return undoTypos(sound)
    .flatMap((other) => speller.bySound.get(other) ?? [])
    .filter(accepts);
}
