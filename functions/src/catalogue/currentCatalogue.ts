import { indexBarcodes } from '@/core/barcode';
import type { Product } from '@/core/model';
import { buildIndex } from '@/core/search';
import { getFirestore } from 'firebase-admin/firestore';
import { readPointer, readProducts } from '@/functions/src/catalogue/storedCatalogue';

/**
 * Keeps one view of the catalogue in this instance's memory, built on first use and again when the products change.
 * Each use costs one read, of the pointer. Calls that arrive during a load share it.
 */
function following<View>(build: (products: Product[]) => View): () => Promise<View> {
  let held: { digest: string; view: Promise<View> } | undefined;

  return async () => {
    const db = getFirestore();
    const pointer = await readPointer(db);
    if (held?.digest !== pointer.digest) held = { digest: pointer.digest, view: readProducts(db, pointer).then(build) };
    const { view } = held;
    try {
      return await view;
    } catch (error) {
      if (held?.view === view) held = undefined;
      throw error;
    }
  };
}

export const currentSearchIndex = following(buildIndex);
export const currentBarcodes = following(indexBarcodes);
export const currentProductsBySku = following(
  (products): ReadonlyMap<string, Product> => new Map(products.map((product) => [product.sku, product])),
);
