import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { startOfMinute } from 'date-fns/startOfMinute';
import { daysInYear, monthsInYear } from 'date-fns/constants';
import { type CapsuleFields, UNLOCK_PRESETS } from '../capsules/rules';
import { isTemplateId, TEMPLATES } from '../capsules/templates';
import type { Journal } from '../journal/journal';
import { startDraft } from './draft';

/** Rounds a long delay to whole months, so the day of the month is preserved. */
function convertDaysToDelay(days: number): Duration {
  const months = Math.round((days / daysInYear) * monthsInYear);
  return months > 0 ? { months } : { days };
}

const getUnlockAt = (now: number, delay: Duration): number =>
  add(startOfMinute(now), delay).getTime();

/** Returns a new form's values: the template's category and delay, or one year. */
export function getDefaultFields(
  now: number,
  templateId: string | null = null
): CapsuleFields {
  const template = isTemplateId(templateId) ? TEMPLATES[templateId] : null;
  const unlockDelay = template
    ? convertDaysToDelay(template.defaultOffsetDays)
    : UNLOCK_PRESETS.year;
  return {
    templateId,
    title: '',
    category: template?.defaultCategory ?? 'personal',
    unlockAt: getUnlockAt(now, unlockDelay),
    unlockDelay,
    body: ''
  };
}

/** Recomputes `unlockAt` from `now` if it came from a preset, not the picker. */
export function restartUnlockDelay(
  fields: CapsuleFields,
  now: number
): CapsuleFields {
  if (!fields.unlockDelay) return fields;
  return { ...fields, unlockAt: getUnlockAt(now, fields.unlockDelay) };
}

/** Starts a draft that counts as the owner's own only once they change it. */
export const suggestDraft = (
  journal: Journal,
  fields: Partial<CapsuleFields> = {}
): Promise<string> =>
  startDraft(journal, {
    ...getDefaultFields(journal.services.clock.now(), fields.templateId),
    ...fields,
    suggested: true
  });
