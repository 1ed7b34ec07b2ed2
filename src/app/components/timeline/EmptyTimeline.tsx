import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { Button, Icon, ScrollBody, Text } from '~/common/ui';
import { CAPSULES, CREATE, HOME } from '../../screens';
import Envelope from '../Envelope';

/** The first thing that a new owner sees, and what follows the last opening. */
export default function EmptyTimeline({
  allOpened
}: {
  allOpened: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const opening = useDerivedValue(() => Number(allOpened));
  const state = allOpened ? 'allOpened' : 'empty';
  return (
    <ScrollBody>
      <View className="w-full max-w-80 grow items-center justify-center gap-3 self-center">
        <View className={`-rotate-3 pb-6 ${allOpened ? 'pt-24' : 'pt-3'}`}>
          <Envelope hue="amber" width={184} opening={opening} />
        </View>
        <Text variant="title" level={2} className="text-center">
          {t(`timeline.${state}.title`)}
        </Text>
        <Text tone="muted" className="mb-2 text-center">
          {t(`timeline.${state}.hint`)}
        </Text>
        <Button
          icon="feather"
          label={t('timeline.create')}
          onPress={() => navigation.navigate(HOME, { screen: CREATE })}
        />
        {allOpened && (
          <Button
            mode="text"
            label={t('timeline.allOpened.reread')}
            onPress={() => navigation.navigate(HOME, { screen: CAPSULES })}
          />
        )}
      </View>
      {!allOpened && (
        <View className="max-w-80 flex-row items-center gap-3 self-center">
          <Icon name="shield-lock-outline" size={24} />
          <Text variant="secondary" tone="muted" className="shrink">
            {t('timeline.empty.privacy')}
          </Text>
        </View>
      )}
    </ScrollBody>
  );
}
