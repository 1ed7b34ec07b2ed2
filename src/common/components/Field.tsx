import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import ErrorText from './ErrorText';
import Text from './Text';

/** A labelled part of a form, with its error beneath it. */
export default function Field({
  label,
  right,
  error,
  children,
  ...props
}: ViewProps & {
  label: string;
  /** A counter or an `InfoButton`. */
  right?: ReactNode;
  error?: string | undefined;
}): ReactElement {
  return (
    <View className="gap-2 pt-2" {...props}>
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <Text variant="label" tone="muted" className="shrink grow">
          {label}
        </Text>
        {right}
      </View>
      {children}
      <ErrorText message={error} />
    </View>
  );
}
