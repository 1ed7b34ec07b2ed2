import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconBadge, IconButton, Text } from '~/common/ui';
import { useDeletion } from '../../hooks/useDeletion';
import { useFormat } from '../../hooks/useFormat';
import { useJournal } from '../../hooks/useJournal';
import { useNow } from '../../hooks/useNow';
import {
  deletePrediction,
  type Prediction
} from '../../lib/predictions/predictions';
import { minutesLeft } from '../../lib/time/countdown';
import WaitBar from '../WaitBar';
import { PREDICTION_LOOKS } from './predictionLooks';
import Verdict from './Verdict';

interface Props {
  prediction: Prediction;
}

function Waiting({
  prediction: { category, createdAt, revealAt }
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const minutes = useNow(now => minutesLeft(revealAt, now));
  return (
    <>
      <View
        accessible
        role="timer"
        aria-label={t('capsule.opensIn', {
          time: format.spokenCountdown(minutes)
        })}
        className="flex-row flex-wrap justify-between gap-x-3"
      >
        <Text variant="secondary" tone="muted" className="shrink">
          {t('predictions.lockedUntil', { date: format.date(revealAt) })}
        </Text>
        <Text variant="mono" tone="muted" className="shrink">
          {format.countdown(minutes)}
        </Text>
      </View>
      <WaitBar
        from={createdAt}
        until={revealAt}
        hue={PREDICTION_LOOKS[category].hue}
      />
    </>
  );
}

function Revealed({ prediction }: Props): ReactElement {
  const { t } = useTranslation();
  const { statement, confidence } = prediction;
  if (statement === null)
    return <Text tone="danger">{t('failures.damaged')}</Text>;
  return (
    <>
      <Text variant="letter">{statement}</Text>
      {confidence !== null && (
        <Text variant="secondary" tone="muted">
          {t('predictions.sure', { percent: confidence })}
        </Text>
      )}
      <Verdict prediction={prediction} />
    </>
  );
}

function PredictionCard({ prediction }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const journal = useJournal();
  const deleteIfConfirmed = useDeletion();
  const { id, category, createdAt, state } = prediction;
  const date = format.date(createdAt);
  const handleDelete = (): Promise<void> =>
    deleteIfConfirmed(
      t('predictions.delete', { returnObjects: true, date }),
      () => deletePrediction(journal, id)
    );

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconBadge {...PREDICTION_LOOKS[category]} />
        <View accessible className="flex-1">
          <Text variant="strong">
            {t(`predictions.categories.${category}`)}
          </Text>
          <Text variant="secondary" tone="hint">
            {t('predictions.written', { date })}
          </Text>
        </View>
        <IconButton
          icon="trash-can-outline"
          size={20}
          tone="hint"
          label={t('predictions.delete.title')}
          className="-ml-3 -mr-2"
          onPress={handleDelete}
        />
      </View>
      {state === 'locked' ? (
        <Waiting prediction={prediction} />
      ) : (
        <Revealed prediction={prediction} />
      )}
    </Card>
  );
}

export default memo(PredictionCard);
