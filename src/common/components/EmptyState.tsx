import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Icon, { type IconName } from './Icon';
import Text from './Text';

export default function EmptyState({
  icon,
  title,
  hint,
  children
}: {
  icon: IconName;
  title: string;
  hint: string;
  /** What to do next. */
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="w-full max-w-80 grow items-center justify-center gap-3 self-center py-6">
      <View className="opacity-50">
        <Icon name={icon} size={64} />
      </View>
      <Text variant="heading" level={2} className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="mb-2 text-center">
        {hint}
      </Text>
      {children}
    </View>
  );
}
