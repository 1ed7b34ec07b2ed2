import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { HUES } from '../palette';
import type { Look } from './IconBadge';
import Watermark from './Watermark';

/** A coloured card with a watermark. Text on it takes the `white` tone. */
export default function ColorCard({
  hue,
  icon,
  compact = false,
  className = '',
  children
}: Look & {
  /** For a card in a list or strip, not at the head of a screen. */
  compact?: boolean;
  className?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      className={`justify-between overflow-hidden rounded-3xl ${compact ? 'gap-2 p-4' : 'min-h-56 gap-4 p-5'} ${className}`}
      style={{ backgroundColor: HUES[hue].deep }}
    >
      <Watermark icon={icon} size={compact ? 140 : 240} />
      {children}
    </View>
  );
}
