import { groupBy } from '@/core/search/collections';
import type { ProductDoc } from '@/core/search/document';
import { keysOf, setOf } from '@/core/search/language/tokens';
import { ORDINARY_VARIETIES, SPECIAL_VARIETIES } from '@/core/search/lexicon/ordinary';
import { TIE_BREAK } from '@/core/search/weights';

/** What a product can share with the others of its noun, by its penalty for not sharing it. */
const TRAITS: [keyof typeof TIE_BREAK, (doc: ProductDoc) => readonly unknown[]][] = [
  ['rareDetail', ({ details }) => details],
  ['rareDepartment', ({ category }) => [category.department]],
  ['rareCategory', ({ category }) => [category]],
  ['rareSize', ({ product }) => [product.size]],
  ['rareBrand', ({ product }) => [product.brand]],
];

const SPECIAL = [...setOf(SPECIAL_VARIETIES)];
const ORDINARY = groupBy(ORDINARY_VARIETIES.split(',').map(keysOf), ([noun]) => noun);
/** A product is bulk at this many times the median amount of its noun, and at least this many grams. */
const BULK = { times: 4, least: 2000 };

function varietyPenalty({ noun, roles, isFresh }: ProductDoc): number {
  const has = (key: string): boolean => roles.has(key);
  const isOrdinary = ORDINARY.get(noun)?.some((keys) => keys.every(has));
  return (
    (isFresh ? 0 : TIE_BREAK.preserved) +
    (SPECIAL.some(has) ? TIE_BREAK.special : 0) +
    (isOrdinary ? TIE_BREAK.ordinary : 0)
  );
}

/** Sets the atypicality of the products of one noun. */
export function rateAtypicality(namesakes: readonly ProductDoc[]): void {
  const amounts = namesakes
    .map(({ amount = 0 }) => amount)
    .filter(Boolean)
    .sort((a, b) => a - b);
  const bulk = Math.max(BULK.least, BULK.times * (amounts[Math.floor((amounts.length - 1) / 2)] ?? 0));
  for (const doc of namesakes) doc.atypicality = varietyPenalty(doc) + ((doc.amount ?? 0) >= bulk ? TIE_BREAK.bulk : 0);

  for (const [penalty, traitsOf] of TRAITS) {
    const counts = new Map<unknown, number>();
    let commonest = 0;
    for (const doc of namesakes) {
      for (const trait of traitsOf(doc)) {
        const count = (counts.get(trait) ?? 0) + 1;
        counts.set(trait, count);
        commonest = Math.max(commonest, count);
      }
    }
    for (const doc of namesakes) {
      for (const trait of traitsOf(doc))
        doc.atypicality += TIE_BREAK[penalty] * (1 - ((counts.get(trait) ?? 1) - 1) / commonest);
    }
  }
}
