import type { Product } from '@/core/model';
import { ensure } from '@/core/search/collections';
import type { Category } from '@/core/search/document';
import { readCategory } from '@/core/search/indexing/categories';
import { keysOf, tokenize, type Token } from '@/core/search/language/tokens';
import { takeSizes, type Size } from '@/core/size';

/** A product's fields after text analysis. */
export interface Fields {
  product: Product;
  /** Of its name, without the sizes. */
  tokens: readonly Token[];
  brand: readonly string[];
  sizes: readonly Size[];
  category: Category;
}

/** Products share one copy of each key, brand, size and category, which saves both memory and time. */
export function readFields(products: readonly Product[]): Fields[] {
  const keys = new Map<string, string>();
  const brands = new Map<string, string[]>();
  const sizes = new Map<string, { sizes: Size[] }>();
  const categories = new Map<string, Category>();
  return products.map((product) => {
    const name = takeSizes(product.name);
    const tokens = tokenize(name.rest);
    for (const token of tokens) token.key = ensure(keys, token.key, String);
    return {
      product,
      tokens,
      brand: ensure(brands, product.brand, keysOf),
      sizes: ensure(sizes, product.size, takeSizes).sizes.concat(name.sizes),
      category: ensure(categories, product.category, readCategory),
    };
  });
}
