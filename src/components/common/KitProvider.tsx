import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '@/i18n';
import { FONT_ASSETS, ThemeProvider } from '@/theme';
import { ConfirmationHost } from './ConfirmationHost';
import { CrashBoundary } from './CrashBoundary';
import { OverlayHost } from './Overlay';
import { ToastHost } from './ToastHost';

/** Provides fonts, strings, the theme, dialogs and toasts to the app and to the admin screen. */
export function KitProvider({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // If a font fails to load, the app starts with the system's.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider>
        <OverlayHost>
          <CrashBoundary>
            {/* Sheets open in this host or a deeper one, below dialogs and toasts. */}
            <OverlayHost>{children}</OverlayHost>
          </CrashBoundary>
          <ConfirmationHost />
        </OverlayHost>
        <ToastHost />
      </ThemeProvider>
    </I18nextProvider>
  );
}
