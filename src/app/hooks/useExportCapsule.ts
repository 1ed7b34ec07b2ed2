import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { exportCapsule, requireExportable } from '../lib/backup/backup';
import type { Capsule } from '../lib/capsules/capsules';
import { useAttempt } from './useAttempt';
import { useJournal } from './useJournal';
import { useWriteArchive } from './useWriteArchive';

/** Exports a capsule without opening it. */
export function useExportCapsule(): (capsule: Capsule) => Promise<void> {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const journal = useJournal();
  const writeArchive = useWriteArchive();
  return useCallback(
    ({ id }) =>
      attempt(async () => {
        await requireExportable(journal, id);
        await writeArchive('export', (passphrase, options) =>
          exportCapsule(journal, id, passphrase, options)
        );
      }, t('backup.export.failed')),
    [attempt, journal, t, writeArchive]
  );
}
