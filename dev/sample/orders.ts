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
  const weeks = Array.from({ length: WEEKS }, () => new Set<Product>());
  for (const [place, { product, bought }] of sample.filter((entry) => entry.bought > 0).entries()) {
    const usual = nearest(product);
    if (!usual) continue;
    // Evenly spaced, and starting in different weeks, so that the orders vary.
    const weeksApart = WEEKS / bought;
    const latest = place % Math.ceil(weeksApart);
    for (let time = 0; time < bought; time++) weeks[latest + Math.floor(time * weeksApart)]?.add(usual);
  }
  return weeks.map((usuals, week) => orderOf([...usuals], daysFromNow(-3 - 7 * week)));
}
