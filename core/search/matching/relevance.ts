import type { SearchIndex } from '@/core/search/indexing/buildIndex';
import { countNouns, findFullHits, type Hit } from '@/core/search/matching/hits';
import { findPartialHits } from '@/core/search/matching/partial';
import { isRequired, isSize, namesKind, parseQuery, type Query } from '@/core/search/matching/query';
import { chooseReading, isWorthShowing } from '@/core/search/matching/reading';
import { RELEVANCE, TIE_BREAK } from '@/core/search/weights';

export type Level = keyof typeof RELEVANCE;

export interface ScoredHit {
  hit: Hit;
  level: Level;
  relevance: number;
  /** Added to each document's atypicality, orders equal scores, the lowest first. */
  tieBreak: number;
}

export interface TextRelevance {
  query: Query;
  /** How the query was taken, if any product with all its words is what it asks for. */
  reading?: string;
  /** The most relevant first. */
  hits: ScoredHit[];
}

function levelOf({ doc, opening, missed, detailsMatched, inexact }: Hit, isAsked: boolean, isOnlyOne: boolean): Level {
  if (!isAsked) return opening === 'head' ? 'namesake' : 'mention';
  if (missed.length > 0) return 'near';
  return isOnlyOne && detailsMatched >= doc.details.length && inexact === 0 ? 'named' : 'kind';
}

function scored(hit: Hit, level: Level, nounShare: number, closeness = 1): ScoredHit {
  const sizesMissed = hit.missed.filter(isSize).length;
  const tieBreak =
    TIE_BREAK.inexact * (hit.inexact + hit.missed.length) +
    TIE_BREAK.otherSize * sizesMissed +
    TIE_BREAK.rareNoun * (1 - nounShare);
  return { hit, level, relevance: RELEVANCE[level] * closeness, tieBreak };
}

function scoreHits(
  index: SearchIndex,
  { clauses, corrections }: Query,
  allWords: boolean,
): Omit<TextRelevance, 'query'> {
  const [lead, next] = clauses.filter(isRequired);
  // "atum e azeite" asks for two products, and not for "Atum em Azeite".
  if (!lead || (next?.connective === 'e' && index.heads.has(lead.key) && namesKind(index, next))) return { hits: [] };

  const hits = findFullHits(index, clauses);
  if (allWords && hits.length === 0) return { hits: [] };
  const opening = { lead, isOneWord: !next };
  const reading = chooseReading(index, opening, hits);
  const isAsked = (hit: Hit): boolean => reading?.accepts(hit) ?? false;
  const exact = hits.filter((hit) => hit.missed.length === 0 && isAsked(hit));

  const nouns = countNouns(exact);
  const isOnlyOne = nouns.total === 1 && corrections.length === 0;
  const full = hits.map((hit) => {
    const nounShare = (nouns.counts.get(hit.doc.noun) ?? 0) / (nouns.total || 1);
    return scored(hit, levelOf(hit, isAsked(hit), isOnlyOne), nounShare);
  });

  // A product with all the words comes first even in another size, so a size never outweighs a word.
  if (reading) return { reading: reading.name, hits: full };

  const partial = allWords ? [] : findPartialHits(index, clauses);
  if (partial.length === 0 && hits.some((hit) => isWorthShowing(opening, hit))) return { hits: full };
  return { hits: partial.map(({ hit, closeness }) => scored(hit, 'partial', 1, closeness)) };
}

/**
 * How well each product answers a term's text, whoever asks. What the shop does not sell finds nothing. `allWords`
 * leaves out the partial hits, which take the longest to find.
 */
export function textRelevance(index: SearchIndex, text: string, { allWords = false } = {}): TextRelevance {
  const query = parseQuery(index, text);
  const { reading, hits } = scoreHits(index, query, allWords);
  return { query, reading, hits: hits.sort((a, b) => b.relevance - a.relevance) };
}
