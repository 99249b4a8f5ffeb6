import { textOf, type Tagged, type Words } from '@/core/command/grammar/tags';
import { withCountFirst } from '@/core/command/quantity';
import { numeralOf, readTerm, type Term } from '@/core/command/term';
import { ensure } from '@/core/search/collections';
import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { textRelevance, type Level, type ScoredHit, type TextRelevance } from '@/core/search/matching/relevance';
import { goodsOf } from '@/core/search/personal';
import { restoreLeadingNumber } from '@/core/search/segmentation/leadingNumber';

/** Some neighbouring words of a term, read as a term of their own. */
export interface Span {
  words: Words;
  term: Term;
  /** Only of the products that have all its words. */
  relevant: TextRelevance;
  /** Those of them that are what it asks for. */
  answers: ScoredHit[];
  /** What is searched for: its text without an amount, or nothing. */
  goods: string;
}

export type SpanReader = (words: Words) => Span;

const ANSWERING: Level[] = ['named', 'kind', 'near'];

/** No product's name is longer. */
const MOST_WORDS = 20;

/** The term's own count belongs to its first span. Any other span has its count among its words. */
function termOf(whole: Term, words: Words, isFirst: boolean): Term {
  const start = isFirst ? 0 : words.findIndex(({ tag }) => !['and', 'article', 'determiner'].includes(tag));
  const text = textOf(words.slice(start));
  const counted = isFirst && numeralOf(whole) ? text : withCountFirst(text);
  const term = isFirst && counted === text ? undefined : readTerm(counted);
  return term ?? { ...whole, text, promoOnly: false };
}

/** A span with one of the `unread` words finds nothing. */
export function makeSpanReader(
  index: SearchIndex,
  whole: Term,
  [opening]: Words,
  unread: ReadonlySet<Tagged>,
): SpanReader {
  const relevanceOf = new Map<string, TextRelevance>();
  return (words) => {
    const term = restoreLeadingNumber(index, termOf(whole, words, words[0] === opening));
    const goods = words.length > MOST_WORDS || words.some((word) => unread.has(word)) ? '' : goodsOf(term.text);
    const relevant = ensure(relevanceOf, goods, () => textRelevance(index, goods, { allWords: true }));
    return { words, term, goods, relevant, answers: relevant.hits.filter(({ level }) => ANSWERING.includes(level)) };
  };
}

export const isAnswered = ({ answers }: Span): boolean => answers.length > 0;
