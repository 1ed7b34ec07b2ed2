import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorText, Text, useToast } from '~/common/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { useJournal } from '../../hooks/useJournal';
import { useLoaded } from '../../hooks/useLoaded';
import {
  buyPremium,
  readPrice,
  restorePremium
} from '../../lib/premium/purchase';

const ORDERS = { buy: buyPremium, restore: restorePremium };

type Order = keyof typeof ORDERS;

/** The price, Buy and Restore purchase. Success leads back a screen. */
export default function PurchaseButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const journal = useJournal();
  const attempt = useAttempt();
  const toast = useToast();
  const price = useLoaded(useCallback(() => readPrice(journal), [journal]));
  const [pending, setPending] = useState<Order | null>(null);

  const place = (order: Order): Promise<void> =>
    attempt(async () => {
      setPending(order);
      await ORDERS[order](journal).finally(() => setPending(null));
      toast(t(`paywall.done.${order}`));
      // The owner may have left while the store was answering.
      if (navigation.isFocused()) navigation.goBack();
    });

  return (
    <>
      {price.failure ? (
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <ErrorText message={t(`failures.${price.failure}`)} />
          </View>
          <Button
            mode="tinted"
            label={t('common.retry')}
            onPress={price.retry}
          />
        </View>
      ) : (
        <Text
          variant="strong"
          tone={price.data ? 'ink' : 'hint'}
          className="text-center"
        >
          {price.data
            ? t('paywall.price', { price: price.data })
            : t('paywall.askingPrice')}
        </Text>
      )}
      {(['buy', 'restore'] as const).map(order => (
        <Button
          key={order}
          mode={order === 'buy' ? 'filled' : 'text'}
          label={t(`paywall.${order}`)}
          busy={pending === order}
          disabled={pending !== null}
          onPress={() => place(order)}
        />
      ))}
    </>
  );
}
