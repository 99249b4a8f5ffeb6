import type { Product } from '@/core/model';
import { majority, memoize } from '@/core/search/collections';
import type { Category } from '@/core/search/document';
import { readCategory } from '@/core/search/indexing/categories';
import { keysOf, tokenize, type Token } from '@/core/search/language/tokens';
import { marksOffered, takeSizes, type Size } from '@/core/size';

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
  /** The keys that its sizes answer to. */
  marks: readonly string[];
  category: Category;
}

const CAPITALS = /^[^\p{Ll}]*\p{Lu}[^\p{Ll}\s]*(?=\s.*\p{Lu}\p{Ll}|\s+\p{Ll}{3})/u;

const withMarks = (sizes: readonly Size[]): Pick<Fields, 'sizes' | 'marks'> => ({ sizes, marks: marksOffered(sizes) });

/** Products share one copy of each word, brand, size and category, which saves both memory and time. */
export function readFields(products: readonly Product[]): Fields[] {
  const brandOf = memoize(keysOf);
  const categoryOf = memoize(readCategory);
  const sizeOf = memoize((text) => withMarks(takeSizes(text).sizes));
  const openings = products.map(({ name }) => CAPITALS.exec(name)?.[0]);
  const opensWithCapitals = majority(openings.map(Boolean));

  return products.map((product, position) => {
    const capitals = opensWithCapitals ? openings[position] : undefined;
    const name = takeSizes(product.name);
    const size = sizeOf(product.size);
    const { sizes, marks } = name.sizes.length > 0 ? withMarks(size.sizes.concat(name.sizes)) : size;
    return {
      product,
      tokens: tokenize(name.rest),
      brand: brandOf(product.brand || capitals || ''),
      capitals: capitals ? brandOf(capitals) : undefined,
      sizes,
      marks,
      category: categoryOf(product.category),
    };
  });
}
