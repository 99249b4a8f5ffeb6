import { isTransient, reasonOf } from '@/core/refusal';
import { relink } from '@/functions/src/account/customer';
import { readShopper } from '@/functions/src/account/shopper';
import type { ShopperHandler } from '@/functions/src/callable';
import { connectRetailer } from '@/functions/src/connections';
import { fetchHistory } from '@/functions/src/purchases/fetchHistory';

export const linkCustomer: ShopperHandler<'linkCustomer'> = async (_, shopperId) => {
  const retailer = connectRetailer();
  const shopper = await readShopper(shopperId);
  const retailerCustomerId = await relink(retailer, shopper);
  // The link stands without the orders: the next `getPurchases` fetches what is missing.
  await fetchHistory(retailer, { shopperId, customerId: retailerCustomerId }).catch((error: unknown) => {
    if (!isTransient(reasonOf(error))) throw error;
  });
  return { ...shopper, retailerCustomerId };
};
