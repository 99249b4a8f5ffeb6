import { marksOf, takeSizes } from '../size';
import type { SearchIndex } from './buildIndex';
import type { Postings } from './entry';
import { PACKAGING, PREFERENCES } from './lexicon/grammar';
import { corrections, relatives, soundAlikes } from './speller';
import { otherGender, stem } from './stem';
import { SYNONYMS, type Phrase } from './synonyms';
import { isDenial, readWords, setOf, type Word } from './words';

/** One way in which a label may grant a wish: it has all of some words, and none of some others. */
export interface Wording {
  keys: readonly string[];
  all: Postings[];
  none: Postings[];
  isSynonym: boolean;
}

/** One thing that a term asks of a product. */
export interface Wish extends Word {
  /** A product that lacks a size or a preference is still offered. */
  sort: 'word' | 'preference' | 'size';
  wordings: Wording[];
}

export const isWord = ({ sort }: Wish): boolean => sort === 'word';

const WRAPPING = setOf(PACKAGING);
const PREFERRED = new Set([...setOf(PREFERENCES), ...WRAPPING]);
/** "pastilhas para a máquina de lavar loiça" */
const LONGEST_PHRASE = 4;
/** Shorter halves of a joined word are found in too many by chance. */
const SHORTEST_HALF = 3;

function toWordings({ postings }: SearchIndex, phrases: readonly Phrase[], isSynonym = false): Wording[] {
  const find = (keys: readonly string[]): Postings[] => keys.map((key) => postings.get(key)).filter((found) => !!found);
  return phrases
    .filter(({ keys }) => keys.every((key) => postings.has(key)))
    .map(({ keys, unless = [] }) => ({ keys, all: find(keys), none: find(unless), isSynonym }));
}

/** Every way to read one word as two: "cocacola", "lavatudo". */
function halves(key: string): Phrase[] {
  const phrases: Phrase[] = [];
  for (let cut = SHORTEST_HALF; cut <= key.length - SHORTEST_HALF; cut++) {
    phrases.push({ keys: [stem(key.slice(0, cut)), key.slice(cut)] });
  }
  return phrases;
}

/** The word as typed if it exists, or else its likeliest correction: a kind of product before all, then the commonest. */
function respell(index: SearchIndex, key: string): string {
  if (index.speller.words.has(key) || /^\d/.test(key)) return key;
  const likelihood = (word: string): number =>
    (index.postings.get(word)?.size ?? 0) + (index.heads.has(word) ? index.productCount : 0);
  return corrections(index.speller, key).sort((a, b) => likelihood(b) - likelihood(a))[0] ?? key;
}

/** A bare number may be a size that lacks its unit: "ovos 12", "água 1,5". */
const asSizes = (count: number): string[] => [
  ...marksOf({ count, amount: count }),
  ...marksOf({ amount: 1000 * count }),
];

function wishForWord(index: SearchIndex, word: Word, isFirst: boolean): Wish {
  const { key, link } = word;
  const isNumber = /^\d/.test(key);
  // Only an adjective changes gender, to agree with a noun that the label may have in another word.
  const isAdjective = !isFirst && link === 'none';
  const forms = new Set([key, ...(isNumber ? asSizes(Number(key)) : isAdjective ? [otherGender(key)] : [])]);
  const literal = toWordings(index, [...[...forms].map((form) => ({ keys: [form] })), ...halves(key)]);
  // "nutella" stands for any such spread only in a shop that does not have the brand.
  const synonyms = (SYNONYMS.get(key) ?? []).filter(({ keys }) => !index.brands.has(key) || keys.includes(key));
  // A recogniser writes a foreign brand as the Portuguese word that it sounds like: "dolce gosto".
  const brands = isFirst ? [] : soundAlikes(index.speller, key).filter((other) => index.brands.has(other));
  const wordings = [
    ...literal,
    ...toWordings(index, [...synonyms, ...brands.map((brand) => ({ keys: [brand] }))], true),
  ];
  return { key, link, sort: PREFERRED.has(key) || (isNumber && !isFirst) ? 'preference' : 'word', wordings };
}

/** The wish that several words make together, as an everyday phrase or as one word that was split: "kit kat". */
function wishForPhrase(index: SearchIndex, words: readonly Word[]): Wish | undefined {
  const keys = words.map(({ key }) => key);
  const [key, joined] = [keys.join(' '), keys.join('')];
  const synonyms = SYNONYMS.get(key) ?? SYNONYMS.get(joined);
  if (!synonyms && (!index.postings.has(joined) || /\d/.test(joined))) return undefined;
  const wordings = [...toWordings(index, [{ keys }, { keys: [joined] }]), ...toWordings(index, synonyms ?? [], true)];
  return { key, link: words[0]?.link ?? 'none', sort: 'word', wordings };
}

function wishesFor(index: SearchIndex, words: readonly Word[], isFirst = true): Wish[] {
  for (let length = Math.min(LONGEST_PHRASE, words.length); length > 1; length--) {
    const wish = wishForPhrase(index, words.slice(0, length));
    if (wish) return [wish, ...wishesFor(index, words.slice(length), false)];
  }
  const [word, ...others] = words;
  return word ? [wishForWord(index, word, isFirst), ...wishesFor(index, others, false)] : [];
}

/** The wish, granted also by the relatives of its word. */
export function loosen(index: SearchIndex, wish: Wish): Wish {
  if (wish.sort === 'size') return wish;
  const phrases = relatives(index.speller, wish.key).map((key) => ({ keys: [key] }));
  return { ...wish, wordings: [...wish.wordings, ...toWordings(index, phrases, true)] };
}

/** Whether the wish can say what a product is. */
export function namesKind({ heads }: SearchIndex, wish: Wish | undefined): boolean {
  return wish?.wordings.some(({ keys: [first = ''] }) => heads.has(first)) ?? false;
}

/** Whether an opening word such as "saco" is what is wanted, as in "saco do lixo", and not what "batatas" come in. */
function isTheGoods(index: SearchIndex, first: Wish, second: Wish | undefined): boolean {
  if (!second || !(namesKind(index, second) || index.brands.has(second.key) || second.sort !== 'word')) return true;
  const roles = index.postings.get(second.key);
  const wrappers = WRAPPING.has(first.key) ? [...(index.postings.get(first.key) ?? [])] : [];
  return wrappers.some(([entry, role]) => role === 'head' && roles?.get(entry) === 'detail');
}

/** What a term asks for, in order, with its sizes last. */
export function readWishes(index: SearchIndex, text: string): Wish[] {
  const { sizes, rest } = takeSizes(text);
  const words = readWords(rest.replace('1/2', 'meio'))
    .filter(({ key }, place, { length }) => key !== 'sabor' || place === length - 1)
    .map(({ key, link }) => ({
      key: isDenial(key) ? `sem ${respell(index, key.slice(4))}` : respell(index, key),
      link,
    }));
  const wishes = wishesFor(index, words);

  const [first, second] = wishes;
  if (first?.sort === 'preference' && isTheGoods(index, first, second)) first.sort = 'word';
  else if (first && WRAPPING.has(first.key)) wishes.shift();

  for (const key of sizes.flatMap(marksOf)) {
    wishes.push({ key, link: 'none', sort: 'size', wordings: toWordings(index, [{ keys: [key] }]) });
  }
  return wishes;
}
