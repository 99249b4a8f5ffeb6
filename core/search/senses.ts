import { ensure } from './collections';
import type { Markers, Role } from './entry';
import { membersOf } from './families';
import { COMPOUNDS } from './lexicon/compounds';
import { otherGender } from './stem';
import { keysOf, setOf } from './words';

const MARKERS = new Map<string, Markers>();

function readSense(written: string): { key: string; countsAsExtra: boolean }[] {
  return written
    .split('|')
    .map((word) => ({ key: keysOf(word).join(''), countsAsExtra: word.trim().startsWith('com ') }));
}

function addSense(markers: Markers, words: ReturnType<typeof readSense>): void {
  const sense = 2 * Math.max(0, ...[...markers.values()].map((marker) => marker.sense)) || 1;
  for (const { key, countsAsExtra } of words) {
    for (const form of [key, otherGender(key)]) markers.set(form, { sense, countsAsExtra });
  }
}

for (const [nouns, written] of Object.entries(COMPOUNDS)) {
  const senses = written.split(',').map(readSense);
  for (const noun of [...setOf(nouns)].flatMap((named) => [named, ...membersOf(named)])) {
    const markers = ensure(MARKERS, noun, (): Markers => new Map());
    for (const sense of senses) addSense(markers, sense);
  }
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
