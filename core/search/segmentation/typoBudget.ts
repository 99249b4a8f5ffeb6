import { isContent, type Tagged, type Words } from '@/core/command/grammar/tags';
import type { Term } from '@/core/command/term';
import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { keysOfWord } from '@/core/search/segmentation/nouns';

/** Trying an unknown word as a typo is slow, so a call tries only so many: about 25, where a pasted page may have 300. */
const MOST_LETTERS = 160;

export interface TypoBudget {
  letters: number;
}

/** None for terms that are too short to spend one. */
export function typoBudget(terms: readonly Term[]): TypoBudget | undefined {
  return terms.reduce((sum, { text }) => sum + text.length, 0) > MOST_LETTERS ? { letters: MOST_LETTERS } : undefined;
}

/** Spends the budget on the unknown words, and gives those for which none is left. */
export function pastBudget(index: SearchIndex, words: Words, budget: TypoBudget): Set<Tagged> {
  const past = new Set<Tagged>();
  for (const word of words) {
    if (!isContent(word) || keysOfWord(word).every((key) => index.speller.words.has(key))) continue;
    budget.letters -= word.word.length;
    if (budget.letters < 0) past.add(word);
  }
  return past;
}
