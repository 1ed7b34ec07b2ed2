import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import defaults from 'tailwindcss/defaultTheme';
import { CONTENT_WIDTH } from './src/common/layout';
import { PALETTES } from './src/common/palette';

const fromKeys = (
  source: object,
  value: (key: string) => string
): Record<string, string> =>
  Object.fromEntries(Object.keys(source).map(key => [key, value(key)]));

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'] },
  presets: [nativewind],
  theme: {
    // In points, so that only text grows with the text size, as on a phone.
    spacing: fromKeys(defaults.spacing, step =>
      step === 'px' ? '1px' : `${Number(step) * 4}px`
    ),
    extend: {
      colors: {
        ...fromKeys(PALETTES.light, token => `var(--${token})`),
        white: PALETTES.light.white
      },
      borderRadius: {
        md: '6px',
        lg: '8px',
        xl: '12px',
        '2xl': '20px',
        '3xl': '24px'
      },
      fontFamily: { title: ['Ubuntu-Bold'], mono: ['RobotoMono-Medium'] },
      maxWidth: { content: `${CONTENT_WIDTH}px` }
    }
  }
} satisfies Config;
