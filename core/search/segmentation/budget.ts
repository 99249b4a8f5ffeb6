import { isContent, type Tagged, type Words } from '@/core/command/grammar/tags';
import type { Term } from '@/core/command/term';
import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { estimatedHits } from '@/core/search/matching/hits';
import type { Query } from '@/core/search/matching/query';
import { keysOfWord } from '@/core/search/segmentation/nouns';

/** Trying an unknown word as a typo is slow, so a call tries only so many: about 25, where a pasted page may have 300. */
const MOST_LETTERS = 160;

/** A jumble of broad words has thousands of products for each span, where a real list has dozens. */
const MOST_POSTINGS = 110_000;

/** The work that one call has left. */
export interface Budget {
  letters: number;
  postings: number;
}

export function budgetFor(terms: readonly Term[]): Budget {
  const isLong = terms.reduce((sum, { text }) => sum + text.length, 0) > MOST_LETTERS;
  return { letters: isLong ? MOST_LETTERS : Infinity, postings: MOST_POSTINGS };
}

export function spendOn({ clauses }: Query, budget: Budget): void {
  for (const clause of clauses) budget.postings -= estimatedHits(clause);
}

/** Spends the budget on the unknown words, and gives those for which none is left. */
export function pastBudget(index: SearchIndex, words: Words, budget: Budget): Set<Tagged> | undefined {
  if (budget.letters === Infinity) return undefined;
  const past = new Set<Tagged>();
  for (const word of words) {
    if (!isContent(word) || keysOfWord(word).every((key) => index.speller.words.has(key))) continue;
    budget.letters -= word.word.length;
    if (budget.letters < 0) past.add(word);
  }
  return past;
}
