import type { ReactElement } from 'react';
import type { ColorToken } from '../palette';
import Icon, { type IconName } from './Icon';
import Touchable, { type TouchableProps } from './Touchable';

export default function IconButton({
  icon,
  label,
  size = 24,
  tone = 'primary',
  className = '',
  ...props
}: Omit<TouchableProps, 'children'> & {
  icon: IconName;
  label: string;
  size?: number;
  tone?: ColorToken;
}): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={`items-center justify-center rounded-full ${className}`}
      {...props}
    >
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}
