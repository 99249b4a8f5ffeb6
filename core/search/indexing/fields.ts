import type { Product } from '@/core/model';
import { ensure, majority } from '@/core/search/collections';
import type { Category } from '@/core/search/document';
import { readCategory } from '@/core/search/indexing/categories';
import { keysOf, tokenize, type Token } from '@/core/search/language/tokens';
import { takeSizes, type Size } from '@/core/size';

export type Brand = readonly string[];

/** A product's fields after text analysis. */
export interface Fields {
  product: Product;
  /** Of its name, without the sizes. */
  tokens: readonly Token[];
  /** From its field or, where that is empty, from `capitals`. */
  brand: Brand;
  /** Where the retailer opens its names with the brand in capitals, those words: "BOM PETISCO Atum em Óleo". */
  capitals: Brand | undefined;
  sizes: readonly Size[];
  category: Category;
}

const CAPITALS = /^[^\p{Ll}]*\p{Lu}[^\p{Ll}\s]*(?=\s.*\p{Lu}\p{Ll}|\s+\p{Ll}{3})/u;

/** Products share one copy of each key, brand, size and category, which saves both memory and time. */
export function readFields(products: readonly Product[]): Fields[] {
  const keys = new Map<string, string>();
  const brands = new Map<string, string[]>();
  const sizes = new Map<string, { sizes: Size[] }>();
  const categories = new Map<string, Category>();
  const openings = products.map(({ name }) => CAPITALS.exec(name)?.[0]);
  const opensWithCapitals = majority(openings.map(Boolean));
  return products.map((product, position) => {
    const capitals = opensWithCapitals ? openings[position] : undefined;
    const name = takeSizes(product.name);
    const tokens = tokenize(name.rest);
    for (const token of tokens) token.key = ensure(keys, token.key, String);
    return {
      product,
      tokens,
      brand: ensure(brands, product.brand || capitals || '', keysOf),
      capitals: capitals ? ensure(brands, capitals, keysOf) : undefined,
      sizes: ensure(sizes, product.size, takeSizes).sizes.concat(name.sizes),
      category: ensure(categories, product.category, readCategory),
    };
  });
}
