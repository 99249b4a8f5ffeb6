import { rejectionOf } from '@/core/cart';
import { MAX_TERMS, type Term } from '@/core/command/term';
import { lisbonDay } from '@/core/day';
import type { Destination } from '@/core/destination';
import type { AddedVia } from '@/core/model';
import type { Request, SearchedRequest, WaitingRequest } from '@/core/requests/schema';
import { notFound, opened } from '@/core/requests/states';
import type { Section } from '@/core/search/section';
import { diagnose } from '@/src/logger';
import { call } from '@/src/services/backend';
import { newId } from '@/src/services/ids';
import { commit, undoAll } from '@/src/services/requests/commit';
import { record, type Recorded } from '@/src/services/requests/record';
import { currentCart } from '@/src/stores/cart';
import { rememberProducts } from '@/src/stores/products';
import { currentRequests, editRequests, usePendingStore } from '@/src/stores/requests';
import type { Undo } from '@/src/types';

/** A product that the retailer has just rejected is added only by a tap on its own card. */
function withoutRejectedGuess(section: Section): Section {
  const guess = section.usual ?? section.matches[0]?.product.sku;
  return guess && rejectionOf(currentCart(), guess) ? { ...section, usual: null, isContested: true } : section;
}

/** Each term's sections. */
export async function searchTerms(terms: readonly Term[]): Promise<Section[][]> {
  const batches = Array.from({ length: Math.ceil(terms.length / MAX_TERMS) }, async (_, batch) => {
    const some = terms.slice(batch * MAX_TERMS, (batch + 1) * MAX_TERMS);
    const { sections } = await call('searchProducts', { terms: some });
    return some.map((_, index) => sections.filter(({ termIndex }) => termIndex === index).map(withoutRejectedGuess));
  });
  const found = (await Promise.all(batches)).flat();
  rememberProducts(found.flat().flatMap(({ matches }) => matches.map(({ product }) => product)));
  return found;
}

export function openedNow(request: Request, sections: readonly Section[]): SearchedRequest[] {
  return opened(request, sections, lisbonDay(), newId);
}

/** False once the shopper or another search has dealt with it, so that a late reply changes nothing. */
export function stillWantsReply(request: Request): boolean {
  const current = currentRequests()[request.id];
  return current === request || current?.state === 'waiting';
}

export function keepWaiting(requests: readonly Request[], reason: WaitingRequest['reason']): void {
  const put = requests.flatMap(({ id }) => {
    const current = currentRequests()[id];
    return current?.state === 'waiting' && current.reason !== reason ? { ...current, reason } : [];
  });
  if (put.length > 0) editRequests({ put });
}

/** Shows the requests as being searched for as long as the work takes. */
export async function whilePending<Result>(requests: readonly Request[], work: Promise<Result>): Promise<Result> {
  const own = requests.map(({ id }) => id);
  usePendingStore.setState(({ ids }) => ({ ids: [...ids, ...own] }));
  try {
    return await work;
  } finally {
    usePendingStore.setState(({ ids }) => ({ ids: ids.filter((id) => !own.includes(id)) }));
  }
}

/** Opens saved requests, and adds nothing. Those that cannot be searched now go on waiting. */
export async function searchRequests(
  requests: readonly Request[],
  open: (put: Request[]) => void = (put) => editRequests({ put }),
): Promise<void> {
  try {
    const found = await searchTerms(requests.map(({ term }) => term));
    const put = requests.flatMap((request, index) => {
      const sections = found[index]?.length ? found[index] : [notFound(request.term)];
      return stillWantsReply(request) ? openedNow(request, sections) : [];
    });
    if (put.length > 0) open(put);
  } catch (error) {
    keepWaiting(requests, diagnose(error));
  }
}

/** Saves terms as requests and starts their search, which Results can show under way. Null if there is no room. */
export function recordAndSearch(terms: readonly Term[], destination: Destination, via: AddedVia): Recorded | null {
  const recorded = record(terms, destination, via);
  if (!recorded) return null;
  const undos: Undo[] = [recorded.undo];
  const search = searchRequests(recorded.requests, (put) => undos.push(commit({ destination, via, put }).undo));
  void whilePending(recorded.requests, search);
  return { ...recorded, undo: undoAll(undos) };
}
