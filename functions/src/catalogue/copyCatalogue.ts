import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { groupBy } from '@/core/search/collections';
import { readPointer, storeCopy } from '@/functions/src/catalogue/storedCatalogue';
import type { Retailer } from '@/functions/src/retailer/contract';
import { type ListedProduct, readProducts } from '@/functions/src/retailer/entries';

/** So many products may leave the shop while its pages are being read. */
const MAX_MISSING_SHARE = 0.01;
/** Above this share, the fault is in the feed and not in a few products. */
const MAX_SKIPPED_SHARE = 0.05;
/** No shop drops more of its range from one hour to the next. */
const MAX_LOST_SHARE = 0.2;
const SKIPS_LOGGED = 20;

/** Shops list a product once for each of its categories. The longest says most about it: "Novidades" says nothing. */
function merged(first: ListedProduct, next: ListedProduct): ListedProduct {
  const kept = next.product.category.length > first.product.category.length ? next : first;
  return { ...kept, product: { ...kept.product, ean: [...new Set([...first.product.ean, ...next.product.ean])] } };
}

/** Replaces the stored catalogue and returns its size. If the retailer's is not whole, throws and keeps the last. */
export async function copyCatalogue(db: Firestore, retailer: Retailer): Promise<number> {
  const pages = [];
  for await (const page of retailer.productPages()) pages.push(page);
  const entries = pages.flatMap((page) => page.products);
  const total = Math.max(...pages.map((page) => page.total));

  const { listed, skipped } = readProducts(entries);
  if (skipped.length > 0) logger.warn(`Skipped ${skipped.length} products`, { first: skipped.slice(0, SKIPS_LOGGED) });
  // A price of nothing is how shops write that a product is not on sale.
  const onSale = listed.filter(({ product }) => product.price > 0);
  const distinct = [...groupBy(onSale, ({ product }) => product.sku).values()].map((repeats) => repeats.reduce(merged));
  const lastSize = (await readPointer(db))?.products ?? 0;

  const fault = [
    entries.length < total * (1 - MAX_MISSING_SHARE) && `${entries.length} products of ${total}`,
    skipped.length > Math.ceil(entries.length * MAX_SKIPPED_SHARE) && `${skipped.length} malformed products`,
    distinct.length === 0 && 'no products',
    distinct.length < lastSize * (1 - MAX_LOST_SHARE) && `${distinct.length} products in place of ${lastSize}`,
  ].find(Boolean);
  if (fault) throw new Error(`The retailer sent ${fault}, so the last copy stays in use`);

  await storeCopy(
    db,
    distinct.map(({ product }) => product),
    distinct.flatMap(({ product: { sku }, spelling }) => (sku === spelling ? [] : [[sku, spelling]])),
  );
  return distinct.length;
}
