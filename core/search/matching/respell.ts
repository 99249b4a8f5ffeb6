import { docFrequency, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { FOODS } from '@/core/search/language/families';
import { corrections, soundAlikes, soundOf } from '@/core/search/language/speller';
import { BRAND_STAND_INS, LEXICON_WORDS, SYNONYMS } from '@/core/search/language/synonyms';
import { isDenial, isNumber, withoutDenial, type Token } from '@/core/search/language/tokens';

/** Labels have typos too ("Quejo"). A rare word is taken for one when a word a typo away is this much commoner. */
const TYPO_RATIO = 30;
/** How much likelier a spelling by sound is than any one typo. */
const SOUND_ODDS = 4;
/** Anything shorter is spelt out: "AAA" is not "AA". */
const SHORTEST_MISHEARD = 4;
/** Brands are so many that a shorter word is often a typo from one: "vaso" and "Vasco". */
const SHORTEST_BRAND_TYPO = 6;

const soundsLike = (a: string, b: string): boolean => soundOf(a) === soundOf(b);

const isRare = (index: SearchIndex, key: string): boolean => docFrequency(index, key) < index.fewestCommon;

/** A first word is corrected only to what people commonly ask for, as it is often a real word for what is not sold. */
function mayOpen(index: SearchIndex, typed: string, word: string): boolean {
  const uses = docFrequency(index, typed);
  const isKind = index.heads.has(word);
  const isListed =
    FOODS.has(word) || SYNONYMS.has(word) || BRAND_STAND_INS.has(word) || (isKind && LEXICON_WORDS.has(word));
  const isBrand = index.brands.has(word) && (typed.length >= SHORTEST_BRAND_TYPO || soundsLike(word, typed));
  if (uses === 0) return isListed || ((isKind || isBrand) && !isRare(index, word));
  const isSameWord = soundsLike(word, typed) && (isListed || !index.heads.has(typed));
  return isKind && (isSameWord || docFrequency(index, word) >= TYPO_RATIO * uses);
}

/** The word as typed if it is a real one, or else its likeliest correction. */
function respellWord(index: SearchIndex, key: string, isFirst: boolean): string {
  if (isDenial(key)) return `sem ${respellWord(index, withoutDenial(key), false)}`;
  const isKnown = isFirst ? !isRare(index, key) || index.brands.has(key) : index.speller.words.has(key);
  if (isKnown || isNumber(key) || LEXICON_WORDS.has(key)) return key;

  const likely = corrections(index.speller, key, (word) => !isFirst || mayOpen(index, key, word));
  const odds = (word: string): number => docFrequency(index, word) * (soundsLike(word, key) ? SOUND_ODDS : 1);
  return likely.sort((a, b) => odds(b) - odds(a))[0] ?? key;
}

/** The one word that two were split from, where they are not both common words: "choca pic", "nes quick". */
function rejoin(index: SearchIndex, first: Token, second: Token | undefined): string | undefined {
  if (second?.connective !== 'none') return undefined;
  const isBroken = [first, second].some(
    ({ key }) => isRare(index, key) && !LEXICON_WORDS.has(key) && !index.brands.has(key),
  );
  const joined = first.key + second.key;
  if (!isBroken || /\d/.test(joined)) return undefined;
  return index.speller.words.has(joined) ? joined : soundAlikes(index.speller, joined)[0];
}

export interface Respelt extends Token {
  typed: string;
}

/** A term's tokens, mended where they were mistyped or misheard. */
export function respell(index: SearchIndex, [token, ...others]: readonly Token[], isFirst = true): Respelt[] {
  if (!token) return [];
  const joined = rejoin(index, token, others[0]);
  const key = joined ?? respellWord(index, token.key, isFirst);
  const typed = joined ? `${token.key} ${others[0]?.key}` : token.key;
  return [{ ...token, key, typed }, ...respell(index, others.slice(joined ? 1 : 0), false)];
}

/** What else a real word may be, since a recogniser writes a brand as it sounds: "dolce gosto". */
export function mishearings(index: SearchIndex, key: string): string[] {
  if (key.length < SHORTEST_MISHEARD) return [];
  return soundAlikes(index.speller, key).filter((word) => index.brands.has(word) || isRare(index, key));
}
