import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { HUES } from '~/common/ui';
import { MARK } from './mark';

export default function WaxSeal({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={MARK.wax} fill={HUES.amber.deep} />
        <Path d={MARK.disc} fill={HUES.amber.bright} />
        <Path d={MARK.envelope} fill={HUES.amber.deep} />
      </Svg>
    </View>
  );
}
