import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm, useSheets, useToast } from '~/common/ui';
import SealingScene from '../components/create/SealingScene';
import type { CapsuleFields } from '../lib/capsules/rules';
import { askForAlerts } from '../lib/reminders/permission';
import { updateSettings } from '../lib/settings/settings';
import { HOME, TIMELINE } from '../screens';
import { useFormat } from './useFormat';
import { useJournal } from './useJournal';
import { useSettings } from './useSettings';

/** Sees a stored capsule off: the wax, Timeline, and the first time, alerts. */
export function useAfterSeal(): (capsule: CapsuleFields) => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  const journal = useJournal();
  const { system } = journal.services;
  const { alertsOffered } = useSettings();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { show } = useSheets();
  const toast = useToast();

  const offerAlerts = async (): Promise<void> => {
    const wantsExactAlarms =
      (await askForAlerts(journal)) === 'granted' &&
      system.os === 'android' &&
      (await confirm({
        title: t('create.exactAlarms.title'),
        icon: 'alarm',
        message: t('create.exactAlarms.message'),
        confirmLabel: t('create.exactAlarms.confirm'),
        cancelLabel: t('create.exactAlarms.later')
      }));
    await updateSettings(journal, { alertsOffered: true });
    if (wantsExactAlarms) await system.openSettings('exactAlarms');
  };
  // Timeline comes in beneath the scene, so it is there when that leaves.
  const handleStamp = (): void => {
    system.haptic('seal');
    navigation.navigate(HOME, { screen: TIMELINE }, { pop: true });
  };

  return async capsule => {
    await show(
      close => (
        <SealingScene capsule={capsule} onStamp={handleStamp} onEnd={close} />
      ),
      { dismissable: false }
    );
    toast(
      t('create.sealed.toast', { date: format.dateTime(capsule.unlockAt) })
    );
    if (!alertsOffered) await offerAlerts();
  };
}
