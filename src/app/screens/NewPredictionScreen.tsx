import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceField,
  InfoButton,
  Screen,
  ScrollBody,
  Text,
  TextField,
  useToast
} from '~/common/ui';
import LengthCounter from '../components/LengthCounter';
import { PREDICTION_LOOKS } from '../components/predictions/predictionLooks';
import Starters from '../components/predictions/Starters';
import { useAttempt } from '../hooks/useAttempt';
import { useFieldError } from '../hooks/useFieldError';
import { useFormat } from '../hooks/useFormat';
import { useJournal } from '../hooks/useJournal';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useNow } from '../hooks/useNow';
import { useOfferAlerts } from '../hooks/useOfferAlerts';
import {
  MAX_STATEMENT_LENGTH,
  PREDICTION_CATEGORIES
} from '../lib/predictions/kinds';
import { createPrediction } from '../lib/predictions/predictions';
import {
  LOCK_YEARS,
  type PredictionFields,
  predictionRules,
  revealTime
} from '../lib/predictions/rules';
import { PREDICTIONS, type ScreenProps } from '../screens';

/** Few enough that each level gathers verdicts. */
const CONFIDENCE_LEVELS = [null, 50, 60, 70, 80, 90, 95, 99];

export default function NewPredictionScreen({
  navigation
}: ScreenProps<'NEW_PREDICTION'>): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const fieldError = useFieldError();
  const format = useFormat();
  const journal = useJournal();
  const offerAlerts = useOfferAlerts();
  const toast = useToast();
  const form = useForm<PredictionFields>({
    resolver: (...input) => zodResolver(predictionRules())(...input),
    defaultValues: {
      statement: '',
      category: 'personal',
      years: 1,
      confidence: null
    }
  });
  const [statement, category, years, confidence] = useWatch({
    control: form.control,
    name: ['statement', 'category', 'years', 'confidence']
  });
  const revealDate = useNow(now => format.longDate(revealTime(now, years)));
  const starters = t('predictions.templates', { returnObjects: true });
  const ownWords = !['', ...Object.values(starters).flat()].includes(
    statement.trim()
  );
  const markSaved = useLeaveGuard(ownWords);

  const lock = async (fields: PredictionFields): Promise<void> => {
    if (!ownWords) {
      form.setError(
        'statement',
        { message: 'statementIncomplete' },
        { shouldFocus: true }
      );
      return;
    }
    const { revealAt } = await createPrediction(journal, fields);
    markSaved();
    journal.services.system.haptic('seal');
    navigation.popTo(PREDICTIONS, { tab: 'locked' });
    toast(t('predictions.form.done', { date: format.date(revealAt) }));
    await offerAlerts(journal);
  };

  return (
    <Screen
      title={t('predictions.add')}
      footer={
        <Button
          icon="lock-outline"
          label={t('predictions.form.seal')}
          onPress={() => attempt(form.handleSubmit(lock))}
        />
      }
    >
      <ScrollBody>
        <ChoiceField
          label={t('predictions.form.category')}
          options={PREDICTION_CATEGORIES}
          describe={option => ({
            ...PREDICTION_LOOKS[option],
            label: t(`predictions.categories.${option}`)
          })}
          value={category}
          onChange={option => form.setValue('category', option)}
        />
        <Controller
          name="statement"
          control={form.control}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              multiline
              label={t('predictions.form.statement')}
              placeholder={t('predictions.form.placeholder')}
              right={
                <LengthCounter text={field.value} max={MAX_STATEMENT_LENGTH} />
              }
              style={{ minHeight: 112 }}
              value={field.value}
              error={fieldError(fieldState.error)}
              onChangeText={field.onChange}
            />
          )}
        />
        {!ownWords && (
          <Starters
            starters={starters[category]}
            onPick={starter => {
              form.setValue('statement', `${starter} `);
              form.setFocus('statement');
            }}
          />
        )}
        <ChoiceField
          label={t('predictions.form.lock')}
          options={LOCK_YEARS}
          describe={count => ({
            label: t('predictions.form.years', { count })
          })}
          value={years}
          onChange={option => form.setValue('years', option)}
        >
          <Text variant="secondary" tone="hint">
            {t('predictions.form.hidden', { date: revealDate })}
          </Text>
        </ChoiceField>
        <ChoiceField
          label={t('predictions.form.confidence')}
          right={
            <InfoButton
              icon="bullseye-arrow"
              title={t('predictions.form.confidence')}
              text={t('predictions.accuracy.confidenceInfo')}
            />
          }
          options={CONFIDENCE_LEVELS}
          describe={percent => ({
            label: percent
              ? t('common.percent', { percent })
              : t('predictions.form.skip')
          })}
          value={confidence}
          onChange={option => form.setValue('confidence', option)}
        />
      </ScrollBody>
    </Screen>
  );
}
