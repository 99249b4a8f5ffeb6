import type { SearchIndex } from './buildIndex';
import { corrections, soundAlikes } from './speller';
import { LEXICON_WORDS } from './synonyms';
import { isDenial, isNumber } from './words';

/** Labels have slips too ("Quejo"). A rare word is taken for one when a word a slip away is this much commoner. */
const SLIP_RATIO = 30;

const usesOf = ({ postings }: SearchIndex, key: string): number => postings.get(key)?.size ?? 0;
const isRare = (index: SearchIndex, key: string): boolean => usesOf(index, key) < index.fewestCommon;

/** Something that people commonly ask for: a word of the lexicon, or a kind or a brand with several products. */
function isAskedFor(index: SearchIndex, key: string): boolean {
  return LEXICON_WORDS.has(key) || ((index.heads.has(key) || index.brands.has(key)) && !isRare(index, key));
}

/**
 * The word as typed if it exists, or else its likeliest correction. The words before it vouch for a later word's
 * correction. A first word has no such support, and is often a real one for what the shop does not sell.
 */
export function respell(index: SearchIndex, key: string, isFirst: boolean): string {
  if (isDenial(key)) return key.replace(/\w+$/, (denied) => respell(index, denied, false));
  const isSound = isFirst ? !isRare(index, key) || index.brands.has(key) : index.speller.words.has(key);
  if (isSound || isNumber(key) || LEXICON_WORDS.has(key)) return key;

  const least = SLIP_RATIO * usesOf(index, key);
  const likely = corrections(
    index.speller,
    key,
    (word) =>
      !isFirst || (isAskedFor(index, word) && (least === 0 || (index.heads.has(word) && usesOf(index, word) >= least))),
  );
  return likely.sort((a, b) => usesOf(index, b) - usesOf(index, a))[0] ?? key;
}

/** What else a real word may stand for, since a recogniser writes a brand as the word that it sounds like: "dolce gosto". */
export function mishearings(index: SearchIndex, key: string): string[] {
  return soundAlikes(index.speller, key).filter((word) => index.brands.has(word) || isRare(index, key));
}
