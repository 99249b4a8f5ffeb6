import { isSameDestination, type Destination } from '@/core/destination';
import type { Product } from '@/core/model';
import type { Request } from '@/core/requests/schema';
import { notFound } from '@/core/requests/states';
import { diagnose } from '@/src/logger';
import { call } from '@/src/services/backend';
import type { Changed } from '@/src/services/change';
import { contentsOf, unitsHeld } from '@/src/services/destination';
import { commit } from '@/src/services/requests/commit';
import { declined, type Declined } from '@/src/services/requests/outcomes';
import { record } from '@/src/services/requests/record';
import { keepWaiting, openedNow, stillWantsReply, whilePending } from '@/src/services/requests/search';
import { rememberProducts } from '@/src/stores/products';
import { editRequests } from '@/src/stores/requests';

interface Found {
  request: Request;
  product: Product;
}

/** An unknown code becomes an open request, and one that could not be looked up goes on waiting. */
async function lookUp(request: Request): Promise<Found[]> {
  try {
    const { product } = await call('lookupBarcode', { ean: request.term.text });
    if (product) return [{ request, product }];
    if (stillWantsReply(request)) editRequests({ put: openedNow(request, [notFound(request.term)]) });
  } catch (error) {
    keepWaiting([request], diagnose(error));
  }
  return [];
}

function addFound(destination: Destination, found: readonly Found[]): Changed {
  const changed = commit({ destination, via: 'barcode', add: found.map(({ product }) => ({ product, quantity: 1 })) });
  const contents = contentsOf(destination);
  // Not a part of the step: after an undo the codes must not wait to be added again.
  editRequests({
    drop: found.filter(({ product }) => unitsHeld(contents, product.sku) > 0).map(({ request }) => request),
  });
  keepWaiting(
    found.map(({ request }) => request),
    'no-room',
  );
  return changed;
}

/** Looks up scanned codes and adds their products, in one change for each destination. */
export async function addScans(requests: readonly Request[]): Promise<Changed[]> {
  let found = (await Promise.all(requests.map(lookUp))).flat().filter(({ request }) => stillWantsReply(request));
  const changes: Changed[] = [];
  while (found[0]) {
    const { destination } = found[0].request;
    const own = found.filter(({ request }) => isSameDestination(request.destination, destination));
    rememberProducts(own.map(({ product }) => product));
    changes.push(addFound(destination, own));
    found = found.filter((each) => !own.includes(each));
  }
  return changes;
}

/** Null if nothing was added. The code is then a request, which says why. */
export async function scan(code: string, destination: Destination): Promise<Changed | Declined | null> {
  const recorded = record([{ text: code, quantity: 1, promoOnly: false }], destination, 'barcode');
  if (!recorded) return declined('too-many');
  const [changed] = await whilePending(recorded.requests, addScans(recorded.requests));
  return changed ?? null;
}
