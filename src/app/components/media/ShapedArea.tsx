import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { contain, type Size } from '../../lib/traveler/geometry';

/** The largest centred area of one shape, for children that need its size. */
export default function ShapedArea({
  aspect,
  children
}: {
  aspect: number;
  children: (size: Size) => ReactNode;
}): ReactElement {
  const [room, setRoom] = useState<Size>();
  const size = room && contain(aspect, room);
  return (
    <View
      className="absolute inset-0 items-center justify-center"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers measures as nothing.
        if (layout.width > 0 && layout.height > 0) setRoom(layout);
      }}
    >
      {size && (
        <View className="overflow-hidden" style={size}>
          {children(size)}
        </View>
      )}
    </View>
  );
}
