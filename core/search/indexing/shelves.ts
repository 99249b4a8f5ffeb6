import { groupBy, tally } from '../collections';
import type { Entry, Shelf } from '../entry';
import { FOODS } from '../language/families';
import { keysOf, setOf, wordsIn } from '../language/words';

/** "Café Moído e Grão" lists what is there, and says nothing sure of any one product. */
const ENUMERATION = /[,&]|[ -]e[ -]/i;
/** Not every cheese in the department "Frescos" is a fresh cheese. */
const VAGUE = setOf('frescos, produtos, outros, outras');

/**
 * The share of a department's products that are foods which the lexicon knows: at least the first where it sells food,
 * and at most the second where it sells none, since toiletries have their milks and oils. Between them it sells both.
 */
const FOOD_SHARE = { least: 0.45, stray: 0.1 };

export function readShelf(category: string): Shelf {
  const levels = category.split(/[>›»|]|(?<!\b[scp])\//i);
  const sure = levels
    .filter((level) => !ENUMERATION.test(level))
    .flatMap(wordsIn)
    .filter(({ key }) => !VAGUE.has(key));
  return {
    department: levels[0]?.trim() ?? '',
    words: new Set(levels.flatMap(keysOf)),
    implied: sure.filter(({ link }) => link !== 'de').map(({ key }) => key),
    complements: sure.filter(({ link }) => link === 'de').map(({ key }) => key),
  };
}

/** What the products show about the retailer's categories, whatever those are called. */
export interface Layout {
  shelfSizes: Map<Shelf, number>;
  /** By department. One that sells a bit of everything is left out. */
  sellsFood: Map<string, boolean>;
}

export function learnLayout(entries: readonly Entry[]): Layout {
  const sellsFood = new Map<string, boolean>();
  for (const [department, stock] of groupBy(entries, ({ shelf }) => shelf.department)) {
    const share = stock.filter(({ noun }) => FOODS.has(noun)).length / stock.length;
    if (share >= FOOD_SHARE.least || share <= FOOD_SHARE.stray) sellsFood.set(department, share >= FOOD_SHARE.least);
  }
  return { shelfSizes: tally(entries.map(({ shelf }) => shelf)), sellsFood };
}

/** The shelf that is most about a noun: it has many of them, and little else. */
function homeOf(namesakes: readonly Entry[], { shelfSizes }: Layout): Shelf | undefined {
  const devotion = ([shelf, count]: [Shelf, number]): number => count ** 2 / (shelfSizes.get(shelf) ?? count);
  return [...tally(namesakes.map(({ shelf }) => shelf))].sort((a, b) => devotion(b) - devotion(a))[0]?.[0];
}

/**
 * Of the products of one noun, those that only share the word, since they are food and the others are not, or the other
 * way round: "Massa de Polir" among pasta, or the biscuits "Areias de Manteiga" among cat litter.
 */
export function findStrays(namesakes: readonly Entry[], layout: Layout): Entry[] {
  const isFood = (shelf: Shelf | undefined): boolean | undefined => shelf && layout.sellsFood.get(shelf.department);
  const meansFood =
    namesakes.some(({ noun, shelf }) => FOODS.has(noun) && isFood(shelf)) || isFood(homeOf(namesakes, layout));
  return meansFood === undefined ? [] : namesakes.filter(({ shelf }) => isFood(shelf) === !meansFood);
}
