import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../palette';
import { useTheme } from '../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Decoration: the control or text beside it carries the meaning. */
function Icon({
  name,
  size = 20,
  tone = 'primary'
}: {
  name: IconName;
  size?: number;
  tone?: ColorToken;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <MaterialCommunityIcons name={name} size={size} color={colors[tone]} />
    </View>
  );
}

export default memo(Icon);
