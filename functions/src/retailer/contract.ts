import { z } from 'zod';
import { handoffSchema, rejectionSchema, revisionSchema } from '@/core/handoff/schema';
import { sentLineSchema } from '@/core/model';
import type { Order } from '@/core/purchases';
import { codeSchema, listedSkuSchema } from '@/functions/src/retailer/entries';

// docs/retailer.openapi.yaml describes the same messages for the retailer's engineers.

/** Some servers write an empty list as null. */
const listOf = <Item>(item: z.ZodType<Item>): z.ZodType<Item[]> =>
  z
    .array(item)
    .nullable()
    .transform((items) => items ?? []);

const nextCursor = codeSchema.nullable().transform((cursor) => cursor || null);

export const productPageSchema = z.object({ products: listOf(z.unknown()), total: z.int().catch(0), nextCursor });
export type ProductPage = z.infer<typeof productPageSchema>;

export const lookupRequestSchema = z.object({ email: z.email() });
export const customerSchema = z.object({ id: codeSchema.pipe(z.string().min(1).max(128)) });

export const orderPageSchema = z.object({ orders: listOf(z.unknown()), nextCursor });
export interface OrderPage {
  orders: Order[];
  nextCursor: string | null;
}

export const cartRequestSchema = z.object({ revision: revisionSchema, lines: z.array(sentLineSchema) });
export type CartRequest = z.infer<typeof cartRequestSchema>;

/** One that cannot be read matches no line, and so costs only its own. */
const repliedSku = listedSkuSchema.catch('');

export const cartReplySchema = z
  .object({
    accepted: listOf(repliedSku),
    rejected: listOf(rejectionSchema.extend({ sku: repliedSku })).catch([]),
    webUrl: handoffSchema.shape.webUrl,
    // The app opens this unasked, so it may be any app's link, but never a script or a local file.
    appUrl: z.url({ protocol: /^(?!(javascript|data|blob|file)$)/ }).catch(''),
  })
  .transform((reply) => ({ ...reply, appUrl: reply.appUrl || reply.webUrl }));
export type CartReply = z.infer<typeof cartReplySchema>;

/** When the retailer cannot answer, each method refuses with `retailer-unavailable` or `retailer-busy`. */
export interface Retailer {
  productPages(): AsyncIterable<ProductPage>;
  /** The id of the customer with this address. Refuses with `link-refused` if there is none. */
  findCustomer(email: string): Promise<string>;
  /** From the first page, or from the `nextCursor` of a page read earlier. */
  orderPages(customerId: string, cursor?: string): AsyncIterable<OrderPage>;
  /**
   * Replaces the lines sent earlier under `cartId`, so sending twice is the same as sending once. Refuses with
   * `interrupted` if a later revision came first.
   */
  replaceCart(customerId: string, cartId: string, request: CartRequest): Promise<CartReply>;
}
