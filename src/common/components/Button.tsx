import { type ReactElement, useContext } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme';
import { InButtonRow } from './ButtonRow';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

const MODES = {
  filled: { box: 'bg-primary', tone: 'onPrimary' },
  tinted: { box: 'bg-tint', tone: 'onTint' },
  text: { box: '', tone: 'primary' },
  destructive: { box: 'bg-red-600', tone: 'white' },
  warning: { box: 'bg-dangerTint', tone: 'danger' }
} as const;

export default function Button({
  label,
  mode = 'filled',
  icon,
  busy = false,
  disabled = false,
  className = '',
  ...props
}: Omit<TouchableProps, 'children'> & {
  label: string;
  mode?: keyof typeof MODES;
  icon?: IconName;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const { box, tone } = MODES[mode];
  const width = useContext(InButtonRow) ? 'grow px-3' : 'px-5';
  return (
    <Touchable
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-lg py-3 ${width} ${box} ${className}`}
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text variant="button" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
