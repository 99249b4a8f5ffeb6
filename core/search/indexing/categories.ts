import { groupBy, tally } from '@/core/search/collections';
import type { ProductDoc, Category } from '@/core/search/document';
import { FOODS } from '@/core/search/language/families';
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
  /** Undefined where its department sells a bit of everything, or where it is the toiletries of an organic range. */
  sellsFood: Map<Category | undefined, boolean>;
}

const foodShare = (docs: readonly ProductDoc[]): number =>
  docs.filter(({ noun }) => FOODS.has(noun)).length / docs.length;

export function learnLayout(docs: readonly ProductDoc[]): Layout {
  const layout: Layout = { categorySizes: new Map(), sellsFood: new Map() };
  for (const department of groupBy(docs, ({ category }) => category.department).values()) {
    const share = foodShare(department);
    for (const [category, stock] of groupBy(department, ({ category }) => category)) {
      layout.categorySizes.set(category, stock.length);
      if (share <= LEARNING.nonFoodShare) layout.sellsFood.set(category, false);
      if (share >= LEARNING.foodShare && foodShare(stock) > LEARNING.nonFoodShare) layout.sellsFood.set(category, true);
    }
  }
  return layout;
}

/** The category that is most about a noun: it has many of them, and little else. */
function homeOf(namesakes: readonly ProductDoc[], { categorySizes }: Layout): Category | undefined {
  const devotion = ([category, count]: [Category, number]): number =>
    count ** 2 / (categorySizes.get(category) ?? count);
  return [...tally(namesakes.map(({ category }) => category))].sort((a, b) => devotion(b) - devotion(a))[0]?.[0];
}

/** Of one noun, those that are food when the others are not, or the other way round: "Massa de Polir" among pasta. */
export function findOutliers(namesakes: readonly ProductDoc[], layout: Layout): ProductDoc[] {
  const isFood = (category: Category | undefined): boolean | undefined => layout.sellsFood.get(category);
  const meansFood =
    namesakes.some(({ noun, category }) => FOODS.has(noun) && isFood(category)) || isFood(homeOf(namesakes, layout));
  return meansFood === undefined ? [] : namesakes.filter(({ category }) => isFood(category) === !meansFood);
}
