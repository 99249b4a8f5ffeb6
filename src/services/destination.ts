import type { Cart } from '@/core/cart';
import { undoAddition } from '@/core/lists/add';
import { itemIdOf } from '@/core/lists/names';
import { liveList } from '@/core/lists/read';
import type { DeviceLists } from '@/core/lists/schema';
import type { AddedVia, Choice, Product } from '@/core/model';
import { announceAddition, type AdditionReport } from '@/src/services/addition';
import { lowerLine, putInCart } from '@/src/services/cart';
import { putOnList } from '@/src/services/lists';
import { currentCart } from '@/src/stores/cart';
import { editLists, useListsStore } from '@/src/stores/lists';
import { dismissToast } from '@/src/stores/toast';
import type { Action, Destination } from '@/src/types';

/** Adds, and says so in a toast that offers an undo after any other `offers`. */
export function addTo(
  destination: Destination,
  choices: readonly Choice[],
  via: AddedVia,
  offers?: Action[],
): AdditionReport {
  const report = destination.kind === 'cart' ? putInCart(choices, via) : putOnList(destination.listId, choices);
  announceAddition(report, offers);
  return report;
}

export function takeOneFrom(destination: Destination, product: Product): void {
  // An "Undo" left on screen would take this unit a second time.
  dismissToast();
  if (destination.kind === 'cart') {
    const line = currentCart().lines.find(({ sku }) => sku === product.sku);
    if (line) lowerLine(line);
  } else {
    const unit = { ...product, itemId: itemIdOf(product), quantity: 1, tickedQuantity: null };
    editLists((lists, now) => undoAddition(lists, destination.listId, [unit], now));
  }
}

/** How many of each product the destination holds, by sku. A ticked item counts as none. */
export function heldIn(
  destination: Destination,
  cart: Cart = currentCart(),
  lists: DeviceLists = useListsStore.getState(),
): ReadonlyMap<string, number> {
  if (destination.kind === 'cart') return new Map(cart.lines.map(({ sku, quantity }) => [sku, quantity]));
  const items = liveList(lists, destination.listId)?.items ?? [];
  return new Map(items.flatMap(({ sku, quantity, checked }) => (sku && !checked ? [[sku, quantity]] : [])));
}
