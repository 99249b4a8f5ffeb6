import { raw } from 'hono/html';
import type { Product } from '@/core/model';
import { barcodeSvg, UNKNOWN_BARCODE, withCheckDigit } from '@/dev/barcodes';
import { card, layout, type Markup } from '@/dev/shop/pages/layout';

const isValid = (code: string): boolean => withCheckDigit(code.slice(0, -1)) === code;

/** `label` gives the code to print for a catalogue code of that kind, and false for any other. */
const KINDS: { kind: string; most: number; label(code: string): string | false }[] = [
  { kind: 'EAN-13', most: 3, label: (code) => /^[3-9]\d{12}$/.test(code) && isValid(code) && code },
  { kind: 'UPC-A', most: 1, label: (code) => /^\d{12}$/.test(code) && isValid(code) && code },
  { kind: 'UPC-E', most: 1, label: (code) => /^0\d{7}$/.test(code) && code },
  {
    kind: 'Scale label',
    most: 1,
    label: (code) => /^2\d{6}0{6}$/.test(code) && withCheckDigit(`${code.slice(0, 7)}00412`),
  },
];

export function barcodesPage(products: Product[]): Markup {
  const cards = KINDS.flatMap(({ kind, most, label }) =>
    products
      .flatMap(({ name, ean }) => {
        const code = ean.map(label).find(Boolean);
        return code ? [{ name, code }] : [];
      })
      .filter((_, place, all) => place % Math.ceil(all.length / most) === 0)
      .map(({ name, code }) => card(name, kind, raw(barcodeSvg(code)))),
  );
  return layout('Barcodes', [...cards, card('Not sold here', 'EAN-13', raw(barcodeSvg(UNKNOWN_BARCODE)))]);
}
