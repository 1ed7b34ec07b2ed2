import { addDays, startOfMinute } from 'date-fns';
import { type CapsuleFields, presetAfter } from '../capsules/rules';
import { isTemplateId, TEMPLATES } from '../capsules/templates';
import type { Journal } from '../journal/journal';
import { startDraft } from './draft';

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
      ? addDays(from, template.defaultOffsetDays).getTime()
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
