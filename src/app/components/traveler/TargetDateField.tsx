import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, Field, RowGroup } from '~/common/ui';
import { useNow } from '../../hooks/useNow';
import { dayOf } from '../../lib/time/days';
import {
  TARGET_PRESETS,
  targetAfter,
  type TargetPreset
} from '../../lib/traveler/rules';
import TargetDateRow from './TargetDateRow';

const PRESETS = Object.keys(TARGET_PRESETS) as TargetPreset[];

export default function TargetDateField({
  value,
  onChange,
  error
}: {
  value: string;
  onChange: (day: string) => void;
  error: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const today = useNow(dayOf);
  return (
    <Field label={t('traveler.target.label')} error={error}>
      <ChipGroup label={t('traveler.target.presetsLabel')}>
        {PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(`traveler.target.presets.${preset}`)}
            selected={value === targetAfter(today, preset)}
            onPress={() => onChange(targetAfter(today, preset))}
          />
        ))}
      </ChipGroup>
      <RowGroup>
        <TargetDateRow value={value} onChange={onChange} />
      </RowGroup>
    </Field>
  );
}
