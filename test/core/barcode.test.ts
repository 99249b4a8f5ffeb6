import * as fc from 'fast-check';
import { checkDigit, findByBarcode, indexBarcodes } from '@/core/barcode';

/** Looks a code up in a catalogue given as SKU → barcodes. */
function scan(code, catalogue) {
  const products = Object.entries(catalogue).map(([sku, ean]) => ({ sku, ean }));
  return findByBarcode(indexBarcodes(products), code)?.sku ?? null;
}

test.each([
  ['400638133393', 1],
  ['03600029145', 2],
  ['9638507', 4],
  ['560131200002', 0],
])('the check digit of %s is %i', (digits, expected) => {
  expect(checkDigit(digits)).toBe(expected);
});

test.each([
  ['UPC-A and its EAN-13', '036000291452', '0036000291452'],
  ['EAN-13 and its GTIN-14', '4006381333931', '04006381333931'],
  ['UPC-A with its zero lost', '36000291452', '0036000291452'],
  ['EAN-8 and its padded form', '96385074', '0000096385074'],
  ['UPC-E ending in 0 to 2', '04252614', '042100005264'],
  ['UPC-E ending in 3', '01234531', '012300000451'],
  ['UPC-E ending in 4', '01234543', '012340000053'],
  ['UPC-E ending in 5 to 9', '01234565', '012345000065'],
  ['UPC-E with its zero lost', '4252614', '0042100005264'],
])('%s is one code, whichever side holds which', (_, one, other) => {
  expect(scan(one, { found: [other] })).toBe('found');
  expect(scan(other, { found: [one] })).toBe('found');
});

test('each code of a product finds it, with a valid check digit or not', () => {
  const codes = ['4006381333931', '5601312000079', ' 96385074 '];
  for (const code of codes) expect(scan(code.trim(), { wine: codes })).toBe('wine');
});

test('an EAN-8 is not taken for a UPC-E', () => {
  expect(scan('04252610', { upc: ['042100005260'] })).toBeNull();
});

test('a code as written wins over an expansion', () => {
  const catalogue = { short: ['01234565'], long: ['012345000065'] };
  expect(scan('01234565', catalogue)).toBe('short');
  expect(scan('012345000065', catalogue)).toBe('long');
});

test.each([
  ['its size', { size: '6 x 33 cl' }],
  ['its name', { name: 'Cerveja Pack 6' }],
  ['only its price', { price: 5 }],
])('a single wins the code that it shares with a pack known by %s, in either order', (_, difference) => {
  const single = { sku: 'single', ean: ['5601312000079'], name: 'Cerveja', size: '33 cl', price: 1 };
  const products = [{ ...single, sku: 'pack', ...difference }, single];
  expect(findByBarcode(indexBarcodes(products), '5601312000079')).toBe(single);
  expect(findByBarcode(indexBarcodes(products.reverse()), '5601312000079')).toBe(single);
});

describe("a shop scale's label", () => {
  const catalogue = { ham: ['2675745000000'], pie: ['2675745003128'], milk: ['5601312000000'] };

  test('matches the template for its first seven digits', () => {
    expect(scan('2675745004590', catalogue)).toBe('ham');
    expect(scan('2675746004590', catalogue)).toBeNull();
  });

  test('matches an exact code first', () => {
    expect(scan('2675745003128', catalogue)).toBe('pie');
  });

  test('has 13 digits and starts with 2', () => {
    expect(scan('5601312004590', catalogue)).toBeNull();
    expect(scan('267574500459', catalogue)).toBeNull();
  });
});

test('a blank or all-zero code in the catalogue matches nothing', () => {
  expect(scan('00000000', { blank: ['', '0', 'n/a'] })).toBeNull();
});

test('leading zeros never matter', () => {
  const length = fc.integer({ min: 1, max: 14 });
  fc.assert(
    fc.property(fc.stringMatching(/^[1-9]\d{5,13}$/), length, length, (code, scanned, stored) => {
      expect(scan(code.padStart(scanned, '0'), { found: [code.padStart(stored, '0')] })).toBe('found');
    }),
    { seed: 1 },
  );
});
