import { indexBarcodes } from '@/core/barcode';
import type { Product } from '@/core/model';
import { indexListings } from '@/core/relisting';
import { buildIndex, updateIndex } from '@/core/search/indexing/buildIndex';
import { getFirestore } from 'firebase-admin/firestore';
import { productsOf } from '@/functions/src/catalogue/columns';
import { type Copy, readCopy } from '@/functions/src/catalogue/storedCatalogue';
import { catalogueCheckSeconds } from '@/functions/src/settings';

/**
 * Keeps one view of the catalogue in this instance's memory: built on first use, and updated when the products change.
 * It looks for a change only now and then, so most uses cost no read. Calls that arrive during a look share it.
 */
function following<View>(
  build: (products: Product[]) => View,
  update = (_: View, products: Product[]): View => build(products),
): () => Promise<View> {
  let held: { copy: Copy; view: View; checkedAt: number } | undefined;
  let checking: Promise<View> | undefined;

  function viewOf(copy: Copy): View {
    if (!held) return build(productsOf(copy));
    const isSame = copy.descriptions === held.copy.descriptions && copy.prices === held.copy.prices;
    return isSame ? held.view : update(held.view, productsOf(copy));
  }

  async function check(): Promise<View> {
    const copy = await readCopy(getFirestore(), held?.copy);
    held = { copy, view: viewOf(copy), checkedAt: Date.now() };
    return held.view;
  }

  return async () => {
    if (held && Date.now() - held.checkedAt < catalogueCheckSeconds.value() * 1000) return held.view;
    return (checking ??= check().finally(() => (checking = undefined)));
  };
}

export const currentSearchIndex = following(buildIndex, updateIndex);
export const currentBarcodes = following(indexBarcodes);
export const currentListings = following(indexListings);

export async function currentProductsBySku(): Promise<ReadonlyMap<string, Product>> {
  return (await currentListings()).bySku;
}
