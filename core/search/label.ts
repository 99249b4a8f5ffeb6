import type { Product } from '../model';
import { takeSizes, type Size } from '../size';
import { ensure } from './collections';
import type { Shelf } from './entry';
import { readShelf } from './shelves';
import { keysOf, readWords, type Word } from './words';

/** What the catalogue says of a product, as words. */
export interface Label {
  product: Product;
  /** Of its name, without the sizes. */
  words: readonly Word[];
  brand: readonly string[];
  sizes: readonly Size[];
  shelf: Shelf;
}

/** Each brand, size and category is read once, and its products share the result. */
export function readLabels(products: readonly Product[]): Label[] {
  const brands = new Map<string, string[]>();
  const sizes = new Map<string, { sizes: Size[] }>();
  const shelves = new Map<string, Shelf>();
  return products.map((product) => {
    const name = takeSizes(product.name);
    return {
      product,
      words: readWords(name.rest),
      brand: ensure(brands, product.brand, keysOf),
      sizes: ensure(sizes, product.size, takeSizes).sizes.concat(name.sizes),
      shelf: ensure(shelves, product.category, readShelf),
    };
  });
}
