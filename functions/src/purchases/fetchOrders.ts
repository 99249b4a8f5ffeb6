import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import { MINUTE_MS } from '@/core/durations';
import type { Order } from '@/core/purchases';
import { isTransient, reasonOf, Refusal } from '@/core/refusal';
import { unfinishedFetchRef } from '@/functions/src/firestore';
import { type CustomerLink, whileLinked } from '@/functions/src/purchases/customerLink';
import type { Retailer } from '@/functions/src/retailer/contract';

/** The contract asks the retailer to honour a cursor for this long. */
const RESUMABLE_FOR_MS = 10 * MINUTE_MS;

interface Fetch {
  startedAt: number;
  orders: Order[];
  /** Of the next page to read. */
  cursor?: string;
}

/** Not gzip, which looks back too short a way to see that the same names come in order after order. */
const packOrders = (orders: Order[]): Buffer =>
  brotliCompressSync(JSON.stringify(orders), { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } });

async function resumeOrStart(shopperId: string): Promise<Fetch> {
  const { startedAt = 0, cursor, orders } = (await unfinishedFetchRef(shopperId).get()).data() ?? {};
  if (Date.now() - startedAt > RESUMABLE_FOR_MS) return { startedAt: Date.now(), orders: [] };
  return { startedAt, cursor, orders: JSON.parse(brotliDecompressSync(orders).toString()) };
}

/**
 * All of a customer's orders. Years of them can outlast one call, so a call that is cut short keeps what it has read
 * and refuses with `orders-loading`, and the next one goes on from there.
 */
export async function fetchOrders(retailer: Retailer, link: CustomerLink): Promise<Fetch> {
  const { startedAt, ...earlier } = await resumeOrStart(link.shopperId);
  // By id, so that pages which run in a circle do not count as progress.
  const orders = new Map(earlier.orders.map((order) => [order.id, order]));
  let { cursor } = earlier;
  try {
    for await (const page of retailer.orderPages(link.customerId, cursor)) {
      for (const order of page.orders) orders.set(order.id, order);
      cursor = page.nextCursor ?? undefined;
    }
    return { startedAt, orders: [...orders.values()] };
  } catch (error) {
    if (orders.size === earlier.orders.length || !isTransient(reasonOf(error))) throw error;
    const unfinished = { format: 1, startedAt, cursor, orders: packOrders([...orders.values()]) };
    await whileLinked(link, (transaction) => transaction.set(unfinishedFetchRef(link.shopperId), unfinished));
    throw new Refusal('orders-loading');
  }
}
