import { dayNumber, daysOf, latestDays, type PurchaseStat } from '@/core/purchases';
import { HABIT } from '@/core/search/personal/weights';

const RECENT_DAYS = 30;
const RECENT_FACTOR = 1.1;

/** What a shopper's purchases of a product multiply its text relevance by. */
export function habitFactor({ count, lastPurchased }: PurchaseStat, today: string): number {
  const isRecent = dayNumber(today) - dayNumber(lastPurchased) <= RECENT_DAYS;
  return (1 + 0.5 * Math.log10(1 + count)) * (isRecent ? RECENT_FACTOR : 1);
}

/** A product of the kind that a term asks for, which the shopper has bought. */
export interface Contender {
  stat: PurchaseStat;
  /** Its score is high enough to be added with no tap. */
  isStrong: boolean;
}

/** What the shopper's purchases of one kind say. */
export interface Habit {
  /** What they buy now, if that is one product. */
  present?: PurchaseStat;
  /** The habits that later purchases have replaced. */
  former: PurchaseStat[];
  /** The last days on which they bought the kind, the latest first. */
  days: number[];
}

interface Dated extends Contender {
  days: number[];
  /** Of the kind's last days. */
  share: number;
}

function findPresent(dated: readonly Dated[], [lastDay]: readonly number[]): Dated | undefined {
  const isSuccessor = ({ days }: Dated, others: readonly Dated[]): boolean =>
    days.length >= HABIT.successorDays && others.every((other) => Math.max(...other.days) < Math.min(...days));
  const isRival = ({ isStrong, share }: Dated): boolean => isStrong && share >= HABIT.rivalShare;

  return dated.find((one) => {
    if (!one.isStrong || one.days[0] !== lastDay) return false;
    const others = dated.filter((other) => other !== one);
    return (one.share >= HABIT.usualShare && !others.some(isRival)) || isSuccessor(one, others);
  });
}

/** `dropped` are the shopper's products of the kind that the shop no longer sells. */
export function readHabit(contenders: readonly Contender[], dropped: readonly PurchaseStat[]): Habit {
  // A dropped product has replaced the habits before it, but cannot contest what was bought after it.
  const unreplaced = dropped.filter((gone) => contenders.every(({ stat }) => stat.lastPurchased < gone.lastPurchased));
  const bought = contenders.map((contender) => ({ ...contender, days: daysOf(contender.stat) }));
  const days = latestDays([...bought.flatMap((each) => each.days), ...unreplaced.flatMap(daysOf)]);

  const strong = bought.filter(({ isStrong }) => isStrong);
  const replacedBefore = days[HABIT.formerDays - 1] ?? 0;
  const former = strong.filter((each) => Math.max(...each.days) < replacedBefore).map(({ stat }) => stat);
  // With no dates, nothing shows which of two habits is the present one.
  if (contenders.some(({ stat }) => !stat.gaps)) {
    return { present: strong.length === 1 && unreplaced.length === 0 ? strong[0]?.stat : undefined, former: [], days };
  }

  const shareOf = (own: readonly number[]): number => own.filter((day) => days.includes(day)).length / days.length;
  const dated = bought.map((each) => ({ ...each, share: shareOf(each.days) }));
  return { present: findPresent(dated, days)?.stat, former, days };
}
