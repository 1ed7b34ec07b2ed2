import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type Hue, HUES } from '../palette';
import { useTheme } from '../theme';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Chip({
  label,
  icon,
  hue = 'amber',
  role = 'radio',
  selected,
  onPress
}: {
  label: string;
  icon?: IconName;
  hue?: Hue;
  role?: 'radio' | 'checkbox';
  selected: boolean;
  onPress: () => unknown;
}): ReactElement {
  const { colors } = useTheme();
  const fill = selected ? HUES[hue].deep : colors.card;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      className="max-w-full flex-row items-center justify-center gap-1.5 rounded-3xl border px-3.5 py-2"
      style={{
        backgroundColor: fill,
        borderColor: selected ? fill : colors.line
      }}
      onPress={onPress}
    >
      {icon && (
        <Icon name={icon} size={18} tone={selected ? 'white' : 'muted'} />
      )}
      <Text
        variant="button"
        tone={selected ? 'white' : 'ink'}
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipGroup({
  label,
  role = 'radiogroup',
  children
}: {
  label: string;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}): ReactElement {
  return (
    <View role={role} aria-label={label} className="flex-row flex-wrap gap-2">
      {children}
    </View>
  );
}
