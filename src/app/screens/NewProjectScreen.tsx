import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useRef } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import {
  Button,
  ChoiceField,
  Field,
  Screen,
  ScrollBody,
  TextField,
  useToast
} from '~/common/ui';
import LengthCounter from '../components/LengthCounter';
import PhotoPicker from '../components/traveler/PhotoPicker';
import { PROJECT_LOOKS } from '../components/traveler/projectLooks';
import TargetDateField from '../components/traveler/TargetDateField';
import { useAttempt } from '../hooks/useAttempt';
import { useFieldError } from '../hooks/useFieldError';
import { useJob } from '../hooks/useJob';
import { useJournal } from '../hooks/useJournal';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useOfferAlerts } from '../hooks/useOfferAlerts';
import { usePickedPhoto } from '../hooks/usePickedPhoto';
import { isBlank, MAX_TITLE_LENGTH } from '../lib/input';
import { dayOf } from '../lib/time/days';
import { PROJECT_TYPES } from '../lib/traveler/kinds';
import { createProject } from '../lib/traveler/projects';
import {
  type ProjectFields,
  projectRules,
  targetAfter
} from '../lib/traveler/rules';
import { PROJECT, type ScreenProps } from '../screens';

export default function NewProjectScreen({
  navigation
}: ScreenProps<'NEW_PROJECT'>): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const fieldError = useFieldError();
  const journal = useJournal();
  const runJob = useJob();
  const toast = useToast();
  const offerAlerts = useOfferAlerts();
  const picked = usePickedPhoto();
  const page = useRef<KeyboardAwareScrollViewRef>(null);
  const { clock } = journal.services;
  const form = useForm<ProjectFields>({
    resolver: (...input) => zodResolver(projectRules(clock.now()))(...input),
    defaultValues: {
      title: '',
      type: 'fitness',
      targetDate: targetAfter(dayOf(clock.now()), 'threeMonths')
    }
  });
  const [title, type] = useWatch({
    control: form.control,
    name: ['title', 'type']
  });
  const markSaved = useLeaveGuard(picked.uri !== null || !isBlank(title));

  const start = async (fields: ProjectFields): Promise<void> => {
    const { media } = picked;
    if (!media) return;
    const id = await runJob(t('traveler.photo.saving'), job =>
      createProject(journal, fields, media, job)
    );
    markSaved();
    navigation.replace(PROJECT, { id });
    toast(t('traveler.form.started'));
    await offerAlerts(journal);
  };
  const handleStart = (): Promise<void> => {
    if (!picked.uri) {
      picked.refuse('photoMissing');
      page.current?.scrollTo({ y: 0, animated: false });
    }
    return attempt(form.handleSubmit(start));
  };

  return (
    <Screen
      title={t('traveler.add')}
      footer={
        <Button
          label={t('traveler.form.start')}
          busy={picked.uri !== null && !picked.media}
          onPress={handleStart}
        />
      }
    >
      <ScrollBody ref={page}>
        <Controller
          name="title"
          control={form.control}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('traveler.form.title')}
              placeholder={t(`traveler.form.examples.${type}`)}
              right={<LengthCounter text={title} max={MAX_TITLE_LENGTH} />}
              returnKeyType="done"
              value={field.value}
              error={fieldError(fieldState.error)}
              onChangeText={field.onChange}
            />
          )}
        />
        <Field label={t('traveler.photos.before')}>
          <PhotoPicker of="before" picked={picked} />
        </Field>
        <ChoiceField
          label={t('traveler.form.type')}
          options={PROJECT_TYPES}
          describe={option => ({
            ...PROJECT_LOOKS[option],
            label: t(`traveler.types.${option}`)
          })}
          value={type}
          onChange={option => form.setValue('type', option)}
        />
        <Controller
          name="targetDate"
          control={form.control}
          render={({ field, fieldState }) => (
            <TargetDateField
              value={field.value}
              error={fieldError(fieldState.error)}
              onChange={field.onChange}
            />
          )}
        />
      </ScrollBody>
    </Screen>
  );
}
