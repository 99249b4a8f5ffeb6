import { type Product, productSchema } from '@/core/model';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { storeProducts } from '@/functions/src/catalogue/storedCatalogue';
import type { Retailer } from '@/functions/src/retailer/contract';

/** Above this share, the fault is in the feed and not in a few products. */
const MAX_SKIPPED_SHARE = 0.05;
const SKIPS_LOGGED = 20;

interface Skip {
  entry: unknown;
  fault: string;
}

/** Replaces the stored catalogue and returns its size. If the retailer's is not whole, throws and keeps the last. */
export async function copyCatalogue(db: Firestore, retailer: Retailer): Promise<number> {
  const products = new Map<string, Product>();
  const skipped: Skip[] = [];
  let total = 0;

  for await (const page of retailer.productPages()) {
    total = page.total;
    for (const entry of page.products) {
      const { data: product, error } = productSchema.safeParse(entry);
      if (error) skipped.push({ entry, fault: z.prettifyError(error) });
      else if (products.has(product.sku)) skipped.push({ entry, fault: 'Repeated SKU' });
      else products.set(product.sku, product);
    }
  }

  if (skipped.length > 0) logger.warn(`Skipped ${skipped.length} products`, { first: skipped.slice(0, SKIPS_LOGGED) });
  const excused = Math.min(skipped.length, Math.ceil(total * MAX_SKIPPED_SHARE));
  if (products.size === 0 || products.size + excused < total) {
    throw new Error(`The retailer sent ${products.size} usable products of ${total}, so the last copy stays in use`);
  }

  await storeProducts(db, [...products.values()]);
  return products.size;
}
