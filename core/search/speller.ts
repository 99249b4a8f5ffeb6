import { groupBy } from './collections';
import { stem } from './stem';

/** The words that are known to exist. */
export interface Speller {
  words: Set<string>;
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
const rootOf = (key: string): string => (key.includes(' ') ? key : key.slice(0, ROOT_LENGTH));

export function buildSpeller(vocabulary: Iterable<string>): Speller {
  const words = new Set(vocabulary);
  return { words, bySound: groupBy(words, soundOf), byRoot: groupBy(words, rootOf) };
}

export function soundAlikes({ bySound }: Speller, key: string): string[] {
  return (bySound.get(soundOf(key)) ?? []).filter((word) => word !== key);
}

/** The words that begin as this one does: "nutritivo" and "nutrição". */
export function relatives({ byRoot }: Speller, key: string): string[] {
  return (byRoot.get(rootOf(key)) ?? []).filter((word) => word !== key);
}

const LETTERS = [...'abcdefghijlmnopqrstuvxz'];
const KEYBOARD = 'qwertyuiop asdfghjkl zxcvbnm';
/** One vowel for another, and "s" for a "ç" that has lost its cedilla. */
const CONFUSED = /^(?:[aeiou]+|[scz]+)$/;

/** Shorter words are a slip away from too many others. */
const SHORTEST_CORRECTED = 4;
/** A wrong or added letter must be a likely one in a word as short as this. In a long word it may be any. */
const SHORT_WORD = 5;
const LONG_WORD = 8;
const MOST_LETTERS_APART = 2;

const areKeysNear = (a: string, b = ' '): boolean =>
  a === b || (b !== ' ' && [a + b, b + a].some((pair) => KEYBOARD.includes(pair)));

/** What `typed` would be but for one slip: a letter missed, two swapped, one too many, or a wrong one. */
function undoSlips(typed: string): string[] {
  const words: string[] = [];
  for (let place = 0; place <= typed.length; place++) {
    const [before, here, after] = [typed.slice(0, place), typed.charAt(place), typed.slice(place + 1)];
    for (const letter of LETTERS) words.push(before + letter + here + after);
    words.push(before + after.charAt(0) + here + after.slice(1));
    if (!here || typed.length < SHORT_WORD) continue;

    const isAnyLikely = typed.length >= LONG_WORD && place > 0;
    if (isAnyLikely || areKeysNear(here, typed[place - 1]) || areKeysNear(here, after[0])) words.push(before + after);
    for (const letter of LETTERS) {
      if (isAnyLikely || areKeysNear(here, letter) || CONFUSED.test(here + letter)) words.push(before + letter + after);
    }
  }
  return words;
}

/** "cenourinha" is "cenoura", and "cafezinho" is "café". */
function undoDiminutive(key: string): string[] {
  const [, root, ending] = /^(.{3,}?)z?inh([oa])$/.exec(key) ?? [];
  return root ? [root + ending, root, `${root}e`] : [];
}

/** The known words that an unknown one may stand for. The likeliest kind of fault that gives any decides. */
export function corrections({ words, bySound }: Speller, key: string, isLikely: (word: string) => boolean): string[] {
  const sound = soundOf(key);
  const guesses = [
    () => bySound.get(sound) ?? [],
    () => [key.replace('ss', 'c'), stem(key.replace(/z$/, 's')), ...undoDiminutive(key)],
    () =>
      key.length < SHORTEST_CORRECTED ? [] : undoSlips(key).map((word) => (word.endsWith('s') ? stem(word) : word)),
    () => (sound.length < LONG_WORD - 1 ? [] : undoSlips(sound).flatMap((near) => bySound.get(near) ?? [])),
  ];
  for (const guess of guesses) {
    const found = guess().filter(
      (word) =>
        word !== key && words.has(word) && Math.abs(word.length - key.length) <= MOST_LETTERS_APART && isLikely(word),
    );
    if (found.length > 0) return [...new Set(found)];
  }
  return [];
}
