import type { ProductDoc } from '@/core/search/document';
import { keysOf, setOf } from '@/core/search/language/tokens';
import type { Diet } from '@/core/search/section';

const DIET_WORDS: Record<Diet, string> = {
  'gluten-free': 'sem glúten',
  'lactose-free': 'sem lactose',
  'sugar-free': 'sem açúcar',
  organic: 'biológico',
};

/** Each diet and its key in the index, the most binding first. */
export const DIETS = Object.entries(DIET_WORDS).map(([diet, words]) => ({
  diet: diet as Diet,
  key: keysOf(words).join(' '),
}));

export function dietsOf({ roles }: Pick<ProductDoc, 'roles'>): Diet[] {
  return DIETS.filter(({ key }) => roles.has(key)).map(({ diet }) => diet);
}

/** Without these words of the usual, another product is of no use. The last few name coffee machines: "Delta Q". */
export const NEEDS = setOf('sem glúten, sem lactose, sem álcool, cão, gato, nespresso, gusto, q, tassimo, senseo');
