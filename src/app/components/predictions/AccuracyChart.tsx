import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, InfoButton, type Look, ProgressBar, Text } from '~/common/ui';
import {
  type Accuracy,
  bestAttested,
  type Score,
  TREND_VERDICTS
} from '../../lib/predictions/accuracy';
import { PREDICTION_LOOKS } from './predictionLooks';

function ChartHeading({
  title,
  info
}: {
  title: string;
  info: string;
}): ReactElement {
  return (
    <View className="flex-row items-center pt-1">
      <Text variant="heading" level={2} className="shrink">
        {title}
      </Text>
      <InfoButton icon="chart-bar" title={title} text={info} />
    </View>
  );
}

function ScoreBar({
  label,
  hue,
  score: { percent, right, judged }
}: Pick<Look, 'hue'> & { label: string; score: Score }): ReactElement {
  const { t } = useTranslation();
  const figure = percent === null ? null : t('common.percent', { percent });
  const basis = t('predictions.accuracy.score', { right, judged });
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${figure ? `${figure}, ${basis}` : t('predictions.accuracy.none')}`}
      className="gap-1"
    >
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="secondary" className="shrink grow">
          {label}
        </Text>
        {figure && (
          <Text variant="caption" tone="hint">
            {basis}
          </Text>
        )}
        <Text variant="button" tone={figure ? 'ink' : 'hint'}>
          {figure ?? '—'}
        </Text>
      </View>
      <ProgressBar share={(percent ?? 0) / 100} label={label} hue={hue} />
    </View>
  );
}

export default function AccuracyChart({
  accuracy
}: {
  accuracy: Accuracy;
}): ReactElement {
  const { t } = useTranslation();
  const level = bestAttested(accuracy);
  return (
    <Card>
      <ChartHeading
        title={t('predictions.accuracy.byCategory')}
        info={t('predictions.accuracy.categoryInfo')}
      />
      {accuracy.byCategory.map(({ category, ...score }) => (
        <ScoreBar
          key={category}
          label={t(`predictions.categories.${category}`)}
          hue={PREDICTION_LOOKS[category].hue}
          score={score}
        />
      ))}
      {level && (
        <>
          <ChartHeading
            title={t('predictions.accuracy.byConfidence')}
            info={t('predictions.accuracy.confidenceInfo')}
          />
          {accuracy.byConfidence.map(({ confidence, ...score }) => (
            <ScoreBar
              key={confidence}
              label={t('predictions.accuracy.level', { percent: confidence })}
              hue="amber"
              score={score}
            />
          ))}
          <Text>
            {t('predictions.accuracy.sentence', {
              percent: level.confidence,
              count: level.right,
              judged: level.judged
            })}
            {level.judged < TREND_VERDICTS && (
              <Text tone="hint"> {t('predictions.accuracy.tooFew')}</Text>
            )}
          </Text>
        </>
      )}
    </Card>
  );
}
