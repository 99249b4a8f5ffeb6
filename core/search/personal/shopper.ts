import type { PurchaseStat } from '@/core/purchases';
import { carryOver } from '@/core/relisting';
import { ensure } from '@/core/search/collections';
import { docAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { rangeOf, type Described } from '@/core/search/personal/range';
import { TASTE } from '@/core/search/personal/weights';

/** A product that was bought often enough to show a taste. */
export interface Regular {
  stat: PurchaseStat;
  doc: Described;
  /** Absent once the shop has dropped the product. */
  docId?: number;
}

/** One shopper's purchases, as one call reads them against the index. */
export interface Shopper {
  today: string;
  /** By document id. */
  stats: ReadonlyMap<number, PurchaseStat>;
  /** By noun. */
  regulars: ReadonlyMap<string, Regular[]>;
}

const isRegular = ({ count }: PurchaseStat): boolean => count >= TASTE.leastPurchases;

/** A guest has no purchases. */
export function readShopper(index: SearchIndex, purchases: readonly PurchaseStat[], today: string): Shopper {
  const stats = new Map<number, PurchaseStat>();
  const unlisted: PurchaseStat[] = [];
  const file = (stat: PurchaseStat): void => {
    const docId = index.docIdOfSku.get(stat.sku);
    if (docId === undefined) unlisted.push(stat);
    else stats.set(docId, stat);
  };
  purchases.forEach(file);

  const range = rangeOf(index);
  const { relisted, dropped } = carryOver(unlisted, range.skusNamed, (sku) =>
    stats.get(index.docIdOfSku.get(sku) ?? -1),
  );
  relisted.forEach(file);

  const regulars = new Map<string, Regular[]>();
  const keep = (regular: Regular): number => ensure(regulars, regular.doc.noun, () => []).push(regular);
  stats.forEach((stat, docId) => isRegular(stat) && keep({ stat, doc: docAt(index, docId), docId }));
  for (const stat of dropped) if (stat.name && isRegular(stat)) keep({ stat, doc: range.describe(stat.name) });
  return { today, stats, regulars };
}
