import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@/constants/palettes';

export type ColorScheme = 'light' | 'dark';

export interface Theme extends Palette {
  colorScheme: ColorScheme;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { ...LIGHT_PALETTE, colorScheme: 'light' },
  dark: { ...DARK_PALETTE, colorScheme: 'dark' },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per colour scheme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (theme: Theme): Styles =>
    (stylesByScheme[theme.colorScheme] ??= StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
