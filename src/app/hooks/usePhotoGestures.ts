import { useEffect } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  type SharedValue,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface Framing {
  /** The index of the photo in view, fractional while it slides. */
  position: SharedValue<number>;
  scale: SharedValue<number>;
  x: SharedValue<number>;
  y: SharedValue<number>;
}

const TAP_SCALE = 2.5;
const MAX_SCALE = 6;

/** A swipe counts as if it went on at its last speed for this long. */
const FLING_SECONDS = 0.2;

/** Swipe, pinch, pan and double tap for the photo viewer, on the UI thread. */
export function usePhotoGestures({
  index,
  count,
  width,
  height,
  onTurn
}: {
  index: number;
  count: number;
  width: number;
  height: number;
  onTurn: (index: number) => void;
}): [ComposedGesture, Framing] {
  const position = useSharedValue(index);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useEffect(() => {
    position.set(withTiming(index));
    scale.set(1);
    x.set(0);
    y.set(0);
  }, [index, position, scale, x, y]);

  /** Keeps a photo at `zoom` from leaving a gap along a side of this length. */
  const bounded = (offset: number, side: number, zoom: number): number => {
    'worklet';
    const slack = (side * (zoom - 1)) / 2;
    return clamp(offset, -slack, slack);
  };
  /** The offset at `zoom` that keeps what is under the fingers in its place. */
  const anchored = (
    offset: number,
    focus: number,
    side: number,
    zoom: number
  ): number => {
    'worklet';
    const fromCentre = focus - side / 2;
    const moved = fromCentre - ((fromCentre - offset) * zoom) / scale.get();
    return bounded(moved, side, zoom);
  };

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (scale.get() > 1) {
        x.set(bounded(x.get() + changeX, width, scale.get()));
        y.set(bounded(y.get() + changeY, height, scale.get()));
      } else if (numberOfPointers === 1) {
        position.set(clamp(position.get() - changeX / width, 0, count - 1));
      }
    })
    .onEnd(({ velocityX }) => {
      const slid = scale.get() === 1 && position.get() !== index;
      const aim = position.get() - (velocityX * FLING_SECONDS) / width;
      const step = slid ? Math.sign(Math.round(aim - index)) : 0;
      const next = clamp(index + step, 0, count - 1);
      position.set(withTiming(next));
      scheduleOnRN(onTurn, next);
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const zoom = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    x.set(anchored(x.get(), focalX, width, zoom));
    y.set(anchored(y.get(), focalY, height, zoom));
    scale.set(zoom);
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(tap => {
      const zoom = scale.get() > 1 ? 1 : TAP_SCALE;
      x.set(withTiming(anchored(x.get(), tap.x, width, zoom)));
      y.set(withTiming(anchored(y.get(), tap.y, height, zoom)));
      scale.set(withTiming(zoom));
    });

  return [
    Gesture.Simultaneous(pan, pinch, doubleTap),
    { position, scale, x, y }
  ];
}
