import { createContext, useContext } from 'react';
import { type ColorToken, type Hue, HUES, PALETTES } from './palette';

interface Theme {
  dark: boolean;
  colors: Record<ColorToken, string>;
  /** The shade of a hue that reads on a card. */
  accent: (hue: Hue) => string;
}

export const LIGHT_THEME: Theme = {
  dark: false,
  colors: PALETTES.light,
  accent: hue => HUES[hue].deep
};

export const DARK_THEME: Theme = {
  dark: true,
  colors: PALETTES.dark,
  accent: hue => HUES[hue].bright
};

/**
 * `ThemeProvider` sets this and the CSS variables from one color scheme value.
 * With a subscription per component, a component that mounts during a scheme
 * change could pair one theme's text with the other's background.
 */
export const ThemeContext = createContext(LIGHT_THEME);

/** Returns the active theme, for colors that a class name cannot set. */
export const useTheme = (): Theme => useContext(ThemeContext);
