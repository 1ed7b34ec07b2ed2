import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { type Hue, HUES } from '../palette';
import Icon, { type IconName } from './Icon';

/** The colour and icon that stand for something, wherever it appears. */
export interface Look {
  hue: Hue;
  icon: IconName;
}

function IconBadge({
  hue,
  icon,
  size = 40
}: Look & { size?: number }): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: HUES[hue].deep }}
    >
      <Icon name={icon} size={size * 0.55} tone="white" />
    </View>
  );
}

export default memo(IconBadge);
