import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { defineStyles, SPACE, ThemeProvider } from '@/theme';
import { PHONE_RECT, SimulatedSafeAreaProvider } from '../adapters/SimulatedSafeAreaProvider';
import { DevPanel } from './DevPanel';
import { ShareSheetHost } from './ShareSheetHost';
import { SystemBars } from './SystemBars';

const MIN_FRAMED_WINDOW_WIDTH = 760;

function FrameLayout({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
  return (
    <View style={[styles.window, isFramed && styles.framedWindow]}>
      <View style={[styles.display, isFramed && styles.framedDisplay]}>
        {children}
        <ShareSheetHost />
        <SystemBars />
      </View>
      {isFramed && <DevPanel />}
    </View>
  );
}

/** Shows `children` in a phone beside the dev panel. In a narrow window they fill the window. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <SimulatedSafeAreaProvider>
      <ThemeProvider>
        <FrameLayout>{children}</FrameLayout>
      </ThemeProvider>
    </SimulatedSafeAreaProvider>
  );
}

const useStyles = defineStyles((colors) => ({
  window: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  framedWindow: { gap: SPACE.xxl, padding: SPACE.md, backgroundColor: colors.input },
  display: { width: '100%', height: '100%', overflow: 'hidden', backgroundColor: colors.page },
  framedDisplay: {
    width: PHONE_RECT.width,
    maxHeight: PHONE_RECT.height,
    borderRadius: 44,
    boxShadow: `0 0 0 1px ${colors.inputBorder}`,
  },
}));
