import { usesOf, type SearchIndex } from './buildIndex';
import { corrections, soundAlikes } from './speller';
import { LEXICON_WORDS } from './synonyms';
import { isDenial, isNumber, withoutDenial } from './words';

/** Labels have slips too ("Quejo"). A rare word is taken for one when a word a slip away is this much commoner. */
const SLIP_RATIO = 30;

const isRare = (index: SearchIndex, key: string): boolean => usesOf(index, key) < index.fewestCommon;

/** A first word is corrected only to what people commonly ask for, as it is often a real word for what is not sold. */
function mayOpen(index: SearchIndex, typed: string, word: string): boolean {
  const uses = usesOf(index, typed);
  if (uses > 0) return index.heads.has(word) && usesOf(index, word) >= SLIP_RATIO * uses;
  return LEXICON_WORDS.has(word) || ((index.heads.has(word) || index.brands.has(word)) && !isRare(index, word));
}

/** The word as typed if it is a real one, or else its likeliest correction. */
export function respell(index: SearchIndex, key: string, isFirst: boolean): string {
  if (isDenial(key)) return `sem ${respell(index, withoutDenial(key), false)}`;
  const isKnown = isFirst ? !isRare(index, key) || index.brands.has(key) : index.speller.words.has(key);
  if (isKnown || isNumber(key) || LEXICON_WORDS.has(key)) return key;

  const likely = corrections(index.speller, key, (word) => !isFirst || mayOpen(index, key, word));
  return likely.sort((a, b) => usesOf(index, b) - usesOf(index, a))[0] ?? key;
}

/** What else a real word may stand for, since a recogniser writes a brand as the word that it sounds like: "dolce gosto". */
export function mishearings(index: SearchIndex, key: string): string[] {
  return soundAlikes(index.speller, key).filter((word) => index.brands.has(word) || isRare(index, key));
}
