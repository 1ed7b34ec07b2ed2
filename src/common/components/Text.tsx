import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorToken } from '../palette';
import { useTheme } from '../theme';

const VARIANTS = {
  body: 'text-base',
  secondary: 'text-sm',
  caption: 'text-xs',
  strong: 'text-base font-semibold',
  button: 'text-sm font-semibold',
  label: 'text-sm font-bold uppercase',
  heading: 'text-lg font-bold',
  figure: 'text-3xl font-bold',
  title: 'font-title text-2xl',
  subtitle: 'font-title text-xl',
  mono: 'font-mono text-sm',
  monoFigure: 'font-mono text-3xl',
  letter: 'font-serif text-lg leading-8'
};

/** As in both systems, large type grows less, so that its words stay whole. */
export const MAX_TITLE_SCALE = 1.35;

export default function Text({
  variant = 'body',
  tone = 'ink',
  level,
  className = '',
  style,
  ...props
}: TextProps & {
  variant?: keyof typeof VARIANTS;
  tone?: ColorToken;
  /** Makes it a heading. A screen's title is level 1. */
  level?: 1 | 2 | 3;
}): ReactElement {
  const { colors } = useTheme();
  const isTitle = variant === 'title' || variant === 'subtitle';
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${className}`}
      style={[{ color: colors[tone] }, style]}
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_SCALE : undefined}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
    />
  );
}
