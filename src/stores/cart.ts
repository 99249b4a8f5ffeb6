import { z } from 'zod';
import { cartSchema, emptyCart, handoffResultSchema, type Cart } from '@/core/cart';
import { acceptedLines, basketLines, reopened } from '@/core/handoff/states';
import { newId } from '@/src/services/ids';
import { createSavedStore } from '@/src/stores/saved';

const format1Schema = cartSchema
  .pick({ id: true, lines: true, state: true })
  .extend({ receipt: handoffResultSchema.nullable() });

function fromFormat1(data: unknown): Cart {
  const { id, lines, state, receipt: result } = format1Schema.parse(data);
  const unanswered = state === 'building' ? [] : lines;
  const basket = basketLines(result ? acceptedLines(result) : unanswered);
  return { ...emptyCart(id), lines, basket, state, result, rejections: result?.handoff.rejected ?? [] };
}

export const useCartStore = createSavedStore(
  'cart',
  z.object({ cart: cartSchema.transform(reopened).default(() => emptyCart(newId())) }),
  [fromFormat1],
);

export function currentCart(): Cart {
  return useCartStore.getState().cart;
}

export function setCart(cart: Cart): void {
  useCartStore.setState({ cart });
}
