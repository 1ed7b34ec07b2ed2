import type { TFunction } from 'i18next';
import type { RecordCounts } from '../../lib/journal/contents';

const KINDS = ['capsules', 'projects', 'predictions'] as const;

/** "3 capsules, 1 project", or an empty string for no records. */
export const recordsText = (t: TFunction, counts: RecordCounts): string =>
  KINDS.filter(kind => counts[kind] > 0)
    .map(kind => t(`backup.records.${kind}`, { count: counts[kind] }))
    .join(', ');
