import { handoffSchema } from '@/core/handoff/schema';
import { type SentLine, sentLineSchema } from '@/core/model';
import { type Order, orderSchema } from '@/core/purchases';
import { z } from 'zod';

// docs/retailer.openapi.yaml describes the same messages for the retailer's engineers.

const nextCursor = z.string().min(1).nullable();

/** Products are checked one by one afterwards, so that a malformed one does not cost the whole page. */
export const productPageSchema = z.object({ products: z.array(z.unknown()), total: z.int().nonnegative(), nextCursor });
export type ProductPage = z.infer<typeof productPageSchema>;

export const lookupRequestSchema = z.object({ email: z.email() });
export const customerSchema = z.object({ id: z.string().min(1).max(128) });

export const orderPageSchema = z.object({ orders: z.array(orderSchema), nextCursor });
export type OrderPage = z.infer<typeof orderPageSchema>;

export const cartRequestSchema = z.object({ lines: z.array(sentLineSchema) });
export const cartReplySchema = handoffSchema.pick({ accepted: true, rejected: true, webUrl: true }).extend({
  // The app opens this unasked, so it may be any app's link, but never a script or a local file.
  appUrl: z.url({ protocol: /^(?!(javascript|data|blob|file)$)/ }),
});
export type CartReply = z.infer<typeof cartReplySchema>;

/** When the retailer cannot answer, each method refuses with `retailer-unavailable` or `retailer-busy`. */
export interface Retailer {
  productPages(): AsyncIterable<ProductPage>;
  /** The id of the customer with this address. Refuses with `link-refused` if there is none. */
  findCustomer(email: string): Promise<string>;
  orders(customerId: string): Promise<Order[]>;
  /** Replaces the lines sent earlier under `cartId`, so sending twice is the same as sending once. */
  replaceCart(customerId: string, cartId: string, lines: SentLine[]): Promise<CartReply>;
}
