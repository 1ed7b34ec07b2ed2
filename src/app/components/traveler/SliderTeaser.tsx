import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { HUES } from '~/common/ui';
import type { Size } from '../../lib/traveler/geometry';
import CompareSlider from './CompareSlider';
import PhotoFrame from './PhotoFrame';

const POTS = [28, 64, 100, 136, 172];
const SOIL = 74;
const LEAF = 'q3-10 13-9q-2 10-13 9q-3-10-13-9q2 10 13 9';
const SKIES = { before: '#DDE5EC', after: '#FDEBC8' };

function Windowsill({
  grown,
  stage
}: {
  grown: boolean;
  stage: Size;
}): ReactElement {
  return (
    <Svg {...stage} viewBox="0 0 200 100" style={StyleSheet.absoluteFill}>
      <Rect width={200} height={100} fill={SKIES[grown ? 'after' : 'before']} />
      <Rect y={92} width={200} height={8} fill={HUES.slate.deep} />
      {POTS.map((x, index) => {
        const top = SOIL - (grown ? 42 + (index % 2) * 10 : 6);
        const leaves = (grown ? [8, 19, 30] : [6]).map(
          height => `M${x} ${SOIL - height}${LEAF}`
        );
        return (
          <G key={x}>
            <Path
              d={`M${x - 1} ${SOIL}V${top}h2V${SOIL}z${leaves.join('')}`}
              fill={HUES.green.deep}
            />
            <Path
              d={`M${x - 12} ${SOIL}h24v5h-2l-2 13h-16l-2-13h-2z`}
              fill={HUES.amber.deep}
            />
            {grown && (
              <Circle
                cx={x}
                cy={top}
                r={6}
                fill={HUES.amber.deep}
                stroke={HUES.amber.bright}
                strokeWidth={5.5}
                strokeLinecap="round"
                strokeDasharray="0.01 4.7"
              />
            )}
          </G>
        );
      })}
    </Svg>
  );
}

/** The slider over a drawing, to try before buying. */
export default function SliderTeaser(): ReactElement {
  return (
    <PhotoFrame aspect={2}>
      {stage => (
        <CompareSlider stage={stage}>
          {role => <Windowsill grown={role === 'after'} stage={stage} />}
        </CompareSlider>
      )}
    </PhotoFrame>
  );
}
