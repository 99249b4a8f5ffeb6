import { ensure, groupBy } from '@/core/search/collections';
import { ROLES, type Entry, type Role } from '@/core/search/entry';

/** That a product has a word: the product's place in the index, and how it uses the word, packed into one integer. */
export type Posting = number;

/** A usage is a role and, for a detail, whether it is the first and of how many. With this cap it fits in a byte. */
const MOST_DETAILS = 17;
const USAGES = 256;

export const placeOf = (posting: Posting): number => Math.trunc(posting / USAGES);

export function postingOf({ details }: Entry, place: number, key: string, role: Role): Posting {
  const asDetail = details.includes(key) ? 2 * Math.min(details.length, MOST_DETAILS) + Number(details[0] === key) : 0;
  return place * USAGES + asDetail * ROLES.length + ROLES.indexOf(role);
}

/** The places of products that a term cannot tell apart, the most typical first. */
export type Lot = readonly number[];

/** Parts the products of `among` into lots: those of one kind that use each of `words` alike, or lack it alike. */
export type Sorter = (among: readonly (readonly Posting[])[], words: readonly (readonly Posting[])[]) => Lot[];

/**
 * This is what makes search fast. A term is weighed once for each lot, so 500 red wines cost what one does, and the
 * work for each product is a few steps on integers. `kinds` has a number for each place, from 1 to its length.
 */
export function makeSorter(kinds: readonly number[]): Sorter {
  // All zeros between calls. Allocating it for each would cost more than the rest of the search.
  const lotAt = new Int32Array(kinds.length);

  return (among, words) => {
    const places: number[] = [];
    for (const postings of among) {
      for (const posting of postings) {
        const place = placeOf(posting);
        if (!lotAt[place]) places.push(place);
        lotAt[place] = kinds[place] ?? 0;
      }
    }

    let lastLot = kinds.length;
    const newLot = (): number => ++lastLot;
    for (const postings of words) {
      const parts = new Map<number, number>();
      for (const posting of postings) {
        const lot = lotAt[placeOf(posting)];
        if (lot) lotAt[placeOf(posting)] = ensure(parts, lot * USAGES + (posting % USAGES), newLot);
      }
    }

    const lots = groupBy(places, (place) => lotAt[place]);
    for (const place of places) lotAt[place] = 0;
    return [...lots.values()];
  };
}
