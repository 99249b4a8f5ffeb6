import { ensure } from './collections';
import { COMPOUNDS } from './lexicon/compounds';
import { membersOf } from './families';
import { otherGender } from './stem';
import { keysOf, setOf } from './words';

/** For each noun, the words that make a compound of it, and the bit of each one's sense. */
const MARKERS = new Map<string, Map<string, number>>();

for (const [nouns, senses] of Object.entries(COMPOUNDS)) {
  for (const sense of senses.split(',')) {
    const words = sense.split('|').flatMap((written) => {
      const key = (written.trim().startsWith('com ') ? 'com ' : '') + keysOf(written).join('');
      return [key, otherGender(key)];
    });
    for (const noun of [...setOf(nouns)].flatMap((named) => [named, ...membersOf(named)])) {
      const markers = ensure(MARKERS, noun, () => new Map<string, number>());
      const bit = 2 * Math.max(0, ...markers.values()) || 1;
      for (const word of words) markers.set(word, bit);
    }
  }
}

/** Which compounds of `noun` these words make, one bit each. What comes after "com" is given as `com ${key}`. */
export function sensesOf(noun: string, words: readonly string[]): number {
  const markers = MARKERS.get(noun);
  return markers ? words.reduce((senses, word) => senses | (markers.get(word) ?? 0), 0) : 0;
}
