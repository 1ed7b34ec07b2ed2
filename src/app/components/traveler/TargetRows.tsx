import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, RowGroup, useToast } from '~/common/ui';
import { useAlertPermission } from '../../hooks/useAlertPermission';
import { useAttempt } from '../../hooks/useAttempt';
import { useJournal } from '../../hooks/useJournal';
import { askForAlerts } from '../../lib/reminders/permission';
import { type Project, setTargetDate } from '../../lib/traveler/projects';
import TargetDateRow from './TargetDateRow';

/** The target date of a project in progress, and the way to its reminder. */
export default function TargetRows({
  project
}: {
  project: Project;
}): ReactElement {
  const { t } = useTranslation();
  const journal = useJournal();
  const attempt = useAttempt();
  const toast = useToast();
  const permission = useAlertPermission() ?? 'granted';

  const change = async (day: string): Promise<void> => {
    await setTargetDate(journal, project.id, day);
    toast(t('traveler.target.changed'));
  };
  const allow = (): Promise<unknown> =>
    permission === 'denied'
      ? journal.services.system.openSettings('app')
      : askForAlerts(journal);

  return (
    <RowGroup title={t('traveler.target.label')}>
      <TargetDateRow
        value={project.targetDate}
        onChange={day => attempt(() => change(day))}
      />
      {permission !== 'granted' && (
        <LinkRow
          icon="bell-off-outline"
          label={t(
            permission === 'denied'
              ? 'common.openSettings'
              : 'settings.alerts.allow'
          )}
          hint={t('traveler.target.noReminder')}
          onPress={() => attempt(allow)}
        />
      )}
    </RowGroup>
  );
}
