import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollBody, Text } from '~/common/ui';

/** A page that stands in for the whole app, with the ways on at its foot. */
export default function Notice({
  picture,
  title,
  actions,
  children
}: {
  picture: ReactElement;
  title: string;
  actions: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <ScrollBody>
        <View className="w-full max-w-96 grow self-center px-2">
          <View className="grow items-center justify-center gap-4 py-6">
            {picture}
            <Text variant="title" level={1} className="text-center">
              {title}
            </Text>
            {children}
          </View>
          <View className="gap-3">{actions}</View>
        </View>
      </ScrollBody>
    </View>
  );
}

export function Explanation({ text }: { text: string }): ReactElement {
  return (
    <Text tone="muted" className="mb-1 text-center">
      {text}
    </Text>
  );
}
