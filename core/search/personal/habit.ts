import { DAY_MS } from '@/core/durations';
import type { PurchaseStat } from '@/core/purchases';

const RECENT_DAYS = 30;
const RECENT_FACTOR = 1.1;

/** What a shopper's purchases of a product multiply its text relevance by. */
export function habitFactor({ count, lastPurchased }: PurchaseStat, today: string): number {
  const isRecent = Date.parse(today) - Date.parse(lastPurchased) <= RECENT_DAYS * DAY_MS;
  return (1 + 0.5 * Math.log10(1 + count)) * (isRecent ? RECENT_FACTOR : 1);
}
