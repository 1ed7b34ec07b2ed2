import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSheets, useToast } from '~/common/ui';
import SealingScene from '../components/create/SealingScene';
import type { CapsuleFields } from '../lib/capsules/rules';
import { HOME, TIMELINE } from '../screens';
import { useFormat } from './useFormat';
import { useJournal } from './useJournal';
import { useOfferAlerts } from './useOfferAlerts';

/** Sees a stored capsule off: the wax, Timeline, and the first time, alerts. */
export function useAfterSeal(): (capsule: CapsuleFields) => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  const journal = useJournal();
  const { system } = journal.services;
  const navigation = useNavigation();
  const offerAlerts = useOfferAlerts();
  const { show } = useSheets();
  const toast = useToast();

  // Timeline loads beneath the scene, so the capsule is there when that leaves.
  const handleCovered = (): void =>
    navigation.navigate(HOME, { screen: TIMELINE }, { pop: true });

  return async capsule => {
    await show(
      close => (
        <SealingScene
          capsule={capsule}
          onCovered={handleCovered}
          onStamp={() => system.haptic('seal')}
          onEnd={close}
        />
      ),
      { dismissable: false }
    );
    try {
      await offerAlerts(journal);
    } finally {
      // The toast comes last, or it would cover the title of the alerts sheet.
      toast(
        t('create.sealed.toast', { date: format.dateTime(capsule.unlockAt) })
      );
    }
  };
}
