import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, IconBadge, InfoButton, Text } from '~/common/ui';
import type { Streaks } from '../../lib/dashboard/streaks';
import { CREATE, HOME } from '../../screens';

const FIGURES = [
  { name: 'current', icon: 'fire', hue: 'amber' },
  { name: 'longest', icon: 'medal', hue: 'gold' }
] as const;

function nudgeFor({
  current,
  longest,
  sealedToday
}: Streaks): 'done' | 'keep' | 'again' | 'first' {
  if (sealedToday) return 'done';
  if (current > 0) return 'keep';
  return longest > 0 ? 'again' : 'first';
}

export default function StreakCard({
  streaks
}: {
  streaks: Streaks;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <View className="flex-row items-center">
        <Text variant="heading" level={2} className="shrink">
          {t('dashboard.streaks.title')}
        </Text>
        <InfoButton
          icon="fire"
          title={t('dashboard.streaks.title')}
          text={t('dashboard.streaks.about')}
        />
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-3">
        {FIGURES.map(({ name, icon, hue }) => {
          const label = t(`dashboard.streaks.${name}`);
          const days = t('common.days', { count: streaks[name] });
          return (
            <View
              key={name}
              accessible
              role="group"
              aria-label={`${label}: ${days}`}
              className="max-w-full grow flex-row items-center gap-3"
            >
              <IconBadge icon={icon} hue={streaks[name] > 0 ? hue : 'slate'} />
              <View className="shrink">
                <Text variant="title">{days}</Text>
                <Text variant="secondary" tone="hint">
                  {label}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
      <Text variant="secondary" tone="muted">
        {t(`dashboard.nudges.${nudgeFor(streaks)}`)}
      </Text>
      {!streaks.sealedToday && (
        <Button
          mode={streaks.longest > 0 ? 'tinted' : 'filled'}
          icon="feather"
          label={t('dashboard.create')}
          onPress={() => navigation.navigate(HOME, { screen: CREATE })}
        />
      )}
    </Card>
  );
}
