import type { Term } from '@/core/command/term';
import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { isSize } from '@/core/search/matching/query';
import { textRelevance, type TextRelevance } from '@/core/search/matching/relevance';
import { goodsOf } from '@/core/search/personal/amount';
import type { Ranked } from '@/core/search/personal/rank';
import { replacementsFor } from '@/core/search/personal/replacement';
import type { Shopper } from '@/core/search/personal/shopper';
import { tasteNote } from '@/core/search/personal/taste';
import { unitsOf } from '@/core/search/personal/units';
import { judge, type Verdict } from '@/core/search/personal/verdict';
import type { Match, Note, Section } from '@/core/search/section';

export { goodsOf } from '@/core/search/personal/amount';
export { readShopper, type Shopper } from '@/core/search/personal/shopper';

interface Options {
  /** The text relevance of `goodsOf(term.text)`, where the caller has it already. */
  relevant?: TextRelevance;
  /** The term may not be what the shopper meant, so nothing is added with no tap. */
  isGuess?: boolean;
}

function noteOf({ doc, stat, tasteFit }: Ranked, { habit, taste }: Verdict, isBestNew: boolean): Note | undefined {
  if (!stat) return tasteNote(taste, doc, tasteFit, isBestNew);
  if (stat === habit.present) return { kind: 'usual' };
  return habit.former.includes(stat) ? { kind: 'former', lastPurchased: stat.lastPurchased } : undefined;
}

function matchesOf(verdict: Verdict): Match[] {
  const bestNew = verdict.ranked.find(({ stat }) => !stat);
  return verdict.ranked.map((ranked) => {
    const { doc, text, score, stat } = ranked;
    const lacksSize = text.hit.missed.some(isSize);
    const { units, isAmountInDoubt, total, usualQuantity } = unitsOf(
      doc,
      verdict.amount,
      lacksSize,
      stat?.usualQuantity,
    );
    const note = noteOf(ranked, verdict, ranked === bestNew);
    const match: Match = { product: doc.product, score, bought: stat?.count ?? 0, units, isAmountInDoubt };
    // A callable function would send an undefined field as null.
    if (total) match.total = total;
    if (usualQuantity) match.usualQuantity = usualQuantity;
    if (note) match.note = note;
    return match;
  });
}

/** One term's best matches for this shopper, and which of them may be added with no tap. */
export function answer(
  index: SearchIndex,
  term: Term,
  shopper: Shopper,
  { relevant, isGuess = false }: Options = {},
): Pick<Section, 'matches' | 'usual' | 'isContested'> {
  if (term.replaces) return { matches: replacementsFor(index, term.replaces, term, shopper), usual: null };

  const verdict = judge(index, term, shopper, relevant ?? textRelevance(index, goodsOf(term.text)));
  const matches = matchesOf(verdict);
  const strong = matches.find(({ product }) => product === verdict.strong?.doc.product);
  const usual = strong && !strong.isAmountInDoubt && !isGuess ? strong.product.sku : null;
  return { matches, usual, isContested: !usual && verdict.isContested };
}
