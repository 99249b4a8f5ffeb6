import type { Product } from '@/core/model';
import { indexNames, type SkusNamed } from '@/core/relisting';
import { memoize, memoizeWeakly, tally } from '@/core/search/collections';
import type { ProductDoc } from '@/core/search/document';
import { type SearchIndex } from '@/core/search/indexing/buildIndex';
import { readName } from '@/core/search/indexing/name';
import { docIdOf, NO_POSTINGS } from '@/core/search/indexing/postings';
import { familyOf } from '@/core/search/language/families';
import { markersOf, sensesOf } from '@/core/search/language/senses';
import { keysOf, tokensOf } from '@/core/search/language/tokens';
import { takeSizes } from '@/core/size';

/** As much of a document as a name alone can tell. */
export interface Described extends Pick<ProductDoc, 'noun' | 'senses' | 'roles' | 'amount'> {
  product: Pick<Product, 'name' | 'brand'>;
}

/** What personal ranking learns of a catalogue. Each answer is worked out when it is first needed, and kept. */
export interface Range {
  skusNamed: SkusNamed;
  /** For names from the retailer's orders only: text from a caller could fill the memory. */
  describeDropped: (name: string) => Described;
  /** The share of a noun's products that each brand has. */
  brandShares: (noun: string) => ReadonlyMap<string, number>;
  keysOfBrand: (brand: string) => readonly string[];
}

/** The documents that are this: the products of a noun, or of a whole family. */
export function docIdsOf(index: SearchIndex, head: string): number[] {
  const docIds: number[] = [];
  for (const posting of index.heads.get(head) ?? NO_POSTINGS) docIds.push(docIdOf(posting));
  return docIds;
}

function brandSharesOf(index: SearchIndex, noun: string): Map<string, number> {
  const brands = docIdsOf(index, noun).map((docId) => index.brandNames[docId] as string);
  const shares = tally(brands);
  shares.forEach((count, brand) => shares.set(brand, count / brands.length));
  return shares;
}

export function describeName(index: SearchIndex, name: string): Described {
  const tokens = tokensOf(name);
  // Some retailers open a name with its brand.
  const start = tokens.findIndex(({ key }) => index.heads.has(key) && !index.brands.has(key));
  const { noun, roles } = readName(
    start > 0 ? [...tokens.slice(start), ...tokens.slice(0, start)] : tokens,
    index.heads,
  );
  const family = familyOf(noun);
  if (family) roles.set(family, 'head');
  const amount = takeSizes(name).sizes.find((size) => size.amount)?.amount;

  const { brandShares, keysOfBrand } = rangeOf(index);
  const isInName = (brand: string): boolean => brand !== '' && keysOfBrand(brand).every((key) => roles.has(key));
  const brand = [...brandShares(noun).keys()].find(isInName) ?? '';
  for (const key of keysOfBrand(brand)) if (key !== noun) roles.set(key, index.brands.has(key) ? 'brand' : 'brandPart');
  return { noun, roles, senses: sensesOf(markersOf(noun), roles.keys(), roles), amount, product: { name, brand } };
}

function learnRange(index: SearchIndex): Range {
  return {
    skusNamed: indexNames(() => index.docs.map(({ product }) => product)),
    describeDropped: memoize((name) => describeName(index, name)),
    brandShares: memoize((noun) => brandSharesOf(index, noun)),
    keysOfBrand: memoize(keysOf),
  };
}

export const rangeOf = memoizeWeakly(learnRange);
