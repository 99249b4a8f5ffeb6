import { groupBy, memoize, MOST_KEPT } from '@/core/search/collections';

/** Foreign words and brands by their consonants, to find them from a Portuguese spelling: "esquipe" for "Skip". */
export type Loanwords = Map<string, string[]>;

/** Letters, pairs and endings that Portuguese words do not have. */
const FOREIGN = /[kwy]|[stp]h|ee|oo|^s[^aeiou]|[^aeioulrszm\d]$/;

export const looksForeign = (key: string): boolean => FOREIGN.test(key) && !/\d/.test(key);

/** One letter for each consonant's sound, in English or in Portuguese spelling. In this order. */
const SOUNDS: [RegExp, string][] = [
  [/ /g, ''],
  [/^[ei](?=s[cklmnpqt])/, ''],
  [/[st]?ch|sh/g, 'x'],
  [/ph/g, 'f'],
  [/(?<![ln])h/g, ''],
  [/y/g, 'i'],
  [/c(?=[ei])|z/g, 's'],
  [/qu(?=[ei])|[cq]/g, 'k'],
  [/gu(?=[ei])|d?j/g, 'g'],
  [/[vw]/g, 'u'],
  [/m(?![aeiou])/g, 'n'],
  [/([^aeiou])\1+/g, '$1'],
  // Stemming has already taken the last "s" off some.
  [/s$/, ''],
];

/** How a Portuguese ear writes the vowels of a foreign word. It also hears an "e" where there is none. */
const HEARD_AS: Record<string, string[]> = {
  '': ['e'],
  a: ['ei'],
  e: [''],
  i: ['ai'],
  ai: ['e', 'ei'],
  au: ['o'],
  ea: ['e', 'i'],
  ee: ['i'],
  ei: ['e', 'i', 'ai'],
  ie: ['i'],
  oo: ['o', 'u'],
  ou: ['o', 'u', 'au'],
};
/** These also turn real words into brands, "esquina" into "Skino". So a name needs many consonants to allow them. */
const LOOSELY_HEARD_AS: Record<string, string[]> = {
  '': ['i'],
  a: ['e'],
  e: ['i'],
  o: ['a', 'u', 'ou'],
  u: ['a', 'iu'],
};
const MANY_CONSONANTS = 5;

const soundOf = memoize((word) => SOUNDS.reduce((sound, rule) => sound.replace(...rule), word), MOST_KEPT);
/** A foreign "x" is "ks", and a Portuguese one "sh". */
const foreignSoundOf = (word: string): string => soundOf(word.replace(/x/g, 'ks'));
const consonantsOf = (sound: string): string => sound.replace(/[aeiou]/g, '');
/** What stands before, between and after the consonants. */
const vowelsOf = (sound: string): string[] => sound.split(/[^aeiou]/);

/** Each of the `names` is one key, or the keys of a brand with spaces between them. */
export function indexLoanwords(names: Iterable<string>): Loanwords {
  return groupBy(new Set(names), (name) => consonantsOf(foreignSoundOf(name)));
}

/** The foreign words and brands that a Portuguese speaker says as `heard`. */
export function loanwordsLike(loanwords: Loanwords, heard: string): string[] {
  const sound = soundOf(heard);
  const consonants = consonantsOf(sound);
  const names = loanwords.get(consonants);
  if (!names) return [];
  const vowels = vowelsOf(sound);
  const tables = consonants.length >= MANY_CONSONANTS ? [HEARD_AS, LOOSELY_HEARD_AS] : [HEARD_AS];
  const isHeard = (written: string, position: number): boolean =>
    written === vowels[position] || tables.some((table) => table[written]?.includes(vowels[position] ?? ''));
  return names.filter((name) => vowelsOf(foreignSoundOf(name)).every(isHeard));
}
