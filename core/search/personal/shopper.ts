import type { PurchaseStat } from '@/core/purchases';
import { carryOver } from '@/core/relisting';
import { docAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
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
  /** The documents that were bought. */
  docIds: readonly number[];
  statOf: (docId: number) => PurchaseStat | undefined;
  /** The regulars that the shop no longer sells. */
  dropped: readonly Regular[];
}

export const isRegular = ({ count }: PurchaseStat): boolean => count >= TASTE.leastPurchases;

/** A guest has no purchases. A long history is read at each call, so this touches no document. */
export function readShopper(index: SearchIndex, purchases: readonly PurchaseStat[], today: string): Shopper {
  if (purchases.length === 0) return { today, docIds: [], statOf: () => undefined, dropped: [] };

  // Several times quicker to fill and to read than a Map. Position 0 stands for "never bought".
  const positions = new Uint32Array(index.docs.length);
  const stats: (PurchaseStat | undefined)[] = [undefined];
  const statOf = (docId = -1): PurchaseStat | undefined => stats[positions[docId] ?? 0];

  const docIds: number[] = [];
  const unlisted: PurchaseStat[] = [];
  const file = (stat: PurchaseStat): void => {
    const docId = index.docIdOfSku.get(stat.sku);
    if (docId === undefined) return void unlisted.push(stat);
    if (!positions[docId]) docIds.push(docId);
    positions[docId] = stats.push(stat) - 1;
  };
  purchases.forEach(file);

  const { skusNamed, describe } = rangeOf(index);
  const { relisted, dropped } = carryOver(unlisted, skusNamed, (sku) => statOf(index.docIdOfSku.get(sku)));
  relisted.forEach(file);
  const described = dropped.filter(isRegular).map((stat) => ({ stat, doc: describe(stat.name ?? '') }));
  return { today, docIds, statOf, dropped: described };
}

export function regularsAmong(index: SearchIndex, { statOf }: Shopper, docIds: readonly number[]): Regular[] {
  const regulars: Regular[] = [];
  for (const docId of docIds) {
    const stat = statOf(docId);
    if (stat && isRegular(stat)) regulars.push({ stat, doc: docAt(index, docId) });
  }
  return regulars;
}

/** The regulars that have this word, whether or not the shop still sells them. */
export function regularsWith(index: SearchIndex, shopper: Shopper, key: string): Regular[] {
  const sold = regularsAmong(index, shopper, index.postings.get(key)?.map(docIdOf) ?? []);
  return sold.concat(shopper.dropped.filter(({ doc }) => doc.roles.has(key)));
}
