import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** VoiceOver knows a tab only by the `tabbar` around it, which Android rejects. */
const ROLE = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' }
});

export default function TabList(props: ViewProps): ReactElement {
  return <View collapsable={false} {...ROLE} {...props} />;
}
