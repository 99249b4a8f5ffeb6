import { groupBy } from '@/core/search/collections';
import { docAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { isDenial } from '@/core/search/language/tokens';
import { estimatedHits, findHits, isOfKind, type Hit, type WordMatch } from '@/core/search/matching/hits';
import { isRequired, loosen, namesKind, type Clause } from '@/core/search/matching/query';
import { CLOSENESS } from '@/core/search/weights';

/** One word in common is chance: "leite de burra" is not milk. */
const FEWEST_WORDS = 2;
/** No name says more, and matching a longer query against most of the catalogue is slow. */
const MOST_CLAUSES = 20;

export interface PartialHit {
  hit: Hit;
  /** Above 0, and at most 1. */
  closeness: number;
}

/** Inverse document frequency, with a cap. */
function weightOf({ docs, brands }: SearchIndex, clause: Clause): number {
  if (clause.type === 'size') return CLOSENESS.size;
  if (brands.has(clause.key)) return CLOSENESS.brand;
  const frequency = estimatedHits(clause);
  return frequency === 0 ? CLOSENESS.unknownWord : Math.min(CLOSENESS.rareWord, Math.log(1 + docs.length / frequency));
}

/** Whether what a product lacks can be put down to a name that says it otherwise. */
function isExcusable(index: SearchIndex, { matched, missed, isBrand, opening }: Hit): boolean {
  if (isBrand && matched.some(({ clause }) => clause.type === 'size')) return true;

  // "sem lactose" is a need, and "e bananas" is a second product.
  const missesVital = missed.some(
    (clause) => isDenial(clause.key) || (clause.connective === 'e' && namesKind(index, clause)),
  );
  const wordsMatched = matched.filter(({ clause }) => isRequired(clause)).length;
  return (opening === 'head' || isBrand) && !missesVital && wordsMatched >= FEWEST_WORDS;
}

/** For when no product matches every clause, as with a name in another shop's words: those that match most of it. */
export function findPartialHits(index: SearchIndex, exact: readonly Clause[]): PartialHit[] {
  if (exact.filter(isRequired).length < FEWEST_WORDS || exact.length > MOST_CLAUSES) return [];
  const clauses = exact.map((clause, position) => (position > 0 ? loosen(index, clause) : clause));
  const weights = new Map(clauses.map((clause) => [clause, weightOf(index, clause)]));
  const weigh = (some: readonly Clause[]): number => some.reduce((sum, clause) => sum + (weights.get(clause) ?? 0), 0);
  const total = weigh(clauses);

  // As in MaxScore: the commonest clauses cannot reach the least coverage alone, so only the others give candidates.
  const rarestFirst = [...clauses].sort((a, b) => estimatedHits(a) - estimatedHits(b));
  const essential = rarestFirst.filter(
    (_, position) => weigh(rarestFirst.slice(position)) >= CLOSENESS.leastCoverage * total,
  );
  const candidates = essential.flatMap(({ alternatives }) => alternatives.map((alternative) => alternative.candidates));
  const coverageOf = ({ missed }: WordMatch): number => 1 - weigh(missed) / total;

  const partial: PartialHit[] = [];
  for (const hit of findHits(index, clauses, (match) => coverageOf(match) >= CLOSENESS.leastCoverage, candidates)) {
    if (!isExcusable(index, hit)) continue;
    const coverage = coverageOf(hit);
    const unsaidOf = (docId: number): number => Math.max(0, docAt(index, docId).details.length - hit.detailsMatched);
    for (const [unsaid, docIds] of groupBy(hit.docIds, unsaidOf)) {
      const cost = CLOSENESS.extraDetail * unsaid + (isOfKind(hit) ? 0 : CLOSENESS.otherKind);
      partial.push({ hit: { ...hit, docIds }, closeness: coverage / (1 + cost) });
    }
  }

  // Where the shop does name that kind "sem lactose", a name that does not say so is no oversight.
  const freeOf = partial.filter(({ hit }) => !hit.missed.some(({ key }) => isDenial(key)));
  return freeOf.some(({ hit }) => isOfKind(hit) && !hit.missed.some((clause) => namesKind(index, clause)))
    ? freeOf
    : partial;
}
