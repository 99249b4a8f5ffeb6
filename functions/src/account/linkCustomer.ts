import type { ShopperHandler } from '../callable';
import { connectRetailer } from '../connections';
import { userRef } from '../firestore';
import { fetchHistory } from '../purchases/fetchHistory';
import { NO_HISTORY, writeHistory } from '../purchases/storedHistory';
import { readShopper, whileShopperExists } from './shopper';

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
