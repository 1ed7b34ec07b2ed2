import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '~/common/ui';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { minutesLeft, toCountdown } from '../../lib/time/countdown';

const UNITS = ['days', 'hours', 'minutes'] as const;

/** For a coloured card. A screen reader hears it as one sentence. */
export default function BigCountdown({
  until
}: {
  until: number;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const minutes = useNow(now => minutesLeft(until, now));
  const parts = toCountdown(minutes);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('capsule.opensIn', {
        time: format.spokenCountdown(minutes)
      })}
      className="flex-row flex-wrap gap-2"
    >
      {UNITS.map(unit => (
        <View
          key={unit}
          className="min-w-[30%] grow items-center rounded-2xl bg-black/20 px-1 py-3"
        >
          <Text variant="monoFigure" tone="white">
            {`${parts[unit]}`.padStart(2, '0')}
          </Text>
          <Text variant="caption" tone="white" className="font-bold uppercase">
            {t(`locked.units.${unit}`, { count: parts[unit] })}
          </Text>
        </View>
      ))}
    </View>
  );
}
