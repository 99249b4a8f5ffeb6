import type { ProductDoc, Role } from '@/core/search/document';
import { docAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { FORM, hasFormAsHead } from '@/core/search/indexing/name';
import { findPosting, isOfDetail, type PostingList } from '@/core/search/indexing/postings';
import { sensesOf } from '@/core/search/language/senses';
import { isOfBrand, matchClause, matchClauses, type MatchedClause } from '@/core/search/matching/match';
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

function matchOf(clause: Clause, matched: readonly MatchedClause[]): MatchedClause | undefined {
  for (const match of matched) if (match.clause === clause) return match;
  return undefined;
}

/** In "cápsulas de café", the word after the form opens the query for "Café em Cápsulas". */
function openingOf(
  doc: ProductDoc,
  clauses: readonly Clause[],
  matched: readonly MatchedClause[],
): { role?: Role; isForm?: boolean } {
  let form: Role | undefined;
  for (const clause of clauses) {
    const match = matchOf(clause, matched);
    if (!isRequired(clause) || (match && isOfBrand(match))) continue;
    // A product that lacks the first word cannot be what the query opens with.
    if (!match && !form) return { role: 'extra' };
    if (match && (match.role === 'head' || !FORM.has(clause.key) || hasFormAsHead(doc))) return { role: match.role };
    form = match?.role ?? form;
  }
  return { role: form, isForm: form !== undefined };
}

function classify(index: SearchIndex, docIds: readonly number[], clauses: readonly Clause[]): Hit {
  const docId = docIds[0] as number;
  const doc = docAt(index, docId);
  const matched = matchClauses(docId, clauses);
  let senses = 0;
  let detailsMatched = 0;
  let inexact = 0;
  for (const match of matched) {
    if (isInexact(match)) inexact++;
    if (match.role === 'brandPart') continue;
    senses |= sensesOf(doc.markers, match.alternative.keys);
    for (const list of match.alternative.postings) if (isOfDetail(findPosting(list, docId) ?? 0)) detailsMatched++;
  }
  const isBrand = matched.some(isOfBrand);
  const opening = openingOf(doc, clauses, matched);
  // "cápsulas dolce gusto" are whatever that brand has in capsules.
  const isFormOfBrand = opening.isForm && isBrand;
  return {
    docIds,
    doc,
    matched,
    missed: matched.length === clauses.length ? [] : clauses.filter((clause) => !matchOf(clause, matched)),
    opening: isFormOfBrand ? 'head' : opening.role,
    senses: isFormOfBrand ? doc.senses : senses,
    isBrand,
    detailsMatched,
    inexact,
  };
}

/** The query opens with the product's noun, and makes the same compound of it, or none. */
export const isOfKind = ({ opening, senses, doc }: Hit): boolean => opening === 'head' && senses === doc.senses;

/** At most how many documents match the clause. */
export function estimatedHits({ alternatives }: Clause): number {
  return alternatives.reduce((sum, { candidates }) => sum + candidates.length, 0);
}

/** The postings of every key that matching looks at. */
function postingsIn(clauses: readonly Clause[]): PostingList[] {
  const lists: PostingList[] = [];
  for (const { alternatives } of clauses) {
    for (const { postings, barred } of alternatives) {
      for (const list of barred ? [...postings, ...barred] : postings) {
        if (!lists.includes(list)) lists.push(list);
      }
    }
  }
  return lists;
}

/** How the documents that may match any of the `leading` clauses match all the `clauses`. */
export function findHits(index: SearchIndex, leading: readonly Clause[], clauses: readonly Clause[]): Hit[] {
  const candidates = leading.flatMap(({ alternatives }) => alternatives.map((alternative) => alternative.candidates));
  return index.groupAlike(candidates, postingsIn(clauses)).map((docIds) => classify(index, docIds, clauses));
}

function matchesAll(docId: number, clauses: readonly Clause[]): boolean {
  for (const clause of clauses) if (!matchClause(docId, clause)) return false;
  return true;
}

/** The documents that match every required clause. */
export function findFullHits(index: SearchIndex, clauses: readonly Clause[]): Hit[] {
  const [rarest, ...others] = clauses.filter(isRequired).sort((a, b) => estimatedHits(a) - estimatedHits(b));
  if (!rarest || rarest.alternatives.length === 0) return [];

  // Where one word names a kind, the products that only mention it need not be told apart.
  const heads = others.length === 0 && index.heads.get(rarest.key);
  const mentions = heads ? index.postings.get(rarest.key) : undefined;
  const candidates = rarest.alternatives.map(({ keys, candidates: list }) =>
    heads && list === mentions && keys.length === 1 ? heads : list,
  );
  const hits: Hit[] = [];
  for (const docIds of index.groupAlike(candidates, postingsIn(clauses), mentions)) {
    const hit = matchesAll(docIds[0] as number, others) && classify(index, docIds, clauses);
    if (hit && !hit.missed.some(isRequired)) hits.push(hit);
  }
  return hits;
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
