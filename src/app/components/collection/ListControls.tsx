import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Icon,
  type IconName,
  Text,
  Touchable,
  type TouchableProps,
  useSheets
} from '~/common/ui';
import type { Filters, Sort } from '../../lib/collection/select';
import FilterChips from './FilterChips';
import { activeChoices } from './filterChoices';
import FilterSheet from './FilterSheet';
import SortSheet from './SortSheet';

function Control({
  icon,
  text,
  ...props
}: TouchableProps & { icon: IconName; text: string }): ReactElement {
  return (
    <Touchable className="max-w-full flex-row items-center gap-1.5" {...props}>
      <Icon name={icon} size={18} />
      <Text variant="button" tone="primary" className="shrink">
        {text}
      </Text>
    </Touchable>
  );
}

/** The list's filter and sort controls. */
function ListControls({
  filters,
  sort,
  onFilters,
  onSort
}: {
  filters: Filters;
  sort: Sort;
  onFilters: (filters: Filters) => void;
  onSort: (sort: Sort) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { show } = useSheets();
  const active = activeChoices(filters);
  const order = t(`capsules.sort.names.${sort}`);

  const handleFilters = (): Promise<unknown> =>
    show(close => (
      <FilterSheet initial={filters} onChange={onFilters} onDone={close} />
    ));
  const handleSort = (): Promise<unknown> =>
    show(close => (
      <SortSheet
        current={sort}
        onChoose={chosen => {
          onSort(chosen);
          close();
        }}
      />
    ));

  return (
    <>
      <View className="-my-1 flex-row flex-wrap justify-between gap-x-4 px-1">
        <Control
          icon="filter-variant"
          text={t('capsules.filters.title')}
          aria-label={t('capsules.filters.title')}
          onPress={handleFilters}
        />
        <Control
          icon="swap-vertical"
          text={order}
          aria-label={t('capsules.sort.current', { order })}
          onPress={handleSort}
        />
      </View>
      {active.length > 0 && (
        <FilterChips
          title={t('capsules.filters.active')}
          choices={active.map(choice => ({ ...choice, icon: 'close' }))}
          filters={filters}
          onChange={onFilters}
        />
      )}
    </>
  );
}

export default memo(ListControls);
