import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColorCard, InfoButton, Text } from '~/common/ui';
import type { Score } from '../../lib/predictions/accuracy';
import { FEATURE_LOOKS } from '../featureLooks';

export default function AccuracyCard({
  score: { percent, right, judged }
}: {
  score: Score;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ColorCard compact {...FEATURE_LOOKS.predictions}>
      <View className="flex-row items-center">
        <Text
          variant="subtitle"
          tone="white"
          level={2}
          className="shrink uppercase"
        >
          {t('predictions.accuracy.title')}
        </Text>
        <InfoButton
          tone="white"
          icon="bullseye-arrow"
          title={t('predictions.accuracy.title')}
          text={t('predictions.accuracy.info')}
        />
      </View>
      <View accessible className="flex-row flex-wrap items-baseline gap-x-3">
        <Text variant="figure" tone="white">
          {percent === null ? '—' : t('common.percent', { percent })}
        </Text>
        <Text tone="white" className="shrink">
          {percent === null
            ? t('predictions.accuracy.none')
            : t('predictions.accuracy.overall', { right, judged })}
        </Text>
      </View>
    </ColorCard>
  );
}
