import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text, useConfirm } from '~/common/ui';
import type { Summary } from '../../lib/archive/frames';
import type { RestoreMode } from '../../lib/backup/restore';
import type { RecordCounts } from '../../lib/journal/contents';
import { FEATURE_LOOKS } from '../featureLooks';
import FileSummary from './FileSummary';
import { recordsText } from './recordsText';

/** Shows what a file holds, and offers the ways that it can come in. */
export default function RestoreSheet({
  summary,
  onPhone,
  onChosen
}: {
  summary: Summary;
  /** Null when the phone's own data cannot be opened. */
  onPhone: RecordCounts | null;
  onChosen: (mode: RestoreMode) => void;
}): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const handleMerge = (): void => onChosen('merge');

  if (summary.kind === 'export') {
    return (
      <Sheet
        title={t('backup.import.title')}
        icon="import"
        actions={
          <Button label={t('backup.import.action')} onPress={handleMerge} />
        }
      >
        <FileSummary summary={summary} />
        <Text tone="muted">{t('backup.import.hint')}</Text>
      </Sheet>
    );
  }

  const records = onPhone && recordsText(t, onPhone);
  const handleReplace = async (): Promise<void> => {
    const agreed =
      !records ||
      (await confirm({
        title: t('backup.restore.eraseTitle'),
        icon: 'alert',
        message: t('backup.restore.erase', { records }),
        confirmLabel: t('backup.restore.eraseConfirm'),
        destructive: true
      }));
    if (agreed) onChosen('replace');
  };
  const harmless = onPhone ? 'tinted' : 'filled';

  return (
    <Sheet
      title={t('backup.restore.title')}
      {...FEATURE_LOOKS.backup}
      actions={
        <>
          <Button
            mode={records ? 'warning' : harmless}
            label={t('backup.restore.replace')}
            onPress={handleReplace}
          />
          {onPhone && (
            <Button label={t('backup.restore.merge')} onPress={handleMerge} />
          )}
        </>
      }
    >
      <FileSummary summary={summary} />
      <Text tone="muted">
        {t(
          onPhone
            ? 'backup.restore.mergeHint'
            : 'backup.restore.replaceUnreadable'
        )}
      </Text>
      {onPhone && (
        <Text tone="muted">
          {records
            ? t('backup.restore.replaceHint', { records })
            : t('backup.restore.replaceNothing')}
        </Text>
      )}
    </Sheet>
  );
}
