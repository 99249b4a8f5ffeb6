import { perWord, postingsOfEach, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { docIdOf, findPosting, shortestOf } from '@/core/search/indexing/postings';
import { loanwordsLike } from '@/core/search/language/loanwords';
import { corrections, soundAlikes } from '@/core/search/language/speller';
import { stem } from '@/core/search/language/stem';
import { SYNONYMS } from '@/core/search/language/synonyms';
import { keysOf, readWord, spellingsOf, type Token } from '@/core/search/language/tokens';

/** Shorter halves of a joined word are found in too many by chance. */
const SHORTEST_HALF = 3;
const PREPOSITION = /^(?:d[aeo]|com|sem|para)(?=..)/;

/** Whether some product, or the lexicon, has these keys together. */
export function goTogether(index: SearchIndex, keys: readonly string[]): boolean {
  const lists = postingsOfEach(index, keys);
  const hasAll = (posting: number): boolean => lists.every((list) => findPosting(list, docIdOf(posting)) !== undefined);
  return SYNONYMS.has(keys.join('')) || shortestOf(lists).some(hasAll);
}

/** The first way to read one word as two that the catalogue has: "cocacola", "lavatudo". */
export function halvesOf({ postings }: SearchIndex, key: string): string[] | undefined {
  for (let cut = SHORTEST_HALF; cut <= key.length - SHORTEST_HALF; cut++) {
    const second = key.slice(cut);
    const first = (postings.has(second) && readWord(key.slice(0, cut)).key) || '';
    if (first !== second && postings.has(first)) return [first, second];
  }
  return undefined;
}

/** The words that were run together with a preposition, or with a typo in the second: "geldebanho", "papeligienico". */
export const splitJoined = perWord((index, key): string[] | null => {
  for (let cut = SHORTEST_HALF; cut <= key.length - SHORTEST_HALF; cut++) {
    const [start, rest] = [key.slice(0, cut), key.slice(cut)];
    const first = stem(start);
    if (!index.postings.has(first)) continue;
    const apart = `${start} ${rest.replace(PREPOSITION, '$& ')}`;
    // Stemming took the last letter of "aguacomgas" for a plural's.
    const keys = [apart, `${apart}s`].map(keysOf).find((both) => both.length === 2 && goTogether(index, both));
    if (keys) return keys;
    if (!index.heads.has(first) && !index.brands.has(first)) continue;
    const [second] = corrections(index.speller, rest, (word) => word !== first && goTogether(index, [first, word]));
    if (second) return [first, second];
  }
  return null;
});

/** The word or the brand that was broken into these `parts`: "choca pic", "quite cate". */
export function rejoin({ speller, loanwords }: SearchIndex, parts: readonly string[]): string[] | undefined {
  const joined = parts.join('');
  if (/[\d ]/.test(joined)) return undefined;
  if (speller.words.has(joined)) return [joined];
  return (soundAlikes(speller, joined)[0] ?? loanwordsLike(loanwords, joined)[0])?.split(' ');
}

/** The brand whose first syllable was heard as a preposition: "do dote", "com pal". */
export function rejoinPreposition(index: SearchIndex, { key, connective }: Token): string[] | undefined {
  return spellingsOf(connective)
    .map((preposition) => rejoin(index, [preposition, key]))
    .find((keys) => keys?.some((word) => !index.heads.has(word) || index.brands.has(word)));
}
