import { entryAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { isDenial } from '@/core/search/language/words';
import { fitsOf, isOfKind, reachOf, type Fit } from '@/core/search/matching/fit';
import { isWord, loosen, namesKind, type Wish } from '@/core/search/matching/wishes';

/** One word in common is chance: "leite de burra" is not milk. */
const FEWEST_WORDS = 2;
/** No label says more, and weighing a longer term against most of the catalogue is slow. */
const MOST_WISHES = 20;
/** The share of the term's weight that a product must grant. */
const LEAST_COVERAGE = 0.5;

/** The weight of a size, and of a word that one product in 150 has. A still rarer word tells no more. */
const FULL_WEIGHT = 5;
const BRAND_WEIGHT = 2 * FULL_WEIGHT;
/** A word that no product has is more often a label's flourish than the point of the request. */
const UNKNOWN_WEIGHT = 3;

/** What closeness loses for each detail of a name that the term does not give. */
const UNSAID_COST = 0.03;
/** What it loses when the product is of the brand, but not plainly of the kind. */
const OTHER_KIND_COST = 0.1;

export interface Near {
  fit: Fit;
  /** Above 0, and at most 1. */
  closeness: number;
}

function weightOf({ entries, brands }: SearchIndex, wish: Wish): number {
  if (wish.sort === 'size') return FULL_WEIGHT;
  if (brands.has(wish.key)) return BRAND_WEIGHT;
  const reach = reachOf(wish);
  return reach === 0 ? UNKNOWN_WEIGHT : Math.min(FULL_WEIGHT, Math.log(1 + entries.length / reach));
}

/** Whether what a product lacks can be put down to a label that says it otherwise. */
function isExcusable(index: SearchIndex, wishes: readonly Wish[], { missed, isBrand, opening }: Fit): boolean {
  const sizes = wishes.filter(({ sort }) => sort === 'size');
  if (isBrand && sizes.some((size) => !missed.includes(size))) return true;

  // "sem lactose" is a need, and "e bananas" is a second product.
  const missesVital = missed.some((wish) => isDenial(wish.key) || (wish.link === 'e' && namesKind(index, wish)));
  const wordsGranted = wishes.filter(isWord).length - missed.filter(isWord).length;
  return (opening === 'head' || isBrand) && !missesVital && wordsGranted >= FEWEST_WORDS;
}

/** For when no product has it all, as with a name in another shop's words: those that have most of it. */
export function findClosest(index: SearchIndex, exactWishes: readonly Wish[]): Near[] {
  if (exactWishes.filter(isWord).length < FEWEST_WORDS || exactWishes.length > MOST_WISHES) return [];
  const wishes = exactWishes.map((wish, place) => (place > 0 ? loosen(index, wish) : wish));
  const weights = new Map(wishes.map((wish) => [wish, weightOf(index, wish)]));
  const weigh = (some: readonly Wish[]): number => some.reduce((sum, wish) => sum + (weights.get(wish) ?? 0), 0);
  const total = weigh(wishes);

  // The commonest wishes weigh too little together, so a product that grants enough grants one of the others.
  const rarestFirst = [...wishes].sort((a, b) => reachOf(a) - reachOf(b));
  const telling = rarestFirst.filter((_, place) => weigh(rarestFirst.slice(place)) >= LEAST_COVERAGE * total);

  const closest: Near[] = [];
  for (const fit of fitsOf(index, telling, wishes)) {
    const coverage = 1 - weigh(fit.missed) / total;
    if (coverage < LEAST_COVERAGE || !isExcusable(index, wishes, fit)) continue;
    for (const place of fit.lot) {
      const unsaid = Math.max(0, entryAt(index, place).details.length - fit.said);
      const cost = UNSAID_COST * unsaid + (isOfKind(fit) ? 0 : OTHER_KIND_COST);
      closest.push({ fit: { ...fit, lot: [place] }, closeness: coverage / (1 + cost) });
    }
  }

  // Where the shop does label that kind "sem lactose", a label that does not say so is no oversight.
  const freeOf = closest.filter(({ fit }) => !fit.missed.some(({ key }) => isDenial(key)));
  return freeOf.some(({ fit }) => isOfKind(fit)) ? freeOf : closest;
}
