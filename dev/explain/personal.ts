import { daysOf, type PurchaseStat } from '@/core/purchases';
import type { Amount } from '@/core/search/personal/amount';
import { habitFactor, type Habit } from '@/core/search/personal/habit';
import type { Verdict } from '@/core/search/personal/verdict';
import type { Match, Section } from '@/core/search/section';

type Facts = Record<string, string | undefined>;

const listed = (...parts: unknown[]): string => parts.filter(Boolean).join(', ');

function describeUsual({ usual, leftOut, isContested }: Section, { strong, habit }: Verdict): string {
  if (strong)
    return listed(
      strong.doc.product.name,
      !usual && `but ${leftOut ? 'a word was left out' : 'its amount is in doubt'}`,
    );
  if (habit.present) return 'not on promotion';
  return isContested ? 'none: the purchases of this kind disagree' : 'none';
}

function describeAmount({ count, container, weight }: Amount): string {
  return listed(
    count && `a count of ${count}`,
    container,
    weight && `${weight.amount} ${weight.isLiquid ? 'ml' : 'g'}`,
  );
}

/** What the shopper's purchases and the amount say of the whole term. */
export function explainUsual(section: Section, verdict: Verdict): Facts {
  const { model, diets, brands } = verdict.taste;
  return {
    asked: describeAmount(verdict.amount),
    usual: describeUsual(section, verdict),
    model: model?.doc.product.name,
    household: listed(...diets.map(({ diet }) => diet), ...brands),
  };
}

function describeHabit(stat: PurchaseStat, { days, former }: Habit, today: string): string {
  const shared = daysOf(stat).filter((day) => days.includes(day)).length;
  return listed(
    `× ${habitFactor(stat, today).toFixed(3)}: in ${stat.count} orders`,
    `last on ${stat.lastPurchased}`,
    days.length > 0 && `on ${shared} of the kind's last ${days.length} days`,
    former.includes(stat) && 'replaced',
  );
}

/** What they did for one result. */
export function explainShopper(match: Match, { ranked, habit }: Verdict, today: string): Facts {
  const { product, units, total, isAmountInDoubt, usualQuantity, note } = match;
  const { stat, tasteFit, amountFit } = ranked.find(({ doc }) => doc.product === product) ?? {};
  return {
    habit: stat ? describeHabit(stat, habit, today) : 'never bought',
    taste: tasteFit ? tasteFit.toFixed(2) : undefined,
    amount: listed(
      `${units} ${units === 1 ? 'unit' : 'units'}`,
      total && `${total.amount} ${total.unit === 'piece' ? 'pieces' : total.unit} in all`,
      isAmountInDoubt && 'in doubt',
      usualQuantity && `usually ${usualQuantity}`,
      amountFit && `suits what was asked (+${amountFit} beside taste)`,
    ),
    card: note && Object.values(note).join(': '),
  };
}
