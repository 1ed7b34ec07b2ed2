// Each field subscribes to its own value and is memoized, so a keystroke
// re-renders one field, and an autosave or a new attachment re-renders none.
import { memo, type ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, Text, TextField } from '~/common/ui';
import { useFieldError } from '../../hooks/useFieldError';
import { useFormat } from '../../hooks/useFormat';
import { CATEGORIES } from '../../lib/capsules/categories';
import { type CapsuleFields, MAX_BODY_LENGTH } from '../../lib/capsules/rules';
import { MAX_TITLE_LENGTH } from '../../lib/input';
import { CATEGORY_LOOKS } from '../categoryLooks';
import LengthCounter from '../LengthCounter';
import UnlockDateField from '../UnlockDateField';

interface Props {
  control: Control<CapsuleFields>;
}

export const TitleField = memo(function TitleField({
  control,
  onNext
}: Props & { onNext: () => void }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState
  } = useController({ control, name: 'title' });
  return (
    <TextField
      ref={ref}
      label={t('create.form.title')}
      placeholder={t('create.form.titleHint')}
      right={<LengthCounter text={value} max={MAX_TITLE_LENGTH} />}
      error={useFieldError()(fieldState.error)}
      value={value}
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={onChange}
      onSubmitEditing={onNext}
    />
  );
});

/** It grows with the letter, so the page scrolls to follow the caret. */
export const LetterField = memo(function LetterField({
  control
}: Props): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState
  } = useController({ control, name: 'body' });
  return (
    <TextField
      ref={ref}
      multiline
      scrollEnabled={false}
      label={t('create.form.letter')}
      placeholder={t('create.form.letterHint')}
      right={<LengthCounter text={value} max={MAX_BODY_LENGTH} />}
      error={useFieldError()(fieldState.error)}
      className="min-h-44 font-serif !text-lg"
      value={value}
      onChangeText={onChange}
    />
  );
});

export const CategoryField = memo(function CategoryField({
  control
}: Props): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'category' });
  return (
    <ChoiceField
      label={t('create.form.category')}
      options={CATEGORIES}
      describe={category => ({
        ...CATEGORY_LOOKS[category],
        label: t(`capsule.categories.${category}`)
      })}
      value={field.value}
      onChange={field.onChange}
    />
  );
});

export const UnlockField = memo(function UnlockField({
  control
}: Props): ReactElement {
  const { field, fieldState } = useController({ control, name: 'unlockAt' });
  const { field: delayField } = useController({ control, name: 'unlockDelay' });
  return (
    <UnlockDateField
      value={field.value}
      error={useFieldError()(fieldState.error)}
      onChange={(unlockAt, presetDelay) => {
        delayField.onChange(presetDelay);
        field.onChange(unlockAt);
      }}
    />
  );
});

/** Goes with Seal, so that nobody seals without having seen the date. */
export const UnlockSummary = memo(function UnlockSummary({
  control
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const unlockAt = useWatch({ control, name: 'unlockAt' });
  return (
    <Text variant="secondary" tone="muted" className="text-center">
      {t('create.form.until', { date: format.dateTime(unlockAt) })}
    </Text>
  );
});
