import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import { usePreferences } from '@/stores/preferences';
import { FONT_FAMILIES } from './typography';
import { ThemeContext, THEMES, type Theme } from './useTheme';

function buildPaperTheme({ scheme, colors }: Theme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const { card } = colors;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES[400], fontWeight: 'normal' } }),
    colors: {
      ...base.colors,
      primary: colors.brand,
      onPrimary: colors.onBrand,
      primaryContainer: colors.input,
      onPrimaryContainer: colors.text,
      secondary: colors.brandText,
      onSecondary: colors.page,
      secondaryContainer: colors.input,
      onSecondaryContainer: colors.text,
      tertiary: colors.brandText,
      onTertiary: colors.page,
      tertiaryContainer: colors.input,
      onTertiaryContainer: colors.text,
      background: colors.page,
      onBackground: colors.text,
      surface: card,
      onSurface: colors.text,
      surfaceVariant: colors.track,
      onSurfaceVariant: colors.textSecondary,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      inversePrimary: colors.brand,
      outline: colors.inputBorder,
      outlineVariant: colors.cardBorder,
      error: colors.error,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

const PAPER_THEMES = { light: buildPaperTheme(THEMES.light), dark: buildPaperTheme(THEMES.dark) };

/** Provides the theme that Settings names, or the system's, to the kit and to Paper. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeMode = usePreferences((state) => state.themeMode);
  const scheme = themeMode === 'system' ? systemScheme : themeMode;

  // System dialogs, scroll indicators and Android's navigation bar follow the native appearance.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
  }, [themeMode]);

  return (
    <ThemeContext value={THEMES[scheme]}>
      <PaperProvider theme={PAPER_THEMES[scheme]}>{children}</PaperProvider>
    </ThemeContext>
  );
}
