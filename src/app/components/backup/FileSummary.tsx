import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '~/common/ui';
import { useFormat } from '../../hooks/useFormat';
import type { Summary } from '../../lib/archive/frames';
import { recordsText } from './recordsText';

/** When a backup or an export was made, and what it holds. */
export default function FileSummary({
  summary: { createdAt, counts, mediaBytes }
}: {
  summary: Summary;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const files = counts.attachment + counts.projectPhoto;
  const records = recordsText(t, {
    capsules: counts.capsule,
    projects: counts.project,
    predictions: counts.prediction
  });
  return (
    <View
      accessible
      className="flex-row items-center gap-3 rounded-xl bg-page p-3"
    >
      <Icon name="file-lock-outline" size={32} />
      <View className="flex-1">
        <Text variant="strong">
          {records || t('backup.records.capsules', { count: 0 })}
        </Text>
        {files > 0 && (
          <Text variant="secondary" tone="muted">
            {t('backup.summary.media', {
              count: files,
              size: format.bytes(mediaBytes)
            })}
          </Text>
        )}
        <Text variant="secondary" tone="muted">
          {t('backup.summary.made', { date: format.dateTime(createdAt) })}
        </Text>
      </View>
    </View>
  );
}
