import { z } from 'zod';
import { lisbonDay } from '@/core/day';
import { DAY_MS } from '@/core/durations';
import { clampQuantity, daySchema, productSchema, quantitySchema, skuSchema } from '@/core/model';
import { memoize, MOST_KEPT } from '@/core/search/collections';
import { compareText } from '@/core/text';

/** A stat remembers this many days of purchase. Thousands of stats are read at each search, so it keeps no more. */
const KEPT_DAYS = 8;
/** The usual quantity is the middle one of this many last orders, so that one party does not change it. */
const QUANTITY_ORDERS = 5;

/** `count` is the number of orders that held the product. */
const tallySchema = z.object({ sku: skuSchema, count: z.int().min(1), lastPurchased: daySchema });

export const purchaseStatSchema = tallySchema.extend({
  /** On its last order. It is all that is known of a product that has left the catalogue. */
  name: z.string().optional(),
  /** The days between its last days of purchase, the latest first. A stat that was stored with no dates lacks it. */
  gaps: z.array(z.int().min(1)).optional(),
  /** How many units an order usually holds, where that is several. */
  usualQuantity: quantitySchema.optional(),
});
export type PurchaseStat = z.infer<typeof purchaseStatSchema>;
export type NamedStat = PurchaseStat & { name: string };

/** `product` is null once the shop no longer sells it, and `name` is then the one on its last order. */
export const purchaseSchema = tallySchema.extend({ name: z.string(), product: productSchema.nullable() });
export type Purchase = z.infer<typeof purchaseSchema>;

export const orderLineSchema = z.object({ sku: skuSchema, name: z.string(), quantity: z.number() });
export const orderSchema = z.object({
  id: z.string().min(1),
  placedAt: z.iso.datetime({ offset: true }),
  lines: z.array(orderLineSchema),
});
export type Order = z.infer<typeof orderSchema>;

/** Days since 1970, so that days can be subtracted. */
export const dayNumber = memoize((day) => Date.parse(day) / DAY_MS, MOST_KEPT);

/** The stat's last days of purchase as day numbers, the latest first. */
export function daysOf({ lastPurchased, gaps = [] }: PurchaseStat): number[] {
  let day = dayNumber(lastPurchased);
  return [day, ...gaps.map((gap) => (day -= gap))];
}

/** The last few of these day numbers, each once and the latest first. */
export function latestDays(days: readonly number[]): number[] {
  return [...new Set(days)].sort((a, b) => b - a).slice(0, KEPT_DAYS);
}

/** These day numbers as a stat keeps them. */
export function gapsBetween(days: readonly number[]): number[] {
  const latest = latestDays(days);
  return latest.slice(1).map((day, place) => (latest[place] ?? day) - day);
}

/** The order of My Purchases: the most often first, then the most recent. */
export function mostBoughtFirst(a: PurchaseStat, b: PurchaseStat): number {
  return b.count - a.count || compareText(b.lastPurchased, a.lastPurchased) || compareText(a.sku, b.sku);
}

/** What the orders say of one product. */
interface Trail {
  name: string;
  lastPurchased: string;
  days: number[];
  /** By order, the oldest first. */
  quantities: Map<string, number>;
}

function statOf([sku, { name, lastPurchased, days, quantities }]: [string, Trail]): NamedStat {
  const stat = { sku, name, count: quantities.size, lastPurchased, gaps: gapsBetween(days) };
  const last = [...quantities.values()].slice(-QUANTITY_ORDERS).sort((a, b) => a - b);
  const usualQuantity = clampQuantity(Math.round(last[Math.floor((last.length - 1) / 2)] ?? 1));
  return last.length > 1 && usualQuantity > 1 ? { ...stat, usualQuantity } : stat;
}

/** One stat for each product ever bought, in the order of My Purchases. */
export function tallyOrders(orders: readonly Order[]): NamedStat[] {
  // An order placed while the history is being read can push another onto two pages.
  const distinct = [...new Map(orders.map((order) => [order.id, order])).values()];
  const oldestFirst = distinct.sort((a, b) => Date.parse(a.placedAt) - Date.parse(b.placedAt));

  const trails = new Map<string, Trail>();
  for (const { id, placedAt, lines } of oldestFirst) {
    const lastPurchased = lisbonDay(new Date(placedAt));
    const day = dayNumber(lastPurchased);
    for (const { sku, name, quantity } of lines.filter((line) => line.quantity > 0)) {
      const { name: lastName = '', days = [], quantities = new Map<string, number>() } = trails.get(sku) ?? {};
      days.push(day);
      quantities.set(id, (quantities.get(id) ?? 0) + quantity);
      trails.set(sku, { name: name || lastName, lastPurchased, days, quantities });
    }
  }
  return [...trails].map(statOf).sort(mostBoughtFirst);
}
