import { NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { OverlayHost } from '@/components/common';
import { FONT_FAMILIES, useTheme, type Theme } from '@/theme';
import { RootStack } from './RootStack';

function buildNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  const fontWeight = 'normal';
  return {
    dark: scheme === 'dark',
    colors: {
      primary: colors.brandText,
      background: colors.page,
      card: colors.page,
      text: colors.text,
      border: colors.cardBorder,
      notification: colors.brand,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES[400], fontWeight },
      medium: { fontFamily: FONT_FAMILIES[600], fontWeight },
      bold: { fontFamily: FONT_FAMILIES[700], fontWeight },
      heavy: { fontFamily: FONT_FAMILIES[800], fontWeight },
    },
  };
}

/** The navigation of a signed-in athlete. */
export function AppNavigator(): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      {/* Sheets open in this host, where they can use navigation and the athlete's data. */}
      <OverlayHost>
        <RootStack />
      </OverlayHost>
    </NavigationContainer>
  );
}
