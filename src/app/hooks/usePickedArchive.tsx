import { useTranslation } from 'react-i18next';
import { useSheets } from '~/common/ui';
import UnlockFileSheet from '../components/backup/UnlockFileSheet';
import { inspectFile, type UnlockedFile } from '../lib/backup/archiveFile';
import { removeQuietly } from '../lib/bytes/fileStreams';
import { useJob } from './useJob';
import { useServices } from './useServices';

type WithPickedArchive = (
  work: (file: UnlockedFile) => Promise<void>
) => Promise<void>;

/** Has the owner pick and unlock a file, and removes the app's copy after. */
export function usePickedArchive(): WithPickedArchive {
  const { t } = useTranslation();
  const services = useServices();
  const runJob = useJob();
  const { show } = useSheets();
  return async work => {
    const uri = await services.sharing.pickFile(copy =>
      runJob(t('backup.copying'), copy)
    );
    if (uri === null) return;
    try {
      await inspectFile(services, uri);
      const file = await show<UnlockedFile>(close => (
        <UnlockFileSheet uri={uri} onUnlocked={close} />
      ));
      if (file) await work(file);
    } finally {
      await removeQuietly(services.files, uri);
    }
  };
}
