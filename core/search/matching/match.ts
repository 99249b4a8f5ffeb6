import type { ProductDoc, Role } from '@/core/search/document';
import type { Alternative, Clause } from '@/core/search/matching/query';

/** How a document matches one clause. */
export interface MatchedClause {
  clause: Clause;
  alternative: Alternative;
  /** What the alternative's first token is to the product. */
  role: Role;
}

function roleIn({ roles }: ProductDoc, { keys, unless }: Alternative): Role | undefined {
  let first: Role | undefined;
  for (const key of keys) {
    const role = roles.get(key);
    // "Milho Pingo Doce" is no "milho doce".
    if (!role || (first === 'head' && role === 'brandPart' && keys.length === 2)) return undefined;
    first ??= role === 'brandPart' && keys.length > 1 ? 'brand' : role;
  }
  for (const key of unless) if (roles.has(key)) return undefined;
  return first;
}

/** Prefers an alternative that says what the product is or names its brand, and else takes the first. */
export function matchClause(doc: ProductDoc, clause: Clause): MatchedClause | undefined {
  let matched;
  for (const alternative of clause.alternatives) {
    const role = roleIn(doc, alternative);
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
export function matchClauses(doc: ProductDoc, clauses: readonly Clause[]): MatchedClause[] {
  const matched: MatchedClause[] = [];
  let last: MatchedClause | undefined;
  for (const clause of clauses) {
    const match = matchClause(doc, clause);
    last = match && withinBrand(match, last, clauses);
    if (last) matched.push(last);
  }
  const lonePart = matched.find(isBrandPart);
  return lonePart && matched.filter(isOfBrand).length === 1 ? matched.filter((match) => match !== lonePart) : matched;
}

const isBrandPart = ({ role }: MatchedClause): boolean => role === 'brandPart';
export const isOfBrand = ({ role }: MatchedClause): boolean => role === 'brand' || role === 'brandPart';
