import { useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '@/device';
import { startAppServices, type AppServices } from '@/services/appServices';
import { AppServicesContext } from './useServices';

interface AppServicesProviderProps {
  apiUrl: string;
  renderFailure: (retry: () => void) => ReactNode;
  children: ReactNode;
}

/** Renders `children` once the database is open and the stored session is restored. */
export function AppServicesProvider({
  apiUrl,
  renderFailure,
  children,
}: AppServicesProviderProps): ReactNode {
  const tokenStorage = useDevice('tokenStorage');
  const shareSheet = useDevice('shareSheet');
  const [services, setServices] = useState<AppServices | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (services || hasFailed) return;
    startAppServices(apiUrl, { tokenStorage, shareSheet }).then(setServices, (error) => {
      console.warn('Starting the app services failed', error);
      setHasFailed(true);
    });
  }, [apiUrl, tokenStorage, shareSheet, services, hasFailed]);

  if (hasFailed) return renderFailure(() => setHasFailed(false));
  return services && <AppServicesContext value={services}>{children}</AppServicesContext>;
}
