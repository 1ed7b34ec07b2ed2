import { createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

export const InButtonRow = createContext(false);

/** Buttons that share the width, and stack where their labels need it. */
export default function ButtonRow({
  className = '',
  children
}: {
  className?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className={`flex-row flex-wrap gap-3 ${className}`}>
      <InButtonRow value>{children}</InButtonRow>
    </View>
  );
}
