import { joinPhrases } from '@/core/command/grammar/chunks';
import { conjugate, decline } from '@/core/command/grammar/inflect';
import { isContent, isNumber, type Tagged, type Words } from '@/core/command/grammar/tags';
import { COMMON_VERBS, COMMON_WORDS, FIRST_NAMES } from '@/core/command/lexicon/common';
import { isAnyOf } from '@/core/command/pattern';
import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { FOODS } from '@/core/search/language/families';
import type { TextRelevance } from '@/core/search/matching/relevance';
import { isGoods, nounKeyOf } from '@/core/search/segmentation/nouns';
import type { Span } from '@/core/search/segmentation/spans';

// The talk that the phone leaves in a term, because without the catalogue it could be a product.

const isFrequent = isAnyOf(...conjugate(COMMON_VERBS), ...decline(COMMON_WORDS), FIRST_NAMES);
const VERB_ENDING = /^\p{L}{2,}(?:[aei]ndo|[aei]mos|aste|ei|ar|ir|[aeí]sses?|íssim[oa])$/u;
/** A shorter word of the talk is often one typo away from some product. */
const SURE_TYPO_LENGTH = 5;

/** Many a word of the talk is also the brand of a wine or two. */
const FEWEST_OF_BRAND = 4;

const isRare = (index: SearchIndex, key: string): boolean =>
  (index.postings.get(key)?.length ?? Infinity) < FEWEST_OF_BRAND;

function isCommon(index: SearchIndex, word: Tagged): boolean {
  if (!isFrequent(word.word)) return false;
  const key = nounKeyOf([word]);
  return !isGoods(key) && !index.heads.has(key) && (!index.brands.has(key) || isRare(index, key));
}

/** The words without the common ones that are on no label, and their prepositions: "segue com leite para entregar". */
export function withoutTalk(index: SearchIndex, words: Words): Words {
  const at = words.findIndex(
    (word) => isContent(word) && isCommon(index, word) && !index.postings.has(nounKeyOf([word])),
  );
  return at < 0
    ? words
    : [words.slice(0, at), withoutTalk(index, words.slice(at + 1))].flatMap((some) => joinPhrases([some]));
}

/** Whether a span that goes with no neighbour is only vague or common words, a verb or a letter. */
export function isTalk(index: SearchIndex, { words, relevant }: Span): boolean {
  const isUnknownVerb = (word: Tagged): boolean =>
    VERB_ENDING.test(word.word) && relevant.hits.length === 0 && !isGoods(nounKeyOf([word]));
  return words.every((word) =>
    isContent(word) ? isCommon(index, word) || isUnknownVerb(word) || word.word.length === 1 : !isNumber(word),
  );
}

/** Whether words that stood where talk could are a thing to buy, in this shop or another. */
export function isSurelyGoods(index: SearchIndex, { query, reading, hits: [best] }: TextRelevance): boolean {
  const keys = query.clauses.map(({ key }) => key);
  const [key = '', second] = keys;
  if (keys.some((each) => each.includes(' ') || FOODS.has(each))) return true;
  const mayBeChance = query.isCorrected && !second && key.length < SURE_TYPO_LENGTH;
  const isSold = reading !== undefined && (best?.hit.opening === 'head' || !isRare(index, key));
  return !mayBeChance && (isGoods(key) || isSold || (!!second && !!best));
}
