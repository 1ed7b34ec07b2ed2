import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm, useSheets, useToast } from '~/common/ui';
import { damageText } from '../components/backup/damageText';
import DeliverSheet from '../components/backup/DeliverSheet';
import NewPassphraseSheet from '../components/backup/NewPassphraseSheet';
import type { Summary } from '../lib/archive/frames';
import type { WriteOptions, WriteResult } from '../lib/backup/backup';
import type { Damage } from '../lib/backup/damage';
import { startDelivery } from '../lib/backup/delivery';
import { useFormat } from './useFormat';
import { useJob } from './useJob';
import { useServices } from './useServices';

type WriteArchive = (
  kind: Summary['kind'],
  write: (passphrase: string, options: WriteOptions) => Promise<WriteResult>
) => Promise<Summary | null>;

/**
 * The steps that a backup and an export share, from the passphrase to a saved
 * file. Gives the file's summary once it is saved.
 */
export function useWriteArchive(): WriteArchive {
  const { t } = useTranslation();
  const { show } = useSheets();
  const confirm = useConfirm();
  const format = useFormat();
  const runJob = useJob();
  const services = useServices();
  const toast = useToast();

  return useCallback(
    async (kind, write) => {
      const passphrase = await show<string>(close => (
        <NewPassphraseSheet kind={kind} onChosen={close} />
      ));
      if (passphrase === undefined) return null;

      const leaveOut: Damage[] = [];
      const run = (): Promise<WriteResult> =>
        runJob(t(`backup.${kind}.working`), job =>
          write(passphrase, { ...job, leaveOut })
        );
      let result = await run();
      while (result.status === 'damaged') {
        const lines = result.damage.map(
          item => `• ${damageText(t, format, item)}`
        );
        const agreed = await confirm({
          title: t('backup.damage.title'),
          icon: 'alert',
          message: [
            t('backup.damage.intro'),
            lines.join('\n'),
            t('backup.damage.rest')
          ].join('\n\n'),
          confirmLabel: t(`backup.${kind}.without`)
        });
        if (!agreed) return null;
        leaveOut.push(...result.damage);
        result = await run();
      }

      const { file, mime, summary } = result;
      const delivery = startDelivery(services, file, mime);
      const saved = await show<boolean>(
        close => (
          <DeliverSheet summary={summary} delivery={delivery} onDone={close} />
        ),
        // A stray tap must not throw away a file that took minutes.
        { dismissable: false }
      );
      await delivery.finish();
      if (saved) toast(t(`backup.${kind}.saved`));
      else toast(t(`backup.${kind}.notSaved`), 'info');
      return saved ? summary : null;
    },
    [confirm, format, runJob, services, show, t, toast]
  );
}
