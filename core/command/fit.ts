import { splitAmount } from '@/core/command/quantity';
import type { Term } from '@/core/command/term';
import { FORM } from '@/core/search/indexing/name';
import { familyOf, FOODS } from '@/core/search/language/families';
import { markersOf, sensesOf } from '@/core/search/language/senses';
import { soundOf } from '@/core/search/language/speller';
import { otherGender } from '@/core/search/language/stem';
import { SYNONYMS } from '@/core/search/language/synonyms';
import { keysOf, tokensOf, type Token } from '@/core/search/language/tokens';

/** How well words name a product, the higher the better. */
const FIT = { none: 0, byDetail: 1, asCompound: 2, asKind: 3 };

/** The words that say what a product is: its first, and its first food unless that is an ingredient, as in "Pão de Leite". */
function nounsOf(name: readonly Token[]): string[] {
  const end = name.findIndex(({ connective }, at) => connective !== 'none' && !FORM.has(name[at - 1]?.key ?? ''));
  const food = name.slice(0, end < 0 ? undefined : end).find(({ key }) => FOODS.has(key) && !FORM.has(key));
  const nouns = [name[0]?.key, food?.key].flatMap((key) => (key ? [key, familyOf(key) ?? key] : []));
  return nouns.concat(name.flatMap(({ key }) => (food && familyOf(key) === food.key ? key : [])));
}

function fitOf([first = '', ...others]: readonly string[], name: readonly Token[]): number {
  const keys = name.map(({ key }) => key);
  const isSame = (said: string, key: string): boolean =>
    said === key || (!FOODS.has(said) && soundOf(said) === soundOf(key));
  if (!others.every((said) => keys.some((key) => isSame(said, key) || otherGender(said) === key))) return FIT.none;

  const noun = nounsOf(name).find((key) => isSame(first, key));
  if (!noun) return !FOODS.has(first) && keys.some((key) => isSame(first, key)) ? FIT.byDetail : FIT.none;
  return sensesOf(markersOf(noun), keys) === sensesOf(markersOf(noun), others) ? FIT.asKind : FIT.asCompound;
}

/** How well the term names each of these products: the higher the better, and 0 for not at all. */
export function fitsOf(term: Term, products: readonly string[]): number[] {
  const goodsOf = (text: string): string => splitAmount(`1 ${splitAmount(text.toLowerCase()).goods}`).goods;
  const said = keysOf(goodsOf(term.text));
  const wordings = [keysOf(term.text), said, ...(SYNONYMS.get(said.join('')) ?? []).map(({ keys }) => keys)];
  return products.map((text) => {
    const names = [text, goodsOf(text)].map(tokensOf);
    return Math.max(...wordings.flatMap((keys) => names.map((name) => fitOf(keys, name))));
  });
}
