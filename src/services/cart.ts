import { unitsOf, withLines, withoutUnits, type Line } from '@/core/cart';
import { MAX_CART_LINES, MAX_QUANTITY, type AddedVia, type Choice } from '@/core/model';
import { t } from '@/src/i18n';
import { announceAddition, namesOf, type AdditionReport } from '@/src/services/addition';
import type { Change, Changed } from '@/src/services/change';
import { newId } from '@/src/services/ids';
import { currentCart, setCart } from '@/src/stores/cart';
import { showRemoval, showToast } from '@/src/stores/toast';

const named = (lines: Line[]): AdditionReport['added'] =>
  lines.map(({ product, quantity }) => ({ name: product.name, quantity }));

export function putLines(lines: readonly Line[], position?: number): AdditionReport {
  const hadRoom = currentCart().lines.length < MAX_CART_LINES;
  const { cart, added, capped, unfit } = withLines(currentCart(), lines, position);
  setCart(cart);

  let note;
  if (unfit.length > 0) note = t('added.cartFull', { limit: MAX_CART_LINES, names: namesOf(named(unfit)) });
  else if (hadRoom && cart.lines.length === MAX_CART_LINES) note = t('added.lastLine', { limit: MAX_CART_LINES });
  const undo = (): void => setCart(withoutUnits(currentCart(), added));
  return { added: named(added), capped: named(capped), unfit: named(unfit), note, undo };
}

export function putInCart(choices: readonly Choice[], addedVia: AddedVia): AdditionReport {
  const addedAt = new Date().toISOString();
  return putLines(
    choices.map(({ product, quantity }) => ({ id: newId(), sku: product.sku, product, quantity, addedVia, addedAt })),
  );
}

export function changeCart({ add = [], take = [] }: Change, addedVia: AddedVia): Changed {
  const before = currentCart();
  const addedAt = new Date().toISOString();
  const incoming = add.map((choice) => ({ ...choice, id: newId(), sku: choice.product.sku, addedVia, addedAt }));
  const taken = before.lines
    .map((line) => ({ ...line, quantity: Math.min(line.quantity, unitsOf(take, line.sku)) }))
    .filter(({ quantity }) => quantity > 0);
  const gap = before.lines.findIndex(({ sku, quantity }) => unitsOf(taken, sku) === quantity);
  const rest = taken.length > 0 ? withoutUnits(before, taken) : before;
  const { cart, added, capped, unfit } = withLines(rest, incoming, gap < 0 ? undefined : gap);
  setCart(cart);

  const undo = (): void => {
    const { lines } = currentCart();
    const stillThere = added.map(({ id, sku, quantity }) => ({
      id,
      quantity: Math.max(0, Math.min(quantity, unitsOf(lines, sku) - unitsOf(before.lines, sku))),
    }));
    setCart(withoutUnits(currentCart(), stillThere));
    for (const line of taken)
      putLines(
        [line],
        before.lines.findIndex(({ id }) => id === line.id),
      );
  };
  const isJustFull = before.lines.length < MAX_CART_LINES && cart.lines.length === MAX_CART_LINES;
  const limit = unfit.length > 0 ? 'cart-full' : isJustFull ? 'cart-just-full' : undefined;
  return {
    kind: 'changed',
    added: named(added),
    taken: named(taken),
    capped: named(capped),
    unfit: named(unfit),
    limit,
    undo,
  };
}

export function raiseLine(line: Line): void {
  putLines([{ ...line, quantity: 1 }]);
  if (line.quantity + 1 < MAX_QUANTITY) return;
  showToast('problem', t('added.capped', { limit: MAX_QUANTITY, names: line.product.name }));
}

export function lowerLine(line: Line): void {
  if (line.quantity === 1) deleteLine(line);
  else setCart(withoutUnits(currentCart(), [{ id: line.id, quantity: 1 }]));
}

export function deleteLine({ id }: Line): void {
  const { lines } = currentCart();
  const position = lines.findIndex((each) => each.id === id);
  const line = lines[position];
  if (!line) return;
  setCart(withoutUnits(currentCart(), [line]));
  const restore = (): void => {
    const report = putLines([line], position);
    if (report.unfit.length > 0) announceAddition(report);
  };
  showRemoval(line.product.name, restore);
}
