import type { Term } from '@/core/command/term';
import type { PurchaseStat } from '@/core/purchases';
import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { answer, readShopper } from '@/core/search/personal';
import type { Section } from '@/core/search/section';
import { segment } from '@/core/search/segmentation';
import { budgetFor } from '@/core/search/segmentation/budget';

export { buildIndex, type SearchIndex } from '@/core/search/indexing/buildIndex';

/** A section for each thing that the terms ask for, ranked for a shopper with these purchases. A guest has none. */
export function search(
  index: SearchIndex,
  terms: readonly Term[],
  purchases: readonly PurchaseStat[],
  today: string,
): Section[] {
  const shopper = readShopper(index, purchases, today);
  const budget = budgetFor(terms);
  return terms.flatMap((asked, termIndex): Section[] => {
    if (asked.replaces) return [{ termIndex, term: asked, ...answer(index, asked, shopper) }];
    return segment(index, asked, budget).map(({ term, relevant, leftOut }) => ({
      termIndex,
      term,
      ...answer(index, term, shopper, { relevant, isGuess: leftOut !== undefined }),
      ...(leftOut && { leftOut }),
    }));
  });
}
