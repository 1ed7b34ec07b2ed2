import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon, { type IconName } from './Icon';

/** A large, faint icon in the corner of a coloured surface. */
export default function Watermark({
  icon,
  size
}: {
  icon: IconName;
  size: number;
}): ReactElement {
  return (
    <View className="absolute inset-0 overflow-hidden opacity-10">
      <View
        className="absolute"
        style={{ width: size, right: -size / 8, top: -size / 12 }}
      >
        <Icon name={icon} size={size} tone="white" />
      </View>
    </View>
  );
}
