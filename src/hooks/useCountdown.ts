import { useEffect, useState } from 'react';

/** Counts by the clock, since timers stand still while the shopper is in their mail app. */
export function useCountdown(): [secondsLeft: number, start: (seconds: number) => void] {
  const [{ endsAt, secondsLeft }, setCountdown] = useState({ endsAt: 0, secondsLeft: 0 });
  const isRunning = secondsLeft > 0;
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setCountdown({ endsAt, secondsLeft: Math.round((endsAt - Date.now()) / 1000) }),
      1000,
    );
    return () => clearInterval(timer);
  }, [endsAt, isRunning]);
  return [secondsLeft, (seconds) => setCountdown({ endsAt: Date.now() + seconds * 1000, secondsLeft: seconds })];
}
