import { groupBy } from '@/core/search/collections';
import type { Fields } from '@/core/search/indexing/fields';
import type { Token } from '@/core/search/language/tokens';

type Brand = Fields['brand'];

/** What the whole catalogue shows about its brands. */
export interface Brands {
  /** The brands of several words, by their first. */
  phrases: Map<string | undefined, Brand[]>;
  /** How many names use each word for something other than their brand. */
  ordinaryUses: Map<string, number>;
  /** The words that open a name without being its brand. */
  openings: Set<string>;
}

/** A word with no more ordinary uses than this is a proper name: untidy data accounts for a few. */
const UNTIDY_USES = 3;

export function learnBrands(products: readonly Fields[]): Brands {
  const phrases = new Set<Brand>();
  const ordinaryUses = new Map<string, number>();
  const openings = new Set<string>();
  for (const { tokens, brand } of products) {
    if (brand.length > 1) phrases.add(brand);
    tokens.forEach(({ key }, position) => {
      if (brand.includes(key)) return;
      ordinaryUses.set(key, (ordinaryUses.get(key) ?? 0) + 1);
      if (position === 0) openings.add(key);
    });
  }
  return { phrases: groupBy(phrases, ([first]) => first), ordinaryUses, openings };
}

/** Whether this word of a brand names it when said alone: "pingo" does, and "doce" does not. */
export function namesBrand({ ordinaryUses }: Brands, brand: Brand, key: string): boolean {
  const uses = ordinaryUses.get(key) ?? 0;
  return uses <= UNTIDY_USES || brand.every((other) => uses <= (ordinaryUses.get(other) ?? 0));
}

/** The product's own brand, or any other of several words: a shop's own label is often filed under "Talho". */
function brandAt({ phrases }: Brands, { tokens, brand }: Fields, position: number): Brand | undefined {
  const first = tokens[position]?.key;
  const phrase = phrases
    .get(first)
    ?.find((keys) => keys.every((key, offset) => tokens[position + offset]?.key === key));
  return phrase ?? (brand.length === 1 && brand[0] === first ? brand : undefined);
}

/** Parts a name into its own words and its brands. */
export function takeBrands(known: Brands, fields: Fields): { own: Token[]; brands: Brand[] } {
  const own: Token[] = [];
  const brands = [fields.brand];
  let brandEnd = 0;
  fields.tokens.forEach((word, position) => {
    if (position < brandEnd) return;
    const brand = brandAt(known, fields, position);
    // "Água das Pedras" is still water, and "Vinho do Porto Ferreira" port, though the brand has that word.
    if (!brand || (position === 0 ? known.openings.has(word.key) : word.connective === 'de')) own.push(word);
    if (brand && brand !== fields.brand) brands.push(brand);
    brandEnd = position + (brand?.length ?? 0);
  });
  return { own, brands };
}
