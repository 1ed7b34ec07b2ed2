import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { adjustable, HUES, Icon } from '~/common/ui';
import { clamp, type Size } from '../../lib/traveler/geometry';
import type { PhotoRole } from '../../lib/traveler/kinds';
import RoleTag from './RoleTag';

const KNOB = 44;

/** The strip along the left edge that is left to the back swipe. */
const BACK_SWIPE_WIDTH = 16;

/** The after photo over the before, clipped to the right of the handle. */
export default function CompareSlider({
  stage,
  children
}: {
  stage: Size;
  /** Draws one of the two, in a view that is positioned absolutely. */
  children: (role: PhotoRole) => ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const { width } = stage;
  const position = useSharedValue(0.5);
  // For screen readers. It catches up when the finger lifts.
  const [percent, setPercent] = useState(50);

  const slideTo = (target: number): void => {
    const next = clamp(target, 0, 100);
    position.set(withTiming(next / 100, { duration: 150 }));
    setPercent(Math.round(next));
  };
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('compare')
      .activeOffsetX([-4, 4])
      .failOffsetY([-10, 10])
      .hitSlop({ left: -BACK_SWIPE_WIDTH })
      .onUpdate(({ x }) => position.set(clamp(x / width, 0, 1)))
      .onEnd(() => scheduleOnRN(setPercent, Math.round(position.get() * 100))),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(10)
      .onEnd(({ x }) => slideTo((x / width) * 100))
  );

  // A window slides right while its content slides left, so a drag changes
  // only transforms, and nothing is laid out again.
  const atHandle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * width }]
  }));
  const heldStill = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }]
  }));
  const inReach = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp(position.get() * width - KNOB / 2, 0, width - KNOB) }
    ]
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        aria-label={t('traveler.compare.label')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        aria-valuetext={t('traveler.compare.value', {
          before: percent,
          after: 100 - percent
        })}
        style={[stage, styles.slider]}
        {...adjustable(step => slideTo(percent + step))}
      >
        {children('before')}
        <RoleTag of="before" />
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.window, atHandle]}
        >
          <Animated.View style={[stage, heldStill]}>
            {children('after')}
            <RoleTag of="after" />
          </Animated.View>
          <View className="absolute inset-y-0 w-0.5 bg-white" />
        </Animated.View>
        <Animated.View style={[styles.knob, inReach]}>
          <Icon name="unfold-more-vertical" size={24} tone="white" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { justifyContent: 'center', outlineOffset: -4 },
  window: { overflow: 'hidden', backgroundColor: 'black' },
  knob: {
    width: KNOB,
    height: KNOB,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: KNOB / 2,
    borderWidth: 2,
    borderColor: 'white',
    backgroundColor: HUES.amber.deep,
    boxShadow: '0 2px 8px #00000059'
  }
});
