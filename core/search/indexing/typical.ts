import { ensure, groupBy } from '@/core/search/collections';
import type { ProductDoc } from '@/core/search/document';
import { keysOf, setOf } from '@/core/search/language/tokens';
import { ORDINARY_VARIETIES, SPECIAL_VARIETIES } from '@/core/search/lexicon/ordinary';

/** What a product can share with the others of its noun, and its penalty when it does not. */
const TRAITS: { of: (doc: ProductDoc) => readonly unknown[]; weight: number }[] = [
  { of: ({ details }) => details, weight: 1 },
  { of: ({ category }) => [category.department], weight: 2 },
  { of: ({ category }) => [category], weight: 0.5 },
  { of: ({ product }) => [product.size], weight: 0.5 },
  { of: ({ product }) => [product.brand], weight: 0.25 },
];

const SPECIAL = [...setOf(SPECIAL_VARIETIES)];
const SPECIAL_PENALTY = 1;
const PRESERVED_PENALTY = 1;

const ORDINARY = groupBy(ORDINARY_VARIETIES.split(',').map(keysOf), ([noun]) => noun);
/** Outweighs the variety's own words, which count as details. */
const ORDINARY_BONUS = 1.5;

/** Sets the atypicality of the products of one noun. Their commonest trait costs next to nothing, and a unique one most. */
export function rateAtypicality(namesakes: readonly ProductDoc[]): void {
  for (const doc of namesakes) {
    const isSpecial = SPECIAL.some((key) => doc.roles.has(key));
    doc.atypicality = (doc.isFresh ? 0 : PRESERVED_PENALTY) + (isSpecial ? SPECIAL_PENALTY : 0);
    const isOrdinary = ORDINARY.get(doc.noun)?.some((keys) => keys.every((key) => doc.roles.has(key)));
    if (isOrdinary) doc.atypicality -= ORDINARY_BONUS;
  }
  for (const { of, weight } of TRAITS) {
    const bearers = new Map<unknown, ProductDoc[]>();
    for (const doc of namesakes) for (const trait of of(doc)) ensure(bearers, trait, () => []).push(doc);
    const groups = [...bearers.values()];
    const commonest = groups.reduce((most, { length }) => Math.max(most, length), 0);
    for (const group of groups)
      for (const doc of group) doc.atypicality += weight * (1 - (group.length - 1) / commonest);
  }
}
