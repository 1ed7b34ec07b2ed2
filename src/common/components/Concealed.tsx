import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** While `when` holds, no touch, key or screen reader reaches the children. */
export default function Concealed({
  when,
  children
}: {
  when: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      className="absolute inset-0"
      collapsable={false}
      aria-hidden={when}
      style={{ pointerEvents: when ? 'none' : 'auto' }}
      {...{ inert: when }}
    >
      {children}
    </View>
  );
}
