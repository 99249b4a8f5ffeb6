import { groupBy } from '@/core/search/collections';
import type { Brand, Fields } from '@/core/search/indexing/fields';
import type { Token } from '@/core/search/language/tokens';
import { LEARNING } from '@/core/search/weights';

/** What the whole catalogue shows about its brands. */
export interface Brands {
  /** The brands of several words, by their first. */
  phrases: Map<string | undefined, Brand[]>;
  /** How many names use each word for something other than their brand. */
  ordinaryUses: Map<string, number>;
}

/** A product's name, parted from its brands. */
export interface BareName {
  fields: Fields;
  tokens: readonly Token[];
  brands: readonly Brand[];
  /** The brand that the name opens with. */
  opening: Brand | undefined;
}

export function learnBrands(catalogue: readonly Fields[]): Brands {
  const phrases = new Set<Brand>();
  const ordinaryUses = new Map<string, number>();
  for (const { tokens, brand, capitals } of catalogue) {
    if (brand.length > 1) phrases.add(brand);
    for (const { key } of tokens) {
      if (!brand.includes(key) && !capitals?.includes(key)) ordinaryUses.set(key, (ordinaryUses.get(key) ?? 0) + 1);
    }
  }
  const longestFirst = [...phrases].sort((a, b) => b.length - a.length);
  return { phrases: groupBy(longestFirst, ([first]) => first), ordinaryUses };
}

/** Whether this word of a brand names it when said alone: "pingo" does, and "doce" does not. */
export function namesBrand({ ordinaryUses }: Brands, brand: Brand, key: string): boolean {
  const uses = ordinaryUses.get(key) ?? 0;
  return uses <= LEARNING.untidyUses || brand.every((other) => uses <= (ordinaryUses.get(other) ?? 0));
}

/** The product's own brand, or any other of several words: a shop's own label is often filed under "Talho". */
function brandAt({ phrases }: Brands, { tokens, brand, capitals }: Fields, position: number): Brand | undefined {
  if (position === 0 && capitals) return capitals;
  const first = tokens[position]?.key;
  const phrase = phrases
    .get(first)
    ?.find((keys) => keys.every((key, offset) => tokens[position + offset]?.key === key));
  return phrase ?? (brand.length === 1 && brand[0] === first ? brand : undefined);
}

export function takeBrands(known: Brands, fields: Fields): BareName {
  const tokens: Token[] = [];
  const brands = [fields.brand];
  let brandEnd = 0;
  fields.tokens.forEach((token, position) => {
    if (position < brandEnd) return;
    const brand = brandAt(known, fields, position);
    // "Vinho do Porto Ferreira" is port, though the brand has that word.
    if (!brand || (position > 0 && token.connective === 'de')) tokens.push(token);
    if (brand && brand !== fields.brand) brands.push(brand);
    brandEnd = position + (brand?.length ?? 0);
  });
  return { fields, tokens, brands, opening: brandAt(known, fields, 0) };
}
