import { groupBy, tally } from '@/core/search/collections';
import type { ProductDoc } from '@/core/search/document';
import { keysOf, setOf } from '@/core/search/language/tokens';
import { ORDINARY_VARIETIES, SPECIAL_VARIETIES } from '@/core/search/lexicon/ordinary';
import { TIE_BREAK } from '@/core/search/weights';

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

/** How rare each value is among these: next to 0 for the commonest, and 1 for one that is there once. */
function rarityAmong<Value>(values: readonly Value[]): (value: Value) => number {
  const counts = tally(values);
  let commonest = 0;
  counts.forEach((count) => (commonest = Math.max(commonest, count)));
  return (value) => 1 - ((counts.get(value) ?? 1) - 1) / commonest;
}

function leastBulk(namesakes: readonly ProductDoc[]): number {
  if (!namesakes.some(({ amount = 0 }) => amount >= BULK.least)) return Infinity;
  const amounts = namesakes.flatMap(({ amount }) => amount ?? []).sort((a, b) => a - b);
  return Math.max(BULK.least, BULK.times * (amounts[Math.floor((amounts.length - 1) / 2)] ?? 0));
}

/** Sets the atypicality of the products of one noun. */
export function rateAtypicality(namesakes: readonly ProductDoc[]): void {
  const allDetails: string[] = [];
  for (const { details } of namesakes) for (const key of details) allDetails.push(key);
  const ofDetail = rarityAmong(allDetails);
  const ofDepartment = rarityAmong(namesakes.map(({ category }) => category.department));
  const ofCategory = rarityAmong(namesakes.map(({ category }) => category));
  const ofSize = rarityAmong(namesakes.map(({ product }) => product.size));
  const ofBrand = rarityAmong(namesakes.map(({ product }) => product.brand));
  const bulk = leastBulk(namesakes);

  for (const doc of namesakes) {
    const { details, category, product, amount = 0 } = doc;
    doc.atypicality =
      varietyPenalty(doc) +
      (amount >= bulk ? TIE_BREAK.bulk : 0) +
      TIE_BREAK.rareDetail * details.reduce((sum, key) => sum + ofDetail(key), 0) +
      TIE_BREAK.rareDepartment * ofDepartment(category.department) +
      TIE_BREAK.rareCategory * ofCategory(category) +
      TIE_BREAK.rareSize * ofSize(product.size) +
      TIE_BREAK.rareBrand * ofBrand(product.brand);
  }
}
