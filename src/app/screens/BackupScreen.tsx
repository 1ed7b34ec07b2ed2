import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  LinkRow,
  RowGroup,
  Screen,
  ScrollBody,
  useNotice
} from '~/common/ui';
import BackupStatusCard from '../components/backup/BackupStatusCard';
import FileSummary from '../components/backup/FileSummary';
import { FEATURE_LOOKS } from '../components/featureLooks';
import Pending from '../components/Pending';
import PremiumOffer from '../components/PremiumOffer';
import { useAttempt } from '../hooks/useAttempt';
import { useJob } from '../hooks/useJob';
import { useJournal } from '../hooks/useJournal';
import { usePickedArchive } from '../hooks/usePickedArchive';
import { useRecords } from '../hooks/useRecords';
import { useRestore } from '../hooks/useRestore';
import { useSettings } from '../hooks/useSettings';
import { useWriteArchive } from '../hooks/useWriteArchive';
import { testFile, type UnlockedFile } from '../lib/backup/archiveFile';
import { createBackup } from '../lib/backup/backup';
import { markBackupSaved, readBackupStatus } from '../lib/backup/lastBackup';
import { OPENER_MIME, writeOpenerFile } from '../lib/backup/openerFile';
import { shareAndRemove } from '../lib/storage/scratch';

export default function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { premium } = useSettings();
  const { data: status, ...loading } = useRecords(readBackupStatus);
  const attempt = useAttempt();
  const journal = useJournal();
  const notice = useNotice();
  const restore = useRestore();
  const runJob = useJob();
  const withPickedArchive = usePickedArchive();
  const writeArchive = useWriteArchive();

  const handleBackUp = (): Promise<void> =>
    attempt(async () => {
      const saved = await writeArchive('backup', (passphrase, options) =>
        createBackup(journal, passphrase, options)
      );
      if (saved) await markBackupSaved(journal, saved);
    }, t('backup.backup.failed'));

  const readThrough = async (file: UnlockedFile): Promise<void> => {
    await runJob(t('backup.test.working'), job =>
      testFile(journal.services, file, job)
    );
    await notice({
      title: t('backup.test.passed'),
      icon: 'check-decagram',
      hue: 'green',
      message: t('backup.test.detail'),
      detail: <FileSummary summary={file.summary} />
    });
  };
  const handleTest = (): Promise<void> =>
    attempt(() => withPickedArchive(readThrough), t('backup.test.failed'));
  const handleShareOpener = (): Promise<void> =>
    attempt(async () => {
      const { services } = journal;
      await shareAndRemove(
        services,
        await writeOpenerFile(services),
        OPENER_MIME
      );
    });
  const handleRestore = (): Promise<boolean> => restore({ journal });

  return (
    <Screen title={t('backup.title')}>
      {status ? (
        <ScrollBody>
          {premium ? (
            <>
              <BackupStatusCard status={status} />
              <Button
                icon="content-save-outline"
                label={t('backup.backUp')}
                onPress={handleBackUp}
              />
            </>
          ) : (
            <PremiumOffer
              {...FEATURE_LOOKS.backup}
              {...t('backup.offer', { returnObjects: true })}
            />
          )}
          <RowGroup title={t('backup.bringBack')}>
            {premium && (
              <LinkRow
                icon="backup-restore"
                label={t('backup.restore.row')}
                onPress={handleRestore}
              />
            )}
            <LinkRow
              icon="import"
              label={t('backup.import.row')}
              onPress={handleRestore}
            />
          </RowGroup>
          <RowGroup title={t('backup.makeSure')}>
            <LinkRow
              icon="file-check-outline"
              label={t('backup.test.row')}
              hint={t('backup.test.hint')}
              onPress={handleTest}
            />
            <LinkRow
              icon="web"
              label={t('backup.opener.row')}
              hint={t('backup.opener.hint')}
              onPress={handleShareOpener}
            />
          </RowGroup>
        </ScrollBody>
      ) : (
        <Pending {...loading} />
      )}
    </Screen>
  );
}
