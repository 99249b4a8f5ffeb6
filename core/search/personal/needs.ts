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

/** The last few name coffee machines, as in "Dolce Gusto" and "Delta Q". */
const NEEDS = setOf('sem glúten, sem lactose, sem álcool, cão, gato, nespresso, dolce, q, tassimo, senseo');
const GARMENT_SIZE = /\b(?:t|tam|tamanho)\.? ?(\d)\b/i;

/** Whether a product without this word of the name is of no use to those who buy this one. */
export function isNeed(key: string, name: string): boolean {
  return NEEDS.has(key) || (key.length === 1 && GARMENT_SIZE.exec(name)?.[1] === key);
}
