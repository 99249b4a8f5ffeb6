import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import type { Lot } from '@/core/search/indexing/postings';
import { findClosest } from '@/core/search/matching/closest';
import { countNouns, fitsOf, reachOf, type Fit } from '@/core/search/matching/fit';
import { chooseReading, isWorthShowing } from '@/core/search/matching/reading';
import { isWord, namesKind, readWishes, type Wish } from '@/core/search/matching/wishes';
import { STRONG_SCORE } from '@/core/search/section';

/**
 * Relevance has a few levels and is flat within each, so that habit, and not the length of a name, orders the products
 * of one kind. Habit multiplies a score by 1.3 at three purchases, and by about 2 after a year of weekly ones.
 */
const RELEVANCE = {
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
  lot: Lot;
  relevance: number;
  /** With each product's own oddness, orders equal scores, the lowest first. */
  oddness: number;
}

/** Any product with the shopper's own words comes before one with a synonym. */
const DETOUR_ODDNESS = 10;
/** Where a term finds several nouns, as a brand or a family does, this is the oddness of the rarest. */
const RARE_NOUN_ODDNESS = 5;

/** The products that have every word of the term. */
function findFits(index: SearchIndex, wishes: readonly Wish[]): Fit[] {
  const narrowest = wishes.filter(isWord).reduce((a, b) => (reachOf(b) < reachOf(a) ? b : a));
  return fitsOf(index, [narrowest], wishes).filter(({ missed }) => !missed.some(isWord));
}

function levelOf({ entry, opening, missed, said, detours }: Fit, isAsked: boolean, isOnlyOne: boolean): number {
  if (!isAsked) return opening === 'head' ? RELEVANCE.namesake : RELEVANCE.mention;
  if (missed.length > 0) return RELEVANCE.near;
  return isOnlyOne && said >= entry.details.length && detours === 0 ? RELEVANCE.named : RELEVANCE.kind;
}

function graded({ lot, detours }: Fit, relevance: number, nounShare = 1): Relevant {
  return { lot, relevance, oddness: DETOUR_ODDNESS * detours + RARE_NOUN_ODDNESS * (1 - nounShare) };
}

/** How well each product answers a term's text, whoever asks. What the shop does not sell finds nothing. */
export function textRelevance(index: SearchIndex, text: string): Relevant[] {
  const { wishes, isGuess } = readWishes(index, text);
  const [lead, next] = wishes.filter(isWord);
  // "atum e azeite" asks for two products, and not for "Atum em Azeite".
  if (!lead || (next?.link === 'e' && index.heads.has(lead.key) && namesKind(index, next))) return [];

  const fits = findFits(index, wishes);
  const request = { lead, isOneWord: !next };
  const isAsked = chooseReading(index, request, fits);
  const exact = fits.filter((fit) => fit.missed.length === 0 && isAsked(fit));

  if (exact.length === 0) {
    const closest = findClosest(index, wishes);
    if (closest.length > 0 || !fits.some((fit) => isAsked(fit) || isWorthShowing(request, fit))) {
      return closest.map(({ fit, closeness }) => graded(fit, RELEVANCE.near * closeness));
    }
  }

  const nouns = countNouns(exact);
  const isOnlyOne = nouns.total === 1 && !isGuess;
  return fits.map((fit) => {
    const nounShare = (nouns.counts.get(fit.entry.noun) ?? 0) / (nouns.total || 1);
    return graded(fit, levelOf(fit, isAsked(fit), isOnlyOne), nounShare);
  });
}
