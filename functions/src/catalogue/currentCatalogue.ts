import { getFirestore } from 'firebase-admin/firestore';
import { indexBarcodes } from '@/core/barcode';
import type { Product } from '@/core/model';
import { indexListings } from '@/core/relisting';
import { buildIndex, type SearchIndex, updateIndex } from '@/core/search/indexing/buildIndex';
import { loadIndex } from '@/core/search/indexing/snapshot';
import { productsOf } from '@/functions/src/catalogue/columns';
import { type Copy, type Pointer, readCopy, readIndexSnapshot } from '@/functions/src/catalogue/storedCatalogue';
import { catalogueCheckSeconds } from '@/functions/src/settings';

/**
 * Keeps one view of the catalogue in this instance's memory: built on first use, and updated when the products change.
 * It looks for a change only now and then, so most uses cost no read. Calls that arrive during a look share it.
 */
function following<View>(
  build: (products: Product[], pointer: Pointer) => View | Promise<View>,
  reprice?: (view: View, products: Product[]) => View,
): () => Promise<View> {
  let held: { copy: Copy; view: View; checkedAt: number } | undefined;
  let checking: Promise<View> | undefined;

  async function viewOf(copy: Copy): Promise<View> {
    if (copy.descriptions === held?.copy.descriptions) {
      if (copy.prices === held.copy.prices) return held.view;
      if (reprice) return reprice(held.view, productsOf(copy));
    }
    return build(productsOf(copy), copy.pointer);
  }

  async function check(): Promise<View> {
    const copy = await readCopy(getFirestore(), held?.copy);
    held = { copy, view: await viewOf(copy), checkedAt: Date.now() };
    return held.view;
  }

  return async () => {
    if (held && Date.now() - held.checkedAt < catalogueCheckSeconds.value() * 1000) return held.view;
    return (checking ??= check().finally(() => (checking = undefined)));
  };
}

async function openIndex(products: Product[], pointer: Pointer): Promise<SearchIndex> {
  const snapshot = await readIndexSnapshot(getFirestore(), pointer);
  return snapshot ? loadIndex(snapshot, products) : buildIndex(products);
}

export const currentSearchIndex = following(openIndex, updateIndex);
export const currentBarcodes = following(indexBarcodes);
export const currentListings = following(indexListings);

export async function currentProductsBySku(): Promise<ReadonlyMap<string, Product>> {
  return (await currentListings()).bySku;
}
