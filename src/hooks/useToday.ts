import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { lisbonDay } from '@/core/day';

/** The shop's day, read again when the app returns, so that a promotion that ended overnight stops showing. */
export function useToday(): string {
  return useSyncExternalStore(focusManager.subscribe, lisbonDay);
}
