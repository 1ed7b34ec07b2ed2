import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tag } from '~/common/ui';
import type { Project } from '../lib/traveler/projects';
import { daysToGo } from '../lib/traveler/rules';
import { useNow } from './useNow';
import { useTimeBetween } from './useTimeBetween';

/** The tag that says where a project stands. */
export function useProjectStatus({
  before,
  after,
  targetDate
}: Project): ComponentProps<typeof Tag> {
  const { t } = useTranslation();
  const wordTimeBetween = useTimeBetween();
  const count = useNow(now => daysToGo(targetDate, now));
  if (after) return { mode: 'success', label: wordTimeBetween(before, after) };
  return count > 0
    ? { mode: 'tinted', label: t('traveler.status.waiting', { count }) }
    : { mode: 'filled', label: t('traveler.status.due') };
}
