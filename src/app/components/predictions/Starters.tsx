import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, LinkRow, RowGroup } from '~/common/ui';

/** A category's templates: the first words of a prediction, to be finished. */
export default function Starters({
  starters,
  onPick
}: {
  starters: string[];
  onPick: (starter: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('predictions.form.templates')}>
      <RowGroup>
        {starters.map(starter => (
          <LinkRow
            key={starter}
            icon="lightbulb-outline"
            label={`${starter}…`}
            onPress={() => onPick(starter)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
