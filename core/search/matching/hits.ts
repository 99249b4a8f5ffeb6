import type { ProductDoc, Role } from '@/core/search/document';
import { docAt, type SearchIndex } from '@/core/search/indexing/buildIndex';
import { FORM, hasFormAsHead } from '@/core/search/indexing/name';
import { findPosting, isOfDetail, NO_POSTINGS, type Group, type PostingList } from '@/core/search/indexing/postings';
import { sensesOf } from '@/core/search/language/senses';
import { isOfBrand, matchClauses, type MatchedClause } from '@/core/search/matching/match';
import { isRequired, type Clause } from '@/core/search/matching/query';

/** How a document has the query's words, whatever product it is. */
export interface WordMatch {
  matched: readonly MatchedClause[];
  missed: readonly Clause[];
  isBrand: boolean;
  /** How many of its details the query gives. */
  detailsMatched: number;
  /** How many clauses it matches otherwise than as the shopper put them. */
  inexact: number;
}

/** A group of documents that a query cannot tell apart, and how they match it. */
export interface Hit extends WordMatch {
  /** The most typical first. */
  docIds: readonly number[];
  /** The first of them, which stands for all. */
  doc: ProductDoc;
  /** What the query's first word is to the product, brand aside. The product is what was asked for only if `head`. */
  opening: Role | undefined;
  /** The compounds of its noun that the query makes, as in `ProductDoc.senses`. */
  senses: number;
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
): { role: Role | undefined; isForm: boolean } {
  let form: Role | undefined;
  for (const clause of clauses) {
    const match = matchOf(clause, matched);
    if (!isRequired(clause) || (match && isOfBrand(match))) continue;
    // A product that lacks the first word cannot be what the query opens with.
    if (!match && !form) return { role: 'extra', isForm: false };
    if (match && (match.role === 'head' || !FORM.has(clause.key) || hasFormAsHead(doc)))
      return { role: match.role, isForm: false };
    form = match?.role ?? form;
  }
  return { role: form, isForm: form !== undefined };
}

function matchWords(docId: number, clauses: readonly Clause[]): WordMatch {
  const matched = matchClauses(docId, clauses);
  let detailsMatched = 0;
  let inexact = 0;
  for (const match of matched) {
    if (isInexact(match)) inexact++;
    if (match.role === 'brandPart') continue;
    for (const list of match.alternative.postings) if (isOfDetail(findPosting(list, docId) ?? 0)) detailsMatched++;
  }
  const missed: Clause[] = [];
  for (const clause of clauses) if (!matchOf(clause, matched)) missed.push(clause);
  return { matched, missed, isBrand: matched.some(isOfBrand), detailsMatched, inexact };
}

function sensesMade({ markers }: ProductDoc, matched: readonly MatchedClause[]): number {
  let senses = 0;
  for (const { role, alternative } of matched) if (role !== 'brandPart') senses |= sensesOf(markers, alternative.keys);
  return senses;
}

function classify(index: SearchIndex, { docIds, match }: Group<WordMatch>, clauses: readonly Clause[]): Hit {
  const { matched, missed, isBrand, detailsMatched, inexact } = match;
  const doc = docAt(index, docIds[0]);
  const { role, isForm } = openingOf(doc, clauses, matched);
  // "cápsulas dolce gusto" are whatever that brand has in capsules.
  const isFormOfBrand = isForm && isBrand;
  const opening = isFormOfBrand ? 'head' : role;
  const senses = isFormOfBrand ? doc.senses : sensesMade(doc, matched);
  return { docIds, doc, matched, missed, opening, senses, isBrand, detailsMatched, inexact };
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

/** How the `candidates` match the clauses, where that `isEnough`. */
export function findHits(
  index: SearchIndex,
  clauses: readonly Clause[],
  isEnough: (match: WordMatch) => boolean,
  candidates: readonly PostingList[],
  mentions = NO_POSTINGS,
): Hit[] {
  const groups = index.groupAlike({ candidates, lists: postingsIn(clauses), mentions }, (docId) => {
    const match = matchWords(docId, clauses);
    return isEnough(match) ? match : null;
  });
  return groups.map((group) => classify(index, group, clauses));
}

const isFull = ({ missed }: WordMatch): boolean => !missed.some(isRequired);
const rarer = (a: Clause, b: Clause): Clause => (estimatedHits(b) < estimatedHits(a) ? b : a);

/** The documents that match every required clause, of which there must be one. */
export function findFullHits(index: SearchIndex, clauses: readonly Clause[]): Hit[] {
  const required = clauses.filter(isRequired);
  const { key, alternatives } = required.reduce(rarer);
  if (alternatives.length === 0) return [];

  // Where one word names a kind, the products that only mention it need not be told apart.
  const heads = required.length === 1 && index.heads.get(key);
  const mentions = heads ? index.postings.get(key) : undefined;
  const candidates = alternatives.map(({ keys, candidates: list }) =>
    heads && list === mentions && keys.length === 1 ? heads : list,
  );
  return findHits(index, clauses, isFull, candidates, mentions);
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
