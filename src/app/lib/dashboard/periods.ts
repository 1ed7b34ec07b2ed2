import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { daysInWeek } from 'date-fns/constants';
import type { Region } from '../services/system';

/** Whole local days, from their first millisecond to their last. */
export interface Period {
  first: number;
  last: number;
}

type Week = Pick<Region, 'weekStartsOn'>;

/**
 * Days are numbered as in the month of `today`, and may run past either end.
 * A period ends where the next day starts, since 23:59 can come twice.
 */
function periodOf(today: Date, firstDay: number, lastDay: number): Period {
  const startOf = (day: number): number =>
    new Date(today.getFullYear(), today.getMonth(), day).getTime();
  return { first: startOf(firstDay), last: startOf(lastDay + 1) - 1 };
}

const weekStart = (today: Date, { weekStartsOn }: Week): number =>
  today.getDate() - ((today.getDay() - weekStartsOn + daysInWeek) % daysInWeek);

export function daysOfWeek(now: number, week: Week): Period[] {
  const today = new Date(now);
  const start = weekStart(today, week);
  return Array.from({ length: daysInWeek }, (_, index) =>
    periodOf(today, start + index, start + index)
  );
}

/** The first and the last week are cut where the month begins and ends. */
export function weeksOfMonth(now: number, week: Week): Period[] {
  const today = new Date(now);
  const lastDay = getDaysInMonth(today);
  const periods: Period[] = [];
  let start = weekStart(today, week);
  while (start > 1) start -= daysInWeek;
  for (; start <= lastDay; start += daysInWeek) {
    const end = start + daysInWeek - 1;
    periods.push(periodOf(today, Math.max(start, 1), Math.min(end, lastDay)));
  }
  return periods;
}
