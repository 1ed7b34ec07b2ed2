import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { attachInterruptedPick } from '../lib/drafts/attaching';
import { COMPOSE } from '../screens';
import { useAttempt } from './useAttempt';
import { useJob } from './useJob';
import { useJournal } from './useJournal';

/** Returns to the form if Android destroyed the app beneath the picker. */
export function useInterruptedPick(): void {
  const { t } = useTranslation();
  const journal = useJournal();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const runJob = useJob();
  const recover = useEffectEvent(() =>
    attempt(async () => {
      const picked = await journal.services.media.interruptedPick();
      if (picked.length === 0) return;
      const attached = await runJob(t('create.attach.encrypting'), job =>
        attachInterruptedPick(journal, picked, job)
      );
      if (attached) navigation.navigate(COMPOSE, undefined, { pop: true });
    })
  );
  useEffect(() => void recover(), []);
}
