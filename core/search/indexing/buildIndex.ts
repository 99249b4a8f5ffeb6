import type { Product } from '@/core/model';
import { append, ensure, groupBy, memoize, memoizeWeakly, MOST_KEPT } from '@/core/search/collections';
import type { ProductDoc } from '@/core/search/document';
import { learnBrands, takeBrands, type Brands } from '@/core/search/indexing/brands';
import { findOutliers, learnLayout } from '@/core/search/indexing/categories';
import { describe } from '@/core/search/indexing/describe';
import { readFields, type Brand, type Fields } from '@/core/search/indexing/fields';
import { hasFormAsHead } from '@/core/search/indexing/name';
import { mendTypos, neighboursIn } from '@/core/search/indexing/neighbours';
import { putNounsFirst } from '@/core/search/indexing/nouns';
import {
  makeGrouper,
  NO_POSTINGS,
  postingOf,
  type Grouper,
  type Posting,
  type PostingList,
} from '@/core/search/indexing/postings';
import { rateAtypicality } from '@/core/search/indexing/typical';
import { countUsage } from '@/core/search/indexing/usage';
import { indexLoanwords, looksForeign, type Loanwords } from '@/core/search/language/loanwords';
import { buildSpeller, type Speller } from '@/core/search/language/speller';
import { LEXICON_WORDS } from '@/core/search/language/synonyms';
import { isNumber, withoutDenial } from '@/core/search/language/tokens';
import { TYPOS } from '@/core/search/weights';

export interface SearchIndex {
  /** The most typical first. A document's id is its position here. */
  docs: readonly ProductDoc[];
  docIdOfSku: Map<string, number>;
  /** Three fields of the documents, by id. Ranking reads them of hundreds, which is quicker where they lie together. */
  amounts: Float64Array;
  atypicalities: Float64Array;
  brandNames: readonly string[];
  /** A word that fewer products have is a rare one. */
  fewestCommon: number;
  /** The products that have each word. */
  postings: Map<string, PostingList>;
  groupAlike: Grouper;
  /** The words that say what some product is, and their postings in that role. */
  heads: Map<string, PostingList>;
  /** The words that are a brand at least as often as not. */
  brands: Set<string>;
  /** Each number in a name with the word after it: "7 up". */
  numberedNames: Set<string>;
  /** The brands of several words. */
  brandPhrases: readonly Brand[];
  /** Each two words that follow each other in a brand. */
  brandPairs: Set<string>;
  speller: Speller;
  loanwords: Loanwords;
}

function describeAll(catalogue: readonly Fields[], brands: Brands): ProductDoc[] {
  const bare = catalogue.map((fields) => takeBrands(brands, fields));
  const usage = countUsage(bare);
  const nouns = new Set([...usage.keys()].filter((key) => usage.get(key)?.opens));
  return [...groupBy(bare, ({ fields }) => fields.category)].flatMap(([category, ofCategory]) => {
    const inCategory = countUsage(ofCategory);
    mendTypos(ofCategory, inCategory, usage);
    const names = putNounsFirst(ofCategory, category, inCategory, usage);
    const learnt = { brands, nouns, neighbours: neighboursIn(names) };
    return names.map((name) => describe(name, learnt));
  });
}

/** Learns what shows only beside the other products of the same noun. */
function compareNamesakes(docs: readonly ProductDoc[]): void {
  const layout = learnLayout(docs);
  for (const ofNoun of groupBy(docs, ({ noun }) => noun).values()) {
    for (const namesakes of groupBy(ofNoun, ({ senses }) => senses).values()) {
      rateAtypicality(namesakes);
      for (const outlier of findOutliers(namesakes, layout)) outlier.isOutlier = true;
    }
  }
}

/** The lists, side by side in one buffer. */
function pack(lists: Map<string, Posting[]>): Map<string, PostingList> {
  const buffer = new Int32Array([...lists.values()].reduce((sum, { length }) => sum + length, 0));
  const packed = new Map<string, PostingList>();
  let end = 0;
  lists.forEach((list, key) => {
    for (const posting of list) buffer[end++] = posting;
    packed.set(key, buffer.subarray(end - list.length, end));
  });
  return packed;
}

function invert(docs: readonly ProductDoc[]): Pick<SearchIndex, 'postings' | 'heads' | 'brands'> {
  const postings = new Map<string, Posting[]>();
  const heads = new Map<string, Posting[]>();
  const brandUses = new Map<string, number>();
  for (const [docId, doc] of docs.entries()) {
    doc.roles.forEach((role, key) => {
      const posting = postingOf(doc, docId, key, role);
      append(postings, key, posting);
      if (role === 'head') append(heads, key, posting);
      if (role === 'brand') brandUses.set(key, (brandUses.get(key) ?? 0) + 1);
    });
  }
  const brands = [...brandUses].filter(([key, uses]) => 2 * uses >= (postings.get(key)?.length ?? 0));
  return { postings: pack(postings), heads: pack(heads), brands: new Set(brands.map(([key]) => key)) };
}

/** A signature is all that matching reads of a product, besides how it uses the term's own words. */
function numberSignatures(docs: readonly ProductDoc[]): number[] {
  const signatures = new Map<string, number>();
  return docs.map((doc) =>
    ensure(signatures, `${doc.noun} ${doc.senses} ${doc.isOutlier} ${hasFormAsHead(doc)}`, () => signatures.size + 1),
  );
}

function findNumberedNames(products: readonly Fields[]): Set<string> {
  const names = new Set<string>();
  for (const { tokens, brand } of products) {
    if (isNumber(brand[0] ?? '')) names.add(brand.slice(0, 2).join(' '));
    tokens.forEach(({ key }, position) => {
      const next = tokens[position + 1];
      // In "Tamanho 4 Dodot" the number belongs to what came before.
      if (next && isNumber(key) && next.key !== brand[0]) names.add(`${key} ${next.key}`);
    });
  }
  return names;
}

/** The look-up tables over documents that are already in order. */
export function assembleIndex(
  docs: readonly ProductDoc[],
  brandPhrases: readonly Brand[],
  numberedNames: Set<string>,
): SearchIndex {
  const { postings, heads, brands } = invert(docs);
  const keys = [...postings.keys()];
  return {
    docs,
    docIdOfSku: new Map(docs.map(({ product }, docId) => [product.sku, docId])),
    amounts: new Float64Array(docs.map(({ amount = 0 }) => amount)),
    atypicalities: new Float64Array(docs.map(({ atypicality }) => atypicality)),
    brandNames: docs.map(({ product }) => product.brand),
    fewestCommon: Math.ceil(docs.length * TYPOS.rareShare),
    postings,
    groupAlike: makeGrouper(new Int32Array(numberSignatures(docs))),
    heads,
    brands,
    brandPhrases,
    brandPairs: new Set(
      brandPhrases.flatMap((brand) => brand.slice(1).map((key, before) => `${brand[before]} ${key}`)),
    ),
    numberedNames,
    speller: buildSpeller([...keys, ...LEXICON_WORDS].map(withoutDenial)),
    loanwords: indexLoanwords([
      ...brands,
      ...brandPhrases.map((brand) => brand.join(' ')),
      ...keys.filter(looksForeign),
    ]),
  };
}

export function buildIndex(products: readonly Product[]): SearchIndex {
  const catalogue = readFields(products);
  const brands = learnBrands(catalogue);
  const docs = describeAll(catalogue, brands);
  compareNamesakes(docs);
  docs.sort((a, b) => a.atypicality - b.atypicality);
  return assembleIndex(docs, [...brands.phrases.values()].flat(), findNumberedNames(catalogue));
}

export const docAt = ({ docs }: SearchIndex, docId: number = 0): ProductDoc => docs[docId] as ProductDoc;

export const postingsOf = ({ postings }: SearchIndex, key: string): PostingList => postings.get(key) ?? NO_POSTINGS;

export function postingsOfEach(index: SearchIndex, keys: readonly string[]): PostingList[] {
  // Not `map`: V8 lays its results out in two ways, and would compile all of matching again for the second.
  const lists: PostingList[] = [];
  for (const key of keys) lists.push(postingsOf(index, key));
  return lists;
}

/** How many products have the word. */
export const docFrequency = (index: SearchIndex, key: string): number => postingsOf(index, key).length;

/** Works out a fact about a word once for each index. */
export function perWord<Fact>(
  read: (index: SearchIndex, key: string) => Fact,
): (index: SearchIndex, key: string) => Fact {
  const readerOf = memoizeWeakly((index: SearchIndex) => memoize((key) => read(index, key), MOST_KEPT));
  return (index, key) => readerOf(index)(key);
}

const INDEXED_FIELDS = ['name', 'brand', 'size', 'category'] as const;

/** The index of a newer copy of the catalogue. It is built again only if a SKU or an indexed field has changed. */
export function updateIndex(index: SearchIndex, products: readonly Product[]): SearchIndex {
  const bySku = new Map(products.map((product) => [product.sku, product]));
  const docs = index.docs.flatMap((doc) => {
    const product = bySku.get(doc.product.sku);
    return product && INDEXED_FIELDS.every((field) => product[field] === doc.product[field]) ? { ...doc, product } : [];
  });
  return docs.length === index.docs.length && docs.length === products.length
    ? { ...index, docs }
    : buildIndex(products);
}
