import type { Product } from '@/core/model';
import { ensure, groupBy } from '@/core/search/collections';
import type { Entry } from '@/core/search/entry';
import { learnBrands } from '@/core/search/indexing/brands';
import { describe } from '@/core/search/indexing/describe';
import { readLabels, type Label } from '@/core/search/indexing/label';
import { hasFormAsHead } from '@/core/search/indexing/name';
import { makeSorter, postingOf, type Posting, type Sorter } from '@/core/search/indexing/postings';
import { findStrays, learnLayout } from '@/core/search/indexing/shelves';
import { rateOddness } from '@/core/search/indexing/typical';
import { buildSpeller, type Speller } from '@/core/search/language/speller';
import { LEXICON_WORDS } from '@/core/search/language/synonyms';
import { isNumber, withoutDenial } from '@/core/search/language/words';

export interface SearchIndex {
  /** The most typical first. */
  entries: readonly Entry[];
  placeOfSku: Map<string, number>;
  /** A word that fewer products have is a rare one. */
  fewestCommon: number;
  /** The products that have each word. */
  postings: Map<string, Posting[]>;
  sortIntoLots: Sorter;
  /** The words that say what some product is. */
  heads: Set<string>;
  /** The words that are a brand at least as often as not. */
  brands: Set<string>;
  /** Each number in a name with the word after it: "7 up". */
  numberedNames: Set<string>;
  speller: Speller;
}

/** Three products in a supermarket, and one in a small shop. */
const COMMON_SHARE = 1 / 5000;

/** Learns what shows only beside the other products of the same noun. */
function compareNamesakes(entries: readonly Entry[]): void {
  const layout = learnLayout(entries);
  for (const ofNoun of groupBy(entries, ({ noun }) => noun).values()) {
    for (const namesakes of groupBy(ofNoun, ({ senses }) => senses).values()) {
      rateOddness(namesakes);
      for (const stray of findStrays(namesakes, layout)) stray.isStray = true;
    }
  }
}

function invert(entries: readonly Entry[]): Pick<SearchIndex, 'postings' | 'heads' | 'brands'> {
  const postings = new Map<string, Posting[]>();
  const heads = new Set<string>();
  const brandUses = new Map<string, number>();
  for (const [place, entry] of entries.entries()) {
    entry.roles.forEach((role, key) => {
      ensure(postings, key, () => []).push(postingOf(entry, place, key, role));
      if (role === 'head') heads.add(key);
      if (role === 'brand') brandUses.set(key, (brandUses.get(key) ?? 0) + 1);
    });
  }
  const brands = [...brandUses].filter(([key, uses]) => 2 * uses >= (postings.get(key)?.length ?? 0));
  return { postings, heads, brands: new Set(brands.map(([key]) => key)) };
}

/** A kind is all that matching reads of a product, besides how it uses the term's own words. */
function numberKinds(entries: readonly Entry[]): number[] {
  const kinds = new Map<string, number>();
  return entries.map((entry) =>
    ensure(kinds, `${entry.noun} ${entry.senses} ${entry.isStray} ${hasFormAsHead(entry)}`, () => kinds.size + 1),
  );
}

function findNumberedNames(labels: readonly Label[]): Set<string> {
  const names = new Set<string>();
  for (const { words, brand } of labels) {
    if (isNumber(brand[0] ?? '')) names.add(brand.slice(0, 2).join(' '));
    words.forEach(({ key }, place) => {
      const next = words[place + 1];
      // In "Tamanho 4 Dodot" the number belongs to what came before.
      if (next && isNumber(key) && next.key !== brand[0]) names.add(`${key} ${next.key}`);
    });
  }
  return names;
}

export function buildIndex(products: readonly Product[]): SearchIndex {
  const labels = readLabels(products);
  const brands = learnBrands(labels);
  const entries = labels.map((label) => describe(label, brands));
  compareNamesakes(entries);
  entries.sort((a, b) => a.oddness - b.oddness);

  const inverted = invert(entries);
  return {
    ...inverted,
    entries,
    placeOfSku: new Map(entries.map(({ product }, place) => [product.sku, place])),
    sortIntoLots: makeSorter(numberKinds(entries)),
    fewestCommon: Math.ceil(products.length * COMMON_SHARE),
    numberedNames: findNumberedNames(labels),
    speller: buildSpeller([...inverted.postings.keys(), ...LEXICON_WORDS].map(withoutDenial)),
  };
}

export const entryAt = ({ entries }: SearchIndex, place: number = 0): Entry => entries[place] as Entry;

/** How many products have the word. */
export const usesOf = ({ postings }: SearchIndex, key: string): number => postings.get(key)?.length ?? 0;
