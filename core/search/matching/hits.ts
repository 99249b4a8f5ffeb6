import type { ProductDoc, Role } from '@/core/search/document';
import { docAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { FORM, hasFormAsHead } from '@/core/search/indexing/name';
import { sensesOf } from '@/core/search/language/senses';
import { isOfBrand, matchClauses, type MatchedClause } from '@/core/search/matching/match';
import { isRequired, type Clause } from '@/core/search/matching/query';

/** A group of documents that a query cannot tell apart, and how they match it. */
export interface Hit {
  /** The most typical first. */
  docIds: readonly number[];
  /** The first of them, which stands for all. */
  doc: ProductDoc;
  matched: readonly MatchedClause[];
  missed: readonly Clause[];
  /** What the query's first word is to the product, brand aside. The product is what was asked for only if `head`. */
  opening: Role | undefined;
  /** The compounds of its noun that the query makes, as in `ProductDoc.senses`. */
  senses: number;
  isBrand: boolean;
  /** How many of its details the query gives. */
  detailsMatched: number;
  /** How many clauses it matches otherwise than as the shopper put them. */
  inexact: number;
}

function isInexact({ clause: { type, connective }, alternative, role }: MatchedClause): boolean {
  return alternative.isSynonym || (role === 'extra' && connective !== 'com') || (role === 'implied' && type !== 'size');
}

/** In "cápsulas de café", the word after the form opens the query for "Café em Cápsulas". */
function openingOf(
  doc: ProductDoc,
  clauses: readonly Clause[],
  matched: readonly MatchedClause[],
): { role?: Role; isForm?: boolean } {
  let form: Role | undefined;
  for (const clause of clauses) {
    const match = matched.find((other) => other.clause === clause);
    if (!isRequired(clause) || (match && isOfBrand(match))) continue;
    // A product that lacks the first word cannot be what the query opens with.
    if (!match && !form) return { role: 'extra' };
    if (match && (match.role === 'head' || !FORM.has(clause.key) || hasFormAsHead(doc))) return { role: match.role };
    form = match?.role ?? form;
  }
  return { role: form, isForm: form !== undefined };
}

function classify(docIds: readonly number[], doc: ProductDoc, clauses: readonly Clause[]): Hit {
  const matched = matchClauses(doc, clauses);
  const keys = [];
  for (const { role, alternative } of matched) if (role !== 'brandPart') keys.push(...alternative.keys);
  const isBrand = matched.some(isOfBrand);
  const opening = openingOf(doc, clauses, matched);
  // "cápsulas dolce gusto" are whatever that brand has in capsules.
  const isFormOfBrand = opening.isForm && isBrand;
  return {
    docIds,
    doc,
    matched,
    missed: clauses.filter((clause) => !matched.some((match) => match.clause === clause)),
    opening: isFormOfBrand ? 'head' : opening.role,
    senses: isFormOfBrand ? doc.senses : sensesOf(doc.markers, keys),
    isBrand,
    detailsMatched: keys.filter((key) => doc.details.includes(key)).length,
    inexact: matched.filter(isInexact).length,
  };
}

/** The query opens with the product's noun, and makes the same compound of it, or none. */
export const isOfKind = ({ opening, senses, doc }: Hit): boolean => opening === 'head' && senses === doc.senses;

/** At most how many documents match the clause. */
export function estimatedHits({ alternatives }: Clause): number {
  return alternatives.reduce((sum, { candidates }) => sum + candidates.length, 0);
}

/** How the documents that may match any of the `leading` clauses match all the `clauses`. */
export function findHits(index: SearchIndex, leading: readonly Clause[], clauses: readonly Clause[]): Hit[] {
  const candidates = [];
  const keys = new Set<string>();
  for (const clause of clauses) {
    for (const alternative of clause.alternatives) {
      if (leading.includes(clause)) candidates.push(alternative.candidates);
      for (const key of alternative.keys.concat(alternative.unless)) keys.add(key);
    }
  }
  const lists = [...keys].map((key) => index.postings.get(key) ?? []);
  return index.groupAlike(candidates, lists).map((docIds) => classify(docIds, docAt(index, docIds[0]), clauses));
}

/** How many products of each noun these are. */
export function countNouns(hits: readonly Hit[]): { counts: Map<string, number>; total: number } {
  const counts = new Map<string, number>();
  let total = 0;
  for (const { doc, docIds } of hits) {
    counts.set(doc.noun, (counts.get(doc.noun) ?? 0) + docIds.length);
    total += docIds.length;
  }
  return { counts, total };
}
