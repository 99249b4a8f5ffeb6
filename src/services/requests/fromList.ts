import { termOfText, type Term } from '@/core/command/term';
import { CART } from '@/core/destination';
import type { Choice } from '@/core/model';
import { roomIn } from '@/core/requests/collection';
import type { Origin } from '@/core/requests/schema';
import { replacementOf } from '@/core/requests/states';
import type { Changed } from '@/src/services/change';
import { contentsOf } from '@/src/services/destination';
import { refreshList } from '@/src/services/listSync';
import { commit, undoAll } from '@/src/services/requests/commit';
import { recordAndSearch } from '@/src/services/requests/search';
import { currentRequests } from '@/src/stores/requests';

export interface ListAdded {
  kind: 'list-added';
  changed: Changed;
  /** Of the requests that free text and dropped products became, if any. */
  origin?: Origin;
  /** The names of all that found no room. */
  leftOut: string[];
}

/** Adds the unticked products. Free text, and products that the shop has dropped, become requests. */
export async function addListToCart(listId: string): Promise<ListAdded> {
  await refreshList(listId);
  const add: Choice[] = [];
  const terms: Term[] = [];
  for (const { sku, name, quantity, product } of contentsOf({ kind: 'list', listId }) ?? []) {
    if (product) add.push({ product, quantity });
    else
      terms.push(
        sku !== null && product === null ? replacementOf({ sku, name }, quantity) : termOfText(name, quantity),
      );
  }

  const unasked = terms.splice(Math.max(0, roomIn(currentRequests())));
  const changed = commit({ destination: CART, via: 'list', add });
  const recorded = terms.length > 0 ? recordAndSearch(terms, CART, 'list') : null;
  return {
    kind: 'list-added',
    changed: recorded ? { ...changed, undo: undoAll([changed.undo, recorded.undo]) } : changed,
    origin: recorded?.origin,
    leftOut: [...changed.unfit.map(({ name }) => name), ...unasked.map(({ text }) => text)],
  };
}
