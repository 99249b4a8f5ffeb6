import {
  emptyCart,
  haveSameUnits,
  surplus,
  unitsOf,
  type BasketLine,
  type Cart,
  type HandoffResult,
  type Line,
} from '@/core/cart';
import type { Reason } from '@/core/refusal';

export function basketLines(lines: readonly Line[]): BasketLine[] {
  return lines.map(({ sku, quantity, product }) => ({ sku, quantity, name: product.name }));
}

export function acceptedLines({ handoff, lines }: HandoffResult): Line[] {
  return lines.filter(({ sku }) => handoff.accepted.includes(sku));
}

/** The units that sending the cart now would take out of the retailer's basket. */
export function removalsOf({ basket, lines }: Pick<Cart, 'basket' | 'lines'>): BasketLine[] {
  return surplus(basket, lines);
}

export function offered(cart: Cart): Cart {
  return { ...cart, state: 'offered', result: cart.state === 'failed' ? null : cart.result, failure: null };
}

/**
 * An earlier result goes: whatever comes of this send, it may no longer describe the retailer's basket. The revision
 * follows the clock, so it rises even when the last one could not be saved.
 */
export function sending(cart: Cart, now: number): Cart {
  const raised = basketLines(cart.lines).filter(({ sku, quantity }) => quantity > unitsOf(cart.basket, sku));
  const basket = [...cart.basket.filter(({ sku }) => unitsOf(raised, sku) === 0), ...raised];
  return { ...cart, revision: Math.max(cart.revision + 1, now), basket, state: 'sending', result: null, failure: null };
}

export function failed(cart: Cart, failure: Reason): Cart {
  return { ...cart, state: 'failed', result: null, failure };
}

export function answered(cart: Cart, result: HandoffResult): Cart {
  const earlier = cart.rejections.filter(({ sku }) => unitsOf(result.lines, sku) === 0);
  const ifAccepted = haveSameUnits(cart.lines, result.lines) ? 'sent' : 'building';
  return {
    ...cart,
    basket: basketLines(acceptedLines(result)),
    state: result.handoff.status === 'error' ? 'failed' : ifAccepted,
    result,
    rejections: [...earlier, ...result.handoff.rejected],
  };
}

/** A cart that was being sent when the app closed never got its answer. An older failure's reason may no longer hold. */
export function reopened(cart: Cart): Cart {
  return cart.state === 'sending' ? failed(cart, 'interrupted') : { ...cart, failure: null };
}

/** Whether the hand-off waits for the shopper's Send, Retry, Clear or Keep. */
export function awaitsShopper({ state, result }: Cart): boolean {
  return state === 'offered' || state === 'failed' || (result !== null && !result.isKept);
}

export function kept(cart: Cart): Cart {
  return { ...cart, result: cart.result && { ...cart.result, isKept: true } };
}

/** What was rejected or added since stays, under a new id, so that its hand-off adds to the retailer's basket. */
export function cleared(cart: Cart, newId: string): Cart {
  if (!cart.result) return cart;
  const accepted = acceptedLines(cart.result).filter(({ id }) => cart.lines.some((line) => line.id === id));
  const lines = surplus(cart.lines, accepted);
  return { ...emptyCart(newId), lines, rejections: cart.rejections.filter(({ sku }) => unitsOf(lines, sku) > 0) };
}
