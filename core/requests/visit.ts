import type { Destination } from '@/core/destination';
import type { SentLine } from '@/core/model';
import { isUnanswered, requestsFor } from '@/core/requests/collection';
import type { Request, Requests, SearchedRequest } from '@/core/requests/schema';
import { answersOf } from '@/core/requests/states';
import type { Card } from '@/core/requests/steps';
import type { Match } from '@/core/search/section';

const CARDS_OF_ONE_SECTION = 6;
const CARDS_OF_SEVERAL = 2;

/** One stay on Results. */
export interface Visit {
  destination: Destination;
  /** Requests asked from this time on are the visit's own. */
  since: number;
  /** Answered requests that still show as sections, since a finger may be on them. */
  unfolded: readonly string[];
  /** Requests that show all their cards. */
  expanded: readonly string[];
  /** The answer that the next tap on a card of that request replaces. */
  swapping: { id: string; old: SentLine } | null;
}

/** What Results shows, from top to bottom. */
export interface Checklist {
  sections: Request[];
  /** Left unanswered by earlier visits. */
  earlier: Request[];
  answers: Card[];
}

export function checklistOf(requests: Requests, { destination, since, unfolded, swapping }: Visit): Checklist {
  const checklist: Checklist = { sections: [], earlier: [], answers: [] };
  for (const request of requestsFor(requests, destination)) {
    if (request.askedAt < since) checklist.earlier.push(...[request].filter(isUnanswered));
    else if (request.id === swapping?.id) checklist.sections.unshift(request);
    else if (request.state !== 'answered' || unfolded.includes(request.id)) checklist.sections.push(request);
    else checklist.answers.push(...chosenMatches(request).map((match) => ({ request, match })));
  }
  return checklist;
}

export function chosenMatches(request: SearchedRequest): Match[] {
  return request.matches.filter(({ product }) => answersOf(request).some(({ sku }) => sku === product.sku));
}

/** How many of a section's cards show. */
export function cardCount({ id }: Request, { sections }: Checklist, { expanded, swapping }: Visit): number {
  if (expanded.includes(id)) return Infinity;
  return sections.length === 1 || id === swapping?.id ? CARDS_OF_ONE_SECTION : CARDS_OF_SEVERAL;
}

/** The first cards, in order. The usual is always among them, in the last place if its own is further down. */
export function shownMatches({ matches, usual }: SearchedRequest, count: number): Match[] {
  const further = matches.slice(count).find(({ product }) => product.sku === usual);
  return further ? [...matches.slice(0, count - 1), further] : matches.slice(0, count);
}

export function usualCard(request: SearchedRequest): Card | undefined {
  const match = request.matches.find(({ product }) => product.sku === request.usual);
  return match && { request, match };
}

function safeFirstCard(request: SearchedRequest): Card | undefined {
  const [match] = request.matches;
  return match && !match.isAmountInDoubt && !request.isContested && !request.leftOut ? { request, match } : undefined;
}

export interface BulkChoice {
  of: 'usuals' | 'firsts';
  cards: Card[];
}

/** What the one button adds. A shopper with no habit among the usuals gets them with the first cards, in one tap. */
export function bulkChoice({ sections }: Checklist): BulkChoice | null {
  const open = sections.filter((request) => request.state === 'open');
  const usuals = open.flatMap((request) => usualCard(request) ?? []);
  if (usuals.some(({ match }) => match.bought > 0)) return { of: 'usuals', cards: usuals };
  const cards = open.flatMap((request) => usualCard(request) ?? safeFirstCard(request) ?? []);
  return cards.length > 0 && (open.length > 1 || usuals.length > 0) ? { of: 'firsts', cards } : null;
}

/** The section whose cards "o primeiro" and "o segundo" count. */
export function topSection({ sections }: Checklist, { swapping }: Visit): SearchedRequest | undefined {
  return sections
    .filter((request) => request.state !== 'waiting')
    .find(({ id, state, matches }) => matches.length > 0 && (state === 'open' || id === swapping?.id));
}
