import type { Choice } from '@/core/model';
import type { Section } from '@/core/search/section';

/** The section's one strong match, in the amount that was asked for. */
export function usualChoice({ matches, usual }: Section): Choice | null {
  const match = matches.find(({ product }) => product.sku === usual);
  return match ? { product: match.product, quantity: match.units } : null;
}

/** What a command adds with no tap: the usual of its one term. */
export function autoAdd([section, ...others]: readonly Section[]): Choice | null {
  return section && others.length === 0 ? usualChoice(section) : null;
}
