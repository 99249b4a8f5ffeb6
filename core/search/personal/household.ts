import { DAY_MS } from '@/core/durations';
import type { PurchaseStat } from '@/core/purchases';
import { groupBy, memoize, tally } from '@/core/search/collections';
import { docFrequency, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { rangeOf } from '@/core/search/personal/range';
import { isRegular, regularsAmong, regularsWith, type Regular, type Shopper } from '@/core/search/personal/shopper';
import { BRAND, DIET, TASTE } from '@/core/search/personal/weights';

const brandOf = (regular?: Regular): string => regular?.doc.product.brand ?? '';
const kindsAmong = (regulars: readonly Regular[]): number => new Set(regulars.map(({ doc }) => doc.noun)).size;

const rememberedOn = memoize((today) => {
  const since = new Date(Date.parse(today) - TASTE.memoryDays * DAY_MS).toISOString();
  return (stat: PurchaseStat): boolean => isRegular(stat) && stat.lastPurchased > since;
});

/** Whether the household keeps the diet that this key stands for, across kinds of product. */
export function keepsDiet(index: SearchIndex, shopper: Shopper, key: string): boolean {
  const isRemembered = rememberedOn(shopper.today);
  const following = regularsWith(index, shopper, key).filter(({ stat }) => isRemembered(stat));
  if (kindsAmong(following) < DIET.leastKinds) return false;
  const share = following.length / [...shopper.stats.values()].filter(isRemembered).length;
  return share >= Math.min(DIET.sureShare, (DIET.lift * docFrequency(index, key)) / index.docs.length);
}

/** The brands that the household keeps to across kinds of product. */
export function keptBrands(index: SearchIndex, shopper: Shopper): string[] {
  const isRemembered = rememberedOn(shopper.today);
  const regulars = regularsAmong(index, shopper, [...shopper.stats.keys()]).filter(({ stat }) => isRemembered(stat));
  const kinds = tally(regulars.map(({ doc }) => doc.noun));
  const { brandShares } = rangeOf(index);
  const isBeyondChance = (brand: string, bought: number): boolean => {
    let byChance = 0;
    for (const [noun, count] of kinds) {
      byChance += count * (brandShares(noun).get(brand) ?? 0);
      if (bought < BRAND.lift * byChance) return false;
    }
    return true;
  };

  return [...groupBy(regulars, brandOf).values()]
    .filter((bought) => bought.length >= BRAND.leastKinds && brandOf(bought[0]))
    .sort((a, b) => b.length - a.length)
    .slice(0, BRAND.mostWeighed)
    .filter((bought) => kindsAmong(bought) >= BRAND.leastKinds && isBeyondChance(brandOf(bought[0]), bought.length))
    .map((bought) => brandOf(bought[0]));
}
