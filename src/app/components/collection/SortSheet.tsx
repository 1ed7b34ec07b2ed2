import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, Field, Sheet } from '~/common/ui';
import { type Sort, SORTS } from '../../lib/collection/select';

const KEYS = ['createdAt', 'unlockAt', 'title'] as const;

export default function SortSheet({
  current,
  onChoose
}: {
  current: Sort;
  onChoose: (sort: Sort) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet compact title={t('capsules.sort.title')} icon="sort">
      {KEYS.map(key => (
        <Field key={key} label={t(`capsules.sort.keys.${key}`)}>
          <ChipGroup label={t(`capsules.sort.keys.${key}`)}>
            {(Object.keys(SORTS) as Sort[])
              .filter(sort => SORTS[sort].key === key)
              .map(sort => (
                <Chip
                  key={sort}
                  label={t(`capsules.sort.names.${sort}`)}
                  selected={sort === current}
                  onPress={() => onChoose(sort)}
                />
              ))}
          </ChipGroup>
        </Field>
      ))}
    </Sheet>
  );
}
