import type { Handoff } from '@/core/handoff/schema';
import { answered, cleared, failed, kept, sending } from '@/core/handoff/states';
import { Refusal } from '@/core/refusal';
import { t } from '@/src/i18n';
import { diagnose } from '@/src/logger';
import { goTo } from '@/src/navigation/navigator';
import { call } from '@/src/services/backend';
import { newId } from '@/src/services/ids';
import { openRetailer } from '@/src/services/retailer';
import { currentCart, setCart } from '@/src/stores/cart';
import { useSessionStore } from '@/src/stores/session';
import { dismissToast, showToast } from '@/src/stores/toast';

export function visitRetailer(handoff: Handoff): void {
  openRetailer(handoff).catch(() => showToast('problem', t('handoff.openFailed')));
}

async function sendCart(): Promise<void> {
  const { id, lines } = currentCart();
  setCart(sending(currentCart()));
  try {
    const handoff = await call('handoff', { cartId: id, cartSnapshot: lines });
    setCart(answered(currentCart(), { handoff, lines }));
    if (handoff.status === 'ok') visitRetailer(handoff);
  } catch (error) {
    if (currentCart().id === id) setCart(failed(currentCart(), diagnose(error)));
  }
}

/** Opens the hand-off, and sends the cart if the shopper may. If not, that screen says what is missing. */
export function pay(): void {
  const { lines, state } = currentCart();
  if (lines.length === 0) throw new Refusal('cart-empty');
  // An "Undo" left on screen would now change a cart that the retailer already has.
  dismissToast();
  if (state !== 'sending' && useSessionStore.getState().shopper?.retailerCustomerId) void sendCart();
  goTo('Handoff');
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
