import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { monthsToYears } from 'date-fns/monthsToYears';
import { monthsInYear } from 'date-fns/constants';
import { enum as oneOf, iso, object, type ZodType } from 'zod';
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

export const targetRule = (now: number): ZodType<string, string> =>
  iso
    .date(because('dateTooFar'))
    .refine(day => day >= dayOf(now), because('dayInPast'));

/** Checked by the form, and again where the project is stored. */
export const projectRules = (
  now: number
): ZodType<ProjectFields, ProjectFields> =>
  object({
    title: titleRule(),
    type: oneOf(PROJECT_TYPES),
    targetDate: targetRule(now)
  });

/** The day of one photo, given the `other` one of its project. */
export const photoDayRule = (
  now: number,
  other: { role: PhotoRole; addedAt: number } | undefined
): ZodType<string, string> =>
  iso
    .date(because('dayInFuture'))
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

/** The calendar time between two days, in its two largest adjacent units. */
export function timeBetween(
  one: number,
  other: number
): { unit: 'years' | 'months' | 'days'; count: number }[] {
  const [from, to] = [Math.min(one, other), Math.max(one, other)];
  const daysPast = (months: number): number =>
    differenceInCalendarDays(to, add(from, { months }));
  let months = differenceInCalendarMonths(to, from);
  if (daysPast(months) < 0) months--;
  const years = monthsToYears(months);
  return (
    [
      { unit: 'years', count: years },
      { unit: 'months', count: months % monthsInYear },
      { unit: 'days', count: years > 0 ? 0 : daysPast(months) }
    ] as const
  ).filter(({ count }) => count > 0);
}
