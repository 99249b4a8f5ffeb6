import { groupBy, majority, tally } from '@/core/search/collections';
import type { ProductDoc, Category } from '@/core/search/document';
import { familyOf, FOODS } from '@/core/search/language/families';
import { keysOf, setOf, tokensOf } from '@/core/search/language/tokens';
import { RIVALS, VAGUE_CATEGORIES } from '@/core/search/lexicon/grammar';
import { LEARNING } from '@/core/search/weights';

/** "Café Moído e Grão" lists what is there, and says nothing sure of any one product. */
const ENUMERATION = /[,&]|[ -]e[ -]/i;
const VAGUE = setOf(VAGUE_CATEGORIES);

const RIVALRIES = new Map(RIVALS.map(keysOf).flatMap((keys) => keys.map((key) => [key, keys])));

/** The words, this one among them, that rule each other out. */
export const rivalsOf = (key: string): string[] | undefined => RIVALRIES.get(key);

export function readCategory(path: string): Category {
  const levels = path.split(/[>›»|]|(?<!\b[scp])\//i);
  const keys = new Set<string>();
  const implied: string[] = [];
  const complements: string[] = [];
  let headings: string[] = [];
  for (const level of levels) {
    const isList = ENUMERATION.test(level);
    const tokens = tokensOf(level);
    headings = isList ? [] : [tokens[0]?.key ?? '', ...headings];
    tokens.forEach(({ key, connective }, position, { length }) => {
      keys.add(key);
      // A list may end in what all of it is for: "Amaciadores e Máscaras de Cabelo".
      const isSure = isList ? connective === 'de' && position === length - 1 && RIVALRIES.has(key) : !VAGUE.has(key);
      if (isSure) (connective === 'de' ? complements : implied).push(key);
    });
  }
  return { department: levels[0]?.trim() ?? '', keys, headings, implied, complements };
}

/** What the products show about the retailer's categories, whatever those are called. */
export interface Layout {
  categorySizes: Map<Category, number>;
  /** The noun or family of most of a category's products. A mixed category is left out. */
  mainstays: Map<Category, string>;
  /** By department. One that sells a bit of everything is left out. */
  sellsFood: Map<string, boolean>;
}

const kindOf = ({ noun }: ProductDoc): string => familyOf(noun) ?? noun;

export function learnLayout(docs: readonly ProductDoc[]): Layout {
  const sellsFood = new Map<string, boolean>();
  for (const [department, stock] of groupBy(docs, ({ category }) => category.department)) {
    const share = stock.filter(({ noun }) => FOODS.has(noun)).length / stock.length;
    if (share >= LEARNING.foodShare || share <= LEARNING.nonFoodShare)
      sellsFood.set(department, share >= LEARNING.foodShare);
  }
  const categorySizes = new Map<Category, number>();
  const mainstays = new Map<Category, string>();
  for (const [category, stock] of groupBy(docs, ({ category }) => category)) {
    categorySizes.set(category, stock.length);
    const mainstay = majority(stock.map(kindOf));
    if (mainstay) mainstays.set(category, mainstay);
  }
  return { categorySizes, mainstays, sellsFood };
}

/** The category that is most about a noun: it has many of them, and little else. */
function homeOf(namesakes: readonly ProductDoc[], { categorySizes }: Layout): Category | undefined {
  const devotion = ([category, count]: [Category, number]): number =>
    count ** 2 / (categorySizes.get(category) ?? count);
  return [...tally(namesakes.map(({ category }) => category))].sort((a, b) => devotion(b) - devotion(a))[0]?.[0];
}

/** Those that are food when the others are not, or the other way round: "Massa de Polir" among pasta. */
function findOtherGoods(namesakes: readonly ProductDoc[], layout: Layout): ProductDoc[] {
  const isFood = (category: Category | undefined): boolean | undefined =>
    category && layout.sellsFood.get(category.department);
  const meansFood =
    namesakes.some(({ noun, category }) => FOODS.has(noun) && isFood(category)) || isFood(homeOf(namesakes, layout));
  return meansFood === undefined ? [] : namesakes.filter(({ category }) => isFood(category) === !meansFood);
}

function resembles({ details, product: { brand } }: ProductDoc, other: ProductDoc): boolean {
  const sharesWord = details.length === 0 || details.some((key) => other.details.includes(key));
  return sharesWord || (brand !== '' && brand === other.product.brand);
}

/**
 * Those that share no word and no brand with the bulk of them, and are kept among something else or in another
 * department: "Choco Balls" among the cereals, or "Água Lavante" with the babies' things.
 */
function findOutsiders(namesakes: readonly ProductDoc[], { mainstays }: Layout): ProductDoc[] {
  const stock = tally(namesakes.map(({ category }) => category));
  const isAtHome = (doc: ProductDoc): boolean => {
    const { category, noun } = doc;
    const isNamed = category.keys.has(noun) || category.keys.has(kindOf(doc));
    return isNamed || mainstays.get(category) === kindOf(doc) || (stock.get(category) ?? 0) > LEARNING.mostOutliers;
  };
  const bulk = namesakes.filter(isAtHome);
  if (bulk.length === namesakes.length || bulk.length < LEARNING.leastForCategory) return [];

  const departments = new Set(bulk.map(({ category }) => category.department));
  const isApart = ({ category }: ProductDoc): boolean =>
    mainstays.has(category) || (bulk.length >= LEARNING.leastForDepartment && !departments.has(category.department));
  return namesakes.filter((doc) => !isAtHome(doc) && isApart(doc) && !bulk.some((other) => resembles(doc, other)));
}

/** Of the products of one noun, those that only share the word, though no lexicon says so. */
export function findOutliers(namesakes: readonly ProductDoc[], layout: Layout): ProductDoc[] {
  if (namesakes.every(({ category }) => category === namesakes[0]?.category)) return [];
  return [...findOtherGoods(namesakes, layout), ...findOutsiders(namesakes, layout)];
}
