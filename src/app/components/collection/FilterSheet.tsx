import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Sheet } from '~/common/ui';
import { type Filters, NO_FILTERS } from '../../lib/collection/select';
import FilterChips from './FilterChips';
import { FILTER_GROUPS } from './filterChoices';

/** Each choice takes effect at once, so any way of closing keeps it. */
export default function FilterSheet({
  initial,
  onChange,
  onDone
}: {
  initial: Filters;
  onChange: (filters: Filters) => void;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(initial);
  const handleChange = (next: Filters): void => {
    setFilters(next);
    onChange(next);
  };
  return (
    <Sheet
      compact
      title={t('capsules.filters.title')}
      icon="filter-variant"
      actions={
        <>
          <Button
            mode="tinted"
            label={t('capsules.filters.clear')}
            onPress={() => handleChange(NO_FILTERS)}
          />
          <Button label={t('common.done')} onPress={onDone} />
        </>
      }
    >
      {FILTER_GROUPS.map(({ title, choices }) => (
        <Field key={title} label={t(title)}>
          <FilterChips
            title={t(title)}
            choices={choices}
            filters={filters}
            onChange={handleChange}
          />
        </Field>
      ))}
    </Sheet>
  );
}
