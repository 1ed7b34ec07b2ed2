import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { millisecondsInMinute } from 'date-fns/constants';
import {
  enum as oneOf,
  number,
  object,
  string,
  type ZodNumber,
  type ZodType
} from 'zod';
import { because, isBlank, textLength, titleRule } from '../input';
import { CATEGORIES, type Category } from './categories';

export const MAX_BODY_LENGTH = 20_000;

/** Backups hold ISO 8601 times, whose years have four digits. */
const LATEST_UNLOCK = Date.UTC(9999, 0, 1);

export const UNLOCK_PRESETS = {
  week: { weeks: 1 },
  month: { months: 1 },
  year: { years: 1 },
  fiveYears: { years: 5 }
} satisfies Record<string, Duration>;

export type UnlockPreset = keyof typeof UNLOCK_PRESETS;

/** A month or a year later clamps to the month's end. */
export const presetAfter = (from: number, preset: UnlockPreset): number =>
  add(from, UNLOCK_PRESETS[preset]).getTime();

export type CapsuleState = 'locked' | 'ready' | 'opened';

export function capsuleState(
  { unlockAt, openedAt }: { unlockAt: number; openedAt: number | null },
  now: number
): CapsuleState {
  if (openedAt !== null) return 'opened';
  return now >= unlockAt ? 'ready' : 'locked';
}

/** What the Create form holds, apart from attachments. */
export interface CapsuleFields {
  templateId: string | null;
  title: string;
  category: Category;
  unlockAt: number;
  /** The preset that produced `unlockAt`. Null or absent for a picked date. */
  unlockDelay?: Duration | null;
  body: string;
}

export const unlockRule = (now: number): ZodNumber =>
  number()
    .min(now + millisecondsInMinute, because('dateTooSoon'))
    .max(LATEST_UNLOCK, because('dateTooFar'));

/** Checked by the form, and again by Seal. */
export const capsuleRules = (
  now: number,
  attachmentCount: number
): ZodType<CapsuleFields, CapsuleFields> =>
  object({
    templateId: string().nullable(),
    title: titleRule(),
    category: oneOf(CATEGORIES),
    unlockAt: unlockRule(now),
    body: string()
      .refine(
        body => textLength(body) <= MAX_BODY_LENGTH,
        because('bodyTooLong')
      )
      .refine(
        body => attachmentCount > 0 || !isBlank(body),
        because('contentMissing')
      )
  });
