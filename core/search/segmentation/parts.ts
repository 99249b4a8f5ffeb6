import { containerOf } from '@/core/command/containers';
import { isConnective, isNumber, textOf, type Words } from '@/core/command/grammar/tags';
import { isAmount } from '@/core/command/quantity';
import type { Term } from '@/core/command/term';
import { isRequired } from '@/core/search/matching/query';
import type { TextRelevance } from '@/core/search/matching/relevance';
import type { Item } from '@/core/search/segmentation/items';
import { keysOfWord } from '@/core/search/segmentation/nouns';
import { isAnswered, type Span, type SpanReader } from '@/core/search/segmentation/spans';

/** One thing that a term asks for. */
export interface Part {
  term: Term;
  relevant: TextRelevance;
  /** The words that the relevant products lack. */
  leftOut?: string;
}

/** So many ways to shorten a thing's words are tried. */
const MOST_SHORTENINGS = 4;

/** Where no product has the size that is asked for, one that has it and lacks some word may be nearer. */
export function answered({ term, relevant, answers, withPartial }: Span): Part {
  const lacksSize = answers[0]?.hit.missed.some(({ type }) => type === 'size');
  return { term, relevant: lacksSize ? withPartial() : relevant };
}

/** The products with most of the span's words. */
export function nearest({ term, words, withPartial }: Span): Part {
  const relevant = withPartial();
  const missed = relevant.hits[0]?.hit.missed.filter(isRequired).flatMap(({ key }) => key.split(' ')) ?? [];
  const leftOut = textOf(words.filter((word) => missed.includes(keysOfWord(word)[0] ?? word.word)));
  return leftOut ? { term, relevant, leftOut } : { term, relevant };
}

/** The beginnings of some words that may name a product, the longest first: "pão de deus", then "pão". */
function shortenings(words: Words): Words[] {
  const beginnings = words.map((_, at) => words.slice(0, at + 1));
  const mayName = (some: Words): boolean =>
    !isConnective(some.at(-1)) &&
    !isNumber(some.at(-1)) &&
    !isAmount(textOf(some)) &&
    !containerOf(`${some.at(-1)?.word} `);
  return beginnings.filter(mayName).slice(0, MOST_SHORTENINGS).reverse();
}

/** The products for one thing, or else for as much of it as the shop has. */
export function partOf(item: Item, read: SpanReader): Part {
  const [first, second] = item;
  const whole = second ? read(item.flatMap(({ words }) => words)) : first;
  if (isAnswered(whole)) return answered(whole);
  const near = nearest(whole);
  const best = near.relevant.hits[0]?.hit;
  if (best?.opening === 'head' || best?.isBrand) return near;

  const kept = [first.words, ...shortenings(first.words), second?.words].find(
    (words) => words && isAnswered(read(words)),
  );
  if (!kept) return near;
  const leftOut = textOf(whole.words.filter((word) => !kept.includes(word)));
  return { term: whole.term, relevant: read(kept).relevant, leftOut };
}
