import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export default function Card({
  className = '',
  ...props
}: ViewProps): ReactElement {
  return (
    <View className={`gap-3 rounded-3xl bg-card p-4 ${className}`} {...props} />
  );
}
