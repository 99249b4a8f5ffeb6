import { z } from 'zod';
import { lisbonDay } from '@/core/day';
import { daySchema, productSchema, skuSchema } from '@/core/model';
import { compareText } from '@/core/text';

/** `count` is the number of orders that held the product. */
export const purchaseStatSchema = z.object({ sku: skuSchema, count: z.int().min(1), lastPurchased: daySchema });
export type PurchaseStat = z.infer<typeof purchaseStatSchema>;

/** `product` is null once the shop no longer sells it, and `name` is then the one on its last order. */
export const purchaseSchema = purchaseStatSchema.extend({ name: z.string(), product: productSchema.nullable() });
export type Purchase = z.infer<typeof purchaseSchema>;

export const orderSchema = z.object({
  id: z.string().min(1),
  placedAt: z.iso.datetime({ offset: true }),
  lines: z.array(z.object({ sku: skuSchema, name: z.string(), quantity: z.number() })),
});
export type Order = z.infer<typeof orderSchema>;

/** A stat with the name on the product's last order, for when the shop no longer sells it. */
export type NamedStat = Omit<Purchase, 'product'>;

function mostBoughtFirst(a: PurchaseStat, b: PurchaseStat): number {
  return b.count - a.count || compareText(b.lastPurchased, a.lastPurchased) || compareText(a.sku, b.sku);
}

/** One stat for each product ever bought, in the order of My Purchases: the most often first, then the most recent. */
export function tallyOrders(orders: readonly Order[]): NamedStat[] {
  // An order placed while the history is being read can push another onto two pages.
  const distinct = [...new Map(orders.map((order) => [order.id, order])).values()];
  const oldestFirst = distinct.sort((a, b) => Date.parse(a.placedAt) - Date.parse(b.placedAt));

  const stats = new Map<string, NamedStat>();
  for (const { placedAt, lines } of oldestFirst) {
    const lastPurchased = lisbonDay(new Date(placedAt));
    const bought = new Map(lines.filter(({ quantity }) => quantity > 0).map(({ sku, name }) => [sku, name]));
    for (const [sku, name] of bought) {
      stats.set(sku, { sku, name, count: (stats.get(sku)?.count ?? 0) + 1, lastPurchased });
    }
  }
  return [...stats.values()].sort(mostBoughtFirst);
}
