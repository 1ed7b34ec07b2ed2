import { z } from 'zod';
import { because, titleRule } from '../input';
import { dayOf } from '../time/days';
import { PROJECT_TYPES, type ProjectType } from './kinds';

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
