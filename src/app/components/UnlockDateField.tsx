import type { Duration } from 'date-fns';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, Field, Row, RowGroup, Text } from '~/common/ui';
import { useFormat } from '../hooks/useFormat';
import { useNow } from '../hooks/useNow';
import { useNativeViews } from '../hooks/useServices';
import {
  presetAfter,
  UNLOCK_PRESETS,
  type UnlockPreset
} from '../lib/capsules/rules';
import { dayOf, dayStart } from '../lib/time/days';

const PRESETS = Object.keys(UNLOCK_PRESETS) as UnlockPreset[];

/** A capsule opens on the minute that the field shows, not seconds later. */
const toMinute = (instant: number | Date): number =>
  startOfMinute(instant).getTime();

export default function UnlockDateField({
  value,
  onChange,
  error,
  presetsFrom
}: {
  value: number;
  /** `presetDelay` is null when `value` comes from a picker. */
  onChange: (value: number, presetDelay: Duration | null) => void;
  error?: string | undefined;
  /** What the presets count from, when that is not the present. */
  presetsFrom?: number;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { DateTimePicker } = useNativeViews();
  const now = useNow(toMinute);
  const handlePick = (picked: Date): void => onChange(toMinute(picked), null);
  return (
    <Field
      label={t('create.unlock.label')}
      error={error}
      right={
        value > now && (
          <Text variant="caption" tone="hint">
            {t('create.unlock.wait', { time: format.distance(now, value) })}
          </Text>
        )
      }
    >
      <ChipGroup label={t('create.unlock.presetsLabel')}>
        {PRESETS.map(preset => {
          const instant = presetAfter(presetsFrom ?? now, preset);
          const wait = t(`create.unlock.presets.${preset}`);
          return (
            <Chip
              key={preset}
              label={presetsFrom === undefined ? wait : `+${wait}`}
              selected={dayOf(instant) === dayOf(value)}
              onPress={() =>
                onChange(toMinute(instant), UNLOCK_PRESETS[preset])
              }
            />
          );
        })}
      </ChipGroup>
      <RowGroup>
        <Row icon="calendar-blank-outline" label={t('create.unlock.date')}>
          <DateTimePicker
            mode="date"
            label={t('create.unlock.dateLabel')}
            value={new Date(value)}
            text={format.date(value)}
            minimumDate={dayStart(dayOf(Math.min(now, value)))}
            onChange={handlePick}
          />
        </Row>
        <Row icon="clock-outline" label={t('create.unlock.time')}>
          <DateTimePicker
            mode="time"
            label={t('create.unlock.timeLabel')}
            value={new Date(value)}
            text={format.time(value)}
            onChange={handlePick}
          />
        </Row>
      </RowGroup>
    </Field>
  );
}
