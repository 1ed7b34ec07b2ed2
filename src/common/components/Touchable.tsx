import { type ReactElement, useContext } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { CurtainContext } from '../contexts/CurtainContext';
import { usePress } from '../hooks/usePress';

export type TouchableProps = Omit<PressableProps, 'onPress'> & {
  /** While a promise that it returns is pending, further presses do nothing. */
  onPress: () => unknown;
};

/** The base of every control: a thumb's size, and a pressed look. */
export default function Touchable({
  className = '',
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const [handlePress] = usePress(onPress);
  // Android lets a hardware keyboard reach controls that are covered.
  const covered = useContext(CurtainContext);
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:scale-95 active:opacity-90 ${props.disabled ? 'opacity-50' : ''} ${className}`}
      onPress={handlePress}
      {...props}
      {...(covered && { disabled: true, focusable: false })}
    />
  );
}
