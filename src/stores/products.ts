import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import { withProducts } from '@/core/cart';
import { skusOf } from '@/core/lists/device/read';
import { productSchema, skuSchema, type Product } from '@/core/model';
import { currentCart, setCart } from '@/src/stores/cart';
import { useListsStore } from '@/src/stores/lists';
import { createSavedStore, ownValue } from '@/src/stores/saved';

/** The products on the shopper's lists, by sku, as last looked up. Read one through `listedProduct`. */
export const useProductsStore = createSavedStore('products', z.record(skuSchema, productSchema.nullable()));

/** Null if the shop no longer sells it, and undefined if it has not been looked up. */
export function listedProduct(sku: string): Product | null | undefined {
  return ownValue(useProductsStore.getState(), sku);
}

/** Keeps what was looked up for these SKUs, which are on a list. */
export function keepListedProducts(lookUps: readonly (readonly [sku: string, Product | null])[]): void {
  const news = lookUps.filter(([sku, product]) => replaceEqualDeep(listedProduct(sku), product) !== listedProduct(sku));
  if (news.length === 0) return;
  useProductsStore.setState((known) => Object.fromEntries([...Object.entries(known), ...news]), true);
}

/** Brings the cart and the lists up to date with a look-up. */
export function rememberProducts(products: readonly Product[]): void {
  const cart = currentCart();
  setCart(replaceEqualDeep(cart, withProducts(cart, products)));
  const listed = products.filter(({ sku }) => listedProduct(sku) !== undefined);
  keepListedProducts(listed.map((product) => [product.sku, product]));
}

export function forgetUnlistedProducts(): void {
  const listed = new Set(Object.values(useListsStore.getState()).flatMap(skusOf));
  const known = Object.entries(useProductsStore.getState());
  const kept = known.filter(([sku]) => listed.has(sku));
  if (kept.length < known.length) useProductsStore.setState(Object.fromEntries(kept), true);
}
