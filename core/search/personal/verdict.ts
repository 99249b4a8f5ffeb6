import type { Term } from '@/core/command/term';
import { isOnPromotion } from '@/core/money';
import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { isRequired } from '@/core/search/matching/query';
import type { TextRelevance } from '@/core/search/matching/relevance';
import { readAmount, type Amount } from '@/core/search/personal/amount';
import { readHabit, type Contender, type Habit } from '@/core/search/personal/habit';
import { readKind, type Kind } from '@/core/search/personal/kind';
import { rank, type Ranked } from '@/core/search/personal/rank';
import type { Shopper } from '@/core/search/personal/shopper';
import { readTaste, type Taste } from '@/core/search/personal/taste';
import { STRONG_SCORE } from '@/core/search/section';

/** All that personal ranking finds for one term. */
export interface Verdict {
  amount: Amount;
  habit: Habit;
  taste: Taste;
  ranked: Ranked[];
  /** The one of them that may be added with no tap, if its amount is in no doubt. */
  strong?: Ranked;
  /** The shopper's purchases of the kind speak against the first of them. */
  isContested: boolean;
}

/** A product that was never bought is safe only if the term singles it out, and takes the place of no regular. */
function isSingledOut({ text, stat }: Ranked, { query }: TextRelevance, kind: Kind): boolean {
  const isSpecific = text.hit.isBrand || query.clauses.filter(isRequired).length > 1;
  return !stat && text.level === 'named' && isSpecific && !kind.model;
}

export function judge(index: SearchIndex, term: Term, shopper: Shopper, relevant: TextRelevance): Verdict {
  const { promoOnly } = term;
  const amount = readAmount(term);
  const kind = readKind(index, shopper, relevant);
  const taste = readTaste(index, shopper, kind);
  const { best, bought } = rank(index, shopper, { hits: relevant.hits, kind, fits: taste.fits, amount, promoOnly });

  const contenders: Contender[] = [];
  for (const { text, stat, score } of bought) {
    if (stat && kind.hits.includes(text)) contenders.push({ stat, isStrong: score >= STRONG_SCORE });
  }
  const dropped = kind.dropped.map(({ stat }) => stat);
  const habit = readHabit(contenders, dropped);

  const usual = bought.find(
    ({ stat, doc }) => stat === habit.present && (!promoOnly || isOnPromotion(doc.product, shopper.today)),
  );
  // Twenty old habits may all outscore the present one.
  const ranked = usual && !best.includes(usual) ? [...best.slice(0, -1), usual] : best;
  const [first] = ranked;
  const strong = usual ?? (first && isSingledOut(first, relevant, kind) ? first : undefined);
  const isContested = !!first?.stat && first !== usual && contenders.length + dropped.length > 1;
  return { amount, habit, taste, ranked, strong, isContested };
}
