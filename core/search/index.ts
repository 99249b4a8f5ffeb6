import type { Term } from '../command/term';
import type { PurchaseStat } from '../model';
import { isOnPromotion } from '../money';
import type { Entry } from './entry';
import { habitFactor } from './habit';
import type { SearchIndex } from './indexing/buildIndex';
import { textRelevance } from './matching/relevance';
import { settle } from './matching/settle';
import type { Match, Section } from './section';

export { buildIndex, type SearchIndex } from './indexing/buildIndex';

const MAX_MATCHES = 20;

interface Scored {
  entry: Entry;
  score: number;
  oddness: number;
  bought: number;
}

const outranks = (a: Scored, b: Scored | undefined): boolean => !!b && (a.score - b.score || b.oddness - a.oddness) > 0;

/** Keeps the best in order, without sorting the thousands that a word like "vinho" matches. */
function keepIfBest(best: Scored[], scored: Scored): void {
  let place = best.length;
  while (place > 0 && outranks(scored, best[place - 1])) place--;
  if (place === MAX_MATCHES) return;
  best.splice(place, 0, scored);
  if (best.length > MAX_MATCHES) best.pop();
}

function rank(index: SearchIndex, term: Term, history: Map<string, PurchaseStat>, today: string): Match[] {
  const best: Scored[] = [];
  for (const { entry, relevance, oddness } of textRelevance(index, term.text)) {
    const { product } = entry;
    if (term.promoOnly && !isOnPromotion(product, today)) continue;
    const stat = history.get(product.sku);
    keepIfBest(best, {
      entry,
      oddness,
      score: stat ? relevance * habitFactor(stat, today) : relevance,
      bought: stat?.count ?? 0,
    });
  }
  return best.map(({ entry, score, bought }) => ({
    product: entry.product,
    score,
    bought,
    byWeight: entry.byWeight,
  }));
}

/** Each term's best matches, for a shopper with these purchases. A guest has none. */
export function search(
  index: SearchIndex,
  terms: readonly Term[],
  purchases: readonly PurchaseStat[],
  today: string,
): Section[] {
  const history = new Map<string, PurchaseStat>();
  for (const stat of purchases) history.set(stat.sku, stat);
  return terms.map((asked) => {
    const term = settle(index, asked);
    return { term, matches: rank(index, term, history, today) };
  });
}
