import type { Product } from '@/core/model';
import type { Order } from '@/core/purchases';
import { fold } from '@/core/text';
import type { SampleProduct } from '@/dev/sample/catalogue';
import { daysFromNow } from '@/dev/sample/daysFromNow';
import { orderOf } from '@/dev/shop/shop';

const WEEKS = 32;

const wordsOf = ({ name, category }: Product): string[] => fold(`${name} ${category}`).match(/\w{3,}|\d+/g) ?? [];

/** Of the products whose name starts alike, finds the one that shares most words, and then has the shortest name. */
function nearestIn(products: Product[]): (wanted: Product) => Product | undefined {
  const described = products.map((product) => ({ product, words: wordsOf(product) }));
  return (wanted) => {
    const [kind, ...details] = wordsOf(wanted);
    return described
      .filter(({ words }) => words[0] === kind)
      .map(({ product, words }) => ({ product, shared: details.filter((word) => words.includes(word)).length }))
      .sort((a, b) => b.shared - a.shared || a.product.name.length - b.product.name.length)[0]?.product;
  };
}

/** A weekly shop up to three days ago, with the sample's usuals or what comes nearest to them among `products`. */
export function habitualOrders(sample: SampleProduct[], products: Product[]): Order[] {
  const nearest = nearestIn(products);
  const orders = Array.from({ length: WEEKS }, (_, week) => orderOf([], daysFromNow(-3 - 7 * week)));
  for (const [place, { product, bought, weeks, takes }] of sample.filter((entry) => entry.bought > 0).entries()) {
    const { sku, name } = nearest(product) ?? {};
    if (!sku || !name) continue;
    // Evenly spaced, and starting in different weeks, so that the orders vary.
    const [last = 0, first = WEEKS - 1] = weeks;
    const weeksApart = (first - last + 1) / bought;
    const latest = last + (place % Math.floor(weeksApart));
    for (let time = 0; time < bought; time++) {
      orders[latest + Math.floor(time * weeksApart)]?.lines.push({ sku, name, quantity: takes });
    }
  }
  return orders;
}
