import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '~/common/ui';
import type { Filters } from '../../lib/collection/select';
import type { FilterChoice } from './filterChoices';

export default function FilterChips({
  title,
  choices,
  filters,
  onChange
}: {
  title: string;
  choices: FilterChoice[];
  filters: Filters;
  onChange: (filters: Filters) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup role="group" label={title}>
      {choices.map(({ label, isOn, toggle, ...look }) => (
        <Chip
          key={label}
          role="checkbox"
          label={t(label)}
          selected={isOn(filters)}
          onPress={() => onChange(toggle(filters))}
          {...look}
        />
      ))}
    </ChipGroup>
  );
}
