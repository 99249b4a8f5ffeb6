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
  [/m(?![aeiou])/g, 'n'],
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

const LETTERS = 'abcdefghijlmnopqrstuvxz';
/** Each letter is mistaken for those beside it here: the keyboard's rows, the vowels, and a "ç" without its cedilla. */
const MISTAKEN = 'qwertyuiop asdfghjkl zxcvbnm aeiaoeuauo scz';
const NEIGHBOURS = new Map(
  [...new Set(MISTAKEN)].map((letter) => [
    letter,
    [...MISTAKEN].filter((_, place) => MISTAKEN[place - 1] === letter || MISTAKEN[place + 1] === letter),
  ]),
);

/** Shorter words are a slip away from too many others. */
const SHORTEST_CORRECTED = 4;
const SHORTEST_WITH_A_WRONG_LETTER = 5;
const SHORTEST_WITH_TWO_FAULTS = 7;

/** What `typed` would be but for one slip: a letter missed, two swapped, one too many, or a neighbour of the right one. */
function undoSlips(typed: string): string[] {
  const words: string[] = [];
  for (let place = 0; place <= typed.length; place++) {
    const [before, here, after] = [typed.slice(0, place), typed.charAt(place), typed.slice(place + 1)];
    for (const letter of LETTERS) words.push(before + letter + here + after);
    words.push(before + after.charAt(0) + here + after.slice(1));
    if (typed.length < SHORTEST_WITH_A_WRONG_LETTER) continue;
    words.push(before + after);
    for (const letter of NEIGHBOURS.get(here) ?? []) words.push(before + letter + after);
  }
  return words;
}

/** "cenourinha" is "cenoura", and "cafezinho" is "café". */
function undoDiminutive(key: string): string[] {
  const [, root, ending] = /^(.{3,}?)z?inh([oa])$/.exec(key) ?? [];
  return root ? [root + ending, root, `${root}e`] : [];
}

/** The known words that an unknown one may stand for. The likeliest kind of fault that gives any decides. */
export function corrections({ words, bySound }: Speller, key: string): string[] {
  const sound = soundOf(key);
  const guesses = [
    () => bySound.get(sound) ?? [],
    () => [key.replace('ss', 'c'), ...undoDiminutive(key)],
    () =>
      key.length < SHORTEST_CORRECTED ? [] : undoSlips(key).map((word) => (word.endsWith('s') ? stem(word) : word)),
    () => (sound.length < SHORTEST_WITH_TWO_FAULTS ? [] : undoSlips(sound).flatMap((near) => bySound.get(near) ?? [])),
  ];
  for (const guess of guesses) {
    const found = guess().filter((word) => word !== key && words.has(word));
    if (found.length > 0) return [...new Set(found)];
  }
  return [];
}
