import type { ReactElement } from 'react';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** The room that a list leaves below its last row for the pill. */
export const PILL_CLEARANCE = 120;

/** A list's Add action. */
export default function FloatingPill({
  label,
  onPress
}: {
  label: string;
  onPress: () => unknown;
}): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className="absolute max-w-[90%] flex-row items-center gap-2 self-center rounded-full bg-primary px-5 py-4"
      style={{ bottom: 32, boxShadow: '0 4px 12px #00000040' }}
      onPress={onPress}
    >
      <Icon name="plus" tone="onPrimary" />
      <Text variant="button" tone="onPrimary" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
