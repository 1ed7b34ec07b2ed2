import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '~/common/ui';
import { useRecords } from '../../hooks/useRecords';
import { FREE_CAPSULES } from '../../lib/premium/limits';
import { readPlanUsage } from '../../lib/premium/usage';

/** Says why Seal led here, and that the letter was not lost. */
export default function FullPlanNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { data: usage } = useRecords(readPlanUsage);
  if (!usage || usage.capsules < FREE_CAPSULES) return null;
  return (
    <View className="gap-1 rounded-3xl bg-tint p-4">
      <Text variant="strong" tone="onTint" level={2}>
        {t('paywall.full.title')}
      </Text>
      <Text variant="secondary" tone="onTint">
        {t('paywall.full.text', {
          max: FREE_CAPSULES,
          count: usage.capsules - FREE_CAPSULES + 1
        })}
      </Text>
      {usage.hasDraft && (
        <Text variant="button" tone="onTint">
          {t('paywall.full.kept')}
        </Text>
      )}
    </View>
  );
}
