import { isOnPromotion } from '@/core/money';
import type { PurchaseStat } from '@/core/purchases';
import type { ProductDoc } from '@/core/search/document';
import { docAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import type { ScoredHit } from '@/core/search/matching/relevance';
import type { Amount } from '@/core/search/personal/amount';
import { habitFactor } from '@/core/search/personal/habit';
import type { Kind } from '@/core/search/personal/kind';
import type { Shopper } from '@/core/search/personal/shopper';
import { suitsAmount } from '@/core/search/personal/units';
import { FIT } from '@/core/search/personal/weights';

export const MAX_MATCHES = 20;

/** A product's standing for one shopper and one term. The score orders it, then the two fits, then the tie-break. */
export interface Ranked {
  doc: ProductDoc;
  text: ScoredHit;
  stat: PurchaseStat | undefined;
  score: number;
  tasteFit: number;
  amountFit: number;
  tieBreak: number;
}

interface Criteria {
  /** The most relevant first. */
  hits: readonly ScoredHit[];
  /** The first of those hits. */
  kind: Kind;
  /** How well each of the kind's documents suits the shopper's taste. */
  fits: Float64Array;
  amount: Amount;
  promoOnly: boolean;
}

function outranks(a: Ranked, b: Ranked | undefined): boolean {
  return (
    !!b && (a.score - b.score || a.tasteFit + a.amountFit - (b.tasteFit + b.amountFit) || b.tieBreak - a.tieBreak) > 0
  );
}

/** Keeps the best in order, without sorting the thousands that a word like "vinho" matches. */
function keepIfBest(best: Ranked[], ranked: Ranked): boolean {
  let position = best.length;
  while (position > 0 && outranks(ranked, best[position - 1])) position--;
  if (position === MAX_MATCHES) return false;
  for (let last = Math.min(best.length, MAX_MATCHES - 1); last > position; last--)
    best[last] = best[last - 1] as Ranked;
  best[position] = ranked;
  return true;
}

/** The best matches in order, and all that the shopper has bought, on promotion or not. */
export function rank(index: SearchIndex, shopper: Shopper, criteria: Criteria): { best: Ranked[]; bought: Ranked[] } {
  const { stats, today } = shopper;
  const { hits, kind, fits, amount, promoOnly } = criteria;
  const best: Ranked[] = [];
  const bought: Ranked[] = [];
  const hasAmount = amount.weight !== undefined || (amount.count ?? 1) > 1;
  // "3 peras" are loose pears, but "3 atuns" are tins, as "atum" is.
  const meansFresh = hasAmount && !!rank(index, shopper, { ...criteria, amount: {} }).best[0]?.doc.isFresh;
  let position = 0;
  for (const text of hits) {
    // An amount never lifts a synonym or a flavouring over the shopper's own word.
    const weighsAmount = hasAmount && kind.hits.every(({ hit }) => hit.inexact >= text.hit.inexact);
    // A hit's documents come plainest first, so once one is out, the later ones need something more than it had.
    let lostWithFit = -1;
    for (const docId of text.hit.docIds) {
      const stat = stats.get(docId);
      const fit = position < fits.length ? (fits[position++] as number) : 0;
      if (fit <= lostWithFit && !stat && !weighsAmount) continue;
      const doc = docAt(index, docId);
      const ranked = {
        doc,
        text,
        stat,
        score: stat ? text.relevance * habitFactor(stat, today) : text.relevance,
        tasteFit: fit,
        amountFit: weighsAmount && suitsAmount(doc, amount, meansFresh) ? FIT.amount : 0,
        tieBreak: (index.atypicalities[docId] as number) + text.tieBreak,
      };
      if (stat) bought.push(ranked);
      if (promoOnly && !isOnPromotion(doc.product, today)) continue;
      if (!keepIfBest(best, ranked)) lostWithFit = Math.max(lostWithFit, fit);
    }
  }
  return { best, bought };
}
