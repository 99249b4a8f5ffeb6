import type { ProductDoc } from '@/core/search/document';
import type { MatchedClause } from '@/core/search/matching/match';
import type { Clause } from '@/core/search/matching/query';
import type { ScoredHit, TextRelevance } from '@/core/search/matching/relevance';

function describeClause({ key, type, alternatives }: Clause): string {
  const others = alternatives.map(({ keys }) => keys.join(' ')).filter((other) => other !== key);
  const notes = [type !== 'required' && type, alternatives.length === 0 && 'in no product'].filter(Boolean);
  return [key, ...others].join(' or ') + (notes.length > 0 ? ` (${notes.join(', ')})` : '');
}

export function explainQuery({ query, reading, hits }: TextRelevance): Record<string, string> {
  return {
    corrections: query.corrections.map(({ typed, meant }) => `${typed} → ${meant}`).join(', '),
    clauses: query.clauses.map(describeClause).join(' + '),
    reading: reading ?? (hits.length > 0 ? 'no product is that, so these are the closest' : 'no product found'),
  };
}

const describeMatch = ({ alternative, role }: MatchedClause): string => `${alternative.keys.join(' ')} as ${role}`;

/** Its noun, and the words that make it another thing. */
function describeKind({ noun, markers, senses, roles, category, isOutlier }: ProductDoc): string {
  const compound = [...roles.keys()].filter((key) => (markers?.get(key)?.sense ?? 0) & senses);
  return [noun || 'unknown', ...compound].join(' ') + (isOutlier ? `, an outlier in ${category.department}` : '');
}

export function explainHit({ hit, level, relevance, tieBreak }: ScoredHit, doc: ProductDoc): Record<string, string> {
  const penalties = `${doc.atypicality.toFixed(2)} for the product + ${tieBreak.toFixed(2)} for the match`;
  return {
    level: `${level}, relevance ${relevance.toFixed(3)}`,
    kind: describeKind(doc),
    matched: hit.matched.map(describeMatch).join(', '),
    missed: hit.missed.map(({ key }) => key).join(', '),
    'tie-break': `${(doc.atypicality + tieBreak).toFixed(2)} = ${penalties}`,
  };
}
