import { focusManager } from '@tanstack/react-query';
import { lisbonDay } from '@/core/day';
import { MINUTE_MS } from '@/core/durations';

let known = { minute: NaN, day: '' };

/** The shop's day. Every row and card asks as it is drawn, and `Intl` is slow, so it is worked out once a minute. */
export function today(): string {
  const minute = Math.floor(Date.now() / MINUTE_MS);
  if (minute !== known.minute) known = { minute, day: lisbonDay() };
  return known.day;
}

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function waitForNextMinute(): void {
  timer = setTimeout(
    () => {
      waitForNextMinute();
      listeners.forEach((listener) => listener());
    },
    MINUTE_MS - (Date.now() % MINUTE_MS),
  );
}

/** Calls `listener` whenever the day may have changed. Timers stop in the background, so a return counts too. */
export function watchToday(listener: () => void): () => void {
  if (listeners.size === 0) waitForNextMinute();
  listeners.add(listener);
  const stopWatchingFocus = focusManager.subscribe(listener);
  return () => {
    stopWatchingFocus();
    listeners.delete(listener);
    if (listeners.size === 0) clearTimeout(timer);
  };
}
