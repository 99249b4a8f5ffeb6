import type { PurchaseStat } from '@/core/purchases';
import type { SearchIndex } from '@/core/search';
import { habitFactor } from '@/core/search/personal/habit';
import type { Match, Section } from '@/core/search/section';

export interface Context {
  index: SearchIndex;
  purchases: readonly PurchaseStat[];
  today: string;
}

/** The part of the term that was matched against the products. */
export const matchedText = ({ term }: Section): string => term.text;

export function explainUsual({ matches, usual }: Section): Record<string, string | undefined> {
  return { usual: matches.find(({ product }) => product.sku === usual)?.product.name ?? 'none' };
}

/** What the shopper's purchases did for one result. */
export function explainShopper({ product }: Match, { purchases, today }: Context): Record<string, string | undefined> {
  const stat = purchases.find(({ sku }) => sku === product.sku);
  if (!stat) return { habit: 'never bought' };
  return { habit: `× ${habitFactor(stat, today).toFixed(3)}: in ${stat.count} orders, last on ${stat.lastPurchased}` };
}
