import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheets, useToast } from '~/common/ui';
import {
  alertDestination,
  type Destination
} from '../lib/reminders/destination';
import { type AlertTarget, alertTarget } from '../lib/reminders/plan';
import {
  CREATE,
  HOME,
  LOCKED_DETAIL,
  PREDICTIONS,
  PROJECT,
  REVEAL
} from '../screens';
import { useAttempt } from './useAttempt';
import { useJournal } from './useJournal';
import { useLock } from './useLock';
import { useUnfinishedWork } from './useServices';

const RECORD_SCREENS = {
  reveal: REVEAL,
  locked: LOCKED_DETAIL,
  project: PROJECT
};

/** Follows the latest tap on an alert, once the owner is past the lock. */
export function useAlertTaps(): void {
  const { t } = useTranslation();
  const journal = useJournal();
  const navigation = useNavigation();
  const unfinished = useUnfinishedWork();
  const attempt = useAttempt();
  const toast = useToast();
  const { dismissAll } = useSheets();
  const { locked } = useLock();
  const [tap, setTap] = useState<AlertTarget | null>(null);

  useEffect(
    () => journal.services.notifier.onTap(id => setTap(alertTarget(id))),
    [journal]
  );
  useEffect(() => (tap ? unfinished.hold() : undefined), [tap, unfinished]);

  const go = useEffectEvent((destination: Destination): void => {
    if ('id' in destination) {
      const { to, id } = destination;
      const top: { id?: string } | undefined = navigation
        .getState()
        ?.routes.at(-1)?.params;
      // Above whatever is open, so that Back returns to an unfinished form.
      const move = top?.id === id ? 'replace' : 'push';
      navigation.dispatch(StackActions[move](RECORD_SCREENS[to], { id }));
    } else if (destination.to === 'predictions') {
      navigation.navigate(PREDICTIONS, { tab: 'toJudge' });
    } else if (destination.to === 'create') {
      navigation.dispatch(StackActions.popTo(HOME, { screen: CREATE }));
    } else {
      toast(t(`timeline.${destination.to}`), 'info');
    }
  });

  useEffect(() => {
    if (!tap || locked) return undefined;
    let current = true;
    void attempt(async () => {
      try {
        await dismissAll();
        const destination = await alertDestination(journal, tap);
        if (current) go(destination);
      } finally {
        if (current) setTap(null);
      }
    });
    return () => void (current = false);
  }, [attempt, dismissAll, journal, locked, tap]);
}
