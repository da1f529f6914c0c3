import type { ReactNode } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

export const PHONE_RECT = { x: 0, y: 0, width: 390, height: 844 };
export const PHONE_INSETS = { top: 47, right: 0, bottom: 24, left: 0 };

/** Reports the insets of a phone with a status bar and a home indicator. A browser has none. */
export function SimulatedSafeAreaProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <SafeAreaFrameContext value={PHONE_RECT}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
