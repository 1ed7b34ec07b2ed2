import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Pair } from '../../hooks/useMeasuredPhoto';
import { applyMove, type Move } from '../../lib/traveler/aligning';
import { placePair, type Size } from '../../lib/traveler/geometry';
import type { Adjustment } from '../../lib/traveler/kinds';
import PlacedPhoto from './PlacedPhoto';

/** The after photo, see-through over the before, following the fingers. */
export default function AlignStage({
  pair,
  stage,
  adjustment,
  onRest
}: {
  pair: Pair;
  stage: Size;
  adjustment: SharedValue<Adjustment>;
  onRest: (adjustment: Adjustment) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { before, after } = placePair(stage, pair, null);

  const move = (change: Move, x = 0, y = 0): void => {
    'worklet';
    const pivot = { x: x - stage.width / 2, y: y - stage.height / 2 };
    adjustment.set(applyMove(adjustment.get(), { ...change, pivot }, before));
  };
  const rest = (): void => {
    'worklet';
    scheduleOnRN(onRest, adjustment.get());
  };
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .minDistance(1)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        move({ x: changeX / before.width, y: changeY / before.height })
      )
      .onEnd(rest),
    Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) =>
        move({ scale: scaleChange }, focalX, focalY)
      )
      .onEnd(rest),
    Gesture.Rotation()
      .onChange(({ rotationChange, anchorX, anchorY }) =>
        move({ degrees: (rotationChange * 180) / Math.PI }, anchorX, anchorY)
      )
      .onEnd(rest)
  );
  const following = useAnimatedStyle(() => {
    const { x, y, scale, degrees } = adjustment.get();
    return {
      transform: [
        { translateX: x * before.width },
        { translateY: y * before.height },
        { rotate: `${degrees}deg` },
        { scale }
      ]
    };
  });
  const sheer = { width: after.width, height: after.height, opacity: 0.5 };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={t('traveler.align.stage')}
        className="items-center justify-center"
        style={stage}
      >
        <PlacedPhoto uri={pair.before.uri} stage={stage} placement={before} />
        <Animated.View style={[sheer, following]}>
          <PlacedPhoto uri={pair.after.uri} stage={after} placement={after} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
