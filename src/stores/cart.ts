import { z } from 'zod';
import { cartSchema, emptyCart, type Cart } from '@/core/cart';
import { reopened } from '@/core/handoff/states';
import { newId } from '@/src/services/ids';
import { createSavedStore } from '@/src/stores/saved';

export const useCartStore = createSavedStore(
  'cart',
  z.object({ cart: cartSchema.transform(reopened).default(() => emptyCart(newId())) }),
);

export function currentCart(): Cart {
  return useCartStore.getState().cart;
}

export function setCart(cart: Cart): void {
  useCartStore.setState({ cart });
}
