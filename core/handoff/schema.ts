import { z } from 'zod';
import { idSchema, instantSchema, MAX_CART_LINES, sentLineSchema, skuSchema } from '@/core/model';

/** Rises with each send of one cart id, so that the retailer can tell a late request from a new one. */
export const revisionSchema = z.int().positive();

export const handoffRequestSchema = z.object({
  cartId: idSchema,
  revision: revisionSchema,
  cartSnapshot: z
    .array(sentLineSchema)
    .min(1, 'cart-empty')
    .max(MAX_CART_LINES, 'cart-too-large')
    .refine((lines) => new Set(lines.map(({ sku }) => sku)).size === lines.length),
});

export const rejectionSchema = z.object({
  sku: skuSchema,
  reason: z.enum(['out-of-stock', 'not-sold', 'quantity-limit', 'other']).catch('other'),
});
export type Rejection = z.infer<typeof rejectionSchema>;

/** Every line of `cartSnapshot` is either accepted or rejected. `error` means that none was accepted. */
export const handoffSchema = z.object({
  id: idSchema,
  cartSnapshot: z.array(sentLineSchema),
  accepted: z.array(skuSchema),
  rejected: z.array(rejectionSchema),
  status: z.enum(['ok', 'partial', 'error']),
  createdAt: instantSchema,
  appUrl: z.url(),
  webUrl: z.url({ protocol: /^https?$/ }),
});
export type Handoff = z.infer<typeof handoffSchema>;
