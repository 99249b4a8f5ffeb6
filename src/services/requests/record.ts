import type { Term } from '@/core/command/term';
import type { Destination } from '@/core/destination';
import type { AddedVia } from '@/core/model';
import { edited, isUnanswered, nextAskedAt, repeatedBy, requestsFor, roomIn } from '@/core/requests/collection';
import type { Origin, Request, WaitingRequest } from '@/core/requests/schema';
import { waiting } from '@/core/requests/states';
import { contentsOf } from '@/src/services/destination';
import { newId } from '@/src/services/ids';
import { commit } from '@/src/services/requests/commit';
import { currentRequests, editRequests } from '@/src/stores/requests';
import { useVisitStore } from '@/src/stores/visit';
import type { Undo } from '@/src/types';

export interface Recorded {
  origin: Origin;
  requests: WaitingRequest[];
  undo: Undo;
}

/** A deleted list takes its requests with it. */
const isLive = (request: Request): boolean =>
  isUnanswered(request) && (request.destination.kind === 'cart' || contentsOf(request.destination) !== undefined);

export function unansweredIn(destination: Destination): Request[] {
  return requestsFor(currentRequests(), destination).filter(isUnanswered);
}

/** For the cart and all the lists together. */
export function unansweredCount(requests = currentRequests()): number {
  return Object.values(requests).filter(isLive).length;
}

/** Saves terms as waiting requests, in the place of `retried` if given. Null if there is no room for them all. */
export function record(
  terms: readonly Term[],
  destination: Destination,
  via: AddedVia,
  retried?: Request,
): Recorded | null {
  const isScan = via === 'barcode';
  // Answers are kept only for Results to show.
  if (!isScan && !useVisitStore.getState().isShown) {
    editRequests({ drop: Object.values(currentRequests()).filter((request) => !isLive(request)) });
  }

  const held = currentRequests();
  // A code that waits to be looked up is one more unit each time.
  const repeated = repeatedBy(held, destination, terms).filter(({ state }) => !isScan || state === 'open');
  const drop = retried ? [...repeated, retried] : repeated;
  if (terms.length > roomIn(edited(held, { drop }))) return null;

  const origin = { destination, via, askedAt: retried?.askedAt ?? nextAskedAt(held, Date.now()) };
  const positionOf = (index: number): number => (retried ? retried.position + index / 1000 : index);
  const requests = terms.map((term, index) => waiting(term, origin, positionOf(index), newId()));
  return { origin, requests, undo: commit({ ...origin, put: requests, drop }).undo };
}
