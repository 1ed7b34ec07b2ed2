import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '~/common/ui';
import { useAlertPermission } from '../../hooks/useAlertPermission';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useNativeViews } from '../../hooks/useServices';
import { projectReminderAt } from '../../lib/reminders/plan';
import { dayOf, dayStart } from '../../lib/time/days';

/** Picks the target date, and says when its reminder will come. */
export default function TargetDateRow({
  value,
  onChange
}: {
  value: string;
  onChange: (day: string) => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { DateTimePicker } = useNativeViews();
  const today = useNow(dayOf);
  const remindAt = projectReminderAt(value);
  const upcoming = useNow(now => now < remindAt);
  const reminds = useAlertPermission() !== 'denied' && upcoming;
  return (
    <Row
      icon="calendar-blank-outline"
      label={t('traveler.target.row')}
      {...(reminds && {
        hint: t('traveler.target.reminder', { time: format.time(remindAt) })
      })}
    >
      <DateTimePicker
        mode="date"
        label={t('traveler.target.label')}
        value={dayStart(value)}
        text={format.date(dayStart(value))}
        minimumDate={dayStart(value < today ? value : today)}
        onChange={date => onChange(dayOf(date))}
      />
    </Row>
  );
}
