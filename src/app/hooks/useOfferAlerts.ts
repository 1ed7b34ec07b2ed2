import { useTranslation } from 'react-i18next';
import { useConfirm } from '~/common/ui';
import type { Journal } from '../lib/journal/journal';
import { askForAlerts } from '../lib/reminders/permission';
import { readSettings, updateSettings } from '../lib/settings/settings';

/** Asks for alerts once, when the phone first holds something to remind of. */
export function useOfferAlerts(): (journal: Journal) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async journal => {
    const { notifier, system } = journal.services;
    const { alertsOffered } = await journal.read(readSettings);
    // A new phone, or one that hibernated the app, has forgotten the answer.
    if (alertsOffered && (await notifier.permission()) !== 'undecided') return;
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
}
