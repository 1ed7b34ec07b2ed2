import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Lays out and loads a child of any fixed size, unseen and taking no room. */
export default function Backstage({
  children
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <View
      aria-hidden
      className="absolute left-0 top-0 size-px overflow-hidden opacity-0"
      style={{ pointerEvents: 'none' }}
    >
      {/* Out of the flow, or a phone would squeeze text into the one point. */}
      <View className="absolute">{children}</View>
    </View>
  );
}
