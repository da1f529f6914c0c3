import type { ReactNode } from 'react';
import { Column, KitProvider, StatusMessage } from '@/components/common';
import { App } from '../../App';
import { browserDevice } from './adapters';
import { PhoneFrame } from './frame/PhoneFrame';
import { API_URL } from './settings';
import { useDatabaseLock } from './useDatabaseLock';

export function BrowserRoot(): ReactNode {
  const lockStatus = useDatabaseLock();
  return (
    <PhoneFrame>
      {lockStatus === 'acquired' && <App device={browserDevice} apiUrl={API_URL} />}
      {lockStatus === 'blocked' && (
        <KitProvider>
          <Column fill justify="center">
            <StatusMessage
              icon="browsers-outline"
              message="Taperline is open in another tab. Close that tab to carry on here."
            />
          </Column>
        </KitProvider>
      )}
    </PhoneFrame>
  );
}
