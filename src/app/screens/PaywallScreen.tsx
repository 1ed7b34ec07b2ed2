import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  ColorCard,
  ErrorText,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Tag,
  Text
} from '~/common/ui';
import { FEATURE_LOOKS } from '../components/featureLooks';
import FullPlanNotice from '../components/paywall/FullPlanNotice';
import PurchaseButtons from '../components/paywall/PurchaseButtons';
import { useJournal } from '../hooks/useJournal';
import { useLoaded } from '../hooks/useLoaded';
import { useSettings } from '../hooks/useSettings';
import { readPrice } from '../lib/premium/purchase';

const ITEMS = [
  { name: 'capsules', icon: 'infinity' },
  { name: 'traveler', ...FEATURE_LOOKS.traveler },
  { name: 'predictions', ...FEATURE_LOOKS.predictions },
  { name: 'backup', ...FEATURE_LOOKS.backup }
] as const;

function Benefits({ card }: { card: 'offer' | 'thanks' }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ColorCard {...FEATURE_LOOKS.premium}>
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
    </>
  );
}

function Offer(): ReactElement {
  const { t } = useTranslation();
  const journal = useJournal();
  const price = useLoaded(useCallback(() => readPrice(journal), [journal]));
  return (
    <Screen
      title={t('paywall.title')}
      footer={<PurchaseButtons price={price.data} />}
    >
      <ScrollBody>
        <FullPlanNotice />
        {price.failure && (
          <Card>
            <ErrorText message={t(`failures.${price.failure}`)} />
            <Button
              mode="tinted"
              label={t('common.retry')}
              onPress={price.retry}
            />
          </Card>
        )}
        <Benefits card="offer" />
      </ScrollBody>
    </Screen>
  );
}

export default function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const { premium } = useSettings();
  if (!premium) return <Offer />;
  return (
    <Screen title={t('paywall.title')}>
      <ScrollBody>
        <Benefits card="thanks" />
      </ScrollBody>
    </Screen>
  );
}
