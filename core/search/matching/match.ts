import type { Role } from '@/core/search/document';
import { findPosting, roleOf } from '@/core/search/indexing/postings';
import type { Alternative, Clause } from '@/core/search/matching/query';

/** How a document matches one clause. */
export interface MatchedClause {
  clause: Clause;
  alternative: Alternative;
  /** What the alternative's first token is to the product. */
  role: Role;
}

function roleIn(docId: number, { postings, barred }: Alternative): Role | undefined {
  let first: Role | undefined;
  for (const list of postings) {
    const posting = findPosting(list, docId);
    if (posting === undefined) return undefined;
    const role = roleOf(posting);
    // "Milho Pingo Doce" is no "milho doce".
    if (first === 'head' && role === 'brandPart' && postings.length === 2) return undefined;
    first ??= role === 'brandPart' && postings.length > 1 ? 'brand' : role;
  }
  if (barred) for (const list of barred) if (findPosting(list, docId) !== undefined) return undefined;
  return first;
}

/** Prefers an alternative that says what the product is or names its brand, and else takes the first. */
function matchClause(docId: number, clause: Clause): MatchedClause | undefined {
  let matched;
  for (const alternative of clause.alternatives) {
    const role = roleIn(docId, alternative);
    if (role === 'head' || role === 'brand') return { clause, alternative, role };
    if (role) matched ??= { clause, alternative, role };
  }
  return matched;
}

/** In "arroz pingo doce", "doce" is the brand's even where the name has it too. In "arroz doce pingo doce" one is not. */
function withinBrand(
  match: MatchedClause,
  before: MatchedClause | undefined,
  clauses: readonly Clause[],
): MatchedClause | undefined {
  const { clause, role } = match;
  if (clause.continuesBrand)
    return before?.role === 'brand' && role !== 'brand' ? { ...match, role: 'brandPart' } : match;
  const isSaidAgain = role === 'brandPart' && clauses.some((other) => other.continuesBrand && other.key === clause.key);
  return isSaidAgain ? undefined : match;
}

/** The clauses that a document matches. An ordinary word of a brand needs another word of it: "pingo doce". */
export function matchClauses(docId: number, clauses: readonly Clause[]): MatchedClause[] {
  const matched: MatchedClause[] = [];
  let last: MatchedClause | undefined;
  for (const clause of clauses) {
    const match = matchClause(docId, clause);
    last = match && withinBrand(match, last, clauses);
    if (last) matched.push(last);
  }
  const lonePart = matched.find(isBrandPart);
  return lonePart && matched.filter(isOfBrand).length === 1 ? matched.filter((match) => match !== lonePart) : matched;
}

const isBrandPart = ({ role }: MatchedClause): boolean => role === 'brandPart';
export const isOfBrand = ({ role }: MatchedClause): boolean => role === 'brand' || role === 'brandPart';
