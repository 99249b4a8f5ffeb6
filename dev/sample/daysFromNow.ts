import { DAY_MS } from '@/core/durations';

export const daysFromNow = (days: number): Date => new Date(Date.now() + days * DAY_MS);
