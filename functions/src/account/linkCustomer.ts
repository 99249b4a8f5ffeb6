import { relink } from '@/functions/src/account/customer';
import { readShopper } from '@/functions/src/account/shopper';
import type { ShopperHandler } from '@/functions/src/callable';
import { connectRetailer } from '@/functions/src/connections';
import { fetchHistory } from '@/functions/src/purchases/fetchHistory';
import { NO_HISTORY } from '@/functions/src/purchases/storedHistory';

export const linkCustomer: ShopperHandler<'linkCustomer'> = async (_, shopperId) => {
  const retailer = connectRetailer();
  const shopper = await readShopper(shopperId);
  const retailerCustomerId = await relink(retailer, shopper);
  // The link stands without the orders: the next `getPurchases` asks for them again.
  await fetchHistory(retailer, shopperId, retailerCustomerId, NO_HISTORY.stats);
  return { ...shopper, retailerCustomerId };
};
