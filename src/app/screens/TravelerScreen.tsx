import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  FloatingPill,
  List,
  PILL_CLEARANCE,
  Screen,
  ScrollBody,
  Text
} from '~/common/ui';
import { FEATURE_LOOKS } from '../components/featureLooks';
import Pending from '../components/Pending';
import PremiumOffer from '../components/PremiumOffer';
import ProjectCard from '../components/traveler/ProjectCard';
import SliderTeaser from '../components/traveler/SliderTeaser';
import { useRecords } from '../hooks/useRecords';
import { useSettings } from '../hooks/useSettings';
import { listProjects } from '../lib/traveler/projects';
import { NEW_PROJECT, PAYWALL, type ScreenProps } from '../screens';

const POINTS = ['remind', 'ghost', 'share', 'private'] as const;

export default function TravelerScreen({
  navigation
}: ScreenProps<'TRAVELER'>): ReactElement {
  const { t } = useTranslation();
  const { premium } = useSettings();
  const { data: projects, ...loading } = useRecords(listProjects);
  const empty = projects?.length === 0;

  return (
    <Screen title={t('traveler.title')}>
      {!projects && <Pending {...loading} />}
      {empty && (
        <ScrollBody>
          {premium ? (
            <EmptyState
              icon={FEATURE_LOOKS.traveler.icon}
              {...t('traveler.empty', { returnObjects: true })}
            >
              <View style={{ height: PILL_CLEARANCE / 2 }} />
            </EmptyState>
          ) : (
            <>
              <SliderTeaser />
              <PremiumOffer
                {...FEATURE_LOOKS.traveler}
                title={t('traveler.offer.title')}
                pitch={t('traveler.offer.pitch')}
                points={POINTS.map(point => t(`traveler.offer.${point}`))}
              />
            </>
          )}
        </ScrollBody>
      )}
      {projects && !empty && (
        <List
          data={projects}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ProjectCard project={item} />}
          clearance={PILL_CLEARANCE}
          ListHeaderComponent={
            premium ? null : (
              <Text variant="secondary" tone="muted" className="pb-3">
                {t('traveler.offer.kept')}
              </Text>
            )
          }
        />
      )}
      {projects && (premium || !empty) && (
        <FloatingPill
          label={t('traveler.add')}
          onPress={() => navigation.navigate(premium ? NEW_PROJECT : PAYWALL)}
        />
      )}
    </Screen>
  );
}
