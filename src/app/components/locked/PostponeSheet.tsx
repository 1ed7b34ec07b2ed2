import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '~/common/ui';
import { useFieldError } from '../../hooks/useFieldError';
import { useFormat } from '../../hooks/useFormat';
import { useJournal } from '../../hooks/useJournal';
import { type Capsule, postponeCapsule } from '../../lib/capsules/capsules';
import { presetAfter } from '../../lib/capsules/rules';
import { failureCode } from '../../lib/failure';
import UnlockDateField from '../UnlockDateField';

export default function PostponeSheet({
  capsule: { id, unlockAt: current },
  onSaved
}: {
  capsule: Capsule;
  onSaved: (unlockAt: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const journal = useJournal();
  const wordError = useFieldError();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { unlockAt: presetAfter(current, 'week') }
  });
  const { field, fieldState } = useController({ control, name: 'unlockAt' });

  const save = handleSubmit(({ unlockAt }) =>
    postponeCapsule(journal, id, unlockAt).then(
      () => onSaved(unlockAt),
      (error: unknown) => setError('unlockAt', { message: failureCode(error) })
    )
  );

  return (
    <Sheet
      compact
      title={t('locked.postpone.title')}
      icon="calendar-arrow-right"
      actions={<Button label={t('common.save')} onPress={() => save()} />}
    >
      <Text tone="muted">
        {t('locked.postpone.hint', { date: format.dateTime(current) })}
      </Text>
      <UnlockDateField
        value={field.value}
        presetsFrom={current}
        error={wordError(fieldState.error)}
        onChange={field.onChange}
      />
    </Sheet>
  );
}
