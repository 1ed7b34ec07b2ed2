import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ColorCard, Icon, type Look, Text, Touchable } from '~/common/ui';
import type { Capsule } from '../../lib/capsules/capsules';
import type { Project } from '../../lib/traveler/projects';
import { PREDICTIONS, PROJECT, REVEAL } from '../../screens';
import { CATEGORY_LOOKS } from '../categoryLooks';
import { FEATURE_LOOKS } from '../featureLooks';
import { PROJECT_LOOKS } from '../traveler/projectLooks';

function Tile({
  title,
  action,
  onPress,
  ...look
}: Look & {
  title: string;
  action: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable
      aria-label={`${action}: ${title}`}
      className="grow"
      onPress={onPress}
    >
      <ColorCard compact className="min-h-28 min-w-32 grow" {...look}>
        <Text variant="strong" tone="white" className="max-w-48">
          {title}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text variant="button" tone="white" className="max-w-48">
            {action}
          </Text>
          <Icon name="arrow-right" size={16} tone="white" />
        </View>
      </ColorCard>
    </Touchable>
  );
}

/** Quick access to whatever is waiting for the owner. */
export default function ReadyStrip({
  next,
  toJudge,
  projects
}: {
  next: Capsule | undefined;
  toJudge: number;
  projects: Project[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      className="-mx-4"
      contentContainerClassName="grow gap-3 px-4"
    >
      {next && (
        <Tile
          {...CATEGORY_LOOKS[next.category]}
          title={next.title ?? t('capsule.damagedTitle')}
          action={t('timeline.tiles.open')}
          onPress={() => navigation.navigate(REVEAL, { id: next.id })}
        />
      )}
      {toJudge > 0 && (
        <Tile
          {...FEATURE_LOOKS.predictions}
          title={t('timeline.tiles.predictions', { count: toJudge })}
          action={t('timeline.tiles.judge')}
          onPress={() => navigation.navigate(PREDICTIONS, { tab: 'toJudge' })}
        />
      )}
      {projects.map(({ id, type, title }) => (
        <Tile
          key={id}
          {...PROJECT_LOOKS[type]}
          title={title ?? t('capsule.damagedTitle')}
          action={t('timeline.tiles.addAfter')}
          onPress={() => navigation.navigate(PROJECT, { id })}
        />
      ))}
    </ScrollView>
  );
}
