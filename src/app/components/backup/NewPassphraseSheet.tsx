import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, InfoButton, Sheet, Text } from '~/common/ui';
import { useFieldError } from '../../hooks/useFieldError';
import type { Summary } from '../../lib/archive/frames';
import { newPassphraseRules } from '../../lib/archive/passphrase';
import PassphraseField from './PassphraseField';

/** Asks twice for the passphrase of a new backup or export. */
export default function NewPassphraseSheet({
  kind,
  onChosen
}: {
  kind: Summary['kind'];
  onChosen: (passphrase: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const fieldError = useFieldError();
  const form = useForm({
    resolver: zodResolver(newPassphraseRules),
    defaultValues: { passphrase: '', repeated: '' }
  });
  const handleSubmit = (): Promise<void> =>
    form.handleSubmit(({ passphrase }) => onChosen(passphrase))();

  const fields = {
    passphrase: {
      label: t('backup.passphrase.label'),
      right: (
        <InfoButton
          icon="key-variant"
          title={t('backup.passphrase.label')}
          text={t('backup.passphrase.info')}
        />
      ),
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus('repeated')
    },
    repeated: {
      label: t('backup.passphrase.repeat'),
      onSubmitEditing: handleSubmit
    }
  } as const;

  return (
    <Sheet
      compact
      title={t(`backup.${kind}.title`)}
      icon="key-variant"
      actions={
        <Button label={t(`backup.${kind}.action`)} onPress={handleSubmit} />
      }
    >
      <Text tone="muted">{t('backup.passphrase.choose')}</Text>
      {(['passphrase', 'repeated'] as const).map(name => (
        <Controller
          key={name}
          name={name}
          control={form.control}
          render={({ field, fieldState }) => (
            <PassphraseField
              {...fields[name]}
              ref={field.ref}
              value={field.value}
              error={fieldError(fieldState.error)}
              onChangeText={field.onChange}
            />
          )}
        />
      ))}
      {kind === 'export' && (
        <Text variant="secondary" tone="muted">
          {t('backup.export.readable')}
        </Text>
      )}
    </Sheet>
  );
}
