import type { SearchIndex } from './buildIndex';
import { findClosest } from './closest';
import { tally } from './collections';
import { THINGS } from './families';
import { candidatesFor, fitOf, reachOf, type Fit } from './fit';
import { STRONG_SCORE } from './section';
import { isWord, namesKind, readWishes, type Wish } from './wishes';

/**
 * Relevance has a few levels and is flat within each, so that habit, and not the length of a name, orders the products
 * of one kind. Habit multiplies a score by 1.3 at three purchases, and by about 2 after a year of weekly ones.
 */
export const RELEVANCE = {
  /** The term names this product and no other. */
  named: STRONG_SCORE,
  /** It is what was asked for. Three purchases, or two with one recent, make it a strong match. */
  kind: 0.7,
  /** It is nearly that: of another size, or without some word of the term. No habit lifts it to the level above. */
  near: 0.3,
  /** It has the same noun, and is another thing: "Leite de Coco" for "leite". */
  namesake: 0.2,
  /** It only mentions what was asked for: "Doce de Leite". */
  mention: 0.1,
};

export interface Relevant {
  fit: Fit;
  relevance: number;
}

/** A word stands for a kind, as "basmati" does for rice, when this many of the products that have it are of that kind. */
const IMPLYING_SHARE = 2 / 3;

/** The products that have every word of the term. */
function findFits(wishes: readonly Wish[]): Fit[] {
  const narrowest = wishes
    .filter(isWord)
    .sort((a, b) => reachOf(a) - reachOf(b))
    .slice(0, 1);
  const fits: Fit[] = [];
  for (const entry of candidatesFor(narrowest)) {
    const fit = fitOf(entry, wishes);
    if (!fit.missed.some(isWord)) fits.push(fit);
  }
  return fits;
}

function impliedNoun(fits: readonly Fit[]): string | undefined {
  const counts = tally(fits.map(({ entry }) => entry.noun));
  return [...counts].find(([, count]) => count >= IMPLYING_SHARE * fits.length)?.[0];
}

/** Ways to be what was asked for. The first that any product meets decides for all. */
const READINGS: ((fit: Fit) => boolean)[] = [
  (fit) => fit.isHead && fit.isSense && (!fit.entry.isStray || fit.unsaid < fit.entry.details.length),
  // "leite nivea" and "batatas lays" leave the compound to the brand.
  (fit) => fit.isHead && fit.isBrand,
];

function chooseReading(index: SearchIndex, lead: Wish, fits: readonly Fit[]): (fit: Fit) => boolean {
  const reading = READINGS.find((holds) => fits.some(holds));
  if (reading) return reading;
  if (THINGS.has(lead.key)) return () => false;
  if (fits.some(({ isBrand }) => isBrand)) return ({ isBrand }) => isBrand;
  const noun = namesKind(index, lead) ? undefined : impliedNoun(fits.filter(({ isDetail }) => isDetail));
  return ({ entry }) => entry.noun === noun;
}

const isSaidInFull = ({ unsaid, detours }: Fit): boolean => unsaid === 0 && detours === 0;

export function textRelevance(index: SearchIndex, text: string): Relevant[] {
  const wishes = readWishes(index, text);
  const [lead, next] = wishes.filter(isWord);
  // "atum e azeite" asks for two products, and not for "Atum em Azeite".
  if (!lead || (next?.link === 'e' && namesKind(index, lead) && namesKind(index, next))) return [];

  const fits = findFits(wishes);
  const isKind = chooseReading(index, lead, fits);
  const exact = fits.filter((fit) => isKind(fit) && fit.missed.length === 0);
  if (exact.length === 0) {
    const closest = findClosest(index, wishes);
    if (closest.length > 0)
      return closest.map(({ fit, closeness }) => ({ fit, relevance: RELEVANCE.near * closeness }));
    if (THINGS.has(lead.key) && !fits.some(({ isHead, isBrand }) => isHead || (isBrand && next))) return [];
  }

  return fits.map((fit) => {
    if (!isKind(fit)) return { fit, relevance: fit.isHead ? RELEVANCE.namesake : RELEVANCE.mention };
    if (fit.missed.length > 0) return { fit, relevance: RELEVANCE.near };
    const isNamed = exact.length === 1 && isSaidInFull(fit);
    return { fit, relevance: isNamed ? RELEVANCE.named : RELEVANCE.kind };
  });
}
