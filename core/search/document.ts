import type { Product } from '@/core/model';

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
export const ROLES = ['head', 'detail', 'extra', 'purpose', 'brand', 'brandPart', 'implied'] as const;
export type Role = (typeof ROLES)[number];

/** One category of the retailer's. */
export interface Category {
  /** The first level of its path. */
  department: string;
  /** Every word of its path. */
  keys: ReadonlySet<string>;
  /** The first word of each level that names one thing, the deepest first. A last level that is a list leaves none. */
  headings: readonly string[];
  /** The words of its path that hold for each product on it. */
  implied: readonly string[];
  /** Those that hold only for a noun of the path: not all under "Utensílios de Cozinha" is "de cozinha". */
  complements: readonly string[];
}

/** The words that make a compound of one noun, and the bit that stands for each one's sense. */
export type Markers = Map<string, { sense: number; countsAsExtra: boolean }>;

/** A document of the index: a product, and what indexing has learnt of it. */
export interface ProductDoc {
  product: Product;
  category: Category;
  /** The word for what it is, or '' if its name has none. */
  noun: string;
  roles: ReadonlyMap<string, Role>;
  /** The words of its name that set it apart from others of that noun. */
  details: readonly string[];
  markers: Markers | undefined;
  /** Which compounds of its noun it is, one bit each. Plain milk has none. */
  senses: number;
  /** Produce, meat or fish that is not frozen, dried or tinned. */
  isFresh: boolean;
  /** Fresh, and packed so that nobody knows how many pieces one unit holds. */
  byWeight: boolean;
  /** Of each piece, in grams or millilitres. */
  amount: number | undefined;
  /** It is food and the others of its noun are not, or the other way round. */
  isOutlier: boolean;
  /** How far it is from the plain, typical product of its noun. Breaks ties, the lowest first. */
  atypicality: number;
}
