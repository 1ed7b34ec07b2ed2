import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  FloatingPill,
  List,
  PILL_CLEARANCE,
  Screen,
  ScrollBody,
  TabBar
} from '~/common/ui';
import { FEATURE_LOOKS } from '../components/featureLooks';
import Pending from '../components/Pending';
import AccuracyCard from '../components/predictions/AccuracyCard';
import AccuracyChart from '../components/predictions/AccuracyChart';
import PredictionCard from '../components/predictions/PredictionCard';
import PremiumOffer from '../components/PremiumOffer';
import { useNow } from '../hooks/useNow';
import { useRecords } from '../hooks/useRecords';
import { useSettings } from '../hooks/useSettings';
import { measureAccuracy } from '../lib/predictions/accuracy';
import {
  listPredictions,
  type Prediction
} from '../lib/predictions/predictions';
import {
  PREDICTION_STATES,
  type PredictionState,
  predictionState
} from '../lib/predictions/rules';
import { NEW_PREDICTION, PAYWALL, type ScreenProps } from '../screens';

const EMPTY_ICONS = {
  locked: 'lock-clock',
  toJudge: 'gavel',
  judged: 'bullseye-arrow'
} as const;

function Body({ navigation, route }: ScreenProps<'PREDICTIONS'>): ReactElement {
  const { t } = useTranslation();
  const { premium } = useSettings();
  const { data: all, failure, retry } = useRecords(listPredictions);
  const outdated = useNow(now =>
    (all ?? []).some(item => predictionState(item, now) !== item.state)
  );
  useEffect(() => {
    if (outdated) retry();
  }, [outdated, retry]);

  if (!all) return <Pending failure={failure} retry={retry} />;
  if (!premium && all.length === 0) {
    return (
      <ScrollBody>
        <PremiumOffer
          {...FEATURE_LOOKS.predictions}
          {...t('predictions.offer', { returnObjects: true })}
        />
      </ScrollBody>
    );
  }

  const inState = (state: PredictionState): Prediction[] =>
    all.filter(item => item.state === state);
  const tab =
    route.params?.tab ?? (inState('toJudge').length ? 'toJudge' : 'locked');
  const accuracy = measureAccuracy(all);
  return (
    <>
      <List
        data={inState(tab)}
        keyExtractor={item => item.id}
        getItemType={item => item.state}
        renderItem={({ item }) => <PredictionCard prediction={item} />}
        clearance={PILL_CLEARANCE}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <AccuracyCard score={accuracy.overall} />
            <TabBar
              tabs={PREDICTION_STATES.map(key => ({
                key,
                label: t(`predictions.tabs.${key}`),
                count: inState(key).length
              }))}
              selected={tab}
              onSelect={key => navigation.setParams({ tab: key })}
            />
            {tab === 'judged' && accuracy.overall.judged > 0 && (
              <AccuracyChart accuracy={accuracy} />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={EMPTY_ICONS[tab]}
            {...t(`predictions.empty.${tab}`, { returnObjects: true })}
          />
        }
      />
      <FloatingPill
        label={t('predictions.add')}
        onPress={() => navigation.navigate(premium ? NEW_PREDICTION : PAYWALL)}
      />
    </>
  );
}

export default function PredictionsScreen(
  props: ScreenProps<'PREDICTIONS'>
): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('predictions.title')}>
      <Body {...props} />
    </Screen>
  );
}
