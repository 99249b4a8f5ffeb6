import { docFrequency, perWord, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { FOODS } from '@/core/search/language/families';
import { loanwordsLike } from '@/core/search/language/loanwords';
import { corrections, soundAlikes, soundOf } from '@/core/search/language/speller';
import { diminutiveBases } from '@/core/search/language/stem';
import { BRAND_STAND_INS, LEXICON_WORDS, SYNONYMS } from '@/core/search/language/synonyms';
import { isDenial, isNumber, withoutDenial, type Token } from '@/core/search/language/tokens';
import { goTogether, rejoin, rejoinPreposition, splitJoined } from '@/core/search/matching/joined';
import { TYPOS } from '@/core/search/weights';

/** Anything shorter is spelt out: "AAA" is not "AA". */
const SHORTEST_MISHEARD = 4;

const soundsLike = (a: string, b: string): boolean => soundOf(a) === soundOf(b);

const isRare = (index: SearchIndex, key: string): boolean => docFrequency(index, key) < index.fewestCommon;

/** A first word is corrected only to what people commonly ask for, as it is often a real word for what is not sold. */
function mayOpen(index: SearchIndex, typed: string, word: string): boolean {
  const uses = docFrequency(index, typed);
  const isKind = index.heads.has(word);
  const isListed =
    FOODS.has(word) || SYNONYMS.has(word) || BRAND_STAND_INS.has(word) || (isKind && LEXICON_WORDS.has(word));
  const isBrand = index.brands.has(word) && (typed.length >= TYPOS.inBrand || soundsLike(word, typed));
  if (uses === 0) return isListed || ((isKind || isBrand) && !isRare(index, word));
  const isSameWord = soundsLike(word, typed) && (isListed || !index.heads.has(typed));
  return isKind && (isSameWord || docFrequency(index, word) >= TYPOS.commonerBy * uses);
}

/** No more than a few products have the word, and it is no brand and not in the lexicon. */
const isSuspect = (index: SearchIndex, key: string): boolean =>
  isRare(index, key) && !index.brands.has(key) && !LEXICON_WORDS.has(key) && !isNumber(key);

/** The likeliest first. */
function rankCorrections(index: SearchIndex, key: string, isFirst: boolean): readonly string[] {
  const likely = corrections(index.speller, key, (word) => !isFirst || mayOpen(index, key, word));
  const odds = (word: string): number => docFrequency(index, word) * (soundsLike(word, key) ? TYPOS.soundOdds : 1);
  return likely.sort((a, b) => odds(b) - odds(a));
}

const correctionsOfFirst = perWord((index, key) => rankCorrections(index, key, true));
const correctionsOfLater = perWord((index, key) => rankCorrections(index, key, false));

/** A short word sounds like too many brands, unless it follows what the brand makes: "ketchup ainz". */
function correctLoanword(index: SearchIndex, key: string, before: string | undefined): string[] | undefined {
  const names = loanwordsLike(index.loanwords, key).map((name) => name.split(' '));
  if (before) return names.find((keys) => goTogether(index, [before, ...keys]));
  const isAskedFor = (word: string): boolean => index.heads.has(word) || !isRare(index, word);
  return key.length >= TYPOS.inLoanword ? names.find((keys) => keys.every(isAskedFor)) : undefined;
}

/** The parser takes the preposition off "do dote", which leaves the rest of a brand. */
function restorePreposition(index: SearchIndex, key: string): string[] | undefined {
  const keys = rejoinPreposition(index, { key, connective: 'de' });
  return keys?.every((word) => index.brands.has(word) && !isRare(index, word)) ? keys : undefined;
}

/** What a token stands for, unless it is a real word. `before` is the key that opens the term, if this one does not. */
function respellToken(index: SearchIndex, token: Token, before: string | undefined): string[] | undefined {
  const { key } = token;
  const isWord = index.speller.words.has(withoutDenial(key));
  if (!isSuspect(index, key) || (isWord && (before || isDenial(key)))) return undefined;
  if (isDenial(key)) return [`sem ${correctionsOfLater(index, withoutDenial(key))[0] ?? withoutDenial(key)}`];

  const brand = isWord ? undefined : rejoinPreposition(index, token);
  if (brand) return brand;
  const isBase = (word: string): boolean => index.speller.words.has(word) && (!!before || mayOpen(index, key, word));
  const word = diminutiveBases(key).find(isBase) ?? (before ? correctionsOfLater : correctionsOfFirst)(index, key)[0];
  if (word) return [word];
  if (isWord) return undefined;
  const keys = correctLoanword(index, key, before) ?? splitJoined(index, key);
  return keys ?? (before ? undefined : restorePreposition(index, key));
}

export interface Correction {
  typed: string;
  meant: string;
}

/** A term's tokens, mended where they were mistyped or misheard. */
export function respell(
  index: SearchIndex,
  typed: readonly Token[],
): { tokens: readonly Token[]; corrections: Correction[] } {
  const made: Correction[] = [];
  if (!typed.some(({ key }) => isSuspect(index, key))) return { tokens: typed, corrections: made };
  const tokens: Token[] = [];
  for (let position = 0; position < typed.length; position++) {
    const [token, next] = [typed[position] as Token, typed[position + 1]];
    const pair = next && next.connective !== 'de' && next.connective !== 'para' ? [token.key, next.key] : [];
    const joined = pair.some((key) => isSuspect(index, key)) ? rejoin(index, pair) : undefined;
    const keys = joined ?? respellToken(index, token, tokens[0]?.key) ?? [token.key];
    if (joined) position++;

    keys.forEach((key, nth) => tokens.push({ key, connective: nth === 0 ? token.connective : 'none' }));
    const correction = { typed: joined ? pair.join(' ') : token.key, meant: keys.join(' ') };
    if (correction.typed !== correction.meant) made.push(correction);
  }
  return { tokens, corrections: made };
}

/** What else a real word may be, since a recogniser writes a brand as it sounds: "dolce gosto". */
export function mishearings(index: SearchIndex, key: string): string[] {
  if (key.length < SHORTEST_MISHEARD) return [];
  return soundAlikes(index.speller, key).filter((word) => index.brands.has(word) || isRare(index, key));
}
