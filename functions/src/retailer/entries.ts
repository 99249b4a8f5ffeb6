import { z } from 'zod';
import { daySchema, type Product, skuSchema } from '@/core/model';
import type { Order } from '@/core/purchases';
import { cleanPictureUrl, cleanSku, cleanText } from '@/functions/src/retailer/clean';

// Products and orders are read one by one, and each field as kindly as is safe, so that a fault costs only itself.

/** Many systems keep an id or a barcode as a number. */
export const codeSchema = z.union([z.string(), z.int().transform(String)]);
export const listedSkuSchema = codeSchema.transform(cleanSku).pipe(skuSchema);

const text = codeSchema.transform(cleanText).catch('');

const instant = z
  .string()
  .transform((written) => written.trim().replace(' ', 'T'))
  .pipe(z.union([z.iso.datetime({ offset: true, local: true }), z.iso.date()]))
  .transform((written) => new Date(written));

const barcodes = z
  .preprocess((codes) => [codes].flat(), z.array(text))
  .transform((codes) => codes.filter(Boolean))
  .catch([]);

const descriptionSchema = z.object({
  sku: codeSchema.refine((sku) => listedSkuSchema.safeParse(sku).success, 'Empty or too long'),
  ean: barcodes,
  name: text.pipe(z.string().min(1)),
  brand: text,
  size: text,
  price: z.number().nonnegative(),
  imageUrl: text.transform(cleanPictureUrl),
  category: text,
});

/** A promotion that cannot be read is none: the shopper then pays less than they were shown, and never more. */
const promotionSchema = z
  .object({
    promoPrice: z.number().min(0.01).nullable(),
    // A time after the day, such as 23:59:59, adds nothing to it.
    promoEnds: z
      .string()
      .nullish()
      .transform((end) => end?.slice(0, 10) || null)
      .pipe(daySchema.nullable()),
  })
  .catch({ promoPrice: null, promoEnds: null });

const orderLineSchema = z.object({
  sku: listedSkuSchema,
  name: text,
  quantity: z.coerce
    .number()
    .nullish()
    .transform((quantity) => quantity ?? 1),
});

const orderSchema = z.object({
  id: codeSchema.pipe(z.string().min(1)),
  placedAt: instant.transform((placedAt) => placedAt.toISOString()),
  lines: z.array(z.unknown()),
});

/** An entry that could not be read. */
export interface Skip {
  entry: unknown;
  fault: string;
}

function readEach<Value>(schema: z.ZodType<Value>, entries: readonly unknown[], skipped: Skip[]): Value[] {
  return entries.flatMap((entry) => {
    const { data, error } = schema.safeParse(entry);
    if (error) skipped.push({ entry, fault: z.prettifyError(error) });
    return error ? [] : [data];
  });
}

export interface ListedProduct {
  product: Product;
  /** Its SKU, exactly as the retailer wrote it. */
  spelling: string;
}

export function readProducts(entries: readonly unknown[]): { listed: ListedProduct[]; skipped: Skip[] } {
  const skipped: Skip[] = [];
  const listed = readEach(descriptionSchema.and(promotionSchema), entries, skipped).map((product) => ({
    product: { ...product, sku: cleanSku(product.sku) },
    spelling: product.sku,
  }));
  return { listed, skipped };
}

export function readOrders(entries: readonly unknown[]): { orders: Order[]; skipped: Skip[] } {
  const skipped: Skip[] = [];
  const orders = readEach(orderSchema, entries, skipped).map((order) => ({
    ...order,
    lines: readEach(orderLineSchema, order.lines, skipped),
  }));
  return { orders, skipped };
}
