import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotice, useSheets, useToast } from '~/common/ui';
import RestoreSheet from '../components/backup/RestoreSheet';
import type { UnlockedFile } from '../lib/backup/archiveFile';
import { restoreFile, type RestoreMode } from '../lib/backup/restore';
import { failureCode } from '../lib/failure';
import { countRecords } from '../lib/journal/contents';
import type { Journal } from '../lib/journal/journal';
import type { Recover } from '../lib/journal/launch';
import { requirePremium } from '../lib/premium/limits';
import { PAYWALL } from '../screens';
import { useAttempt } from './useAttempt';
import { useJob } from './useJob';
import { useOfferAlerts } from './useOfferAlerts';
import { usePickedArchive } from './usePickedArchive';
import { useServices } from './useServices';

type Target = { journal: Journal } | { recover: Recover };

/**
 * Restore and import, from picking the file on: its content decides which.
 * Gives true once something has come in.
 */
export function useRestore(): (target: Target) => Promise<boolean> {
  const { t } = useTranslation();
  const { show } = useSheets();
  const { notifier } = useServices();
  const attempt = useAttempt();
  const notice = useNotice();
  const offerAlerts = useOfferAlerts();
  const runJob = useJob();
  const toast = useToast();
  const withPickedArchive = usePickedArchive();
  // Undefined on the recovery screen, where the free plan has no limit.
  const navigation = useContext(NavigationContext);

  const openPaywallAtLimit = (error: unknown): void => {
    if (failureCode(error) !== 'limitReached' || !navigation) throw error;
    navigation.navigate(PAYWALL);
  };

  return async target => {
    let restored = false;
    const restoreArchive = async (file: UnlockedFile): Promise<void> => {
      const flow = file.summary.kind === 'export' ? 'import' : 'restore';
      const onPhone =
        'journal' in target ? await target.journal.read(countRecords) : null;
      if (flow === 'import' && !onPhone) {
        return notice({
          title: t('backup.restore.failed'),
          icon: 'import',
          message: t('backup.import.notNow')
        });
      }
      if (flow === 'restore' && 'journal' in target) {
        await target.journal.read(requirePremium);
      }
      const mode = await show<RestoreMode>(close => (
        <RestoreSheet
          summary={file.summary}
          onPhone={onPhone}
          onChosen={close}
        />
      ));
      if (!mode) return;

      await runJob(t(`backup.${flow}.working`), job => {
        const into = (journal: Journal): Promise<void> =>
          restoreFile(journal, file, mode, job);
        return 'journal' in target
          ? into(target.journal)
          : target.recover(into);
      });
      restored = true;
      toast(t(`backup.${flow}.done`));
    };
    await attempt(
      () => withPickedArchive(restoreArchive).catch(openPaywallAtLimit),
      t('backup.restore.failed')
    );
    if (!restored) return false;
    // A new phone has not been asked yet, and would remind of nothing.
    await attempt(() =>
      'journal' in target
        ? offerAlerts(target.journal)
        : notifier.requestPermission()
    );
    return true;
  };
}
