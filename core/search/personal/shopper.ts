import type { PurchaseStat } from '@/core/purchases';
import { carryOver } from '@/core/relisting';
import { docAt, postingsOf, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { docIdOf } from '@/core/search/indexing/postings';
import { rangeOf, type Described } from '@/core/search/personal/range';
import { TASTE } from '@/core/search/personal/weights';

/** A product that was bought often enough to show a taste. */
export interface Regular {
  stat: PurchaseStat;
  doc: Described;
}

/** One shopper's purchases, as one call reads them against the index. */
export interface Shopper {
  today: string;
  /** By document id. */
  stats: ReadonlyMap<number, PurchaseStat>;
  /** The regulars that the shop no longer sells. */
  dropped: readonly Regular[];
}

export const isRegular = ({ count }: PurchaseStat): boolean => count >= TASTE.leastPurchases;

/** Gives back those whose SKU is not in the catalogue. */
function fileByDocument(
  { docIdOfSku }: SearchIndex,
  purchases: readonly PurchaseStat[],
  stats: Map<number, PurchaseStat>,
): PurchaseStat[] {
  const unlisted = [];
  for (const stat of purchases) {
    const docId = docIdOfSku.get(stat.sku);
    if (docId === undefined) unlisted.push(stat);
    else stats.set(docId, stat);
  }
  return unlisted;
}

/** A guest has no purchases. A long history is read at each call, so this touches no document. */
export function readShopper(index: SearchIndex, purchases: readonly PurchaseStat[], today: string): Shopper {
  const stats = new Map<number, PurchaseStat>();
  const unlisted = fileByDocument(index, purchases, stats);
  if (unlisted.length === 0) return { today, stats, dropped: [] };

  const { skusNamed, describeDropped } = rangeOf(index);
  const { relisted, dropped } = carryOver(unlisted, skusNamed, (sku) => stats.get(index.docIdOfSku.get(sku) ?? -1));
  fileByDocument(index, [...relisted.values()], stats);
  return {
    today,
    stats,
    dropped: dropped.filter(isRegular).map((stat) => ({ stat, doc: describeDropped(stat.name ?? '') })),
  };
}

export function regularsAmong(index: SearchIndex, { stats }: Shopper, docIds: readonly number[]): Regular[] {
  const regulars: Regular[] = [];
  for (const docId of docIds) {
    const stat = stats.get(docId);
    if (stat && isRegular(stat)) regulars.push({ stat, doc: docAt(index, docId) });
  }
  return regulars;
}

/** The regulars that have this word, whether or not the shop still sells them. */
export function regularsWith(index: SearchIndex, shopper: Shopper, key: string): Regular[] {
  const bought: number[] = [];
  for (const posting of postingsOf(index, key)) {
    if (shopper.stats.has(docIdOf(posting))) bought.push(docIdOf(posting));
  }
  return [...regularsAmong(index, shopper, bought), ...shopper.dropped.filter(({ doc }) => doc.roles.has(key))];
}
