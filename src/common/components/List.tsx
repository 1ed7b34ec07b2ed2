import {
  FlashList,
  type FlashListProps,
  type FlashListRef
} from '@shopify/flash-list';
import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { CONTENT_WIDTH } from '../layout';

const Gap = (): ReactElement => <View className="h-3" />;

/** FlashList throws when a row's size arrives after the list lost that row. */
function Cell({ onLayout, ...props }: ViewProps): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={event => report.current?.(event)} />;
}

/** A screen's long list. It mounts only the rows in view, and reuses them. */
export default function List<Item>({
  clearance = 24,
  // As on a phone. In a browser the library's default is twice as far.
  drawDistance = 250,
  ...props
}: FlashListProps<Item> & {
  ref?: Ref<FlashListRef<Item>>;
  /** Room below the last row. */
  clearance?: number;
}): ReactElement {
  // Padding centres the rows, so that the margins of a tablet scroll too.
  const margin = Math.max(0, useSafeAreaFrame().width - CONTENT_WIDTH) / 2;
  return (
    <View className="flex-1">
      <FlashList
        CellRendererComponent={Cell}
        ItemSeparatorComponent={Gap}
        drawDistance={drawDistance}
        keyboardShouldPersistTaps="handled"
        // A row added at the top should appear, not push in above the view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: margin + 16,
          paddingTop: 8,
          paddingBottom: clearance
        }}
        {...props}
      />
    </View>
  );
}
