import type { Product } from '@/core/model';
import {
  dayNumber,
  daysOf,
  gapsBetween,
  mostBoughtFirst,
  type NamedStat,
  type Purchase,
  type PurchaseStat,
} from '@/core/purchases';
import { groupBy, memoize } from '@/core/search/collections';
import { compareText, fold } from '@/core/text';

/** The SKUs that are sold under a name, whatever its case, accents, spaces and punctuation. */
export type SkusNamed = (name: string) => readonly string[];

/** What the shop sells today. */
export interface Listings {
  bySku: ReadonlyMap<string, Product>;
  skusNamed: SkusNamed;
}

const spellingOf = (name: string): string => fold(name).replace(/[^a-z\d]/g, '');

export function indexNames(products: () => readonly Product[]): SkusNamed {
  let bySpelling: Map<string, Product[]> | undefined;
  // The same names come with each of a shopper's searches, and folding them all would take longer than the search.
  return memoize((name) => {
    bySpelling ??= groupBy(products(), (product) => spellingOf(product.name));
    return (name && bySpelling.get(spellingOf(name))?.map(({ sku }) => sku)) || [];
  });
}

export function indexListings(products: readonly Product[]): Listings {
  return { bySku: new Map(products.map((product) => [product.sku, product])), skusNamed: indexNames(() => products) };
}

function joined(earlier: PurchaseStat, later: PurchaseStat): PurchaseStat {
  return {
    ...later,
    count: earlier.count + later.count,
    gaps: later.gaps && gapsBetween([...daysOf(earlier), ...daysOf(later)]),
    usualQuantity: later.count > 1 ? later.usualQuantity : earlier.usualQuantity,
  };
}

/** An order gives no size, so a namesake that was bought beside the old product is another size of it. */
const wereBoughtTogether = (old: PurchaseStat, namesake: PurchaseStat): boolean =>
  daysOf(namesake).some((day) => day <= dayNumber(old.lastPurchased));

export interface CarriedOver {
  /** By the new SKU, each with any purchases that were made under it. */
  relisted: Map<string, PurchaseStat>;
  /** The products that are gone for good. */
  dropped: PurchaseStat[];
}

/** Moves the purchases of each SKU that has left the catalogue to the one product that now has its name. */
export function carryOver(
  unlisted: readonly PurchaseStat[],
  skusNamed: SkusNamed,
  statOf: (sku: string) => PurchaseStat | undefined,
): CarriedOver {
  const relisted = new Map<string, PurchaseStat>();
  const dropped: PurchaseStat[] = [];
  const moves: { old: PurchaseStat; sku: string }[] = [];
  for (const old of unlisted) {
    const [heir, rival] = skusNamed(old.name ?? '');
    if (heir && !rival) moves.push({ old, sku: heir });
    else dropped.push(old);
  }
  // The latest first, for a product that has been listed three times.
  for (const { old, sku } of moves.sort((a, b) => compareText(b.old.lastPurchased, a.old.lastPurchased))) {
    const later = relisted.get(sku) ?? statOf(sku);
    if (later && wereBoughtTogether(old, later)) dropped.push(old);
    else relisted.set(sku, later ? joined(old, later) : { ...old, sku });
  }
  return { relisted, dropped };
}

/** The rows of My Purchases, in order. */
export function purchasesOf(stats: readonly NamedStat[], listings: Listings): Purchase[] {
  const listed = new Map(stats.filter(({ sku }) => listings.bySku.has(sku)).map((stat) => [stat.sku, stat]));
  const unlisted = stats.filter(({ sku }) => !listed.has(sku));
  const { relisted, dropped } = carryOver(unlisted, listings.skusNamed, (sku) => listed.get(sku));
  return [...new Map([...listed, ...relisted]).values(), ...dropped]
    .sort(mostBoughtFirst)
    .map(({ sku, count, lastPurchased, name = '' }) => {
      const product = listings.bySku.get(sku) ?? null;
      return { sku, count, lastPurchased, name: product?.name ?? name, product };
    });
}
