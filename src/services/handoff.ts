import { onlineManager } from '@tanstack/react-query';
import { surplus, type BasketLine, type HandoffResult } from '@/core/cart';
import { answered, awaitsShopper, cleared, failed, kept, offered, removalsOf, sending } from '@/core/handoff/states';
import type { Reason } from '@/core/refusal';
import { diagnose } from '@/src/logger';
import { call } from '@/src/services/backend';
import { stepTo } from '@/src/services/cart';
import { newId } from '@/src/services/ids';
import { syncPurchases } from '@/src/services/purchases';
import { currentCart, setCart } from '@/src/stores/cart';
import { shopperId, useSessionStore } from '@/src/stores/session';

export interface HandoffAnswered {
  kind: 'handoff-answered';
  result: HandoffResult;
  /** All that the shopper asked for went, so they have nothing to read first. */
  isComplete: boolean;
}

export interface HandoffFailed {
  kind: 'handoff-failed';
  reason: Reason;
}

export interface HandoffBegun {
  kind: 'handoff-begun';
  /** How the send ends, if one was made. Null when its cart is no longer here. */
  ending?: Promise<HandoffAnswered | HandoffFailed | null>;
}

export interface CartEmpty {
  kind: 'cart-empty';
}

export type PayOutcome = CartEmpty | HandoffBegun;

export interface CartCleared {
  kind: 'cart-cleared';
  linesLeft: number;
  undo: () => void;
}

export interface CartKept {
  kind: 'cart-kept';
}

let removalsShown: readonly BasketLine[] = [];

/** The shopper can read that the next send takes these units out of the retailer's basket. */
export function noteRemovalsShown(removals: readonly BasketLine[]): void {
  removalsShown = removals;
}

async function sendCart(hasOpenSections: boolean): Promise<HandoffAnswered | HandoffFailed | null> {
  setCart(sending(currentCart(), Date.now()));
  const { id, revision, lines } = currentCart();
  const reply = await call('handoff', { cartId: id, revision, cartSnapshot: lines }).catch(diagnose);

  const cart = currentCart();
  if (cart.id !== id || cart.revision !== revision) return null;
  if (typeof reply === 'string') {
    setCart(failed(cart, reply));
    return { kind: 'handoff-failed', reason: reply };
  }
  const result = { handoff: reply, lines };
  removalsShown = [];
  setCart(answered(cart, result));
  const isComplete = reply.status === 'ok' && currentCart().state === 'sent' && !hasOpenSections;
  return { kind: 'handoff-answered', result, isComplete };
}

/** Sends the cart. It is only offered if the shopper must first sign in, or read what the send would remove. */
export function pay({ hasOpenSections = false } = {}): PayOutcome {
  const cart = currentCart();
  if (cart.lines.length === 0) return { kind: 'cart-empty' };
  if (cart.state === 'sending') return { kind: 'handoff-begun' };

  const isLinked = Boolean(useSessionStore.getState().shopper?.retailerCustomerId);
  if (!isLinked || surplus(removalsOf(cart), removalsShown).length > 0) setCart(offered(cart));
  else if (!onlineManager.isOnline()) setCart(failed(cart, 'offline'));
  else return { kind: 'handoff-begun', ending: sendCart(hasOpenSections) };
  return { kind: 'handoff-begun' };
}

/** For start-up and sign-in. */
export function resumeHandoff(): HandoffBegun | null {
  return shopperId() && awaitsShopper(currentCart()) ? { kind: 'handoff-begun' } : null;
}

/** Clear and Keep show that the shopper is back from the retailer, perhaps with a new order. */
export function clearAccepted(): CartCleared {
  syncPurchases();
  const undo = stepTo(cleared(currentCart(), newId()));
  return { kind: 'cart-cleared', linesLeft: currentCart().lines.length, undo };
}

export function keepCart(): CartKept {
  syncPurchases();
  setCart(kept(currentCart()));
  return { kind: 'cart-kept' };
}
