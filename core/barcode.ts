import type { Product } from '@/core/model';
import { piecesIn, sizesOf } from '@/core/size';
import { compareText } from '@/core/text';

/** Products by GTIN-14. */
export type BarcodeIndex = ReadonlyMap<string, Product>;

/** Padding makes one key of a UPC-A, its EAN-13, and either with its leading zeros lost. */
const gtin14 = (code: string): string => code.trim().padStart(14, '0');
const NO_CODE = gtin14('');

/** The GS1 check digit for the digits that come before it. */
export function checkDigit(digits: string): number {
  const sum = [...digits].reverse().reduce((total, digit, place) => total + Number(digit) * (place % 2 ? 1 : 3), 0);
  return (10 - (sum % 10)) % 10;
}

/** A UPC-E's sixth digit says where the zeros of its UPC-A were taken out. */
function restoreZeros(six: string): string {
  const last = Number(six.slice(5));
  if (last <= 2) return `${six.slice(0, 2)}${last}0000${six.slice(2, 5)}`;
  if (last <= 4) return `${six.slice(0, last)}00000${six.slice(last, 5)}`;
  return `${six.slice(0, 5)}0000${last}`;
}

/** An EAN-8 is as long as a UPC-E, so a code is expanded only if its check digit fits the UPC-A. */
function expandUpcE(code: string): string | null {
  const [, system, six, check] = /^0{6}([01])(\d{6})(\d)$/.exec(gtin14(code)) ?? [];
  if (!six) return null;
  const digits = `${system}${restoreZeros(six)}`;
  return checkDigit(digits) === Number(check) ? gtin14(`${digits}${check}`) : null;
}

/** A scale's label ends in its own weight or price, which the catalogue holds as zeros. */
function scaleTemplate(code: string): string | null {
  const gtin = gtin14(code);
  return gtin.startsWith('02') ? `${gtin.slice(0, 8)}000000` : null;
}

/** Of two products with one code, the shopper holds the single one: a pack often lists the code of what is in it. */
function smallestFirst(a: Product, b: Product): number {
  return piecesIn(sizesOf(a)) - piecesIn(sizesOf(b)) || a.price - b.price || compareText(a.sku, b.sku);
}

function byKey(products: readonly Product[], keyOf: (code: string) => string | null): Map<string, Product> {
  const index = new Map<string, Product>();
  for (const product of products) {
    for (const key of product.ean.map(keyOf)) {
      if (!key || key === NO_CODE) continue;
      const rival = index.get(key);
      if (!rival || smallestFirst(product, rival) < 0) index.set(key, product);
    }
  }
  return index;
}

/** Check digits are not required: catalogues hold codes that fail them, and print them all the same. */
export function indexBarcodes(products: readonly Product[]): BarcodeIndex {
  const index = byKey(products, gtin14);
  // No expansion takes a code that another product has as written.
  for (const [key, product] of byKey(products, expandUpcE)) if (!index.has(key)) index.set(key, product);
  return index;
}

export function findByBarcode(index: BarcodeIndex, code: string): Product | null {
  for (const key of [gtin14(code), expandUpcE(code), scaleTemplate(code)]) {
    const product = key && index.get(key);
    if (product) return product;
  }
  return null;
}
