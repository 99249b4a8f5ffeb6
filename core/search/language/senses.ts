import { ensure } from '@/core/search/collections';
import type { Markers, Role } from '@/core/search/document';
import { familyOf, membersOf } from '@/core/search/language/families';
import { otherGender } from '@/core/search/language/stem';
import { keysOf, tokensOf, type Token } from '@/core/search/language/tokens';
import { COMPOUNDS } from '@/core/search/lexicon/compounds';

const MARKERS = new Map<string, Markers>();

/** Gives the noun one more compound, which any of these words makes. */
function addSense(noun: string, words: readonly Token[]): void {
  const markers = ensure(MARKERS, noun, (): Markers => new Map());
  const sense = 2 * Math.max(0, ...[...markers.values()].map((marker) => marker.sense)) || 1;
  for (const { key, connective } of words) {
    // "com legumes" makes a dish of other things, and not of a "legume".
    if (key === noun || key === familyOf(noun)) continue;
    const forms = connective === 'de' ? [key] : [key, otherGender(key)];
    for (const form of forms) markers.set(form, { sense, countsAsExtra: connective === 'com' });
  }
}

for (const [named, senses] of Object.entries(COMPOUNDS)) {
  const nouns = keysOf(named).flatMap((noun) => [noun, ...membersOf(noun)]);
  for (const words of senses.split(',').map(tokensOf)) for (const noun of nouns) addSense(noun, words);
}

export const markersOf = (noun: string): Markers | undefined => MARKERS.get(noun);

/** The compounds that these words make, one bit each. Given their `roles` in a name, "com Coco" is not "de Coco". */
export function sensesOf(markers: Markers | undefined, keys: Iterable<string>, roles?: Map<string, Role>): number {
  if (!markers) return 0;
  let senses = 0;
  for (const key of keys) {
    const marker = markers.get(key);
    if (marker && (marker.countsAsExtra || roles?.get(key) !== 'extra')) senses |= marker.sense;
  }
  return senses;
}
