import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ColorCard, Icon, type Look, Text } from '~/common/ui';
import { PAYWALL } from '../screens';
import { FEATURE_LOOKS } from './featureLooks';

/** Shows what a premium feature is, before the Paywall asks for money. */
export default function PremiumOffer({
  title,
  pitch,
  points,
  ...look
}: Look & { title: string; pitch: string; points: string[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ColorCard {...look}>
        <Text variant="title" tone="white" level={2} className="uppercase">
          {title}
        </Text>
        <Text tone="white">{pitch}</Text>
      </ColorCard>
      <Card>
        {points.map(point => (
          <View key={point} className="flex-row gap-3">
            <Icon name="check" size={22} />
            <Text className="flex-1">{point}</Text>
          </View>
        ))}
      </Card>
      <Button
        icon={FEATURE_LOOKS.premium.icon}
        label={t('common.getPremium')}
        onPress={() => navigation.navigate(PAYWALL)}
      />
    </>
  );
}
