import type { Clock } from '~/app/lib/services/clock';
import type { Handset } from './handset';

export const createClock = (
  handset: Handset,
  wallTime: () => number = Date.now
): Clock => ({
  now: () => wallTime() + handset.get().clockOffset,
  uptime: () => performance.now() + handset.get().uptimeOffset,
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone
});

/** Lets time pass. To set the clock by hand, change `clockOffset` alone. */
export function passTime(handset: Handset, milliseconds: number): void {
  const { clockOffset, uptimeOffset } = handset.get();
  handset.set({
    clockOffset: clockOffset + milliseconds,
    uptimeOffset: uptimeOffset + milliseconds
  });
}
