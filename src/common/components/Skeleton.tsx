import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming
} from 'react-native-reanimated';
import Card from './Card';

/** Content that comes sooner would only make the cards flash. */
const SHOW_AFTER_MS = 150;

/** Pulsing cards that hold the place of content on its way. */
export default function Skeleton({
  cards = 3
}: {
  cards?: number;
}): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 600 }), -1, true));
  }, [opacity]);
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), SHOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Animated.View style={pulse}>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        className="gap-3"
        style={{ opacity: Number(shown) }}
      >
        {Array.from({ length: cards }, (_, index) => (
          <Card key={index} className="flex-row items-center">
            <View className="size-10 rounded-full bg-skeleton" />
            <View className="flex-1 gap-3 py-2">
              <View className="h-4 w-2/3 rounded-md bg-skeleton" />
              <View className="h-3 w-2/5 rounded-md bg-skeleton" />
            </View>
          </Card>
        ))}
      </View>
    </Animated.View>
  );
}
