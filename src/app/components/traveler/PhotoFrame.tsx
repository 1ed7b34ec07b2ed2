import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { type Size, stageAspect } from '../../lib/traveler/geometry';
import ShapedArea from '../media/ShapedArea';

/** Leaves the main buttons in view beneath a tall photo. */
const MAX_SCREEN_SHARE = 0.57;

/** A rounded frame in the before photo's shape, or a blank while that loads. */
export default function PhotoFrame({
  aspect = 3 / 4,
  children
}: {
  aspect: number | undefined;
  children: (stage: Size) => ReactNode;
}): ReactElement {
  const aspectRatio = stageAspect(aspect);
  const maxWidth = useSafeAreaFrame().height * MAX_SCREEN_SHARE * aspectRatio;
  return (
    <View className="w-full self-center" style={{ maxWidth }}>
      <View
        className="w-full overflow-hidden rounded-3xl bg-skeleton"
        style={{ aspectRatio }}
      >
        <ShapedArea aspect={aspectRatio}>{children}</ShapedArea>
      </View>
    </View>
  );
}
