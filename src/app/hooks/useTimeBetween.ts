import { useTranslation } from 'react-i18next';
import type { ProjectPhoto } from '../lib/traveler/projects';
import { timeBetween } from '../lib/traveler/rules';

/** Words the time between two photos: "1 year, 2 months later". */
export function useTimeBetween(): (
  before: ProjectPhoto,
  after: ProjectPhoto
) => string {
  const { t } = useTranslation();
  return (before, after) => {
    const time = timeBetween(before.addedAt, after.addedAt)
      .map(({ unit, count }) => t(`traveler.span.${unit}`, { count }))
      .join(t('traveler.span.and'));
    return time
      ? t('traveler.status.later', { time })
      : t('traveler.status.sameDay');
  };
}
