import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '~/common/ui';
import { textLength } from '../lib/input';

/** Goes beside a field's label, and turns red past the limit. */
export default function LengthCounter({
  text,
  max
}: {
  text: string;
  max: number;
}): ReactElement {
  const { t } = useTranslation();
  const length = textLength(text);
  return (
    <Text variant="caption" tone={length > max ? 'danger' : 'hint'}>
      {t('common.length', { length, max })}
    </Text>
  );
}
