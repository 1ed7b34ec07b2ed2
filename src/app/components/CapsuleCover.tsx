import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColorCard, Tag, Text } from '~/common/ui';
import type { Capsule } from '../lib/capsules/capsules';
import { CATEGORY_LOOKS } from './categoryLooks';

/** The coloured card at the head of a capsule's own screens. */
export default function CapsuleCover({
  capsule: { category, title, openedEarly },
  children
}: {
  capsule: Capsule;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ColorCard {...CATEGORY_LOOKS[category]}>
      <View className="gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label" tone="white" className="shrink">
            {t(`capsule.categories.${category}`)}
          </Text>
          {openedEarly && <Tag label={t('capsule.openedEarly')} />}
        </View>
        <Text variant="title" tone="white" level={2}>
          {title ?? t('capsule.damagedTitle')}
        </Text>
      </View>
      {children}
    </ColorCard>
  );
}
