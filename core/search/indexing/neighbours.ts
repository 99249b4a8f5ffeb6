import { groupBy, tally } from '@/core/search/collections';
import type { Category } from '@/core/search/document';
import type { Fields } from '@/core/search/indexing/fields';
import { familyOf, PLANTS } from '@/core/search/language/families';
import { differsByALetter } from '@/core/search/language/speller';
import { LEXICON_WORDS } from '@/core/search/language/synonyms';

/** What the products of one category are, going by the words that open their names. */
export interface Neighbours {
  /** The families of which it holds more than one member. */
  families: Set<string>;
  areProduce: boolean;
}

export interface FieldsInCategory extends Fields {
  neighbours: Neighbours;
}

/** Shorter words are a letter apart by chance: "salsa" and "salva". */
const SHORTEST_MENDED = 6;
/** A name opens with a typo when a word a letter away opens this many times more, and this share of the category. */
const TYPO_RATIO = 5;
const COMMON_SHARE = 1 / 5;

const openingOf = ({ tokens }: Fields): string => tokens[0]?.key ?? '';
const opensWithBrand = (fields: Fields): boolean => fields.brand.includes(openingOf(fields));
const says = ({ tokens }: Fields, key: string): boolean => tokens.some((word) => word.key === key);
const holdsForMost = (products: readonly Fields[], holds: (fields: Fields) => boolean): boolean =>
  2 * products.filter(holds).length > products.length;

/** Where a category's names open with the brand, their noun is the category's: "Pera Doce Reserva Vinho Tinto". */
function frontNouns(products: readonly Fields[]): void {
  if (!holdsForMost(products, opensWithBrand)) return;
  const noun = [...(products[0]?.category.keys ?? [])].find((key) =>
    holdsForMost(products, (fields) => says(fields, key) && !fields.brand.includes(key)),
  );
  if (!noun) return;
  for (const fields of products) {
    if (opensWithBrand(fields) || says(fields, noun))
      fields.tokens = [{ key: noun, connective: 'none' }, ...fields.tokens];
  }
}

/** Labels have typos too: one "Bolacjas" among the "Bolachas". */
function mendNouns(products: readonly Fields[]): void {
  const openings = tally(products.map(openingOf));
  const common = [...openings].filter(
    ([key, uses]) => uses >= COMMON_SHARE * products.length && key.length >= SHORTEST_MENDED,
  );
  for (const fields of products) {
    const [first] = fields.tokens;
    if (!first || LEXICON_WORDS.has(first.key) || opensWithBrand(fields)) continue;
    const enough = TYPO_RATIO * (openings.get(first.key) ?? 0);
    first.key = common.find(([key, uses]) => uses >= enough && differsByALetter(key, first.key))?.[0] ?? first.key;
  }
}

function compareCategory(products: readonly Fields[]): Neighbours {
  frontNouns(products);
  mendNouns(products);
  const members = tally([...new Set(products.map(openingOf))].map((key) => familyOf(key) ?? key));
  return {
    families: new Set([...members].filter(([, count]) => count > 1).map(([family]) => family)),
    areProduce: holdsForMost(products, (fields) => PLANTS.has(openingOf(fields))),
  };
}

/** Compares the names of each category, and rewrites their tokens so that each opens with its noun. */
export function compareNeighbours(catalogue: readonly Fields[]): (category: Category) => Neighbours {
  const byCategory = groupBy(catalogue, ({ category }) => category);
  const neighbours = new Map([...byCategory].map(([category, products]) => [category, compareCategory(products)]));
  return (category) => neighbours.get(category) as Neighbours;
}
