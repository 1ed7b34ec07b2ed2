import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScrollBody } from '~/common/ui';
import AlertRows from '../components/settings/AlertRows';
import DailyReminderRows from '../components/settings/DailyReminderRows';
import SecurityRows from '../components/settings/SecurityRows';
import { useAlertPermission } from '../hooks/useAlertPermission';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const permission = useAlertPermission();
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <SecurityRows />
        <DailyReminderRows
          silenced={permission !== undefined && permission !== 'granted'}
        />
        {permission && <AlertRows permission={permission} />}
      </ScrollBody>
    </Screen>
  );
}
