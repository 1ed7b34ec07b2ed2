import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle } from 'react-native-progress';
import { useTheme } from '../theme';
import Text from './Text';

export default function ProgressRing({
  share,
  label
}: {
  /** From 0 to 1. */
  share: number;
  label: string;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="items-center justify-center self-center"
    >
      <Circle
        animated={false}
        size={200}
        thickness={10}
        borderWidth={0}
        strokeCap="round"
        progress={share}
        color={colors.primary}
        unfilledColor={colors.skeleton}
      />
      <Text variant="monoFigure" className="absolute">
        {t('common.percent', { percent })}
      </Text>
    </View>
  );
}
