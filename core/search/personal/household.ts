import { DAY_MS } from '@/core/durations';
import { groupBy } from '@/core/search/collections';
import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { DIETS } from '@/core/search/personal/needs';
import { rangeOf } from '@/core/search/personal/range';
import type { Regular, Shopper } from '@/core/search/personal/shopper';
import { BRANDS_WEIGHED, KEEPING, TASTE } from '@/core/search/personal/weights';

/** What a household keeps to across kinds of product. */
export interface Household {
  diets: typeof DIETS;
  brands: string[];
}

function readHousehold(index: SearchIndex, { regulars, today }: Shopper): Household {
  const since = new Date(Date.parse(today) - TASTE.memoryDays * DAY_MS).toISOString();
  const kinds = [...regulars].map(([noun, all]) => ({
    noun,
    recent: all.filter(({ stat }) => stat.lastPurchased > since),
  }));
  const recent = kinds.flatMap((kind) => kind.recent);
  const { sharesIn } = rangeOf(index);

  // Most chia seeds are organic, so buying organic ones tells little. Hardly any crisps are.
  const byChance = (trait: string): number =>
    kinds.reduce((sum, kind) => sum + kind.recent.length * (sharesIn(kind.noun).get(trait) ?? 0), 0);
  const keeps = (trait: string, bearers: readonly Regular[], least: typeof KEEPING.diet): boolean =>
    new Set(bearers.map(({ doc }) => doc.noun)).size >= least.kinds && bearers.length >= least.lift * byChance(trait);

  const following = (key: string): Regular[] => recent.filter(({ doc }) => doc.roles.has(key));
  return {
    diets: DIETS.filter(({ diet, key }) => keeps(diet, following(key), KEEPING.diet)),
    brands: [...groupBy(recent, ({ doc }) => doc.product.brand)]
      .sort(([, a], [, b]) => b.length - a.length)
      .slice(0, BRANDS_WEIGHED)
      .filter(([brand, bearers]) => brand && keeps(brand, bearers, KEEPING.brand))
      .map(([brand]) => brand),
  };
}

const households = new WeakMap<Shopper, Household>();

/** It takes a pass over all the purchases, so a call makes it once, and only if a term needs it. */
export function householdOf(index: SearchIndex, shopper: Shopper): Household {
  const household = households.get(shopper) ?? readHousehold(index, shopper);
  households.set(shopper, household);
  return household;
}
