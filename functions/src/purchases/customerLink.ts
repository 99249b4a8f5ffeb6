import type { Transaction } from 'firebase-admin/firestore';
import { Refusal } from '@/core/refusal';
import { whileShopperExists } from '@/functions/src/account/shopper';

/** Whose orders are being fetched, and for whom. */
export interface CustomerLink {
  shopperId: string;
  customerId: string;
}

/** Refuses if the link has changed meanwhile, so that a slow fetch cannot bring back an earlier customer's orders. */
export function whileLinked(
  { shopperId, customerId }: CustomerLink,
  write: (transaction: Transaction) => void,
): Promise<void> {
  return whileShopperExists(shopperId, (transaction, { retailerCustomerId }) => {
    if (retailerCustomerId !== customerId) throw new Refusal('interrupted');
    write(transaction);
  });
}
