import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '~/common/ui';
import { useFormat } from '../../hooks/useFormat';
import type { Capsule } from '../../lib/capsules/capsules';
import { CATEGORY_LOOKS } from '../categoryLooks';
import WaitBar from '../WaitBar';
import Contents from './Contents';

function Moment({
  label,
  at,
  className
}: {
  label: string;
  at: number;
  className: string;
}): ReactElement {
  const format = useFormat();
  return (
    <View accessible className={`max-w-full grow ${className}`}>
      <Text variant="secondary" tone="hint">
        {label}
      </Text>
      <Text variant="strong">{format.date(at)}</Text>
      <Text variant="secondary" tone="muted">
        {format.time(at)}
      </Text>
    </View>
  );
}

/** The two ends of a capsule's wait, and what it holds. */
export default function Facts({ capsule }: { capsule: Capsule }): ReactElement {
  const { t } = useTranslation();
  const { category, createdAt, unlockAt } = capsule;
  return (
    <Card>
      <View className="flex-row flex-wrap gap-3">
        <Moment
          label={t('locked.created')}
          at={createdAt}
          className="items-start"
        />
        <Moment
          label={t('locked.unlocks')}
          at={unlockAt}
          className="items-end"
        />
      </View>
      <WaitBar
        from={createdAt}
        until={unlockAt}
        hue={CATEGORY_LOOKS[category].hue}
      />
      <Contents capsule={capsule} />
    </Card>
  );
}
