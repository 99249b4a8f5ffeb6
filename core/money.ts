import type { Choice, Product } from '@/core/model';

/** Whole cents: what something costs today, and what it costs without its promotion. */
export interface Cost {
  due: number;
  regular: number;
}

const cents = (euros: number): number => Math.round(euros * 100);

function dueCents({ price, promoPrice, promoEnds }: Product, today: string): number {
  // A product saved in format 1 may hold 0 for no promotion.
  const running = promoPrice && (promoEnds === null || today <= promoEnds);
  return cents(running ? Math.min(promoPrice, price) : price);
}

/** A promotion counts through its end date, and only if it lowers the price. */
export function isOnPromotion(product: Product, today: string): boolean {
  return dueCents(product, today) < cents(product.price);
}

export function costOf(choices: readonly Choice[], today: string): Cost {
  const cost = { due: 0, regular: 0 };
  for (const { product, quantity } of choices) {
    cost.due += dueCents(product, today) * quantity;
    cost.regular += cents(product.price) * quantity;
  }
  return cost;
}

export function percentOff({ due, regular }: Cost): number {
  return due < regular ? Math.max(1, Math.round((100 * (regular - due)) / regular)) : 0;
}
