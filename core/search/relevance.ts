import type { SearchIndex } from './buildIndex';
import { findClosest } from './closest';
import { tally } from './collections';
import type { Entry } from './entry';
import { THINGS } from './families';
import { candidatesFor, fitOf, isOfKind, reachOf, type Fit } from './fit';
import { STRONG_SCORE } from './section';
import { isWord, namesKind, readWishes, type Wish } from './wishes';
import { isDenial } from './words';

/**
 * Relevance has a few levels and is flat within each, so that habit, and not the length of a name, orders the products
 * of one kind. Habit multiplies a score by 1.3 at three purchases, and by about 2 after a year of weekly ones.
 */
export const RELEVANCE = {
  /** The term names this product and no other. */
  named: STRONG_SCORE,
  /** It is what was asked for. Three purchases, or two with one recent, make it a strong match. */
  kind: 0.7,
  /** It is nearly that: of another size, or without some word of the term. */
  near: 0.25,
  /** It has the same noun, and is another thing: "Leite de Coco" for "leite". */
  namesake: 0.15,
  /** It only mentions what was asked for: "Doce de Leite". */
  mention: 0.1,
};

export interface Relevant {
  entry: Entry;
  relevance: number;
  /** Orders equal scores, the lowest first. */
  oddness: number;
}

/** Any product with the shopper's own words comes before one with a synonym. */
const DETOUR_ODDNESS = 10;
/** Where a term finds several nouns, as a brand or a family does, this is the oddness of the rarest. */
const RARE_NOUN_ODDNESS = 5;
/** A word stands for a kind, as "basmati" does for rice, when this many of the products that have it are of that kind. */
const IMPLYING_SHARE = 2 / 3;

type Reading = (fit: Fit) => boolean;

/** The products that have every word of the term. */
function findFits(wishes: readonly Wish[]): Fit[] {
  const narrowest = wishes.filter(isWord).reduce((a, b) => (reachOf(b) < reachOf(a) ? b : a));
  const fits: Fit[] = [];
  for (const entry of candidatesFor(narrowest.wordings)) {
    const fit = fitOf(entry, wishes);
    if (!fit.missed.some(isWord)) fits.push(fit);
  }
  return fits;
}

const nounsOf = (fits: readonly Fit[]): Map<string, number> => tally(fits.map(({ entry }) => entry.noun));

function impliedNoun({ fewestCommon }: SearchIndex, fits: readonly Fit[]): string | undefined {
  const described = fits.filter(({ opening }) => opening === 'detail');
  const enough = Math.max(fewestCommon, IMPLYING_SHARE * described.length);
  return [...nounsOf(described)].find(([, count]) => count >= enough)?.[0];
}

/** The ways to be what was asked for, the surest first. The first that any product meets decides for all. */
function* readingsOf(index: SearchIndex, lead: Wish, isAlone: boolean, fits: readonly Fit[]): Generator<Reading> {
  yield (fit) => isOfKind(fit) && (!fit.entry.isStray || fit.unsaid < fit.entry.details.length);
  yield isOfKind;
  // "leite nivea" and "batatas lays" leave the compound to the brand.
  yield ({ opening, isBrand }) => isBrand && opening === 'head';
  if (THINGS.has(lead.key)) {
    // "vaca que ri" is a brand, but a brand alone does not make "pato" a toilet cleaner.
    if (!isAlone) yield ({ opening, isBrand }) => isBrand && !opening;
    return;
  }
  yield ({ isBrand }) => isBrand;
  const noun = namesKind(index, lead) ? undefined : impliedNoun(index, fits);
  yield ({ entry }) => entry.noun === noun;
}

/** Where nothing is what was asked for, whether this product is still worth showing. */
function isWorthShowing({ opening, isBrand, entry }: Fit, lead: Wish, isAlone: boolean): boolean {
  if (opening === 'head') return true;
  if (THINGS.has(lead.key)) return isBrand && !isAlone;
  const isBrowsing = opening === 'implied' || isDenial(lead.key);
  return !isAlone || isBrowsing || (opening === 'detail' && entry.details[0] === lead.key);
}

/** How well each product answers a term's text, whoever asks. What the shop does not sell finds nothing. */
export function textRelevance(index: SearchIndex, text: string): Relevant[] {
  const { wishes, isGuess } = readWishes(index, text);
  const [lead, next] = wishes.filter(isWord);
  // "atum e azeite" asks for two products, and not for "Atum em Azeite".
  if (!lead || (next?.link === 'e' && index.heads.has(lead.key) && namesKind(index, next))) return [];

  const fits = findFits(wishes);
  let isIt: Reading = () => false;
  for (isIt of readingsOf(index, lead, !next, fits)) if (fits.some(isIt)) break;
  const exact = fits.filter((fit) => fit.missed.length === 0 && isIt(fit));

  if (exact.length === 0) {
    const closest = findClosest(index, wishes);
    if (closest.length > 0) {
      return closest.map(({ entry, closeness }) => ({
        entry,
        relevance: RELEVANCE.near * closeness,
        oddness: entry.oddness,
      }));
    }
    if (!fits.some((fit) => isIt(fit) || isWorthShowing(fit, lead, !next))) return [];
  }

  const isSure = exact.length === 1 && !isGuess;
  const nouns = nounsOf(exact);
  return fits.map((fit) => {
    const { entry, detours } = fit;
    const rarity = 1 - (nouns.get(entry.noun) ?? 0) / (exact.length || 1);
    const oddness = entry.oddness + DETOUR_ODDNESS * detours + RARE_NOUN_ODDNESS * rarity;
    return { entry, relevance: levelOf(fit, isIt(fit), isSure), oddness };
  });
}

function levelOf({ opening, missed, unsaid, detours }: Fit, isIt: boolean, isSure: boolean): number {
  if (!isIt) return opening === 'head' ? RELEVANCE.namesake : RELEVANCE.mention;
  if (missed.length > 0) return RELEVANCE.near;
  return isSure && unsaid === 0 && detours === 0 ? RELEVANCE.named : RELEVANCE.kind;
}
