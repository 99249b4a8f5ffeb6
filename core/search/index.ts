import { isDoubtful, unitsFor } from '@/core/command/choose';
import type { Term } from '@/core/command/term';
import { isOnPromotion } from '@/core/money';
import type { PurchaseStat } from '@/core/purchases';
import type { Entry } from '@/core/search/entry';
import { habitFactor } from '@/core/search/habit';
import { entryAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { textRelevance } from '@/core/search/matching/relevance';
import { settle } from '@/core/search/matching/settle';
import { STRONG_SCORE, type Match, type Section } from '@/core/search/section';

export { buildIndex, type SearchIndex } from '@/core/search/indexing/buildIndex';

const MAX_MATCHES = 20;

interface Scored {
  entry: Entry;
  score: number;
  oddness: number;
  bought: number;
}

const outranks = (a: Scored, b: Scored | undefined): boolean => !!b && (a.score - b.score || b.oddness - a.oddness) > 0;

/** Keeps the best in order, without sorting the thousands that a word like "vinho" matches. */
function keepIfBest(best: Scored[], scored: Scored): boolean {
  let place = best.length;
  while (place > 0 && outranks(scored, best[place - 1])) place--;
  if (place === MAX_MATCHES) return false;
  best.splice(place, 0, scored);
  if (best.length > MAX_MATCHES) best.pop();
  return true;
}

/** By the product's place in the index. */
type History = Map<number | undefined, PurchaseStat>;

function rank(index: SearchIndex, term: Term, history: History, today: string): Match[] {
  const best: Scored[] = [];
  for (const { lot, relevance, oddness } of textRelevance(index, term.text).sort((a, b) => b.relevance - a.relevance)) {
    // Once one of a lot is not among the best, those after it can get there only by habit.
    let needsHabit = false;
    for (const place of lot) {
      const stat = history.get(place);
      if (needsHabit && !stat) continue;
      const entry = entryAt(index, place);
      if (term.promoOnly && !isOnPromotion(entry.product, today)) continue;
      const score = stat ? relevance * habitFactor(stat, today) : relevance;
      const isKept = keepIfBest(best, { entry, score, oddness: entry.oddness + oddness, bought: stat?.count ?? 0 });
      needsHabit ||= !isKept;
    }
  }
  return best.map(({ entry, score, bought }) => ({
    product: entry.product,
    score,
    bought,
    units: unitsFor(term, entry.product),
    isAmountInDoubt: isDoubtful(term, entry),
  }));
}

/** Each term's best matches, for a shopper with these purchases. A guest has none. */
export function search(
  index: SearchIndex,
  terms: readonly Term[],
  purchases: readonly PurchaseStat[],
  today: string,
): Section[] {
  const history: History = new Map();
  for (const stat of purchases) history.set(index.placeOfSku.get(stat.sku), stat);
  return terms.map((asked, termIndex) => {
    const term = settle(index, asked);
    const matches = rank(index, term, history, today);
    const [first, second] = matches.filter(({ score }) => score >= STRONG_SCORE);
    return { termIndex, term, matches, usual: first && !second && !first.isAmountInDoubt ? first.product.sku : null };
  });
}
