import {
  add,
  differenceInCalendarDays,
  type Duration,
  intervalToDuration,
  setHours,
  startOfDay
} from 'date-fns';
import { z } from 'zod';
import { because, titleRule } from '../input';
import { dayOf, dayStart } from '../time/days';
import { type PhotoRole, PROJECT_TYPES, type ProjectType } from './kinds';

/** What the form for a new project holds, apart from its photo. */
export interface ProjectFields {
  title: string;
  type: ProjectType;
  /** YYYY-MM-DD. */
  targetDate: string;
}

export const targetRule = (now: number): z.ZodType<string, string> =>
  z.iso
    .date(because('dateTooFar'))
    .refine(day => day >= dayOf(now), because('dayInPast'));

/** Checked by the form, and again where the project is stored. */
export const projectRules = (
  now: number
): z.ZodType<ProjectFields, ProjectFields> =>
  z.object({
    title: titleRule,
    type: z.enum(PROJECT_TYPES),
    targetDate: targetRule(now)
  });

/** The day of one photo, given the `other` one of its project. */
export const photoDayRule = (
  now: number,
  other: { role: PhotoRole; addedAt: number } | undefined
): z.ZodType<string, string> =>
  z
    .string()
    .refine(day => day <= dayOf(now), because('dayInFuture'))
    .refine(day => {
      if (!other) return true;
      const limit = dayOf(other.addedAt);
      return other.role === 'after' ? day <= limit : day >= limit;
    }, because('daysOutOfOrder'));

export const TARGET_PRESETS = {
  month: { months: 1 },
  threeMonths: { months: 3 },
  sixMonths: { months: 6 },
  year: { years: 1 }
} satisfies Record<string, Duration>;

export type TargetPreset = keyof typeof TARGET_PRESETS;

export const targetAfter = (today: string, preset: TargetPreset): string =>
  dayOf(add(dayStart(today), TARGET_PRESETS[preset]));

/** Zero once the target date has come. */
export const daysToGo = (targetDate: string, now: number): number =>
  Math.max(0, differenceInCalendarDays(dayStart(targetDate), now));

const SPAN_UNITS = ['years', 'months', 'days'] as const;

/** Unlike midnight, noon exists on every day in every time zone. */
const noonOf = (instant: number): Date => setHours(startOfDay(instant), 12);

/** The calendar time between two days, in its two largest adjacent units. */
export function timeBetween(
  from: number,
  to: number
): { unit: (typeof SPAN_UNITS)[number]; count: number }[] {
  const span = intervalToDuration({
    start: noonOf(Math.min(from, to)),
    end: noonOf(Math.max(from, to))
  });
  return SPAN_UNITS.slice(span.years ? 0 : 1)
    .slice(0, 2)
    .map(unit => ({ unit, count: span[unit] ?? 0 }))
    .filter(({ count }) => count > 0);
}
