import { add } from 'date-fns/add';
import { startOfMinute } from 'date-fns/startOfMinute';
import { daysInYear, monthsInYear } from 'date-fns/constants';
import { type CapsuleFields, presetAfter } from '../capsules/rules';
import { isTemplateId, TEMPLATES } from '../capsules/templates';
import type { Journal } from '../journal/journal';
import { startDraft } from './draft';

/** A long wait is whole months, so a birthday letter opens on a birthday. */
function afterWait(from: number, days: number): number {
  const months = Math.round((days / daysInYear) * monthsInYear);
  return add(from, months > 0 ? { months } : { days }).getTime();
}

/** What a new form holds: a ritual's category and wait, or else a year's. */
export function defaultFields(
  now: number,
  templateId: string | null = null
): CapsuleFields {
  const template = isTemplateId(templateId) ? TEMPLATES[templateId] : null;
  const from = startOfMinute(now).getTime();
  return {
    templateId,
    title: '',
    category: template?.defaultCategory ?? 'personal',
    unlockAt: template
      ? afterWait(from, template.defaultOffsetDays)
      : presetAfter(from, 'year'),
    body: ''
  };
}

/** Starts a draft that counts as the owner's own only once they change it. */
export const suggestDraft = (
  journal: Journal,
  fields: Partial<CapsuleFields> = {}
): Promise<string> =>
  startDraft(journal, {
    ...defaultFields(journal.services.clock.now(), fields.templateId),
    ...fields,
    suggested: true
  });
