import { containerOf } from '@/core/command/containers';
import { isConnective, isNumber, textOf, type Words } from '@/core/command/grammar/tags';
import { PORTIONS } from '@/core/command/lexicon/common';
import { isAmount } from '@/core/command/quantity';
import type { Term } from '@/core/command/term';
import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { CONTAINERS, FOODS } from '@/core/search/language/families';
import { setOf } from '@/core/search/language/tokens';
import { isRequired } from '@/core/search/matching/query';
import type { TextRelevance } from '@/core/search/matching/relevance';
import type { Item } from '@/core/search/segmentation/items';
import { isGoods, keysOfWord, nounKeyOf } from '@/core/search/segmentation/nouns';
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
const PORTION = setOf(PORTIONS);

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

/** The food after a word that names nothing to buy, and so may measure it: "réstia de cebolas". */
function afterMeasure(index: SearchIndex, words: Words): Words {
  const [key, rest] = [nounKeyOf(words), words.slice(2)];
  const isKnown = isGoods(key) || CONTAINERS.has(key) || index.heads.has(key);
  return words[1]?.word === 'de' && (!isKnown || PORTION.has(key)) && FOODS.has(nounKeyOf(rest)) ? rest : [];
}

/** The products for one thing, or else for as much of it as the shop has. */
export function partOf(index: SearchIndex, item: Item, read: SpanReader): Part {
  const [first, second] = item;
  const whole = second ? read(item.flatMap(({ words }) => words)) : first;
  if (isAnswered(whole)) return answered(whole);
  const isSold = (words: Words | undefined): boolean => !!words?.length && isAnswered(read(words));
  const measured = afterMeasure(index, first.words);
  const near = nearest(whole);
  const best = near.relevant.hits[0]?.hit;
  if (!isSold(measured) && (best?.opening === 'head' || best?.isBrand)) return near;

  const kept = [measured, first.words, ...shortenings(first.words), second?.words].find(isSold);
  if (!kept) return near;
  const leftOut = textOf(whole.words.filter((word) => !kept.includes(word)));
  return { term: whole.term, relevant: read(kept).relevant, leftOut };
}
