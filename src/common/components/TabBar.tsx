import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming
} from 'react-native-reanimated';
import { useTheme } from '../theme';
import TabList from './TabList';
import Text from './Text';
import Touchable from './Touchable';

/** Tabs within a screen, with an underline that slides to the chosen one. */
export default function TabBar<Key extends string>({
  tabs,
  selected,
  onSelect
}: {
  tabs: { key: Key; label: string; count: number }[];
  selected: Key;
  onSelect: (key: Key) => void;
}): ReactElement {
  const { colors } = useTheme();
  const share = 100 / tabs.length;
  const start = share * tabs.findIndex(tab => tab.key === selected);
  const slide = useAnimatedStyle(() => ({ left: withTiming(`${start}%`) }));
  return (
    <View className="border-b border-line">
      <TabList className="flex-row">
        {tabs.map(({ key, label, count }) => (
          <Touchable
            key={key}
            role="tab"
            aria-label={`${label}, ${count}`}
            aria-selected={key === selected}
            className="flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 py-2"
            onPress={() => onSelect(key)}
          >
            <Text
              variant="button"
              tone={key === selected ? 'primary' : 'muted'}
              maxFontSizeMultiplier={1.3}
              style={{ fontSize: 15, lineHeight: 20 }}
            >
              {label}
            </Text>
            {count > 0 && (
              <Text
                tone="hint"
                maxFontSizeMultiplier={1.3}
                style={{ fontSize: 12, lineHeight: 20 }}
              >
                {count}
              </Text>
            )}
          </Touchable>
        ))}
      </TabList>
      <Animated.View
        style={[
          { height: 2, width: `${share}%`, backgroundColor: colors.primary },
          slide
        ]}
      />
    </View>
  );
}
