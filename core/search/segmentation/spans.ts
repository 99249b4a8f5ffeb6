import { isNumber, textOf, type Tagged, type Words } from '@/core/command/grammar/tags';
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

/** A product's full name ends in its size, in digits. */
export const endsInSize = (text: string): boolean => /(?: \S+){2} [\d.,x]+ ?[a-z]+$/.test(text);

/** Reads the spans of a term that has `all` these words. One with an `unread` word finds nothing. */
export function makeSpanReader(index: SearchIndex, whole: Term, all: Words, unread?: ReadonlySet<Tagged>): SpanReader {
  const searches = new Map<string, TextRelevance>();
  const relevanceOf = (goods: string, allWords: boolean): TextRelevance =>
    ensure(searches, `${allWords} ${goods}`, () => textRelevance(index, goods, { allWords }));

  return (words) => {
    const term = restoreLeadingNumber(index, termOf(whole, words, words[0] === all[0]));
    const isUnread = words.length > MOST_WORDS || (unread && words.some((word) => unread.has(word)));
    const goods = isUnread ? '' : goodsOf(term.text);
    // A full name so often needs its partial hits that one search serves for both.
    const relevant = relevanceOf(goods, words.length < all.length || !endsInSize(goods));
    const answers = relevant.hits.filter(({ level }) => ANSWERING.includes(level));
    return { words, term, relevant, answers, withPartial: () => relevanceOf(goods, false) };
  };
}

export const isAnswered = ({ answers }: Span): boolean => answers.length > 0;
