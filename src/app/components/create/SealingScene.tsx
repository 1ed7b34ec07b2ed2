import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';
import { HUES, Text } from '~/common/ui';
import { useFormat } from '../../hooks/useFormat';
import type { CapsuleFields } from '../../lib/capsules/rules';
import { CATEGORY_LOOKS } from '../categoryLooks';
import Envelope, { during, STAGES } from '../Envelope';
import WaxSeal from '../WaxSeal';

// In milliseconds. The scene slides in before the envelope starts to close.
const COVERED = 400;
const CLOSE = [300, 1000] as const;
const STAMP = [940, 1200] as const;
const SETTLE = [1200, 1600] as const;
const END = 2100;
/** How long the sealed envelope is shown where motion is reduced. */
const STILL_END = 600;

const WAX_SIZE = 84;
const RIPPLE = {
  position: 'absolute',
  width: WAX_SIZE,
  height: WAX_SIZE,
  borderRadius: WAX_SIZE / 2,
  backgroundColor: HUES.amber.bright
} as const;

/** The letter goes into its envelope, and the wax comes down on it. */
export default function SealingScene({
  capsule: { category, unlockAt },
  onCovered,
  onStamp,
  onEnd
}: {
  capsule: CapsuleFields;
  /** The scene now hides the screen beneath it. */
  onCovered: () => void;
  onStamp: () => void;
  onEnd: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const still = useReducedMotion();
  const time = useSharedValue(still ? END : 0);

  useEffect(() => {
    time.set(withTiming(END, { duration: END, easing: Easing.linear }));
    const timers = [
      setTimeout(onCovered, still ? 0 : COVERED),
      setTimeout(onStamp, still ? 0 : STAMP[1]),
      setTimeout(onEnd, still ? STILL_END : END)
    ];
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [onCovered, onEnd, onStamp, still, time]);

  const opening = useDerivedValue(() =>
    interpolate(time.get(), CLOSE, [1, STAGES.lift[0]], 'clamp')
  );
  const falling = useAnimatedStyle(() => {
    const share = during(time.get(), STAMP);
    const height = 1 - share * share;
    return {
      opacity: share,
      transform: [{ scale: 1 + 1.6 * height }, { rotate: `${-24 * height}deg` }]
    };
  });
  const spreading = useAnimatedStyle(() => {
    const share = during(time.get(), SETTLE);
    return {
      opacity: share > 0 ? 0.6 * (1 - share) : 0,
      transform: [{ scale: 0.9 + 1.4 * share }]
    };
  });
  const giving = useAnimatedStyle(() => {
    const dip = Math.sin(Math.PI * Math.sqrt(during(time.get(), SETTLE)));
    return { transform: [{ scale: 1 - 0.04 * dip }] };
  });
  const appearing = useAnimatedStyle(() => ({
    opacity: during(time.get(), SETTLE)
  }));

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('create.sealed.title')}
      className="flex-1 items-center justify-center gap-8 bg-paper px-6 pt-24"
    >
      <Animated.View style={giving}>
        <Envelope
          hue={CATEGORY_LOOKS[category].hue}
          width={264}
          opening={opening}
        >
          <Animated.View style={[RIPPLE, spreading]} />
          <Animated.View style={falling}>
            <WaxSeal size={WAX_SIZE} />
          </Animated.View>
        </Envelope>
      </Animated.View>
      <Animated.View style={appearing}>
        <Text variant="title" level={1} className="text-center uppercase">
          {t('create.sealed.title')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('create.sealed.until', { date: format.longDate(unlockAt) })}
        </Text>
      </Animated.View>
    </View>
  );
}
