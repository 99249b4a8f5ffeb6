import type { Transaction } from 'firebase-admin/firestore';
import type { NamedStat } from '@/core/purchases';
import { Refusal } from '@/core/refusal';
import { historyRef, unfinishedFetchRef } from '@/functions/src/firestore';
import { pack, unpack } from '@/functions/src/packed';

/** Keeps the document well under 1 MiB. Those left out are the least bought. */
export const MAX_PURCHASES = 10_000;

/** The server's copy of what one shopper has bought. */
export interface History {
  /** In the order of My Purchases. */
  stats: NamedStat[];
  /** Null until the retailer has first answered. */
  fetchedAt: number | null;
  /** When the latest order was placed. */
  lastOrderAt: number | null;
  /** Since when the retailer has been giving far less than this copy holds. */
  shrunkSince: number | null;
}

/** Format 1 has only the first three. */
type Figures = [
  sku: string,
  count: number,
  lastPurchased: string,
  gaps?: number[] | null,
  usualQuantity?: number | null,
];

/** `names` is in the order of `figures`. Format 1 has no `lastOrderAt` or `shrunkSince`. */
interface StoredHistory extends Omit<History, 'stats'> {
  format: 1 | 2;
  figures: Buffer;
  names: Buffer;
}

export const NO_HISTORY: History = { stats: [], fetchedAt: null, lastOrderAt: null, shrunkSince: null };

/** The document is made and removed together with the user's, so it stands for the account too. */
export async function readHistory(shopperId: string): Promise<History> {
  const snapshot = await historyRef(shopperId).get();
  if (!snapshot.exists) throw new Refusal('account-deleted');
  const { fetchedAt, lastOrderAt = null, shrunkSince = null, ...packed } = snapshot.data() as StoredHistory;
  const names = unpack<string[]>(packed.names);
  const stats = unpack<Figures[]>(packed.figures).map(([sku, count, lastPurchased, gaps, usualQuantity], place) => ({
    sku,
    name: names[place] ?? '',
    count,
    lastPurchased,
    gaps: gaps ?? undefined,
    usualQuantity: usualQuantity ?? undefined,
  }));
  return { stats, fetchedAt, lastOrderAt, shrunkSince };
}

export const figuresOf = ({ sku, count, lastPurchased, gaps, usualQuantity }: NamedStat): Figures => [
  sku,
  count,
  lastPurchased,
  gaps,
  usualQuantity,
];

/** It also ends any unfinished fetch, whose orders are older than this or another customer's. */
export function writeHistory(transaction: Transaction, shopperId: string, { stats, ...times }: History): void {
  transaction.delete(unfinishedFetchRef(shopperId));
  transaction.set(historyRef(shopperId), {
    format: 2,
    ...times,
    figures: pack(stats.map(figuresOf)),
    names: pack(stats.map(({ name }) => name)),
  } satisfies StoredHistory);
}
