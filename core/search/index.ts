import { isDoubtful, unitsFor } from '@/core/command/choose';
import type { Term } from '@/core/command/term';
import type { PurchaseStat } from '@/core/purchases';
import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { restoreLeadingNumber } from '@/core/search/matching/leadingNumber';
import { rank, type Ranked, type StatsByDocId } from '@/core/search/personal/rank';
import { STRONG_SCORE, type Match, type Section } from '@/core/search/section';

export { buildIndex, type SearchIndex } from '@/core/search/indexing/buildIndex';

function matchOf(term: Term, { doc, score, stat }: Ranked): Match {
  return {
    product: doc.product,
    score,
    bought: stat?.count ?? 0,
    units: unitsFor(term, doc.product),
    isAmountInDoubt: isDoubtful(term, doc),
  };
}

/** Each term's best matches, for a shopper with these purchases. A guest has none. */
export function search(
  index: SearchIndex,
  terms: readonly Term[],
  purchases: readonly PurchaseStat[],
  today: string,
): Section[] {
  const stats: StatsByDocId = new Map();
  for (const stat of purchases) stats.set(index.docIdOfSku.get(stat.sku), stat);
  return terms.map((asked, termIndex) => {
    const term = restoreLeadingNumber(index, asked);
    const matches = rank(index, term, stats, today).map((ranked) => matchOf(term, ranked));
    const [first, second] = matches.filter(({ score }) => score >= STRONG_SCORE);
    return { termIndex, term, matches, usual: first && !second && !first.isAmountInDoubt ? first.product.sku : null };
  });
}
