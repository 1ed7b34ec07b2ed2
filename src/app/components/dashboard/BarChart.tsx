import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text, useTheme } from '~/common/ui';
import type { Tally } from '../../lib/dashboard/dashboard';
import type { Period } from '../../lib/dashboard/periods';

const TALLEST = 72;
const FLOOR = 4;

/** Capsules created in each period. A screen reader hears one sentence. */
export default function BarChart({
  title,
  tallies,
  now,
  labelOf,
  spokenLabelOf
}: {
  title: string;
  tallies: Tally[];
  now: number;
  labelOf: (period: Period) => string;
  spokenLabelOf: (period: Period) => string;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const counted = (count: number): string => t('capsules.count', { count });
  const counts = tallies.map(({ count }) => count);
  const most = Math.max(1, ...counts);
  const bars = tallies
    .filter(({ count }) => count > 0)
    .map(tally => `${spokenLabelOf(tally)}: ${counted(tally.count)}.`);

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading" level={2}>
          {title}
        </Text>
        <Text tone="muted">{counted(counts.reduce((a, b) => a + b, 0))}</Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('dashboard.chart', {
          title,
          bars: bars.join(' ') || t('dashboard.noBars')
        })}
        className="flex-row gap-1"
      >
        {tallies.map(tally => {
          const { first, last, count } = tally;
          const current = first <= now && now <= last;
          const height = FLOOR + (count / most) * (TALLEST - FLOOR);
          return (
            <View key={first} className="flex-1 items-center gap-1">
              <Text
                variant="caption"
                className="font-bold"
                style={{ marginTop: bars.length > 0 ? TALLEST - height : 0 }}
              >
                {count || '\u00A0'}
              </Text>
              <View
                className="w-3/4 max-w-8 rounded-md"
                style={{
                  height,
                  backgroundColor: count > 0 ? colors.primary : colors.skeleton
                }}
              />
              <Text
                variant="caption"
                tone={current ? 'primary' : 'hint'}
                maxFontSizeMultiplier={1.2}
                style={{ fontSize: 12, lineHeight: 16 }}
                className={`text-center ${current ? 'font-bold' : 'font-normal'}`}
              >
                {labelOf(tally)}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
