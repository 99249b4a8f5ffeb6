import type { Term } from '@/core/command/term';
import type { PurchaseStat } from '@/core/purchases';
import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { restoreLeadingNumber } from '@/core/search/matching/leadingNumber';
import { answer, readShopper } from '@/core/search/personal';
import type { Section } from '@/core/search/section';

export { buildIndex, type SearchIndex } from '@/core/search/indexing/buildIndex';

/** Each term's best matches, for a shopper with these purchases. A guest has none. */
export function search(
  index: SearchIndex,
  terms: readonly Term[],
  purchases: readonly PurchaseStat[],
  today: string,
): Section[] {
  const shopper = readShopper(index, purchases, today);
  return terms.map((asked, termIndex) => {
    const term = asked.replaces ? asked : restoreLeadingNumber(index, asked);
    return { termIndex, term, ...answer(index, term, shopper) };
  });
}
