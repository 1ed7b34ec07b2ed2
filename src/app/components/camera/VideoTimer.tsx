import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Text } from '~/common/ui';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';

const TICK_MS = 250;

/** Counts from the moment it appears. */
export default function VideoTimer(): ReactElement {
  const format = useFormat();
  const { clock } = useServices();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const start = clock.uptime();
    const timer = setInterval(
      () => setSeconds(Math.floor((clock.uptime() - start) / 1000)),
      TICK_MS
    );
    return () => clearInterval(timer);
  }, [clock]);
  return (
    <View className="mr-2 flex-row items-center gap-2 rounded-xl bg-red-600 px-3 py-1">
      <View className="size-2 rounded-full bg-white" />
      <Text role="timer" variant="mono" tone="white">
        {format.duration(seconds)}
      </Text>
    </View>
  );
}
