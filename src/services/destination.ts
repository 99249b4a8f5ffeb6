import type { Cart } from '@/core/cart';
import type { Destination } from '@/core/destination';
import type { AddedVia, Product } from '@/core/model';
import { changeCart } from '@/src/services/cart';
import type { Changed, NamedUnits } from '@/src/services/change';
import { takeOffList, untickedItems } from '@/src/services/lists';
import { currentCart } from '@/src/stores/cart';
import { useListsStore } from '@/src/stores/lists';
import { listedProduct } from '@/src/stores/products';

/** A line of the cart, or an unticked item of a list. Free text has no sku. */
export interface Held extends NamedUnits {
  sku: string | null;
  product?: Product | null;
}

/** Undefined for a list that is gone. */
export function contentsOf(
  destination: Destination,
  cart: Cart = currentCart(),
  lists = useListsStore.getState(),
): Held[] | undefined {
  if (destination.kind === 'cart') return cart.lines.map((line) => ({ ...line, name: line.product.name }));
  const items = untickedItems(lists, destination.listId);
  return items?.map((item) => ({ ...item, product: item.sku === null ? null : listedProduct(item.sku) }));
}

export function unitsHeld(contents: readonly Held[] | undefined, sku: string): number {
  return contents?.find((held) => held.sku === sku)?.quantity ?? 0;
}

export function takeOut(destination: Destination, lines: readonly Held[], via: AddedVia): Changed {
  if (destination.kind === 'list') return takeOffList(destination.listId, lines);
  return changeCart({ take: lines.flatMap(({ sku, quantity }) => (sku === null ? [] : { sku, quantity })) }, via);
}
