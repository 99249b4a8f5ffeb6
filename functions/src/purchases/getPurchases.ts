import type { NamedStat } from '@/core/purchases';
import { purchasesOf } from '@/core/relisting';
import type { ShopperHandler } from '@/functions/src/callable';
import { currentListings } from '@/functions/src/catalogue/currentCatalogue';
import { refetchHistory } from '@/functions/src/purchases/fetchHistory';
import { readHistory } from '@/functions/src/purchases/storedHistory';

/** A copy of any age answers at once, since `syncPurchases` keeps it fresh. An unlinked shopper has none. */
async function statsOf(shopperId: string, refresh: boolean): Promise<NamedStat[]> {
  const copy = refresh ? null : await readHistory(shopperId);
  return (copy?.fetchedAt ? copy : await refetchHistory(shopperId)).stats;
}

export const getPurchases: ShopperHandler<'getPurchases'> = async ({ refresh }, shopperId) => {
  const [stats, listings] = await Promise.all([statsOf(shopperId, refresh), currentListings()]);
  return { purchases: purchasesOf(stats, listings) };
};
