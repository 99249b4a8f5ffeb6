import type { Product } from '@/core/model';
import { ensure, groupBy } from '@/core/search/collections';
import type { Shelf } from '@/core/search/entry';
import { compareNeighbours, type Neighbours } from '@/core/search/indexing/neighbours';
import { readShelf } from '@/core/search/indexing/shelves';
import { keysOf, readWords, type Word } from '@/core/search/language/words';
import { takeSizes, type Size } from '@/core/size';

/** What the catalogue says of a product, as words. */
export interface Label {
  product: Product;
  /** Of its name, without the sizes. */
  words: readonly Word[];
  brand: readonly string[];
  sizes: readonly Size[];
  shelf: Shelf;
  neighbours?: Neighbours;
}

/** Products share one copy of each word, brand, size and category, which saves both memory and time. */
export function readLabels(products: readonly Product[]): Label[] {
  const keys = new Map<string, string>();
  const brands = new Map<string, string[]>();
  const sizes = new Map<string, { sizes: Size[] }>();
  const shelves = new Map<string, Shelf>();
  const labels = products.map((product): Label => {
    const name = takeSizes(product.name);
    const words = readWords(name.rest);
    for (const word of words) word.key = ensure(keys, word.key, String);
    return {
      product,
      words,
      brand: ensure(brands, product.brand, keysOf),
      sizes: ensure(sizes, product.size, takeSizes).sizes.concat(name.sizes),
      shelf: ensure(shelves, product.category, readShelf),
    };
  });
  groupBy(labels, ({ shelf }) => shelf).forEach(compareNeighbours);
  return labels;
}
