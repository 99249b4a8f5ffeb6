import { type NamedStat, tallyOrders } from '@/core/purchases';
import { reasonOf } from '@/core/refusal';
import { whileShopperExists } from '@/functions/src/account/shopper';
import { writeHistory } from '@/functions/src/purchases/storedHistory';
import type { Retailer } from '@/functions/src/retailer/contract';

/** Copies the shopper's stats from the retailer. If that cannot answer, gives `fallback`, or refuses without one. */
export async function fetchHistory(
  retailer: Retailer,
  shopperId: string,
  customerId: string,
  fallback?: NamedStat[],
): Promise<NamedStat[]> {
  try {
    const stats = tallyOrders(await retailer.orders(customerId));
    await whileShopperExists(shopperId, (transaction) =>
      writeHistory(transaction, shopperId, { stats, fetchedAt: Date.now() }),
    );
    return stats;
  } catch (error) {
    if (fallback && ['retailer-unavailable', 'retailer-busy'].includes(reasonOf(error))) return fallback;
    throw error;
  }
}
