import type { Term } from '@/core/command/term';
import { isOnPromotion } from '@/core/money';
import type { PurchaseStat } from '@/core/purchases';
import type { ProductDoc } from '@/core/search/document';
import { docAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { textRelevance, type ScoredHit } from '@/core/search/matching/relevance';
import { habitFactor } from '@/core/search/personal/habit';

const MAX_MATCHES = 20;

/** A product's standing for one shopper and one term. */
export interface Ranked {
  doc: ProductDoc;
  text: ScoredHit;
  stat: PurchaseStat | undefined;
  score: number;
  tieBreak: number;
}

export type StatsByDocId = Map<number | undefined, PurchaseStat>;

const outranks = (a: Ranked, b: Ranked | undefined): boolean =>
  !!b && (a.score - b.score || b.tieBreak - a.tieBreak) > 0;

/** Keeps the best in order, without sorting the thousands that a word like "vinho" matches. */
function keepIfBest(best: Ranked[], ranked: Ranked): boolean {
  let position = best.length;
  while (position > 0 && outranks(ranked, best[position - 1])) position--;
  if (position === MAX_MATCHES) return false;
  best.splice(position, 0, ranked);
  if (best.length > MAX_MATCHES) best.pop();
  return true;
}

export function rank(index: SearchIndex, term: Term, stats: StatsByDocId, today: string): Ranked[] {
  const best: Ranked[] = [];
  for (const text of textRelevance(index, term.text).hits) {
    // Once one document of a hit is not among the best, those after it can get there only by habit.
    let needsHabit = false;
    for (const docId of text.hit.docIds) {
      const stat = stats.get(docId);
      if (needsHabit && !stat) continue;
      const doc = docAt(index, docId);
      if (term.promoOnly && !isOnPromotion(doc.product, today)) continue;
      const score = stat ? text.relevance * habitFactor(stat, today) : text.relevance;
      const isKept = keepIfBest(best, { doc, text, stat, score, tieBreak: doc.atypicality + text.tieBreak });
      needsHabit ||= !isKept;
    }
  }
  return best;
}
