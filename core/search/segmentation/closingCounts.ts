import { nounPhrases } from '@/core/command/grammar/chunks';
import { isContent, isNumber, textOf, type Tagged, type Words } from '@/core/command/grammar/tags';
import { valueOf } from '@/core/command/numbers';
import { isAmount } from '@/core/command/quantity';
import { numeralOf, type Term } from '@/core/command/term';
import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { FOODS } from '@/core/search/language/families';
import { textRelevance } from '@/core/search/matching/relevance';
import { isGoods, nounKeyOf } from '@/core/search/segmentation/nouns';

/** A greater number after a product is its size or its strength: "cerveja 33". */
const MOST = 12;

/** Whether the last of the words, a number, says how many. It does not where a name has it: "fraldas 4". */
function counts(index: SearchIndex, words: Words): boolean {
  const phrases = nounPhrases(words.slice(0, -1)).slice(-2);
  const value = valueOf(words.at(-1)?.word ?? '');
  const noun = phrases.map(nounKeyOf).findLast((key) => isGoods(key) || index.heads.has(key));
  if (!noun || !Number.isInteger(value) || value < 1 || value > MOST) return false;
  // "pão dez" is no "Pão 10 Cereais".
  if (FOODS.has(nounKeyOf(words.slice(-2)))) return true;
  const [best] = textRelevance(index, `${noun} ${words.at(-2)?.word} ${value}`, { allWords: true }).hits;
  return !best?.hit.matched.some(({ alternative }) => alternative.keys[0] === String(value));
}

/** Marks each bare number that counts the product before it: "leite seis manteiga duas" is "leite seis x manteiga duas x". */
export function withClosingCounts(index: SearchIndex, term: Term, words: Words): Words {
  if (numeralOf(term) || !words.some(isNumber)) return words;
  const closes = (at: number): boolean =>
    isNumber(words[at]) &&
    isContent(words[at - 1]) &&
    !(words[at + 1] && isAmount(textOf(words.slice(at, at + 2)))) &&
    counts(index, words.slice(0, at + 1));
  // Whoever ends on a count has said each count after its product.
  const endsOnCount = closes(words.length - 1);
  if (!endsOnCount && !words.some(({ word }) => word === 'e')) return words;
  return words.flatMap((word, at): Tagged[] =>
    (endsOnCount || words[at + 1]?.word === 'e') && closes(at) ? [word, { word: 'x', tag: 'noun' }] : [word],
  );
}
