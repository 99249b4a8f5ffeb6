import { DAY_MS } from '@/core/durations';
import type { Handoff } from '@/core/handoff/schema';
import type { SentLine } from '@/core/model';
import { confirmedCustomerId } from '@/functions/src/account/customer';
import { readShopper, whileShopperExists } from '@/functions/src/account/shopper';
import type { ShopperHandler } from '@/functions/src/callable';
import { connectRetailer } from '@/functions/src/connections';
import { handoffsRef } from '@/functions/src/firestore';
import type { CartReply } from '@/functions/src/retailer/contract';

const KEPT_FOR_MS = 90 * DAY_MS;

/** "Clear" removes accepted lines from the phone, so any line that the retailer left in doubt counts as rejected. */
function verdictsOf(lines: SentLine[], reply: CartReply): Pick<Handoff, 'accepted' | 'rejected' | 'status'> {
  const reasons = new Map(reply.rejected.map(({ sku, reason }) => [sku, reason]));
  const isAccepted = (sku: string): boolean => reply.accepted.includes(sku) && !reasons.has(sku);

  const skus = lines.map(({ sku }) => sku);
  const accepted = skus.filter(isAccepted);
  const rejected = skus.filter((sku) => !isAccepted(sku)).map((sku) => ({ sku, reason: reasons.get(sku) ?? 'other' }));
  if (accepted.length === 0) return { accepted, rejected, status: 'error' };
  return { accepted, rejected, status: rejected.length === 0 ? 'ok' : 'partial' };
}

export const handoff: ShopperHandler<'handoff'> = async ({ cartId, revision, cartSnapshot }, shopperId) => {
  const retailer = connectRetailer();
  const customerId = await confirmedCustomerId(retailer, await readShopper(shopperId));
  const reply = await retailer.replaceCart(customerId, cartId, { revision, lines: cartSnapshot });

  const record = handoffsRef(shopperId).doc();
  const result = { ...reply, ...verdictsOf(cartSnapshot, reply), cartSnapshot, createdAt: new Date().toISOString() };
  await whileShopperExists(shopperId, (transaction) => {
    transaction.create(record, { format: 1, cartId, ...result, expireAt: new Date(Date.now() + KEPT_FOR_MS) });
  });
  return { id: record.id, ...result };
};
