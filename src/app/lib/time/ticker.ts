import type { Services } from '../services';
import type { Unsubscribe } from '../services/clock';

/** The clock as screens see it: one reading that all of them share. */
export interface Ticker {
  now(): number;
  subscribe(listener: () => void): Unsubscribe;
}

// Unlock times fall on any second, so a tick each minute would run late.
const TICK_MS = 1000;

export function createTicker({ clock, system }: Services): Ticker {
  const listeners = new Set<() => void>();
  let now = clock.now();
  let stop: Unsubscribe | null = null;

  const tick = (): void => {
    now = clock.now();
    listeners.forEach(listener => listener());
  };
  const start = (): Unsubscribe => {
    const timer = setInterval(tick, TICK_MS);
    const unsubscribe = system.onPresence(tick);
    now = clock.now();
    return () => {
      clearInterval(timer);
      unsubscribe();
      stop = null;
    };
  };

  return {
    now: () => now,
    subscribe(listener) {
      stop ??= start();
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) stop?.();
      };
    }
  };
}
