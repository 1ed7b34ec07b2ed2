import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { keepAlertsCurrent } from '../lib/reminders/upkeep';
import { useJournal } from './useJournal';

export function useReminders(): void {
  const { t } = useTranslation();
  const journal = useJournal();
  useEffect(
    () => keepAlertsCurrent(journal, t('alerts', { returnObjects: true })),
    [journal, t]
  );
}
