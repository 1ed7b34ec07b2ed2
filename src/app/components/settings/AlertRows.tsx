import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, Row, RowGroup, Tag } from '~/common/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { useJournal } from '../../hooks/useJournal';
import { askForAlerts } from '../../lib/reminders/permission';
import type { Permission } from '../../lib/services/system';

const STATUS_MODES = {
  granted: 'success',
  denied: 'danger',
  undecided: 'tinted'
} as const;

/** What the system lets through, and the ways to change that. */
export default function AlertRows({
  permission
}: {
  permission: Permission;
}): ReactElement {
  const { t } = useTranslation();
  const journal = useJournal();
  const attempt = useAttempt();
  const { system } = journal.services;
  const handleAppSettings = (): Promise<void> =>
    attempt(() => system.openSettings('app'));

  return (
    <>
      <RowGroup title={t('settings.alerts.title')}>
        <Row
          icon={permission === 'granted' ? 'bell-outline' : 'bell-off-outline'}
          label={t('settings.alerts.permission')}
          hint={t(`settings.alerts.hints.${permission}`)}
        >
          <Tag
            label={t(`settings.alerts.statuses.${permission}`)}
            mode={STATUS_MODES[permission]}
          />
        </Row>
        {permission === 'undecided' && (
          <LinkRow
            icon="bell-ring-outline"
            label={t('settings.alerts.allow')}
            onPress={() => attempt(() => askForAlerts(journal))}
          />
        )}
        {permission === 'denied' && (
          <LinkRow
            icon="open-in-new"
            label={t('common.openSettings')}
            onPress={handleAppSettings}
          />
        )}
      </RowGroup>
      {system.os === 'android' && (
        <RowGroup title={t('settings.android.title')}>
          <LinkRow
            icon="alarm"
            label={t('settings.android.exact')}
            hint={t('settings.android.exactHint')}
            onPress={() => attempt(() => system.openSettings('exactAlarms'))}
          />
          <LinkRow
            icon="sleep-off"
            label={t('settings.android.awake')}
            hint={t('settings.android.awakeHint')}
            onPress={handleAppSettings}
          />
        </RowGroup>
      )}
    </>
  );
}
