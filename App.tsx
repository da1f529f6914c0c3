import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KitProvider } from '@/components/common';
import { DeviceContext, type Device } from '@/device';
import { RootGate } from '@/navigation/RootGate';
import { useTheme } from '@/theme';

function ThemedStatusBar(): ReactNode {
  return <StatusBar style={useTheme().scheme === 'dark' ? 'light' : 'dark'} />;
}

export function App({ device, apiUrl }: { device: Device; apiUrl: string }): ReactNode {
  return (
    <GestureHandlerRootView>
      <device.SafeAreaProvider>
        <DeviceContext value={device}>
          <KitProvider>
            <ThemedStatusBar />
            <RootGate apiUrl={apiUrl} />
          </KitProvider>
        </DeviceContext>
      </device.SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
