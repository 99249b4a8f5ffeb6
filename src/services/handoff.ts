import type { Handoff } from '@/core/handoff/schema';
import { answered, cleared, failed, kept, sending } from '@/core/handoff/states';
import { t } from '@/src/i18n';
import { diagnose } from '@/src/logger';
import { goTo } from '@/src/navigation/navigator';
import { call } from '@/src/services/backend';
import { newId } from '@/src/services/ids';
import { openRetailer } from '@/src/services/retailer';
import { currentCart, setCart } from '@/src/stores/cart';
import { useSessionStore } from '@/src/stores/session';
import { showToast } from '@/src/stores/toast';

export function visitRetailer(handoff: Handoff): void {
  openRetailer(handoff).catch(() => showToast('problem', t('handoff.openFailed')));
}

async function sendCart(hasOpenSections: boolean): Promise<void> {
  const { id, lines } = currentCart();
  setCart(sending(currentCart()));
  try {
    const handoff = await call('handoff', { cartId: id, cartSnapshot: lines });
    setCart(answered(currentCart(), { handoff, lines }));
    if (handoff.status === 'ok' && !hasOpenSections) visitRetailer(handoff);
  } catch (error) {
    if (currentCart().id === id) setCart(failed(currentCart(), diagnose(error)));
  }
}

export type PayOutcome = { kind: 'cart-empty' } | { kind: 'handoff-begun' };

/** Sends the cart if the shopper may. If not, the hand-off's screen says what is missing. */
export function pay({ hasOpenSections = false } = {}): PayOutcome {
  const { lines, state } = currentCart();
  if (lines.length === 0) return { kind: 'cart-empty' };
  if (state !== 'sending' && useSessionStore.getState().shopper?.retailerCustomerId) void sendCart(hasOpenSections);
  return { kind: 'handoff-begun' };
}

export function answerReceipt(answer: 'clear' | 'keep'): void {
  setCart(answer === 'clear' ? cleared(currentCart(), newId()) : kept(currentCart()));
  const count = currentCart().lines.length;
  if (answer === 'clear' && count > 0) showToast('problem', t('handoff.remaining', { count }));
  goTo('Tabs', { screen: count > 0 ? 'Cart' : 'Home' });
}

/** At start-up, shows a hand-off that still waits for its Retry, Clear or Keep. */
export function resumeHandoff(): void {
  const { state, receipt } = currentCart();
  if ((receipt && !receipt.isKept) || state === 'failed') goTo('Handoff');
}
