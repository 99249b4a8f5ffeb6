import type { Product } from '@/core/model';
import type { Order } from '@/core/purchases';
import { fold } from '@/core/text';
import { orderOf } from '../shop/shop';
import type { SampleProduct } from './catalogue';
import { daysFromNow } from './daysFromNow';

const WEEKS = 32;

/** Finds the shortest name that starts with the most words of a given one. In the sample, that is the product itself. */
function nearestIn(products: Product[]): (name: string) => Product | undefined {
  const shortestFirst = products
    .map((product) => ({ product, text: `${fold(product.name)} ` }))
    .sort((a, b) => a.text.length - b.text.length);
  return (name) => {
    for (const words = fold(name).split(' '); words.length > 0; words.pop()) {
      const start = `${words.join(' ')} `;
      const found = shortestFirst.find(({ text }) => text.startsWith(start));
      if (found) return found.product;
    }
  };
}

/** A weekly shop up to three days ago, with the sample's usuals or what comes nearest to them among `products`. */
export function habitualOrders(sample: SampleProduct[], products: Product[]): Order[] {
  const nearest = nearestIn(products);
  const weeks = Array.from({ length: WEEKS }, () => new Set<Product>());
  for (const [place, { product, bought }] of sample.filter((entry) => entry.bought > 0).entries()) {
    const usual = nearest(product.name);
    if (!usual) continue;
    const weeksApart = WEEKS / bought;
    for (let time = 0; time < bought; time++)
      weeks[Math.floor((place % weeksApart) + time * weeksApart) % WEEKS]?.add(usual);
  }
  return weeks.map((usuals, week) => orderOf([...usuals], daysFromNow(-3 - 7 * week)));
}
