import { wordsOf, type Term } from '@/core/command/term';
import { isSameDestination, type Destination } from '@/core/destination';
import { MAX_REQUESTS, type Request, type Requests } from '@/core/requests/schema';
import type { Step } from '@/core/requests/steps';
import { fold } from '@/core/text';

export type Edit = Pick<Step, 'put' | 'drop'>;

export const isUnanswered = ({ state }: Request): boolean => state !== 'answered';

/** The newest command first, and each command's requests in their own order. */
export function requestsFor(requests: Requests, destination: Destination): Request[] {
  return Object.values(requests)
    .filter((request) => isSameDestination(request.destination, destination))
    .sort((a, b) => b.askedAt - a.askedAt || a.position - b.position);
}

/** Later than every command so far, also when the clock was set back. */
export function nextAskedAt(requests: Requests, now: number): number {
  return Math.max(now, ...Object.values(requests).map(({ askedAt }) => askedAt + 1));
}

/** The unanswered requests that these terms ask for again. Saying a thing twice is still one thing to choose. */
export function repeatedBy(requests: Requests, destination: Destination, terms: readonly Term[]): Request[] {
  const asked = new Set(terms.map((term) => fold(wordsOf(term))));
  return requestsFor(requests, destination).filter((old) => isUnanswered(old) && asked.has(fold(wordsOf(old.term))));
}

export function roomIn(requests: Requests): number {
  return MAX_REQUESTS - Object.values(requests).filter(isUnanswered).length;
}

export function edited(requests: Requests, { put = [], drop = [] }: Edit): Requests {
  const next = { ...requests };
  for (const { id } of drop) delete next[id];
  for (const request of put) next[request.id] = request;
  return next;
}

/** The edit that undoes this one. */
export function inverse(requests: Requests, { put = [], drop = [] }: Edit): Edit {
  return { drop: put, put: [...put, ...drop].flatMap(({ id }) => requests[id] ?? []) };
}
