import type { TFunction } from 'i18next';
import type { Handoff } from '@/core/handoff/schema';

/** "2 accepted, 1 rejected". */
export function tallyOf(handoff: Handoff, t: TFunction): string {
  return (['accepted', 'rejected'] as const)
    .filter((group) => handoff[group].length > 0)
    .map((group) => t(`handoff.${group}`, { count: handoff[group].length }))
    .join(', ');
}
