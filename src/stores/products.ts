import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import { withProducts } from '@/core/cart';
import { productSchema, skuSchema, type Product } from '@/core/model';
import { currentCart, setCart } from '@/src/stores/cart';
import { useListsStore } from '@/src/stores/lists';
import { createSavedStore } from '@/src/stores/saved';

/** The products on the shopper's lists, by sku, as last looked up. Null is one that the shop no longer sells. */
export const useProductsStore = createSavedStore('products', z.record(skuSchema, productSchema.nullable()));

/** Null if the shop no longer sells it, and undefined if it has not been looked up. */
export function listedProduct(sku: string): Product | null | undefined {
  return useProductsStore.getState()[sku];
}

/** Brings the cart and the lists up to date with a look-up, and lets go of products that no list holds. */
export function rememberProducts(products: readonly Product[], droppedSkus: readonly string[] = []): void {
  const cart = currentCart();
  setCart(replaceEqualDeep(cart, withProducts(cart, products)));

  const known = new Map(Object.entries(useProductsStore.getState()));
  for (const sku of droppedSkus) known.set(sku, null);
  for (const product of products) known.set(product.sku, replaceEqualDeep(known.get(product.sku), product));

  const listed = new Set(Object.values(useListsStore.getState()).flatMap(({ items }) => items.map(({ sku }) => sku)));
  useProductsStore.setState(Object.fromEntries([...known].filter(([sku]) => listed.has(sku))), true);
}
