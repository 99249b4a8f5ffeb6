import type { Cart } from '@/core/cart';
import type { Handoff } from '@/core/handoff/schema';
import { present } from '@/src/presenter';
import { answerReceipt, pay, visitRetailer } from '@/src/services/handoff';
import { useCartStore } from '@/src/stores/cart';

interface HandoffView extends Pick<Cart, 'state' | 'receipt' | 'failure'> {
  send: () => void;
  visitRetailer: (handoff: Handoff) => void;
  answerReceipt: (answer: 'clear' | 'keep') => void;
}

export function useHandoff(): HandoffView {
  const { state, receipt, failure } = useCartStore().cart;
  return { state, receipt, failure, send: () => present(pay()), visitRetailer, answerReceipt };
}
