import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ColorCard,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Tag,
  Text
} from '~/common/ui';
import FullPlanNotice from '../components/paywall/FullPlanNotice';
import PurchaseButtons from '../components/paywall/PurchaseButtons';
import { useSettings } from '../hooks/useSettings';

const ITEMS = [
  { name: 'capsules', icon: 'infinity' },
  { name: 'traveler', icon: 'compare' },
  { name: 'predictions', icon: 'crystal-ball' },
  { name: 'backup', icon: 'backup-restore' }
] as const;

export default function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const { premium } = useSettings();
  const card = premium ? 'thanks' : 'offer';
  return (
    <Screen title={t('paywall.title')} footer={!premium && <PurchaseButtons />}>
      <ScrollBody>
        {!premium && <FullPlanNotice />}
        <ColorCard hue="amber" icon="crown">
          <Text variant="title" tone="white" level={2} className="uppercase">
            {t(`paywall.${card}.title`)}
          </Text>
          <View className="gap-1">
            <Text variant="heading" tone="white">
              {t(`paywall.${card}.lead`)}
            </Text>
            <Text tone="white">{t(`paywall.${card}.text`)}</Text>
          </View>
        </ColorCard>
        <RowGroup>
          {ITEMS.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              label={t(
                name === 'capsules' ? 'paywall.unlimited' : `${name}.title`
              )}
              hint={t(`paywall.hints.${name}`)}
            />
          ))}
          <Row icon="palette-outline" label={t('paywall.themes')}>
            <Tag label={t('paywall.later')} />
          </Row>
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
