import { readShopper, whileShopperExists } from '@/functions/src/account/shopper';
import type { ShopperHandler } from '@/functions/src/callable';
import { connectRetailer } from '@/functions/src/connections';
import { userRef } from '@/functions/src/firestore';
import { fetchHistory } from '@/functions/src/purchases/fetchHistory';
import { NO_HISTORY, writeHistory } from '@/functions/src/purchases/storedHistory';

export const linkCustomer: ShopperHandler<'linkCustomer'> = async (_, shopperId) => {
  const retailer = connectRetailer();
  const { email } = await readShopper(shopperId);
  const retailerCustomerId = await retailer.findCustomer(email);

  const linked = await whileShopperExists(shopperId, (transaction, shopper) => {
    if (shopper.retailerCustomerId !== retailerCustomerId) {
      transaction.update(userRef(shopperId), { retailerCustomerId });
      writeHistory(transaction, shopperId, NO_HISTORY);
    }
    return { ...shopper, retailerCustomerId };
  });
  // The link stands without the orders: the next `getPurchases` asks for them again.
  await fetchHistory(retailer, shopperId, retailerCustomerId, NO_HISTORY.stats);
  return linked;
};
