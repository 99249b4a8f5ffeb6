import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { BasketLine, Cart } from '@/core/cart';
import type { Handoff } from '@/core/handoff/schema';
import { removalsOf } from '@/core/handoff/states';
import type { Reason } from '@/core/refusal';
import { useIsOnline } from '@/src/hooks/useDeviceState';
import { present } from '@/src/presenter';
import { visitRetailer } from '@/src/presenter/handoff';
import { clearAccepted, keepCart, noteRemovalsShown, pay } from '@/src/services/handoff';
import { useCartStore } from '@/src/stores/cart';

interface HandoffView extends Record<'send' | 'clear' | 'keep', () => void> {
  cart: Cart;
  visitRetailer: (handoff: Handoff) => void;
}

const actions = {
  send: (): void => present(pay()),
  clear: (): void => present(clearAccepted()),
  keep: (): void => present(keepCart()),
  visitRetailer,
};

export function useHandoff(): HandoffView {
  return { cart: useCartStore().cart, ...actions };
}

/** While one of these holds, the screen asks for the sign-in or the link instead. */
const ACCOUNT_REASONS: readonly Reason[] = ['sign-in-required', 'not-linked', 'link-refused'];

/** Why the send failed, unless that is known to have passed. */
export function useFailure(): Reason | null {
  const failure = useCartStore(({ cart }) => cart.failure);
  const isOnline = useIsOnline();
  if (failure === 'offline') return isOnline ? null : failure;
  return failure && ACCOUNT_REASONS.includes(failure) ? null : failure;
}

/** What the next send would take out of the retailer's basket. The caller shows it, and from then on that send may go. */
export function useShownRemovals(): BasketLine[] {
  const { basket, lines } = useCartStore().cart;
  const removals = removalsOf({ basket, lines });
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) noteRemovalsShown(removals);
  }, [isFocused, removals]);
  return removals;
}
