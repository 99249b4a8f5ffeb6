import { useSyncExternalStore } from 'react';
import { today, watchToday } from '@/src/services/today';

/** The shop's day. It changes at midnight in Lisbon, so that a promotion that has ended stops showing. */
export function useToday(): string {
  return useSyncExternalStore(watchToday, today);
}
