import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { THINGS } from '@/core/search/language/families';
import { isDenial } from '@/core/search/language/words';
import { countNouns, isOfKind, type Fit } from '@/core/search/matching/fit';
import { namesKind, type Wish } from '@/core/search/matching/wishes';

interface Request {
  /** The term's first word, preferences aside. */
  lead: Wish;
  isOneWord: boolean;
}

/** One way to take a term: it tells which of the products that have all its words are what was asked for. */
type Reading = (fit: Fit) => boolean;

/** A word stands for a kind, as "basmati" does for rice, when this many of the products that it describes are of it. */
const IMPLYING_SHARE = 2 / 3;

const asUsualKind: Reading = (fit) => isOfKind(fit) && (!fit.entry.isStray || fit.said > 0);
/** "leite nivea" and "batatas lays" leave the compound to the brand. */
const asKindOfBrand: Reading = ({ isBrand, opening }) => isBrand && opening === 'head';
/** "ervas de provence" gives a whole name, and need not add what only the category says: that they are dried. */
const asWholeName: Reading = ({ opening, said, entry }) =>
  opening === 'head' && said > 0 && said >= entry.details.length;
const asBrandAlone: Reading = ({ isBrand, opening }) => isBrand && !opening;
const asBrand: Reading = ({ isBrand }) => isBrand;

function readingsFor({ lead, isOneWord }: Request): Reading[] {
  const byKind = [asUsualKind, asKindOfBrand, isOfKind, asWholeName];
  if (!THINGS.has(lead.key)) return [...byKind, asBrand];
  // "vaca que ri" is a brand, but a shop with no duck must not take "pato" for the toilet cleaner.
  return isOneWord ? byKind : [...byKind, asBrandAlone];
}

function impliedNoun(index: SearchIndex, { lead }: Request, fits: readonly Fit[]): string | undefined {
  if (THINGS.has(lead.key) || namesKind(index, lead)) return undefined;
  const nouns = countNouns(fits.filter(({ opening }) => opening === 'detail'));
  const enough = Math.max(index.fewestCommon, IMPLYING_SHARE * nouns.total);
  return [...nouns.counts].find(([, count]) => count >= enough)?.[0];
}

/** The surest reading that some product meets: as a kind, else as a brand, else as a word that implies a kind. */
export function chooseReading(index: SearchIndex, request: Request, fits: readonly Fit[]): Reading {
  const reading = readingsFor(request).find((holds) => fits.some(holds));
  if (reading) return reading;
  const noun = impliedNoun(index, request, fits);
  return ({ entry }) => entry.noun === noun;
}

/** Where nothing is what was asked for, whether a product with all the words is still better than no answer. */
export function isWorthShowing({ lead, isOneWord }: Request, { opening, isBrand, entry }: Fit): boolean {
  if (opening === 'head') return true;
  if (THINGS.has(lead.key)) return isBrand && !isOneWord;
  const isBrowsing = opening === 'implied' || isDenial(lead.key);
  return !isOneWord || isBrowsing || (opening === 'detail' && entry.details[0] === lead.key);
}
