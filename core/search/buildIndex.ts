import type { Product } from '../model';
import { piecesIn, takeSizes, type Size } from '../size';
import { learnBrands, namesBrand, takeBrands, type Brands, type Label } from './brands';
import { ensure, groupBy, tally } from './collections';
import type { Entry, Postings, Role, Shelf } from './entry';
import { impliedKeys, isSoldFresh } from './implied';
import { readName, type Name } from './name';
import { sensesOf } from './senses';
import { findStrays, learnLayout, readShelf } from './shelves';
import { buildSpeller, type Speller } from './speller';
import { LEXICON_WORDS } from './synonyms';
import { rateOddness } from './typical';
import { isNumber, keysOf, readWords } from './words';

export interface SearchIndex {
  productCount: number;
  /** A word that fewer products have is a rare one. */
  fewestCommon: number;
  postings: Map<string, Postings>;
  /** The words that say what some product is. */
  heads: Set<string>;
  /** The words that are a brand more often than not. */
  brands: Set<string>;
  /** Each number in a name or a brand, with the word after it: "7 up". */
  numberedNames: Set<string>;
  speller: Speller;
}

const COMMON_SHARE = 1 / 5000;

interface Reading extends Label {
  product: Product;
  sizes: Size[];
  shelf: Shelf;
}

function readAll(products: readonly Product[]): Reading[] {
  const brands = new Map<string, string[]>();
  const shelves = new Map<string, Shelf>();
  return products.map((product) => {
    const { sizes, rest } = takeSizes(product.name);
    return {
      product,
      words: readWords(rest),
      sizes: [...takeSizes(product.size).sizes, ...sizes],
      brand: ensure(brands, product.brand, keysOf),
      shelf: ensure(shelves, product.category, readShelf),
    };
  });
}

/** The compounds that the name makes or, failing that, the category: an "Óleo" under "Cabelo" is a hair oil. */
function sensesIn({ noun, roles }: Name, shelf: Shelf): number {
  const words = [...roles].map(([key, role]) => (role === 'extra' ? `com ${key}` : key));
  return sensesOf(noun, words) || sensesOf(noun, shelf.implied);
}

function describe(reading: Reading, known: Brands): { entry: Entry; roles: Map<string, Role> } {
  const { product, words, sizes, shelf } = reading;
  const { own, brands } = takeBrands(known, reading);
  // After an opening brand may come only a flavour: "Sumol Laranja" is no orange.
  const hasNoun = own[0] === words[0] || shelf.words.has(own[0]?.key ?? '');
  const name = readName(own, known.openings, hasNoun);
  const { noun, details, roles } = name;
  const senses = sensesIn(name, shelf);
  const isFresh = isSoldFresh(name, shelf);
  const byWeight = isFresh && !roles.has('unidade') && !sizes.some(({ count }) => count);

  for (const key of impliedKeys(name, shelf, sizes)) if (!roles.has(key)) roles.set(key, 'implied');
  for (const brand of brands) {
    for (const key of brand) {
      if (roles.get(key) !== 'head' && namesBrand(known, brand, key)) roles.set(key, 'brand');
      else if (!roles.has(key)) roles.set(key, 'brandPart');
    }
  }
  return {
    entry: {
      product,
      shelf,
      noun,
      details,
      senses,
      isFresh,
      byWeight,
      isStray: false,
      oddness: Number(piecesIn(sizes) > 1),
    },
    roles,
  };
}

/** Learns what only shows beside the other products of the same noun. */
function compareNamesakes(entries: readonly Entry[]): void {
  const layout = learnLayout(entries);
  for (const namesakes of groupBy(entries, ({ noun, senses }) => `${noun} ${senses}`).values()) {
    rateOddness(namesakes);
    for (const stray of findStrays(namesakes, layout)) stray.isStray = true;
  }
}

function findBrandWords(postings: Map<string, Postings>): Set<string> {
  const brands = new Set<string>();
  for (const [key, roles] of postings) if (2 * (tally(roles.values()).get('brand') ?? 0) >= roles.size) brands.add(key);
  return brands;
}

function findNumberedNames(labels: readonly Label[]): Set<string> {
  const names = new Set<string>();
  for (const { words, brand } of labels) {
    if (isNumber(brand[0] ?? '')) names.add(brand.slice(0, 2).join(' '));
    words.forEach(({ key }, place) => {
      const next = words[place + 1];
      if (isNumber(key) && next && !brand.slice(0, 1).includes(next.key)) names.add(`${key} ${next.key}`);
    });
  }
  return names;
}

export function buildIndex(products: readonly Product[]): SearchIndex {
  const readings = readAll(products);
  const known = learnBrands(readings);
  const postings = new Map<string, Postings>();
  const heads = new Set<string>();

  const entries = readings.map((reading) => {
    const { entry, roles } = describe(reading, known);
    roles.forEach((role, key) => {
      ensure(postings, key, () => new Map()).set(entry, role);
      if (role === 'head') heads.add(key);
    });
    return entry;
  });
  compareNamesakes(entries);

  return {
    productCount: products.length,
    fewestCommon: Math.ceil(products.length * COMMON_SHARE),
    postings,
    heads,
    brands: findBrandWords(postings),
    numberedNames: findNumberedNames(readings),
    speller: buildSpeller([...postings.keys(), ...LEXICON_WORDS].map((key) => key.replace('sem ', ''))),
  };
}
