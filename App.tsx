import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KitProvider } from '@/components/common';
import { DeviceContext, type Device } from '@/device';
import { AppNavigator } from '@/navigation/AppNavigator';
import { useTheme } from '@/theme';

function ThemedStatusBar(): ReactNode {
  return <StatusBar style={useTheme().scheme === 'dark' ? 'light' : 'dark'} />;
}

export function App({ device }: { device: Device }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <KitProvider>
            <ThemedStatusBar />
            <AppNavigator />
          </KitProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
