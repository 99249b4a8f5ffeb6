import { findByBarcode } from '@/core/barcode';
import { readShopper } from '@/functions/src/account/shopper';
import type { Handler } from '@/functions/src/callable';
import { currentBarcodes } from '@/functions/src/catalogue/currentCatalogue';

export const lookupBarcode: Handler<'lookupBarcode'> = async ({ ean }, { auth }) => {
  // The shopper is read only so that a phone learns that its account was deleted from another.
  const [barcodes] = await Promise.all([currentBarcodes(), auth && readShopper(auth.uid)]);
  return { product: findByBarcode(barcodes, ean) };
};
