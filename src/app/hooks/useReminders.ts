import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { createRescheduler } from '../lib/reminders/apply';
import { useJournal } from './useJournal';

/** Applies the reminder plan on launch, on resume and after any change. */
export function useReminders(): void {
  const { t } = useTranslation();
  const journal = useJournal();
  useEffect(() => {
    const reschedule = createRescheduler(
      journal,
      t('alerts', { returnObjects: true })
    );
    // A run that fails leaves the earlier alerts, and the next one makes it up.
    const apply = (): void => void reschedule().catch(() => {});
    apply();
    const stopChanges = journal.onChange('records', apply);
    const stopPresence = journal.services.system.onPresence(presence => {
      if (presence === 'active') apply();
    });
    return () => {
      stopChanges();
      stopPresence();
    };
  }, [journal, t]);
}
