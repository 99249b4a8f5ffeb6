import { HOUR_MS } from '@/core/durations';
import { customerIdOf, readShopper } from '@/functions/src/account/shopper';
import type { ShopperHandler } from '@/functions/src/callable';
import { currentProductsBySku } from '@/functions/src/catalogue/currentCatalogue';
import { connectRetailer } from '@/functions/src/connections';
import { fetchHistory } from '@/functions/src/purchases/fetchHistory';
import { readHistory } from '@/functions/src/purchases/storedHistory';

const FRESH_FOR_MS = 6 * HOUR_MS;

export const getPurchases: ShopperHandler<'getPurchases'> = async ({ refresh }, shopperId) => {
  // Connected first, so that a cold instance's catalogue load counts against the same deadline.
  const retailer = connectRetailer();
  const [shopper, history, products] = await Promise.all([
    readShopper(shopperId),
    readHistory(shopperId),
    currentProductsBySku(),
  ]);
  const customerId = customerIdOf(shopper);

  let { stats } = history;
  if (refresh || history.fetchedAt === null) {
    stats = await fetchHistory(retailer, shopperId, customerId);
  } else if (Date.now() - history.fetchedAt > FRESH_FOR_MS) {
    stats = await fetchHistory(retailer, shopperId, customerId, history.stats);
  }

  return {
    purchases: stats.map((stat) => {
      const product = products.get(stat.sku) ?? null;
      return { ...stat, name: product?.name ?? stat.name, product };
    }),
  };
};
