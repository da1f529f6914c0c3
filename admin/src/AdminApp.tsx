import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KitProvider } from '@/components/common';
import { DeviceContext } from '@/device';
import { SvgMap, WebDatePicker, webFilePicker } from '@/device/web';
import { CataloguePage } from './CataloguePage';
import { EditorGate } from './session/EditorGate';

const ADMIN_DEVICE = { MapView: SvgMap, DatePicker: WebDatePicker, filePicker: webFilePicker };

const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' } },
});

export function AdminApp(): ReactNode {
  return (
    <SafeAreaProvider>
      <DeviceContext value={ADMIN_DEVICE}>
        <QueryClientProvider client={queryClient}>
          <KitProvider>
            <EditorGate>
              <CataloguePage />
            </EditorGate>
          </KitProvider>
        </QueryClientProvider>
      </DeviceContext>
    </SafeAreaProvider>
  );
}
