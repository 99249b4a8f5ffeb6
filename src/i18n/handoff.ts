import type { TFunction } from 'i18next';
import type { BasketLine } from '@/core/cart';
import type { Handoff } from '@/core/handoff/schema';

/** "2 accepted, 1 rejected". */
export function tallyOf(handoff: Handoff, t: TFunction): string {
  return (['accepted', 'rejected'] as const)
    .filter((group) => handoff[group].length > 0)
    .map((group) => t(`handoff.${group}`, { count: handoff[group].length }))
    .join(', ');
}

/** "4 × Leite, 1 × Manteiga and 2 more". One unit is counted too, or it would read as the whole line. */
export function describeRemovals(removals: readonly BasketLine[], mostNames: number, t: TFunction): string {
  const names = removals
    .slice(0, mostNames)
    .map(({ quantity, name }) => `${quantity} × ${name}`)
    .join(', ');
  const count = removals.length - mostNames;
  return count > 0 ? t('added.andMore', { names, count }) : names;
}
