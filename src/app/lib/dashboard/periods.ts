import {
  addDays,
  eachDayOfInterval,
  eachWeekOfInterval,
  endOfDay,
  endOfMonth,
  endOfWeek,
  startOfDay,
  startOfMonth,
  startOfWeek
} from 'date-fns';
import type { Region } from '../services/system';

/** Whole local days, from their first millisecond to their last. */
export interface Period {
  first: number;
  last: number;
}

type Week = Pick<Region, 'weekStartsOn'>;

export function daysOfWeek(now: number, { weekStartsOn }: Week): Period[] {
  const start = startOfWeek(now, { weekStartsOn });
  return eachDayOfInterval({ start, end: addDays(start, 6) }).map(day => ({
    first: day.getTime(),
    last: endOfDay(day).getTime()
  }));
}

/** The first and the last week are cut where the month begins and ends. */
export function weeksOfMonth(now: number, { weekStartsOn }: Week): Period[] {
  const month = { start: startOfMonth(now), end: endOfMonth(now) };
  return eachWeekOfInterval(month, { weekStartsOn }).map(day => ({
    first: Math.max(+startOfDay(day), +month.start),
    last: Math.min(+endOfWeek(day, { weekStartsOn }), +month.end)
  }));
}
