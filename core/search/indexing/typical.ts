import { ensure, groupBy } from '@/core/search/collections';
import type { Entry } from '@/core/search/entry';
import { keysOf, setOf } from '@/core/search/language/words';
import { ORDINARY_VARIETIES } from '@/core/search/lexicon/ordinary';

/** What a product can share with the others of its noun, and how odd it is when it does not. */
const TRAITS: { of: (entry: Entry) => readonly unknown[]; weight: number }[] = [
  { of: ({ details }) => details, weight: 1 },
  { of: ({ shelf }) => [shelf.department], weight: 2 },
  { of: ({ shelf }) => [shelf], weight: 0.5 },
  { of: ({ product }) => [product.size], weight: 0.5 },
  { of: ({ product }) => [product.brand], weight: 0.25 },
];

/** However the shop stocks them, "ananás" is the fruit before the tin, and "leite" a plain carton before these. */
const SPECIAL = [...setOf('pack, mini, metade, biológico, vegan, sem lactose, sem glúten, recarga')];
const SPECIAL_ODDNESS = 1;
const PRESERVED_ODDNESS = 1;

const ORDINARY = groupBy(ORDINARY_VARIETIES.split(',').map(keysOf), ([noun]) => noun);
/** Outweighs the variety's own words, which count as details. */
const ORDINARY_RELIEF = 1.5;

/** Sets the oddness of the products of one noun. Their commonest trait costs next to nothing, and a unique one most. */
export function rateOddness(namesakes: readonly Entry[]): void {
  for (const entry of namesakes) {
    const isSpecial = SPECIAL.some((key) => entry.roles.has(key));
    entry.oddness = (entry.isFresh ? 0 : PRESERVED_ODDNESS) + (isSpecial ? SPECIAL_ODDNESS : 0);
    const isOrdinary = ORDINARY.get(entry.noun)?.some((keys) => keys.every((key) => entry.roles.has(key)));
    if (isOrdinary) entry.oddness -= ORDINARY_RELIEF;
  }
  for (const { of, weight } of TRAITS) {
    const bearers = new Map<unknown, Entry[]>();
    for (const entry of namesakes) for (const trait of of(entry)) ensure(bearers, trait, () => []).push(entry);
    const groups = [...bearers.values()];
    const commonest = groups.reduce((most, { length }) => Math.max(most, length), 0);
    for (const group of groups)
      for (const entry of group) entry.oddness += weight * (1 - (group.length - 1) / commonest);
  }
}
