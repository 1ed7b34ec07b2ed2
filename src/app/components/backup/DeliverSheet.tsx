import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text, useConfirm, usePress } from '~/common/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../hooks/useServices';
import type { Summary } from '../../lib/archive/frames';
import type { Delivery } from '../../lib/backup/delivery';
import FileSummary from './FileSummary';

/** Offers a finished file until it is saved or the owner gives it up. */
export default function DeliverSheet({
  summary,
  delivery,
  onDone
}: {
  summary: Summary;
  delivery: Delivery;
  onDone: (saved: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const attempt = useAttempt();
  const confirm = useConfirm();

  const handleShare = (): Promise<void> =>
    attempt(async () => {
      await delivery.share();
      const saved = await confirm({
        title: t('backup.deliver.askTitle'),
        icon: 'content-save-check',
        message: t('backup.deliver.ask'),
        confirmLabel: t('backup.deliver.yes'),
        cancelLabel: t('backup.deliver.no')
      });
      if (saved) onDone(true);
    });
  const [handleSaveToFolder, copying] = usePress(() =>
    attempt(async () => {
      if (await delivery.saveToFolder()) onDone(true);
    })
  );

  return (
    <Sheet
      title={t(`backup.${summary.kind}.ready`)}
      icon="check-decagram"
      hue="green"
    >
      <FileSummary summary={summary} />
      <Text tone="muted">{t('backup.deliver.verified')}</Text>
      <Button
        icon="export-variant"
        label={t('backup.deliver.share')}
        disabled={copying}
        onPress={handleShare}
      />
      {/* Android's share sheet may offer no way to save a file. */}
      {system.os === 'android' && (
        <Button
          mode="tinted"
          icon="folder-outline"
          label={t('backup.deliver.toFolder')}
          busy={copying}
          onPress={handleSaveToFolder}
        />
      )}
      <Button
        mode="text"
        label={t('common.cancel')}
        disabled={copying}
        onPress={() => onDone(false)}
      />
    </Sheet>
  );
}
