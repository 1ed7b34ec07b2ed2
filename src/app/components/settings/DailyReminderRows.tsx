import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, SwitchRow } from '~/common/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../hooks/useFormat';
import { useJournal } from '../../hooks/useJournal';
import { useNativeViews } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { askForAlerts } from '../../lib/reminders/permission';
import { dateAtTime, timeOf } from '../../lib/reminders/timeOfDay';
import { updateSettings } from '../../lib/settings/settings';

export default function DailyReminderRows({
  silenced
}: {
  /** Whether the system keeps alerts from showing. */
  silenced: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const journal = useJournal();
  const attempt = useAttempt();
  const { DateTimePicker } = useNativeViews();
  const { dailyReminder, reminderTime } = useSettings();
  const time = dateAtTime(reminderTime, journal.services.clock.now());

  const handleToggle = (on: boolean): Promise<void> =>
    attempt(async () => {
      if (on) await askForAlerts(journal);
      await updateSettings(journal, { dailyReminder: on });
    });
  const handleTime = (picked: Date): Promise<void> =>
    attempt(() => updateSettings(journal, { reminderTime: timeOf(picked) }));

  return (
    <RowGroup title={t('settings.daily.title')}>
      <SwitchRow
        icon="weather-sunset"
        label={t('settings.daily.toggle')}
        hint={t(
          dailyReminder && silenced
            ? 'settings.daily.silenced'
            : 'settings.daily.hint'
        )}
        value={dailyReminder}
        onChange={handleToggle}
      />
      {dailyReminder && (
        <Row icon="clock-outline" label={t('settings.daily.time')}>
          <DateTimePicker
            mode="time"
            label={t('settings.daily.time')}
            value={time}
            text={format.time(time)}
            onChange={handleTime}
          />
        </Row>
      )}
    </RowGroup>
  );
}
