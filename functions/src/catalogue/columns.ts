import type { Product } from '@/core/model';
import { compareText } from '@/core/text';

// An array for each field is far smaller, and parses far sooner, than an object for each product.

const DESCRIPTION_FIELDS = ['sku', 'ean', 'name', 'brand', 'size', 'imageUrl', 'category'] as const;
const PRICE_FIELDS = ['price', 'promoPrice', 'promoEnds'] as const;

type Table<Field extends keyof Product> = { [Name in Field]: Product[Name][] };

export interface Columns {
  descriptions: Table<(typeof DESCRIPTION_FIELDS)[number]>;
  prices: Table<(typeof PRICE_FIELDS)[number]>;
}

/** In the order of the SKUs, so that the same products give the same columns however the retailer sorts them. */
export function columnsOf(products: readonly Product[]): Columns {
  const rows = products.toSorted((a, b) => compareText(a.sku, b.sku));
  const tableOf = <Field extends keyof Product>(fields: readonly Field[]): Table<Field> =>
    Object.fromEntries(fields.map((field) => [field, rows.map((row) => row[field])])) as Table<Field>;
  return { descriptions: tableOf(DESCRIPTION_FIELDS), prices: tableOf(PRICE_FIELDS) };
}

export function productsOf({ descriptions, prices }: Columns): Product[] {
  return descriptions.sku.map((sku, row) => ({
    sku,
    ean: descriptions.ean[row],
    name: descriptions.name[row],
    brand: descriptions.brand[row],
    size: descriptions.size[row],
    price: prices.price[row],
    promoPrice: prices.promoPrice[row],
    promoEnds: prices.promoEnds[row],
    imageUrl: descriptions.imageUrl[row],
    category: descriptions.category[row],
  })) as Product[];
}
