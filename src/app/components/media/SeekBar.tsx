import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { adjustable } from '~/common/ui';
import { useFormat } from '../../hooks/useFormat';

/** A position in a recording, set by a drag, a tap, a key or a screen reader. */
export default function SeekBar({
  label,
  seconds,
  total,
  onSeek
}: {
  label: string;
  seconds: number;
  total: number;
  onSeek: (seconds: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, setWidth] = useState(1);
  const [dragged, setDragged] = useState<number | null>(null);

  const within = (value: number): number => Math.min(total, Math.max(0, value));
  const secondsAt = (x: number): number => within((x / width) * total);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .failOffsetY([-12, 12])
      .onUpdate(({ x }) => setDragged(secondsAt(x)))
      .onEnd(({ x }) => onSeek(secondsAt(x)))
      .onFinalize(() => setDragged(null)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(12)
      .onEnd(({ x }) => onSeek(secondsAt(x)))
  );
  const reached =
    `${total && (within(dragged ?? seconds) / total) * 100}%` as const;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round(total)}
        aria-valuenow={Math.round(within(seconds))}
        aria-valuetext={t('media.position', {
          at: format.duration(seconds),
          total: format.duration(total)
        })}
        className="h-11 justify-center"
        {...adjustable(step => onSeek(within(seconds + (step * total) / 100)))}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View className="h-1.5 overflow-hidden rounded-full bg-skeleton">
          <View className="h-full bg-primary" style={{ width: reached }} />
        </View>
        <View
          className="absolute -ml-2 size-4 rounded-full bg-primary"
          style={{ left: reached }}
        />
      </View>
    </GestureDetector>
  );
}
