import type { Product } from '../model';

/**
 * What a word is to a product. In "Filetes de Pescada Panados com Limão para Forno Pingo Doce", under "Congelados":
 * - `head`, what it is: filete, pescada, and peixe as the family of that
 * - `detail`, which one it is: panado
 * - `extra`, what it comes with: limão
 * - `purpose`, what it is for: forno
 * - `brand`: pingo
 * - `brandPart`, an ordinary word that names the brand only with the rest of it: doce
 * - `implied`, by its category or its size: congelado
 */
export type Role = 'head' | 'detail' | 'extra' | 'purpose' | 'brand' | 'brandPart' | 'implied';

/** One category of the retailer's. */
export interface Shelf {
  /** The first level of its path. */
  department: string;
  /** Every word of its path. */
  words: ReadonlySet<string>;
  /** The words of its path that hold for each product on it. */
  implied: readonly string[];
  /** Those that hold only for a noun of the path: not all under "Utensílios de Cozinha" is "de cozinha". */
  complements: readonly string[];
}

/** A product, and what the index has learnt of it. */
export interface Entry {
  product: Product;
  shelf: Shelf;
  /** The word for what it is, or '' if its name has none. */
  noun: string;
  /** The words of its name that set it apart from others of that noun. */
  details: readonly string[];
  /** Which compounds of its noun it is, one bit each. Plain milk has none. */
  senses: number;
  isFresh: boolean;
  byWeight: boolean;
  /** It is shelved apart from the others of its noun and is unlike them. */
  isStray: boolean;
  /** How far it is from the plain, typical product of its noun. */
  oddness: number;
}

/** The products that have one word, and its role in each. */
export type Postings = Map<Entry, Role>;
