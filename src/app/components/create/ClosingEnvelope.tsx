import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle
} from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { PALETTES } from '~/common/palette';
import { HUES, type Look } from '~/common/ui';
import WaxSeal from '../WaxSeal';
import { BEATS, through } from './sealingBeats';

const WIDTH = 240;
const HEIGHT = 160;
const WAX = 76;
const LETTER_RISE = 92;

const BACK = 'M0 0H240V148a12 12 0 0 1-12 12H12a12 12 0 0 1-12-12Z';
const POCKET = 'M0 0L120 88L240 0V148a12 12 0 0 1-12 12H12a12 12 0 0 1-12-12Z';
const FLAP = 'M0 0H240L131 96a17 17 0 0 1-22 0Z';
const WRITING = 'M36 36h64M36 58h168M36 76h152M36 94h164M36 112h96';

/** A piece of the envelope, lightened or shaded by `light`. */
function Paper({
  outline,
  hue,
  light
}: Pick<Look, 'hue'> & { outline: string; light?: string }): ReactElement {
  return (
    <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
      <Path d={outline} fill={HUES[hue].deep} />
      {light && <Path d={outline} fill={light} />}
    </Svg>
  );
}

export default function ClosingEnvelope({
  hue,
  time
}: Pick<Look, 'hue'> & { time: SharedValue<number> }): ReactElement {
  const letter = useAnimatedStyle(() => ({
    transform: [
      { translateY: LETTER_RISE * (through(time.get(), BEATS.letter) - 1) }
    ]
  }));
  // The flap is drawn twice: behind the letter while open, then in front.
  const openFlap = useAnimatedStyle(() => {
    const scaleY = 2 * through(time.get(), BEATS.flap) - 1;
    return { opacity: scaleY < 0 ? 1 : 0, transform: [{ scaleY }] };
  });
  const shutFlap = useAnimatedStyle(() => {
    const scaleY = 2 * through(time.get(), BEATS.flap) - 1;
    return { opacity: scaleY > 0 ? 1 : 0, transform: [{ scaleY }] };
  });
  const wax = useAnimatedStyle(() => {
    const share = through(time.get(), BEATS.wax);
    const height = 1 - share * share;
    return {
      opacity: share,
      transform: [{ scale: 1 + 1.6 * height }, { rotate: `${-24 * height}deg` }]
    };
  });
  const ripple = useAnimatedStyle(() => {
    const share = through(time.get(), BEATS.settle);
    return {
      opacity: share > 0 ? 0.6 * (1 - share) : 0,
      transform: [{ scale: 0.9 + 1.5 * share }]
    };
  });
  const pressed = useAnimatedStyle(() => {
    const dip = Math.sin(
      Math.PI * Math.sqrt(through(time.get(), BEATS.settle))
    );
    return { transform: [{ scale: 1 - 0.04 * dip }] };
  });

  const { white, line } = PALETTES.light;
  return (
    <View aria-hidden>
      <Animated.View style={[styles.envelope, pressed]}>
        <Paper hue={hue} outline={BACK} light="#00000059" />
        <Animated.View style={[styles.flap, openFlap]}>
          <Paper hue={hue} outline={FLAP} light="#00000033" />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, letter]}>
          <Svg width={WIDTH} height={HEIGHT} stroke={line}>
            <Rect x={16} y={10} width={208} height={140} rx={6} fill={white} />
            <Path d={WRITING} strokeWidth={5} strokeLinecap="round" />
          </Svg>
        </Animated.View>
        <Paper hue={hue} outline={POCKET} />
        <Animated.View style={[styles.flap, shutFlap]}>
          <Paper hue={hue} outline={FLAP} light="#FFFFFF2E" />
        </Animated.View>
        <Animated.View style={[styles.wax, styles.ripple, ripple]} />
        <Animated.View style={[styles.wax, wax]}>
          <WaxSeal size={WAX} />
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  envelope: { width: WIDTH, height: HEIGHT },
  flap: {
    position: 'absolute',
    width: WIDTH,
    height: HEIGHT,
    transformOrigin: 'top'
  },
  wax: {
    position: 'absolute',
    top: 90 - WAX / 2,
    left: (WIDTH - WAX) / 2,
    width: WAX,
    height: WAX
  },
  ripple: { borderRadius: WAX / 2, backgroundColor: HUES.amber.bright }
});
