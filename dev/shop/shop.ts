import { randomUUID } from 'node:crypto';
import type { Choice, Product, SentLine } from '@/core/model';
import type { Order } from '@/core/purchases';
import type { CartReply } from '@/functions/src/retailer/contract';
import { sha256 } from '@/functions/src/sha256';

export interface Customer {
  id: string;
  email: string;
  orders: Order[];
  /** What the basket holds, by the id of the cart that it came from. */
  carts: Map<string, Choice[]>;
  /** The highest revision of each cart id. These outlast a checkout, so that a late request fills no new basket. */
  revisions: Map<string, number>;
}

/** All that the stand-in retailer knows. It lives in memory. */
export interface Shop {
  products: Product[];
  soldOut: Set<string>;
  customers: Customer[];
}

export function addCustomer(shop: Shop, email: string, orders: Order[]): Customer {
  // The same id at every start, since saved accounts are linked to it.
  const customer = { id: sha256(email).slice(0, 12), email, orders, carts: new Map(), revisions: new Map() };
  shop.customers.push(customer);
  return customer;
}

export function orderOf(products: Pick<Product, 'sku' | 'name'>[], placedAt: Date): Order {
  const lines = products.map(({ sku, name }) => ({ sku, name, quantity: 1 }));
  return { id: randomUUID(), placedAt: placedAt.toISOString(), lines };
}

/** Notes a request's revision, unless a higher one came first. */
export function admitRevision({ revisions }: Customer, cartId: string, revision: number): boolean {
  if (revision < (revisions.get(cartId) ?? 0)) return false;
  revisions.set(cartId, revision);
  return true;
}

export function replaceCart(
  shop: Shop,
  customer: Customer,
  cartId: string,
  lines: SentLine[],
): Pick<CartReply, 'accepted' | 'rejected'> {
  const taken: Choice[] = [];
  const rejected: CartReply['rejected'] = [];
  const quantities = new Map(lines.map(({ sku, quantity }) => [sku, quantity]));
  const sold = new Map(shop.products.filter(({ sku }) => quantities.has(sku)).map((product) => [product.sku, product]));
  for (const [sku, quantity] of quantities) {
    const product = sold.get(sku);
    if (!product) rejected.push({ sku, reason: 'not-sold' });
    else if (shop.soldOut.has(sku)) rejected.push({ sku, reason: 'out-of-stock' });
    else taken.push({ product, quantity });
  }
  customer.carts.set(cartId, taken);
  return { accepted: taken.map(({ product }) => product.sku), rejected };
}

/** One line for each product, added up over the customer's carts. */
export function basketOf({ carts }: Customer): Choice[] {
  const lines = new Map<string, Choice>();
  for (const { product, quantity } of [...carts.values()].flat()) {
    lines.set(product.sku, { product, quantity: quantity + (lines.get(product.sku)?.quantity ?? 0) });
  }
  return [...lines.values()];
}

export function checkOut(customer: Customer): void {
  const products = basketOf(customer).map(({ product }) => product);
  if (products.length > 0) customer.orders.push(orderOf(products, new Date()));
  customer.carts.clear();
}
