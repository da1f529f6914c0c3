import { NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { OverlayHost } from '@/components/common';
import { useLinks } from '@/device';
import { FONT_FAMILIES, useTheme, type Theme } from '@/theme';
import { buildLinkingOptions } from './linking';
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
  const links = useLinks();
  const linking = useMemo(() => links && buildLinkingOptions(links), [links]);
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      {/* Sheets open in this host, where they can use navigation and the athlete's data. */}
      <OverlayHost>
        <RootStack />
      </OverlayHost>
    </NavigationContainer>
  );
}
