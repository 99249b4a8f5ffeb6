import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { lisbonDay } from '@/core/day';
import { productSchema, type Product } from '@/core/model';
import { withCheckDigit } from '@/dev/barcodes';
import { daysFromNow } from '@/dev/sample/daysFromNow';

export interface SampleProduct {
  product: Product;
  /** In how many of the habitual shopper's orders it is. */
  bought: number;
  /** How many weeks ago the last and the first of those may be. */
  weeks: number[];
  /** Units in each of them. */
  takes: number;
  soldOut: boolean;
}

/** Made from the name and size, so that saved carts and lists keep their products when the file is edited. */
const skuOf = (text: string): string =>
  String(1_000_000 + (createHash('sha256').update(text).digest().readUInt32BE() % 9_000_000));

function parseProduct(line: string, heading: string, picturesUrl: string): SampleProduct {
  const [category, categoryIcon] = heading.split('] ');
  const [kind, brand, size, price, noteText = ''] = line.split('|').map((cell) => cell.trim());
  const notes = new URLSearchParams(noteText.replaceAll(' ', '&'));
  const name = `${kind} ${brand}`.trim();
  const sku = skuOf(`${name} ${size}`);
  const icon = notes.get('icon') ?? categoryIcon;
  const percentOff = Number(notes.get('off'));
  const product = productSchema.parse({
    sku,
    ean: [notes.get('ean') ?? withCheckDigit(`56099${sku}`)],
    name,
    brand,
    size,
    price: Number(price),
    promoPrice: percentOff ? Math.round(Number(price) * (100 - percentOff)) / 100 : null,
    promoEnds: percentOff ? lisbonDay(daysFromNow(3 + (Number(sku) % 10))) : null,
    imageUrl: icon === 'none' ? '' : `${picturesUrl}/${icon}.svg`,
    category,
  });
  return {
    product,
    bought: Number(notes.get('bought')),
    weeks: notes.get('weeks')?.split('-').map(Number) ?? [],
    takes: Number(notes.get('takes') ?? 1),
    soldOut: notes.has('sold-out'),
  };
}

export function readSampleCatalogue(picturesUrl: string): SampleProduct[] {
  const [, ...sections] = readFileSync(path.join(__dirname, 'products.txt'), 'utf8').split(/^\[/m);
  return sections.flatMap((section) => {
    const [heading = '', ...lines] = section.trim().split(/\s*\n/);
    return lines.map((line) => parseProduct(line, heading, picturesUrl));
  });
}
