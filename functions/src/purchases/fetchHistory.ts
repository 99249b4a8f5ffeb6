import { isDeepStrictEqual } from 'node:util';
import * as logger from 'firebase-functions/logger';
import { DAY_MS } from '@/core/durations';
import { type NamedStat, tallyOrders } from '@/core/purchases';
import { Refusal } from '@/core/refusal';
import { confirmedCustomerId } from '@/functions/src/account/customer';
import { readShopper } from '@/functions/src/account/shopper';
import { connectRetailer } from '@/functions/src/connections';
import { type CustomerLink, whileLinked } from '@/functions/src/purchases/customerLink';
import { fetchOrders } from '@/functions/src/purchases/fetchOrders';
import {
  figuresOf,
  type History,
  MAX_PURCHASES,
  readHistory,
  writeHistory,
} from '@/functions/src/purchases/storedHistory';
import type { Retailer } from '@/functions/src/retailer/contract';

/** Past orders seldom go, so a reply with less than this share of the copy's purchases is taken for a fault. */
const LEAST_KEPT_SHARE = 0.5;
/** Unless it lasts: a customer may have had their orders erased. */
const DOUBTED_FOR_MS = DAY_MS;

interface Fetched {
  stats: NamedStat[];
  hasChanged: boolean;
}

const purchasesIn = (stats: readonly NamedStat[]): number => stats.reduce((sum, { count }) => sum + count, 0);

/** Replaces the shopper's history with the retailer's. If that cannot be had whole, refuses and keeps the copy. */
export async function fetchHistory(retailer: Retailer, link: CustomerLink): Promise<Fetched> {
  const store = (history: History): Promise<void> =>
    whileLinked(link, (transaction) => writeHistory(transaction, link.shopperId, history));
  const [{ orders, startedAt }, copy] = await Promise.all([fetchOrders(retailer, link), readHistory(link.shopperId)]);
  const stats = tallyOrders(orders).slice(0, MAX_PURCHASES);

  const shrunkSince = copy.shrunkSince ?? startedAt;
  if (purchasesIn(stats) < purchasesIn(copy.stats) * LEAST_KEPT_SHARE && startedAt - shrunkSince < DOUBTED_FOR_MS) {
    logger.warn('The retailer sent far fewer orders than before, so the last copy stays in use');
    await store({ ...copy, shrunkSince });
    throw new Refusal('retailer-unavailable');
  }

  const lastOrderAt = orders.length > 0 ? Math.max(...orders.map(({ placedAt }) => Date.parse(placedAt))) : null;
  await store({ stats, fetchedAt: startedAt, lastOrderAt, shrunkSince: null });
  return { stats, hasChanged: !isDeepStrictEqual(stats.map(figuresOf), copy.stats.map(figuresOf)) };
}

/** Fetches the history of a shopper who was linked earlier, once the retailer has confirmed the link. */
export async function refetchHistory(shopperId: string): Promise<Fetched> {
  const retailer = connectRetailer();
  const customerId = await confirmedCustomerId(retailer, await readShopper(shopperId));
  return fetchHistory(retailer, { shopperId, customerId });
}
