import { groupBy } from '@/core/search/collections';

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
  [/h/g, ''],
  [/y/g, 'i'],
  [/c(?=[ei])|z/g, 's'],
  [/qu(?=[ei])|[cq]/g, 'k'],
  [/gu(?=[ei])|d?j/g, 'g'],
  [/[vw]/g, 'u'],
  [/m(?![aeiou])/g, 'n'],
  [/([^aeiou])\1+/g, '$1'],
  // Stemming has already taken the last "s" off some.
  [/se?$/, ''],
];

/** How a Portuguese ear writes the vowels of a foreign word. It also hears a vowel where there is none. */
const HEARD_AS: Record<string, string[]> = {
  '': ['e', 'i'],
  a: ['e', 'ei'],
  e: ['', 'i'],
  i: ['e', 'ai'],
  o: ['a', 'u', 'ou'],
  u: ['a', 'o', 'iu'],
  ai: ['e', 'ei'],
  au: ['o'],
  ea: ['e', 'i'],
  ee: ['i'],
  ei: ['e', 'i', 'ai'],
  ie: ['i'],
  oo: ['o', 'u'],
  ou: ['o', 'u', 'au'],
};

const soundOf = (word: string): string => SOUNDS.reduce((sound, rule) => sound.replace(...rule), word);
/** A foreign "x" is "ks", and a Portuguese one "sh". */
const foreignSoundOf = (word: string): string => soundOf(word.replace(/x/g, 'ks'));
const consonantsOf = (sound: string): string => sound.replace(/[aeiou]/g, '');

/** Each of the `names` is one key, or the keys of a brand with spaces between them. */
export function indexLoanwords(names: Iterable<string>): Loanwords {
  return groupBy(new Set(names), (name) => consonantsOf(foreignSoundOf(name)));
}

/** The foreign words and brands that a Portuguese speaker says as `heard`. */
export function loanwordsLike(loanwords: Loanwords, heard: string): string[] {
  const sound = soundOf(heard);
  const vowels = sound.split(/[^aeiou]/);
  return (loanwords.get(consonantsOf(sound)) ?? []).filter((name) =>
    foreignSoundOf(name)
      .split(/[^aeiou]/)
      .every((written, position) => [written, ...(HEARD_AS[written] ?? [])].includes(vowels[position] ?? '')),
  );
}
