import {
  millisecondsInMinute,
  minutesInDay,
  minutesInHour
} from 'date-fns/constants';

export interface Countdown {
  days: number;
  hours: number;
  minutes: number;
}

/** Rounds up, so that a locked capsule never shows 0 minutes. */
export const minutesLeft = (until: number, now: number): number =>
  Math.max(0, Math.ceil((until - now) / millisecondsInMinute));

export const toCountdown = (minutes: number): Countdown => ({
  days: Math.floor(minutes / minutesInDay),
  hours: Math.floor((minutes % minutesInDay) / minutesInHour),
  minutes: minutes % minutesInHour
});

/** The share of the wait that has passed, from 0 to 1. */
export function waitProgress(from: number, until: number, now: number): number {
  if (now >= until) return 1;
  return now <= from ? 0 : (now - from) / (until - from);
}
