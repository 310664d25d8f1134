import { useSyncExternalStore } from 'react';

const CLOCK_INTERVAL_MS = 30_000;

const subscribeToClock = (listener) => {
  const timer = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
};

/** Selects a value from the current time in epoch milliseconds, and renders again when that value changes. */
export const useClock = (select) => useSyncExternalStore(subscribeToClock, () => select(Date.now()));
