import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColorCard, Text } from '~/common/ui';
import { useFormat } from '../../hooks/useFormat';
import type { BackupStatus } from '../../lib/backup/lastBackup';
import { FEATURE_LOOKS } from '../featureLooks';
import { recordsText } from './recordsText';

export default function BackupStatusCard({
  status: { lastBackupAt, since }
}: {
  status: BackupStatus;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const records = recordsText(t, since);
  const [some, none] =
    lastBackupAt === null
      ? (['backup.onlyHere', 'backup.nothingYet'] as const)
      : (['backup.since', 'backup.upToDate'] as const);
  return (
    <ColorCard {...FEATURE_LOOKS.backup}>
      <Text variant="title" tone="white" level={2} className="uppercase">
        {t('backup.last')}
      </Text>
      <View className="gap-1">
        <Text variant="subtitle" tone="white">
          {lastBackupAt === null
            ? t('backup.never')
            : format.dateTime(lastBackupAt)}
        </Text>
        <Text tone="white">{records ? t(some, { records }) : t(none)}</Text>
      </View>
    </ColorCard>
  );
}
