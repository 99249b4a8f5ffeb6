import { groupBy, tally } from '@/core/search/collections';
import type { Entry, Shelf } from '@/core/search/entry';
import { familyOf, FOODS } from '@/core/search/language/families';
import { keysOf, setOf, wordsIn } from '@/core/search/language/words';
import { RIVALS } from '@/core/search/lexicon/grammar';

/** "Café Moído e Grão" lists what is there, and says nothing sure of any one product. */
const ENUMERATION = /[,&]|[ -]e[ -]/i;
/** Not every cheese in the department "Frescos" is a fresh cheese. */
const VAGUE = setOf('frescos, produtos, outros, outras');

/**
 * The share of a department's products that are foods which the lexicon knows: at least the first where it sells food,
 * and at most the second where it sells none, since toiletries have their milks and oils. Between them it sells both.
 */
const FOOD_SHARE = { least: 0.45, stray: 0.1 };

/** A shelf with more of one noun than this is a home to it. */
const MOST_OUTSIDERS = 2;
/** How many products of a noun it takes to show that another is an outsider. A department tells less than a shelf. */
const LEAST_BULK = { byShelf: 4, byDepartment: 30 };

const RIVALRIES = new Map(RIVALS.map(keysOf).flatMap((keys) => keys.map((key) => [key, keys])));

/** The words, this one among them, that rule each other out. */
export const rivalsOf = (key: string): string[] | undefined => RIVALRIES.get(key);

export function readShelf(category: string): Shelf {
  const levels = category.split(/[>›»|]|(?<!\b[scp])\//i);
  const words = new Set<string>();
  const implied: string[] = [];
  const complements: string[] = [];
  for (const level of levels) {
    const isList = ENUMERATION.test(level);
    wordsIn(level).forEach(({ key, link }, place, { length }) => {
      words.add(key);
      // A list may end in what all of it is for: "Amaciadores e Máscaras de Cabelo".
      const isSure = isList ? link === 'de' && place === length - 1 && RIVALRIES.has(key) : !VAGUE.has(key);
      if (isSure) (link === 'de' ? complements : implied).push(key);
    });
  }
  return { department: levels[0]?.trim() ?? '', words, implied, complements };
}

/** What the products show about the retailer's categories, whatever those are called. */
export interface Layout {
  shelfSizes: Map<Shelf, number>;
  /** The noun or family of most of a shelf's products. A mixed shelf is left out. */
  mainstays: Map<Shelf, string>;
  /** By department. One that sells a bit of everything is left out. */
  sellsFood: Map<string, boolean>;
}

const kindOf = ({ noun }: Entry): string => familyOf(noun) ?? noun;

export function learnLayout(entries: readonly Entry[]): Layout {
  const sellsFood = new Map<string, boolean>();
  for (const [department, stock] of groupBy(entries, ({ shelf }) => shelf.department)) {
    const share = stock.filter(({ noun }) => FOODS.has(noun)).length / stock.length;
    if (share >= FOOD_SHARE.least || share <= FOOD_SHARE.stray) sellsFood.set(department, share >= FOOD_SHARE.least);
  }
  const shelfSizes = new Map<Shelf, number>();
  const mainstays = new Map<Shelf, string>();
  for (const [shelf, stock] of groupBy(entries, ({ shelf }) => shelf)) {
    shelfSizes.set(shelf, stock.length);
    for (const [kind, count] of tally(stock.map(kindOf))) if (2 * count > stock.length) mainstays.set(shelf, kind);
  }
  return { shelfSizes, mainstays, sellsFood };
}

/** The shelf that is most about a noun: it has many of them, and little else. */
function homeOf(namesakes: readonly Entry[], { shelfSizes }: Layout): Shelf | undefined {
  const devotion = ([shelf, count]: [Shelf, number]): number => count ** 2 / (shelfSizes.get(shelf) ?? count);
  return [...tally(namesakes.map(({ shelf }) => shelf))].sort((a, b) => devotion(b) - devotion(a))[0]?.[0];
}

/** Those that are food when the others are not, or the other way round: "Massa de Polir" among pasta. */
function findOtherGoods(namesakes: readonly Entry[], layout: Layout): Entry[] {
  const isFood = (shelf: Shelf | undefined): boolean | undefined => shelf && layout.sellsFood.get(shelf.department);
  const meansFood =
    namesakes.some(({ noun, shelf }) => FOODS.has(noun) && isFood(shelf)) || isFood(homeOf(namesakes, layout));
  return meansFood === undefined ? [] : namesakes.filter(({ shelf }) => isFood(shelf) === !meansFood);
}

function resembles({ details, product: { brand } }: Entry, other: Entry): boolean {
  const sharesWord = details.length === 0 || details.some((key) => other.details.includes(key));
  return sharesWord || (brand !== '' && brand === other.product.brand);
}

/**
 * Those that share no word and no brand with the bulk of them, and are kept among something else or in another
 * department: "Choco Balls" among the cereals, or "Água Lavante" with the babies' things.
 */
function findOutsiders(namesakes: readonly Entry[], { mainstays }: Layout): Entry[] {
  const stock = tally(namesakes.map(({ shelf }) => shelf));
  const isAtHome = (entry: Entry): boolean => {
    const { shelf, noun } = entry;
    const isNamed = shelf.words.has(noun) || shelf.words.has(kindOf(entry));
    return isNamed || mainstays.get(shelf) === kindOf(entry) || (stock.get(shelf) ?? 0) > MOST_OUTSIDERS;
  };
  const bulk = namesakes.filter(isAtHome);
  if (bulk.length === namesakes.length || bulk.length < LEAST_BULK.byShelf) return [];

  const departments = new Set(bulk.map(({ shelf }) => shelf.department));
  const isApart = ({ shelf }: Entry): boolean =>
    mainstays.has(shelf) || (bulk.length >= LEAST_BULK.byDepartment && !departments.has(shelf.department));
  return namesakes.filter(
    (entry) => !isAtHome(entry) && isApart(entry) && !bulk.some((other) => resembles(entry, other)),
  );
}

/** Of the products of one noun, those that only share the word, though no lexicon says so. */
export function findStrays(namesakes: readonly Entry[], layout: Layout): Entry[] {
  return [...findOtherGoods(namesakes, layout), ...findOutsiders(namesakes, layout)];
}
