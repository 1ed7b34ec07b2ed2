import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';
import { Text } from '~/common/ui';
import { useFormat } from '../../hooks/useFormat';
import type { CapsuleFields } from '../../lib/capsules/rules';
import { CATEGORY_LOOKS } from '../categoryLooks';
import ClosingEnvelope from './ClosingEnvelope';
import { BEATS, END_MS, through } from './sealingBeats';

/** How long the sealed envelope is shown where motion is reduced. */
const STILL_MS = 600;

/** The letter goes into its envelope, and the wax comes down on it. */
export default function SealingScene({
  capsule,
  onStamp,
  onEnd
}: {
  capsule: CapsuleFields;
  onStamp: () => void;
  onEnd: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const still = useReducedMotion();
  const time = useSharedValue(still ? END_MS : 0);

  useEffect(() => {
    time.set(withTiming(END_MS, { duration: END_MS, easing: Easing.linear }));
    const timers = [
      setTimeout(onStamp, still ? 0 : BEATS.wax.to),
      setTimeout(onEnd, still ? STILL_MS : END_MS)
    ];
    return () => timers.forEach(clearTimeout);
  }, [onEnd, onStamp, still, time]);

  const words = useAnimatedStyle(() => {
    const share = through(time.get(), BEATS.settle);
    return { opacity: share, transform: [{ translateY: 8 * (1 - share) }] };
  });

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('create.sealed.title')}
      className="flex-1 items-center justify-center gap-8 bg-paper px-6 pt-24"
    >
      <ClosingEnvelope hue={CATEGORY_LOOKS[capsule.category].hue} time={time} />
      <Animated.View style={words}>
        <Text variant="title" level={1} className="text-center uppercase">
          {t('create.sealed.title')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('create.sealed.until', {
            date: format.longDate(capsule.unlockAt)
          })}
        </Text>
      </Animated.View>
    </View>
  );
}
