import type { Choice, Product } from '../model';
import type { Section } from '../search/section';
import type { Term } from './term';

const STRONG_SCORE = 0.9;

const piecesIn = ({ size }: Product): number => Number(/(\d+) ?(?:x|un)/i.exec(size)?.[1] ?? 1);

/** What the first tap on "+" adds. */
export function unitsFor({ quantity }: Term, product: Product): number {
  const pieces = piecesIn(product);
  return pieces >= 4 && quantity % pieces === 0 ? quantity / pieces : quantity;
}

/** The section's first card, if it is a strong match. */
export function strongLead({ term, matches: [first] }: Section): Choice | null {
  if (!first || first.score < STRONG_SCORE || (term.quantity > 1 && piecesIn(first.product) > 1)) return null;
  return { product: first.product, quantity: term.quantity };
}

/** What a command adds with no tap. */
export function autoAdd(sections: readonly Section[]): Choice | null {
  const [section] = sections;
  if (!section || sections.length > 1 || (section.matches[1]?.score ?? 0) >= STRONG_SCORE) return null;
  return strongLead(section);
}
