import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm, useSheets, useToast } from '~/common/ui';
import PostponeSheet from '../components/locked/PostponeSheet';
import { shareUnlockEvent } from '../lib/calendar/unlockEvent';
import type { Capsule } from '../lib/capsules/capsules';
import { minutesLeft } from '../lib/time/countdown';
import { REVEAL } from '../screens';
import { useAttempt } from './useAttempt';
import { useFormat } from './useFormat';
import { useServices } from './useServices';

type LockedActions = Record<
  'open' | 'postpone' | 'addToCalendar',
  () => Promise<void>
>;

/** What only Locked Detail does with a capsule. */
export function useLockedActions(capsule: Capsule): LockedActions {
  const { t } = useTranslation();
  const format = useFormat();
  const services = useServices();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const { show } = useSheets();
  const { id, unlockAt } = capsule;

  const confirmEarly = (minutes: number): Promise<boolean> =>
    confirm({
      title: t('locked.early.title'),
      icon: 'lock-open-variant-outline',
      message: t('locked.early.message', {
        time: format.spokenCountdown(minutes),
        date: format.longDate(unlockAt)
      }),
      confirmLabel: t('locked.early.confirm'),
      cancelLabel: t('locked.early.cancel')
    });

  return {
    async open() {
      const minutes = minutesLeft(unlockAt, services.clock.now());
      const early = minutes > 0;
      if (early && !(await confirmEarly(minutes))) return;
      navigation.dispatch(StackActions.replace(REVEAL, { id, early }));
    },
    async postpone() {
      const moved = await show<number>(close => (
        <PostponeSheet capsule={capsule} onSaved={close} />
      ));
      if (moved)
        toast(t('locked.postpone.done', { date: format.dateTime(moved) }));
    },
    addToCalendar: () =>
      attempt(() =>
        shareUnlockEvent(
          services,
          capsule,
          t('locked.event', { returnObjects: true })
        )
      )
  };
}
