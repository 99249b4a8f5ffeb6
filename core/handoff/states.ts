import { emptyCart, unitsOf, withoutUnits, type Cart, type Line, type Receipt } from '@/core/cart';
import type { Reason } from '@/core/refusal';

/** An earlier receipt goes: whatever comes of this hand-off, it may no longer describe the retailer's basket. */
export function sending(cart: Cart): Cart {
  return { ...cart, state: 'sending', receipt: null, failure: null };
}

export function failed(cart: Cart, failure: Reason): Cart {
  return { ...cart, state: 'failed', failure };
}

const contents = (lines: Line[]): string => lines.map(({ id, quantity }) => `${quantity} ${id}`).join();

export function answered(cart: Cart, receipt: Receipt): Cart {
  const earlier = cart.rejections.filter(({ sku }) => unitsOf(receipt.lines, sku) === 0);
  const rejections = [...earlier, ...receipt.handoff.rejected];
  if (receipt.handoff.status === 'error') return { ...cart, state: 'failed', receipt, rejections };
  const wasEditedMeanwhile = contents(cart.lines) !== contents(receipt.lines);
  return { ...cart, state: wasEditedMeanwhile ? 'building' : 'sent', receipt, rejections };
}

/** A cart that was being sent when the app closed never got its answer. */
export function reopened(cart: Cart): Cart {
  return cart.state === 'sending' ? failed(cart, 'interrupted') : cart;
}

export function acceptedLines({ handoff, lines }: Receipt): Line[] {
  return lines.filter(({ sku }) => handoff.accepted.includes(sku));
}

export function kept(cart: Cart): Cart {
  return { ...cart, receipt: cart.receipt && { ...cart.receipt, isKept: true } };
}

/** What was rejected or added since stays, under a new id, so that its hand-off adds to the retailer's basket. */
export function cleared(cart: Cart, newId: string): Cart {
  if (!cart.receipt) return cart;
  return { ...emptyCart(newId), lines: withoutUnits(cart, acceptedLines(cart.receipt)).lines };
}
