import { useColorScheme } from 'react-native';
import { type ColorToken, type Hue, HUES, PALETTES } from './palette';

interface Theme {
  dark: boolean;
  colors: Record<ColorToken, string>;
  /** The shade of a hue that reads on a card. */
  accent: (hue: Hue) => string;
}

const LIGHT: Theme = {
  dark: false,
  colors: PALETTES.light,
  accent: hue => HUES[hue].deep
};

const DARK: Theme = {
  dark: true,
  colors: PALETTES.dark,
  accent: hue => HUES[hue].bright
};

/** For colours that a class name cannot set. */
export const useTheme = (): Theme =>
  useColorScheme() === 'dark' ? DARK : LIGHT;
