import { findByBarcode } from '@/core/barcode';
import { readShopper } from '../account/shopper';
import type { Handler } from '../callable';
import { currentBarcodes } from './currentCatalogue';

export const lookupBarcode: Handler<'lookupBarcode'> = async ({ ean }, { auth }) => {
  // The shopper is read only so that a phone learns that its account was deleted from another.
  const [barcodes] = await Promise.all([currentBarcodes(), auth && readShopper(auth.uid)]);
  return { product: findByBarcode(barcodes, ean) };
};
