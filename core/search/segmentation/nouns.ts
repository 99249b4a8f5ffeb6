import { isContent, type Tagged, type Words } from '@/core/command/grammar/tags';
import { groupBy, memoize, MOST_KEPT } from '@/core/search/collections';
import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { FOODS, THINGS } from '@/core/search/language/families';
import { SYNONYMS, withoutDiminutive } from '@/core/search/language/synonyms';
import { tokenize } from '@/core/search/language/tokens';
import { fold } from '@/core/text';

/** The share of a word's products that must be that very thing, for the word to name a product by itself. */
const NOUN_SHARE = 1 / 3;

/** By the part of the index that a refresh of prices keeps. */
const loneNouns = new WeakMap<SearchIndex['heads'], Set<string>>();

function findLoneNouns({ docs, postings }: SearchIndex): Set<string> {
  const ofNoun = [...groupBy(docs, ({ noun }) => noun)];
  return new Set(
    ofNoun.flatMap(([noun, { length }]) =>
      noun && length > NOUN_SHARE * (postings.get(noun)?.length ?? 0) ? noun : [],
    ),
  );
}

const keysOfSpelling = memoize((word): readonly string[] => tokenize(fold(word)).map(({ key }) => key), MOST_KEPT);
const nounKeyOfSpelling = memoize((word) => withoutDiminutive(keysOfSpelling(word)[0] ?? ''), MOST_KEPT);

export const keysOfWord = ({ word }: Tagged): readonly string[] => keysOfSpelling(word);

/** The key of the first word that says something. */
export const nounKeyOf = (words: Words): string => nounKeyOfSpelling(words.find(isContent)?.word ?? '');

/** Whether the lexicon knows it as a thing that people buy, in this shop or another. */
export const isGoods = (key: string): boolean => FOODS.has(key) || THINGS.has(key) || SYNONYMS.has(key);

/** Whether people ask this shop for it alone, as they do for "leite" and not for "spray". */
export function standsAlone(index: SearchIndex, key: string): boolean {
  if (!loneNouns.has(index.heads)) loneNouns.set(index.heads, findLoneNouns(index));
  return FOODS.has(key) || loneNouns.get(index.heads)?.has(key) === true;
}
