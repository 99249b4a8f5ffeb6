import { z } from 'zod';

export const MAX_QUANTITY = 99;
export const MAX_CART_LINES = 150;

/** Ids become parts of Firestore paths, storage keys and URLs, so they hold nothing that those treat specially. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);
export const skuSchema = z.string().min(1).max(64);
export const quantitySchema = z.int().min(1).max(MAX_QUANTITY);
export const clampQuantity = (count: number): number => Math.min(MAX_QUANTITY, Math.max(1, count));
/** A calendar day in Lisbon, as YYYY-MM-DD. Days compare as text. */
export const daySchema = z.iso.date();
export const instantSchema = z.iso.datetime();

export const languageSchema = z.enum(['pt-PT', 'en-GB']);
export type Language = z.infer<typeof languageSchema>;

export const shopperSchema = z.object({
  id: idSchema,
  email: z.string(),
  retailerCustomerId: z.string().nullable(),
  createdAt: instantSchema,
});
export type Shopper = z.infer<typeof shopperSchema>;

/** Prices are euros for one orderable unit. */
export const productSchema = z.object({
  sku: skuSchema,
  ean: z.array(z.string()),
  name: z.string().min(1),
  brand: z.string(),
  size: z.string(),
  price: z.number().nonnegative(),
  promoPrice: z.number().nonnegative().nullable(),
  promoEnds: daySchema.nullable(),
  imageUrl: z.string(),
  category: z.string(),
});
export type Product = z.infer<typeof productSchema>;

/** The words are kept and not their terms, so that a later release reads them with its own rules. */
export const commandSchema = z.object({ raw: z.string(), source: z.enum(['voice', 'text']), createdAt: instantSchema });
export type Command = z.infer<typeof commandSchema>;

export const addedViaSchema = z.enum(['voice', 'text', 'barcode', 'list', 'history']);
export type AddedVia = z.infer<typeof addedViaSchema>;

/** So many of one product, on their way into the cart or a list. */
export interface Choice {
  product: Product;
  quantity: number;
}

export const sentLineSchema = z.object({ sku: skuSchema, quantity: quantitySchema });
export type SentLine = z.infer<typeof sentLineSchema>;
