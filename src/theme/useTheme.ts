import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: LIGHT_PALETTE },
  dark: { scheme: 'dark', colors: DARK_PALETTE },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for the current theme's style sheet, which is built once per theme. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByScheme = new Map<Theme['scheme'], Styles>();
  return function useStyles() {
    const { scheme, colors } = useTheme();
    const styles = stylesByScheme.get(scheme) ?? StyleSheet.create(buildStyles(colors));
    stylesByScheme.set(scheme, styles);
    return styles;
  };
}
