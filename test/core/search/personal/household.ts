import { DAY_MS } from '@/core/durations';
import { tallyOrders } from '@/core/purchases';
import { autoAdd } from '@/core/search/choice';
import { TODAY } from '@/test/core/search/shop';

/** The weeks from `first` to `last`, counted back from today. */
export const weeks = (first, last) => Array.from({ length: last - first + 1 }, (_, step) => first + step);

/** Stats from `{ name: [weeks ago] }`. A name is its product's SKU, unless `lines` gives it another or a quantity. */
export function history(bought, lines = {}) {
  const orders = [...new Set(Object.values(bought).flat())].map((week) => ({
    id: String(week),
    placedAt: new Date(Date.parse(`${TODAY}T12:00:00Z`) - 7 * week * DAY_MS).toISOString(),
    lines: Object.keys(bought)
      .filter((name) => bought[name].includes(week))
      .map((name) => ({ sku: name, name, quantity: 1, ...lines[name] })),
  }));
  return tallyOrders(orders);
}

/** Each of these, every week for the last two months. */
export const weekly = (...names) => history(Object.fromEntries(names.map((name) => [name, weeks(1, 8)])));

/** What is added with no tap, as `[units, name]`. */
export function added(sections) {
  const choice = autoAdd(sections);
  return choice && [choice.quantity, choice.product.sku];
}
