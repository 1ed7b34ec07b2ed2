import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Text from './Text';

const MODES = {
  filled: { box: 'bg-primary', tone: 'onPrimary' },
  tinted: { box: 'bg-tint', tone: 'onTint' },
  success: { box: 'bg-successTint', tone: 'success' },
  danger: { box: 'bg-dangerTint', tone: 'danger' }
} as const;

/** A short status, such as Ready. */
function Tag({
  label,
  mode = 'tinted'
}: {
  label: string;
  mode?: keyof typeof MODES;
}): ReactElement {
  const { box, tone } = MODES[mode];
  return (
    <View className={`max-w-full rounded-xl px-2.5 py-0.5 ${box}`}>
      <Text variant="caption" tone={tone} className="font-bold">
        {label}
      </Text>
    </View>
  );
}

export default memo(Tag);
