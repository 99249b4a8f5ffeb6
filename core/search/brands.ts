import { groupBy, tally } from './collections';
import type { Word } from './words';

/** A product's name and its brand, as words. */
export interface Label {
  words: readonly Word[];
  brand: readonly string[];
}

/** What the whole catalogue shows about its brands. */
export interface Brands {
  /** The brands of several words, by their first. */
  phrases: Map<string | undefined, (readonly string[])[]>;
  /** How many names use each word for something else than their brand. */
  ordinaryUses: Map<string, number>;
  /** The words that open a name without being its brand. */
  openings: Set<string>;
}

/** A word with no more ordinary uses than this is a name: untidy data accounts for a few. */
const STRAY_USES = 3;

export function learnBrands(labels: readonly Label[]): Brands {
  const phrases = new Set(labels.map(({ brand }) => brand).filter((brand) => brand.length > 1));
  const ordinary = (words: readonly Word[], brand: readonly string[]): string[] =>
    words.map(({ key }) => key).filter((key) => !brand.includes(key));
  return {
    phrases: groupBy(phrases, ([first]) => first),
    ordinaryUses: tally(labels.flatMap(({ words, brand }) => ordinary(words, brand))),
    openings: new Set(labels.flatMap(({ words, brand }) => ordinary(words.slice(0, 1), brand))),
  };
}

/** Whether this word of a brand names it when said alone: "pingo" does, and "doce" does not. */
export function namesBrand({ ordinaryUses }: Brands, brand: readonly string[], key: string): boolean {
  const uses = ordinaryUses.get(key) ?? 0;
  return uses <= STRAY_USES || brand.every((other) => uses <= (ordinaryUses.get(other) ?? 0));
}

/**
 * Parts a name into its own words and the brands in it. Those are the product's brand, and any other of several words,
 * since a shop's own label is often filed under "Talho" or "Frutaria".
 */
export function takeBrands(
  { phrases, openings }: Brands,
  { words, brand }: Label,
): { own: Word[]; brands: (readonly string[])[] } {
  const own: Word[] = [];
  const brands = [brand];
  let brandEnd = 0;
  words.forEach((word, place) => {
    if (place < brandEnd) return;
    const candidates = phrases.get(word.key) ?? [];
    const found =
      candidates.find((phrase) => phrase.every((key, offset) => words[place + offset]?.key === key)) ??
      (brand.length === 1 && brand[0] === word.key ? brand : undefined);
    // "Água das Pedras" is still water, and "Vinho do Porto Ferreira" port, though the brand has that word.
    const isAlsoOwn = place === 0 ? openings.has(word.key) : word.link === 'de';
    if (!found || isAlsoOwn) own.push(word);
    if (found && found !== brand) brands.push(found);
    brandEnd = place + (found?.length ?? 0);
  });
  return { own, brands };
}
