import type { Shopper } from '@/core/model';
import { reasonOf, Refusal } from '@/core/refusal';
import { whileShopperExists } from '@/functions/src/account/shopper';
import { userRef } from '@/functions/src/firestore';
import { NO_HISTORY, writeHistory } from '@/functions/src/purchases/storedHistory';
import type { Retailer } from '@/functions/src/retailer/contract';

/**
 * Links the shopper to the customer who has their address today, and returns that customer's id. If the retailer has
 * none, unlinks the shopper and refuses. The purchases of an earlier customer go with the earlier link.
 */
export async function relink(retailer: Retailer, shopper: Shopper): Promise<string> {
  const customerId = await retailer.findCustomer(shopper.email).catch((error: unknown) => {
    if (reasonOf(error) === 'link-refused') return null;
    throw error;
  });
  await whileShopperExists(shopper.id, (transaction, { retailerCustomerId }) => {
    if (retailerCustomerId === customerId) return;
    transaction.update(userRef(shopper.id), { retailerCustomerId: customerId });
    writeHistory(transaction, shopper.id, NO_HISTORY);
  });
  if (customerId === null) throw new Refusal('link-refused');
  return customerId;
}

/** The customer to act for. A sign-in lasts for years, so the retailer is asked whether the link still holds. */
export async function confirmedCustomerId(retailer: Retailer, shopper: Shopper): Promise<string> {
  if (shopper.retailerCustomerId === null) throw new Refusal('not-linked');
  return relink(retailer, shopper);
}
