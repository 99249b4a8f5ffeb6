import type { PurchaseStat, NamedStat } from '@/core/purchases';
import { Refusal } from '@/core/refusal';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { historyRef } from '@/functions/src/firestore';
import { pack, unpack } from '@/functions/src/packed';

/** Keeps the document well under 1 MiB. Those left out are the least bought. */
const MAX_PURCHASES = 10_000;

export interface History {
  /** In the order of My Purchases. */
  stats: NamedStat[];
  /** Null until the retailer has first answered. */
  fetchedAt: number | null;
}

/** Names lie apart from the figures, in the same order, so that a search need not fetch them. */
interface StoredHistory {
  format: 1;
  fetchedAt: number | null;
  figures: Buffer;
  names: Buffer;
}

type Figures = [sku: string, count: number, lastPurchased: string];

export const NO_HISTORY: History = { stats: [], fetchedAt: null };

/** The document is made and removed together with the user's, so it stands for the account too. */
function storedIn(snapshot: DocumentSnapshot | undefined): StoredHistory {
  if (!snapshot?.exists) throw new Refusal('account-deleted');
  return snapshot.data() as StoredHistory;
}

const unpackStats = (figures: Buffer): PurchaseStat[] =>
  unpack<Figures[]>(figures).map(([sku, count, lastPurchased]) => ({ sku, count, lastPurchased }));

export async function readStats(shopperId: string): Promise<PurchaseStat[]> {
  const ref = historyRef(shopperId);
  const [snapshot] = await ref.firestore.getAll(ref, { fieldMask: ['figures'] });
  return unpackStats(storedIn(snapshot).figures);
}

export async function readHistory(shopperId: string): Promise<History> {
  const stored = storedIn(await historyRef(shopperId).get());
  const names = unpack<string[]>(stored.names);
  const stats = unpackStats(stored.figures).map((stat, place) => ({ ...stat, name: names[place] ?? '' }));
  return { stats, fetchedAt: stored.fetchedAt };
}

export function writeHistory(transaction: Transaction, shopperId: string, { stats, fetchedAt }: History): void {
  const kept = stats.slice(0, MAX_PURCHASES);
  transaction.set(historyRef(shopperId), {
    format: 1,
    fetchedAt,
    figures: pack(kept.map(({ sku, count, lastPurchased }): Figures => [sku, count, lastPurchased])),
    names: pack(kept.map(({ name }) => name)),
  } satisfies StoredHistory);
}
