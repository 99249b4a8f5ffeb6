import { entryAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { placeOf, type Posting } from '@/core/search/indexing/postings';
import { FOODS } from '@/core/search/language/families';
import { relatives } from '@/core/search/language/speller';
import { otherGender, stem } from '@/core/search/language/stem';
import { BRAND_STAND_INS, SYNONYMS, type Phrase } from '@/core/search/language/synonyms';
import { isNumber, readWords, setOf, type Word } from '@/core/search/language/words';
import { COOKING, PACKAGING, PREFERENCES } from '@/core/search/lexicon/grammar';
import { mishearings, respell } from '@/core/search/matching/respell';
import { marksOf, takeSizes } from '@/core/size';

/** One way in which a label may grant a wish. */
export interface Wording extends Required<Phrase> {
  /** The products that have its rarest word. */
  candidates: readonly Posting[];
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
const USES = new Set([...setOf(COOKING), ...FOODS]);
/** In words that count: "pastilhas para a máquina de lavar loiça". */
const LONGEST_PHRASE = 4;
/** Shorter halves of a joined word are found in too many by chance. */
const SHORTEST_HALF = 3;

const alone = (key: string): Phrase => ({ keys: [key] });

/** Those of the phrases that some product may have: first the shopper's own, then what stands for them. */
function wordingsOf({ postings }: SearchIndex, own: readonly Phrase[], synonyms: readonly Phrase[] = []): Wording[] {
  const wordings = own.concat(synonyms).map(({ keys, unless = [] }, place) => ({
    keys,
    unless,
    candidates: keys.map((key) => postings.get(key) ?? []).reduce((a, b) => (b.length < a.length ? b : a)),
    isSynonym: place >= own.length,
  }));
  return wordings.filter(({ candidates }) => candidates.length > 0);
}

function synonymsOf({ postings }: SearchIndex, keys: readonly string[]): Phrase[] {
  const joined = keys.join('');
  const isSold = postings.has(joined) || keys.every((key) => postings.has(key));
  return (isSold ? undefined : BRAND_STAND_INS.get(joined)) ?? SYNONYMS.get(joined) ?? [];
}

/** The first way to read one word as two that the catalogue has: "cocacola", "lavatudo". */
function halvesOf({ postings }: SearchIndex, key: string): string[] | undefined {
  for (let cut = SHORTEST_HALF; cut <= key.length - SHORTEST_HALF; cut++) {
    const second = key.slice(cut);
    const first = postings.has(second) ? stem(key.slice(0, cut)) : '';
    if (first !== second && postings.has(first)) return [first, second];
  }
  return undefined;
}

function otherForms({ key, link }: Word, isFirst: boolean): string[] {
  const number = Number(key);
  // A bare number may be a size that lacks its unit: "ovos 12", "água 1,5".
  if (isNumber(key)) return [...marksOf({ count: number, amount: number }), ...marksOf({ amount: 1000 * number })];
  // Only an adjective changes gender, to agree with a noun for which the label may have another word.
  return isFirst || link !== 'none' || otherGender(key) === key ? [] : [otherGender(key)];
}

function wishForWord(index: SearchIndex, word: Word, isFirst: boolean): Wish {
  const { key, link } = word;
  const halves = halvesOf(index, key);
  const own = [...[key, ...otherForms(word, isFirst)].map(alone), ...(halves ? [{ keys: halves }] : [])];
  const synonyms = [...synonymsOf(index, halves ?? [key]), ...(isFirst ? [] : mishearings(index, key).map(alone))];
  const isPreference = PREFERRED.has(key) || (isNumber(key) && !isFirst) || (link === 'para' && USES.has(key));
  const wordings = wordingsOf(index, own, synonyms);
  // What a brand is known for goes before the brand itself: "nutella" is the spread, and not the biscuits.
  if (isFirst && index.brands.has(key)) wordings.reverse();
  return { key, link, sort: isPreference ? 'preference' : 'word', wordings };
}

/** The wish that several words make together, as an everyday phrase or as one word that was split: "anti caspa". */
function wishForPhrase(index: SearchIndex, words: readonly Word[]): Wish | undefined {
  const keys = words.map(({ key }) => key);
  const joined = keys.join('');
  const synonyms = synonymsOf(index, keys);
  if (synonyms.length === 0 && (!index.postings.has(joined) || keys.some(isNumber))) return undefined;
  return {
    key: keys.join(' '),
    link: words[0]?.link ?? 'none',
    sort: 'word',
    wordings: wordingsOf(index, [{ keys }, alone(joined)], synonyms),
  };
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
  const phrases = wish.sort === 'size' ? [] : relatives(index.speller, wish.key).map(alone);
  return { ...wish, wordings: [...wish.wordings, ...wordingsOf(index, [], phrases)] };
}

/** Whether the wish can say what a product is. */
export function namesKind({ heads }: SearchIndex, { wordings }: Wish): boolean {
  return wordings.some(({ keys: [first = ''] }) => heads.has(first));
}

/** Whether an opening word such as "saco" is what is wanted, as in "saco do lixo", and not what "batatas" come in. */
function isTheGoods(index: SearchIndex, first: Wish, next: Wish | undefined): boolean {
  if (!next || next.link === 'para' || !(namesKind(index, next) || index.brands.has(next.key))) return true;
  const bearers = (WRAPPING.has(first.key) && index.postings.get(first.key)) || [];
  return bearers
    .map((posting) => entryAt(index, placeOf(posting)))
    .some(
      ({ noun, details, roles }) => noun === first.key && details[0] === next.key && roles.get(next.key) === 'detail',
    );
}

/** What a term asks for, in order and with its sizes last, and whether a word of it had to be corrected. */
export function readWishes(index: SearchIndex, text: string): { wishes: Wish[]; isGuess: boolean } {
  const { sizes, rest } = takeSizes(text);
  // "sabor a morango" asks only for "morango".
  const typed = readWords(rest).filter(({ key }, place, { length }) => key !== 'sabor' || place === length - 1);
  const words = respell(index, typed);
  const wishes = wishesFor(index, words);

  const [first] = wishes;
  if (first?.sort === 'preference' && isTheGoods(index, first, wishes.find(isWord))) first.sort = 'word';
  else if (first && WRAPPING.has(first.key)) wishes.shift();

  for (const key of sizes.flatMap(marksOf)) {
    wishes.push({ key, link: 'none', sort: 'size', wordings: wordingsOf(index, [alone(key)]) });
  }
  return { wishes, isGuess: words.some(({ key }, place) => key !== typed[place]?.key) };
}
