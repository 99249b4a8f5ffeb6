import type { BareName } from '@/core/search/indexing/brands';
import { isDenial, isNumber, setOf, type Token } from '@/core/search/language/tokens';
import { PREFIXES } from '@/core/search/lexicon/grammar';
import { LEARNING } from '@/core/search/weights';

interface WordUsage {
  /** How many names have the word, and how many of them open with it. */
  uses: number;
  opens: number;
  /** The brand of the first name that opens with it, and whether another brand's does too. */
  brand: unknown;
  isShared: boolean;
}

/** How some names use each word. With no dictionary, this is what tells nouns from adjectives and product lines. */
export type Usage = ReadonlyMap<string, WordUsage>;

const PREFIX = setOf(PREFIXES);

export const mayBeNoun = (key: string): boolean => !PREFIX.has(key) && !isNumber(key) && !isDenial(key);

export const firstWord = (tokens: readonly Token[]): string => tokens.find(({ key }) => mayBeNoun(key))?.key ?? '';

export function countUsage(names: readonly BareName[]): Usage {
  const usage = new Map<string, WordUsage>();
  for (const { tokens, fields } of names) {
    for (const { key } of tokens) {
      const word = usage.get(key);
      if (word) word.uses++;
      else usage.set(key, { uses: 1, opens: 0, brand: undefined, isShared: false });
    }
    const first = usage.get(firstWord(tokens));
    if (!first) continue;
    const brand = fields.brand[0] ?? fields;
    first.opens++;
    first.brand ??= brand;
    first.isShared ||= first.brand !== brand;
  }
  return usage;
}

export function opensOften(usage: Usage, key: string): boolean {
  const word = usage.get(key);
  return !!word && word.opens >= LEARNING.nounShare * word.uses;
}

/** A product line opens names as often as a noun does, but only one brand's. */
export const isCommonNoun = (usage: Usage, key: string): boolean =>
  opensOften(usage, key) && !!usage.get(key)?.isShared;
