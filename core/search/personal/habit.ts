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

const NO_HABIT: Habit = { present: undefined, former: [], days: [] };

interface Dated extends Contender {
  days: number[];
}

/** The one product that the household buys nearly every time. */
function findStaple(strong: readonly Dated[], days: readonly number[]): Dated | undefined {
  const shareOf = (each: Dated): number => each.days.filter((day) => days.includes(day)).length / days.length;
  const [staple, rival] = strong.filter((each) => shareOf(each) >= HABIT.rivalShare);
  return staple && !rival && shareOf(staple) >= HABIT.usualShare ? staple : undefined;
}

/** A product that is new to the household, and has been its only one of the kind ever since. */
function isSuccessor(one: Dated, bought: readonly Dated[]): boolean {
  const [first = 0] = one.days.slice(-1);
  return (
    one.days.length >= HABIT.successorDays && bought.every((other) => other === one || (other.days[0] ?? 0) < first)
  );
}

/** `dropped` are the shopper's regulars of the kind that the shop no longer sells. */
export function readHabit(contenders: readonly Contender[], dropped: readonly PurchaseStat[]): Habit {
  if (contenders.length + dropped.length === 0) return NO_HABIT;
  // A dropped product has replaced the habits before it, but cannot contest what was bought after it.
  const unreplaced = dropped.filter((gone) => contenders.every(({ stat }) => stat.lastPurchased < gone.lastPurchased));

  if (contenders.some(({ stat }) => !stat.gaps)) {
    // With no dates, nothing shows which of two habits is the present one.
    const [only, second] = contenders.filter(({ isStrong }) => isStrong);
    return { ...NO_HABIT, present: second || unreplaced.length > 0 ? undefined : only?.stat };
  }

  const bought = contenders.map(({ stat, isStrong }) => ({ stat, isStrong, days: daysOf(stat) }));
  const days = latestDays([...bought.flatMap((each) => each.days), ...unreplaced.flatMap(daysOf)]);
  const strong = bought.filter(({ isStrong }) => isStrong);
  const leader = strong.find((each) => isSuccessor(each, bought)) ?? findStaple(strong, days);
  const replacedBefore = days[HABIT.formerDays - 1] ?? 0;
  return {
    present: leader?.days[0] === days[0] ? leader?.stat : undefined,
    former: strong.filter((each) => (each.days[0] ?? 0) < replacedBefore).map(({ stat }) => stat),
    days,
  };
}
