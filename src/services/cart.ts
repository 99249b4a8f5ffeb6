import { undone, withChange, type Cart, type Line } from '@/core/cart';
import { offered } from '@/core/handoff/states';
import { MAX_CART_LINES, MAX_QUANTITY, type AddedVia } from '@/core/model';
import type { Change, Changed, NamedUnits } from '@/src/services/change';
import { newId } from '@/src/services/ids';
import { changeList, makeList, type NameRefused } from '@/src/services/lists';
import { currentCart, setCart } from '@/src/stores/cart';

export interface LineFull {
  kind: 'line-full';
  name: string;
}

export interface LineDeleted {
  kind: 'line-deleted';
  changed: Changed;
  /** It was the last line of a cart that has been sent, and no later send will take those products back. */
  leavesBasket: boolean;
}

export interface SavedAsList {
  kind: 'saved-as-list';
  name: string;
}

const named = (lines: Line[]): NamedUnits[] => lines.map(({ product, quantity }) => ({ name: product.name, quantity }));

/** Returns a function that undoes the step. */
export function stepTo(after: Cart): () => void {
  const before = currentCart();
  setCart(after);
  return () => setCart(undone(currentCart(), before, after, newId()));
}

function changeLines(change: Parameters<typeof withChange>[1]): Changed {
  const hadRoom = currentCart().lines.length < MAX_CART_LINES;
  const { cart, added, taken, capped, unfit } = withChange(currentCart(), change, newId());
  const fullness = hadRoom && cart.lines.length === MAX_CART_LINES ? 'cart-just-full' : undefined;
  return {
    kind: 'changed',
    added: named(added),
    taken: named(taken),
    capped: named(capped),
    unfit: named(unfit),
    limit: unfit.length > 0 ? 'cart-full' : fullness,
    undo: stepTo(cart),
  };
}

export function changeCart({ add = [], take }: Change, addedVia: AddedVia): Changed {
  const addedAt = new Date().toISOString();
  const lines = add.map(({ product, quantity }) => ({
    id: newId(),
    sku: product.sku,
    product,
    quantity,
    addedVia,
    addedAt,
  }));
  return changeLines({ add: lines, take });
}

/** Adds the lines of the last owner's cart to the open one. If they had asked to send it, so is the joined cart offered. */
export function joinCart(carried: Cart): Changed {
  const changed = changeLines({ add: carried.lines });
  if (carried.state === 'offered') setCart(offered(currentCart()));
  return changed;
}

export function raiseLine(line: Line): LineFull | null {
  changeLines({ add: [{ ...line, quantity: 1 }] });
  return line.quantity + 1 < MAX_QUANTITY ? null : { kind: 'line-full', name: line.product.name };
}

function takeFromLine({ sku }: Line, quantity: number): LineDeleted | null {
  const { basket } = currentCart();
  const changed = changeLines({ take: [{ sku, quantity }] });
  const { lines } = currentCart();
  if (changed.taken.length === 0 || lines.some((line) => line.sku === sku)) return null;
  return { kind: 'line-deleted', changed, leavesBasket: lines.length === 0 && basket.length > 0 };
}

export const lowerLine = (line: Line): LineDeleted | null => takeFromLine(line, 1);
export const deleteLine = (line: Line): LineDeleted | null => takeFromLine(line, MAX_QUANTITY);

export function saveCartAsList(name: string): SavedAsList | NameRefused {
  const made = makeList(name);
  if (made.kind === 'name-refused') return made;
  changeList(made.listId, { add: currentCart().lines });
  return { kind: 'saved-as-list', name: name.trim() };
}
