import { nounPhrases } from '@/core/command/grammar/chunks';
import { isNumber, textOf, type Words } from '@/core/command/grammar/tags';
import { withCountFirst } from '@/core/command/quantity';
import { numeralOf, readTerm, type Term } from '@/core/command/term';
import { ensure } from '@/core/search/collections';
import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { keysOf } from '@/core/search/language/tokens';
import { textRelevance, type Level, type ScoredHit, type TextRelevance } from '@/core/search/matching/relevance';
import { goodsOf } from '@/core/search/personal';
import { pastBudget, spendOn, type Budget } from '@/core/search/segmentation/budget';
import { restoreLeadingNumber } from '@/core/search/segmentation/leadingNumber';

/** Some neighbouring words of a term, read as a term of their own. */
export interface Span {
  words: Words;
  term: Term;
  relevant: TextRelevance;
  /** The hits that are what it asks for. */
  answers: ScoredHit[];
  /** With the products that have only most of its words, which take longer to find. */
  withPartial: () => TextRelevance;
}

export type SpanReader = (words: Words) => Span;

const ANSWERING: Level[] = ['named', 'kind', 'near'];

/** No product's name is longer. */
const MOST_WORDS = 20;

/** The term's own count belongs to its first span. Any other span has its count among its words. */
function termOf(whole: Term, words: Words, isFirst: boolean): Term {
  const start = isFirst ? 0 : words.findIndex(({ tag }) => !['and', 'article', 'determiner'].includes(tag));
  const text = textOf(words.slice(start));
  const counted = (isFirst && numeralOf(whole)) || !words.some(isNumber) ? text : withCountFirst(text);
  const term = isFirst && counted === text ? undefined : readTerm(counted);
  return term ?? { ...whole, text, promoOnly: false };
}

/**
 * The text without a container that says nothing of the product. "embalagem" and "pacote" are said of anything, and
 * so is "caixa" before a brand: "uma caixa de skip".
 */
function unwrapped(index: SearchIndex, text: string): string {
  const [, container = '', goods] = /^(\S+) de (\D.*)/.exec(text) ?? [];
  if (!goods) return text;
  if (/^(?:embalage|pacote)/.test(container)) return goods;
  return container.startsWith('caixa') && index.brands.has(keysOf(goods)[0] ?? '') ? goods : text;
}

/** A product's full name ends in its size, in digits. */
export const endsInSize = (text: string): boolean => /(?: \S+){2} [\d.,x]+ ?[a-z]+$/.test(text);

/**
 * Reads the spans of a term that has `all` these words. Past the budget, an unknown word finds nothing, and nor
 * does a part of several noun phrases.
 */
export function makeSpanReader(index: SearchIndex, whole: Term, all: Words, budget: Budget): SpanReader {
  const unread = pastBudget(index, all, budget);
  const searches = new Map<string, TextRelevance>();
  const relevanceOf = (goods: string, allWords: boolean): TextRelevance =>
    ensure(searches, `${allWords} ${goods}`, () => {
      const relevant = textRelevance(index, goods, { allWords });
      spendOn(relevant.query, budget);
      return relevant;
    });

  return (words) => {
    const term = restoreLeadingNumber(index, termOf(whole, words, words[0] === all[0]));
    const isPart = words.length < all.length;
    const isTooLong = words.length > MOST_WORDS || (isPart && budget.postings < 0 && nounPhrases(words).length > 1);
    const isUnread = isTooLong || (unread && words.some((word) => unread.has(word)));
    const goods = isUnread ? '' : goodsOf(unwrapped(index, term.text));
    // A full name so often needs its partial hits that one search serves for both.
    const relevant = relevanceOf(goods, isPart || !endsInSize(goods));
    const answers = relevant.hits.filter(({ level }) => ANSWERING.includes(level));
    return { words, term, relevant, answers, withPartial: () => relevanceOf(goods, false) };
  };
}

export const isAnswered = ({ answers }: Span): boolean => answers.length > 0;
