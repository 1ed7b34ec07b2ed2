import { millisecondsInDay } from 'date-fns/constants';

export interface Streaks {
  current: number;
  longest: number;
  sealedToday: boolean;
}

/** A bare YYYY-MM-DD parses as UTC, where every day is as long as the next. */
const dayNumber = (day: string): number => Date.parse(day) / millisecondsInDay;

/**
 * `days` are distinct and ascending. Some may lie after `today`, once the clock
 * has moved back or the owner has flown west.
 */
export function countStreaks(days: string[], today: string): Streaks {
  const streaks = { current: 0, longest: 0, sealedToday: days.includes(today) };
  const last = dayNumber(today);
  let previous = NaN;
  let run = 0;
  for (const day of days) {
    const number = dayNumber(day);
    run = number === previous + 1 ? run + 1 : 1;
    previous = number;
    streaks.longest = Math.max(streaks.longest, run);
    if (number === last || number === last - 1) streaks.current = run;
  }
  return streaks;
}
