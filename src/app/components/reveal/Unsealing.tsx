import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming
} from 'react-native-reanimated';
import type { Look } from '~/common/ui';
import { useServices } from '../../hooks/useServices';
import Envelope, { STAGES } from '../Envelope';

const OPEN_MS = 1400;
const FADE_MS = 350;

/** Breaks the seal above the letter, which is already there. A tap skips it. */
export default function Unsealing({
  hue
}: Pick<Look, 'hue'>): ReactElement | null {
  const { system } = useServices();
  const still = useReducedMotion();
  const [over, setOver] = useState(still);
  const opening = useSharedValue(0);
  const opacity = useSharedValue(1);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const crack = (): void => system.haptic('reveal');
    if (still) return crack();
    opening.set(withTiming(1, { duration: OPEN_MS, easing: Easing.linear }));
    opacity.set(withDelay(OPEN_MS, withTiming(0, { duration: FADE_MS })));
    const timers = [
      setTimeout(crack, OPEN_MS * STAGES.crack[0]),
      setTimeout(() => setOver(true), OPEN_MS + FADE_MS)
    ];
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [opacity, opening, still, system]);

  if (over) return null;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fading]}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        className="flex-1 items-center justify-center bg-page"
        onPress={() => setOver(true)}
      >
        <Envelope hue={hue} width={264} opening={opening} />
      </Pressable>
    </Animated.View>
  );
}
