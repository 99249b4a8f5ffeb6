import { answered, cleared, failed, kept, sending } from '@/core/handoff';
import type { Handoff } from '@/core/model';
import { reasonOf, Refusal } from '@/core/refusal';
import { t } from '../i18n';
import { goTo } from '../navigation/navigator';
import { currentCart, setCart } from '../stores/cart';
import { useSessionStore } from '../stores/session';
import { dismissToast, showToast } from '../stores/toast';
import { call } from './backend';
import { newId } from './ids';
import { openRetailer } from './retailer';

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
    if (currentCart().id === id) setCart(failed(currentCart(), reasonOf(error)));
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
