import type { ReactNode } from 'react';
import { Column, KitProvider, StatusMessage } from '@/components/common';
import { App } from '../../App';
import { browserDevice } from './adapters';
import { PhoneFrame } from './frame/PhoneFrame';
import { API_URL } from './settings';
import { useSqliteStatus } from './useSqliteStatus';

export function BrowserRoot(): ReactNode {
  const sqliteStatus = useSqliteStatus();
  // The frame waits too, because the demo logins in its dev panel reload the page.
  if (sqliteStatus === 'starting') return null;
  return (
    <PhoneFrame>
      {sqliteStatus === 'ready' && <App device={browserDevice} apiUrl={API_URL} />}
      {sqliteStatus === 'blocked' && (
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
