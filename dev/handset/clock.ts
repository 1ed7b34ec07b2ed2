import type { Clock } from '~/app/lib/services/clock';
import type { Handset } from './handset';

export function createClock(
  handset: Handset,
  wallTime: () => number = Date.now
): Clock {
  // The simulated phone never sleeps, so its two monotonic clocks are equal.
  const getUptime = (): number =>
    performance.now() + handset.get().uptimeOffset;
  return {
    now: () => wallTime() + handset.get().clockOffset,
    uptime: getUptime,
    getTimeSinceBootMs: getUptime,
    timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone
  };
}

/** Lets time pass. To set the clock by hand, change `clockOffset` alone. */
export function passTime(handset: Handset, milliseconds: number): void {
  const { clockOffset, uptimeOffset } = handset.get();
  handset.set({
    clockOffset: clockOffset + milliseconds,
    uptimeOffset: uptimeOffset + milliseconds
  });
}
