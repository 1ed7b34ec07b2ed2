import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import type { Hue } from '../palette';
import { useTheme } from '../theme';

export default function ProgressBar({
  share,
  label,
  hue = 'amber'
}: {
  /** From 0 to 1. */
  share: number;
  label: string;
  hue?: Hue;
}): ReactElement {
  const { colors, accent } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
    >
      <Bar
        animated={false}
        width={null}
        borderWidth={0}
        progress={share}
        color={accent(hue)}
        unfilledColor={colors.skeleton}
      />
    </View>
  );
}
