import { randomUUID } from 'node:crypto';
import type { Product } from '@/core/model';
import type { Order } from '@/core/purchases';
import { daysFromNow } from '@/dev/sample/daysFromNow';
import { addCustomer, basketOf, orderOf } from '@/dev/shop/shop';
import type { Stack } from '@/dev/stack';

export const freshEmail = () => `cliente-${randomUUID().slice(0, 8)}@example.com`;

/** So many orders of one product, a week apart, the last of them `daysAgo`. */
export const bought = (product: Pick<Product, 'sku' | 'name'>, times: number, daysAgo = 3) =>
  Array.from({ length: times }, (_, week) => orderOf([product], daysFromNow(-daysAgo - 7 * week)));

/** A customer of the retailer who has not used the app yet. */
export function newCustomer({ shop }: Stack, orders: Order[]) {
  const customer = addCustomer(shop, freshEmail(), orders);
  return {
    email: customer.email,
    customerId: customer.id,
    /** The retailer's own array: push to it to place another order. */
    orders,
    /** The quantities in their basket at the retailer, by SKU. */
    basket: () => Object.fromEntries(basketOf(customer).map(({ product, quantity }) => [product.sku, quantity])),
  };
}

/** A customer who is signed in and linked. */
export async function newShopper(stack: Stack, orders: Order[]) {
  const customer = newCustomer(stack, orders);
  const { id, token } = await stack.signIn(customer.email);
  await stack.call('linkCustomer', {}, token);
  return { ...customer, id, token };
}
