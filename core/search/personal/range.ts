import type { Product } from '@/core/model';
import { indexNames, type SkusNamed } from '@/core/relisting';
import { ensure, tally } from '@/core/search/collections';
import type { Category, ProductDoc } from '@/core/search/document';
import { docAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { readName } from '@/core/search/indexing/name';
import { docIdOf } from '@/core/search/indexing/postings';
import { familyOf } from '@/core/search/language/families';
import { markersOf, sensesOf } from '@/core/search/language/senses';
import { tokensOf } from '@/core/search/language/tokens';
import { dietsOf } from '@/core/search/personal/needs';
import { fold } from '@/core/text';

/** As much of a document as a name alone can tell. */
export interface Described extends Pick<ProductDoc, 'noun' | 'senses' | 'roles'> {
  product: Pick<Product, 'brand' | 'size'>;
  category?: Category;
}

/** What personal ranking learns of a catalogue. Each answer is worked out when it is first needed, and kept. */
export interface Range {
  skusNamed: SkusNamed;
  /** Reads the name of a product that the shop has dropped. */
  describe: (name: string) => Described;
  /** The share of a noun's products that each diet and each brand has. */
  sharesIn: (noun: string) => ReadonlyMap<string, number>;
}

/** The documents that are this: the products of a noun, or of a whole family. */
export function docIdsOf(index: SearchIndex, head: string): number[] {
  return (index.postings.get(head) ?? []).map(docIdOf).filter((id) => docAt(index, id).roles.get(head) === 'head');
}

function docsOf(index: SearchIndex, noun: string): ProductDoc[] {
  return docIdsOf(index, noun).map((docId) => docAt(index, docId));
}

function sharesIn(index: SearchIndex, noun: string): Map<string, number> {
  const docs = docsOf(index, noun);
  const counts = tally(docs.flatMap((doc) => [...dietsOf(doc), doc.product.brand]));
  return new Map([...counts].map(([trait, count]) => [trait, count / docs.length]));
}

const spaced = (text: string): string => ` ${fold(text).replace(/\W+/g, ' ').trim()} `;

function describe(index: SearchIndex, name: string, brandsOf: (noun: string) => Map<string, string>): Described {
  const tokens = tokensOf(name);
  // Some retailers open a name with its brand.
  const start = tokens.findIndex(({ key }) => index.heads.has(key));
  const { noun, roles } = readName(
    start > 0 ? [...tokens.slice(start), ...tokens.slice(0, start)] : tokens,
    index.heads,
  );
  const family = familyOf(noun);
  if (family) roles.set(family, 'head');
  const words = spaced(name);
  const [, brand = ''] = [...brandsOf(noun)].find(([spelling]) => words.includes(spelling)) ?? [];
  return { noun, roles, senses: sensesOf(markersOf(noun), roles.keys(), roles), product: { brand, size: '' } };
}

function remembering<Value>(work: (key: string) => Value): (key: string) => Value {
  const known = new Map<string, Value>();
  return (key) => ensure(known, key, work);
}

function learnRange(index: SearchIndex): Range {
  const brandsOf = remembering((noun) => {
    const brands = new Set(docsOf(index, noun).map(({ product }) => product.brand));
    return new Map([...brands].map((brand) => [spaced(brand), brand]));
  });
  return {
    skusNamed: indexNames(index.docs.map(({ product }) => product)),
    describe: remembering((name) => describe(index, name, brandsOf)),
    sharesIn: remembering((noun) => sharesIn(index, noun)),
  };
}

const ranges = new WeakMap<SearchIndex, Range>();

export function rangeOf(index: SearchIndex): Range {
  const range = ranges.get(index) ?? learnRange(index);
  ranges.set(index, range);
  return range;
}
