import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  type DerivedValue,
  useAnimatedStyle
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { PALETTES } from '~/common/palette';
import { HUES, type Look } from '~/common/ui';
import WaxSeal from './WaxSeal';

/** When each part moves, as shares of the whole opening. */
export const STAGES = {
  swell: [0, 0.22],
  crack: [0.22, 0.5],
  lift: [0.38, 0.54],
  fold: [0.54, 0.7],
  rise: [0.62, 1]
} as const;

// Drawn on a grid of 120 by 80.
const BODY = 'M6 0H114Q120 0 120 6V74Q120 80 114 80H6Q0 80 0 74V6Q0 0 6 0Z';
const POCKET = 'M0 5L60 44L120 5V74Q120 80 114 80H6Q0 80 0 74Z';
const SEAM =
  'M2 78.5L54 44Q60 44 66 44L118 78.5Q116.5 80 114 80H6Q3.5 80 2 78.5Z';
const FLAP = 'M6 0H114Q119 0 120 5L65 47Q60 50.5 55 47L0 5Q1 0 6 0Z';
const OPEN_FLAP = 'M3 80L55 36Q60 32.5 65 36L117 80Z';
const LINING = 'M10 80L57 41Q60 39 63 41L110 80Z';
const INSIDE = 'M10 .6H110L115 5V50H5V5Z';
const PAPER = 'M13 4H107Q110 4 110 7V76H10V7Q10 4 13 4Z';
const WRITING = 'M22 17H52M22 27H98M22 36H98M22 45H98M22 54H78';

/** How far a stage has come, from 0 to 1, easing in and out. */
export function during(
  opening: number,
  [from, to]: readonly [number, number]
): number {
  'worklet';
  const share = clamp((opening - from) / (to - from), 0, 1);
  return share * share * (3 - 2 * share);
}

/** Paper is the same colour in both themes. */
const { paper, tint } = PALETTES.light;

function Shape({
  d,
  fill = tint,
  shade = 0
}: {
  d: string;
  fill?: string;
  shade?: number;
}): ReactElement {
  return (
    <Svg viewBox="0 0 120 80" style={StyleSheet.absoluteFill}>
      <Path d={d} fill={fill} />
      <Path d={d} fill={HUES.amber.bright} opacity={shade} />
    </Svg>
  );
}

function SealHalf({
  side,
  size,
  opening
}: {
  side: -1 | 1;
  size: number;
  opening: DerivedValue<number>;
}): ReactElement {
  const breaking = useAnimatedStyle(() => {
    const apart = during(opening.get(), STAGES.crack);
    return {
      opacity: 1 - apart * apart,
      transform: [
        { translateX: side * apart * size * 0.6 },
        { translateY: apart * apart * size * 0.5 },
        { rotate: `${side * apart * 28}deg` }
      ]
    };
  });
  return (
    <Animated.View style={[{ width: size / 2, overflow: 'hidden' }, breaking]}>
      <View style={{ width: size, marginLeft: side < 0 ? 0 : -size / 2 }}>
        <WaxSeal size={size} />
      </View>
    </Animated.View>
  );
}

/** Sealed when `opening` is 0. At 1 it is open, and shows a lining in `hue`. */
export default function Envelope({
  hue,
  width,
  opening,
  children
}: Pick<Look, 'hue'> & {
  width: number;
  opening: DerivedValue<number>;
  /** Takes the place of the seal that breaks. */
  children?: ReactNode;
}): ReactElement {
  const height = (width * 2) / 3;
  const sealSize = 2 * Math.round(width * 0.16);
  const fill = HUES[hue].deep;

  const swelling = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + 0.2 * during(opening.get(), STAGES.swell) }]
  }));
  const lifting = useAnimatedStyle(() => ({
    transform: [{ scaleY: 1 - during(opening.get(), STAGES.lift) }]
  }));
  const folding = useAnimatedStyle(() => ({
    transform: [{ scaleY: during(opening.get(), STAGES.fold) }]
  }));
  const rising = useAnimatedStyle(() => ({
    transform: [
      { translateY: -0.36 * height * during(opening.get(), STAGES.rise) }
    ]
  }));
  const layer = { position: 'absolute', width, height } as const;

  return (
    <View aria-hidden style={{ width, height }}>
      <Animated.View
        style={[layer, { top: 1 - height, transformOrigin: 'bottom' }, folding]}
      >
        <Shape d={OPEN_FLAP} shade={0.4} />
        <Shape d={LINING} fill={fill} />
      </Animated.View>
      <Shape d={BODY} shade={0.4} />
      <Shape d={INSIDE} fill={fill} />
      <Animated.View style={[layer, rising]}>
        <Svg viewBox="0 0 120 80" style={StyleSheet.absoluteFill}>
          <Path d={PAPER} fill={paper} />
          <Path
            d={WRITING}
            stroke={fill}
            strokeOpacity={0.3}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </Animated.View>
      <Shape d={POCKET} shade={0.4} />
      <Shape d={SEAM} shade={0.28} />
      <Animated.View style={[layer, { transformOrigin: 'top' }, lifting]}>
        <Shape d={FLAP} shade={0.12} />
      </Animated.View>
      <Animated.View
        style={[layer, styles.seal, { top: height * 0.06 }, swelling]}
      >
        {children ?? (
          <>
            <SealHalf side={-1} size={sealSize} opening={opening} />
            <SealHalf side={1} size={sealSize} opening={opening} />
          </>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  seal: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' }
});
