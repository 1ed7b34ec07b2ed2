import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text, useToast } from '~/common/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { useJournal } from '../../hooks/useJournal';
import { buyPremium, restorePremium } from '../../lib/premium/purchase';

const ORDERS = { buy: buyPremium, restore: restorePremium };

type Order = keyof typeof ORDERS;

/** The price, Buy and Restore purchase. Success leads back a screen. */
export default function PurchaseButtons({
  price
}: {
  price: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const journal = useJournal();
  const attempt = useAttempt();
  const toast = useToast();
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
      {price && (
        <Text variant="strong" className="text-center">
          {t('paywall.price', { price })}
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
