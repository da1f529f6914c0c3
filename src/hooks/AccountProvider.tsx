import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { createAccountServices } from '@/services/accountServices';
import type { Session } from '@/stores/session';
import { refreshRecordQueries } from './recordInvalidation';
import { useEntitlementCheck } from './useEntitlementCheck';
import { useSamplePrefetch } from './useSamplePrefetch';
import { AccountContext, useAppServices } from './useServices';
import { useSyncTriggers } from './useSync';

/** Most queries read SQLite and the rest fall back to it, so none may pause while offline. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Mount it with a `key` per session, so that no query result outlives its account. */
export function AccountProvider({
  session,
  children,
}: {
  session: Session;
  children: ReactNode;
}): ReactNode {
  const { database, sessionManager } = useAppServices();
  const [queryClient] = useState(createQueryClient);
  const [services] = useState(() =>
    createAccountServices({
      database,
      sessionManager,
      session,
      onRecordsChange: (kinds) => refreshRecordQueries(queryClient, kinds),
    }),
  );
  useSyncTriggers(services.sync);
  useEntitlementCheck(services);
  useSamplePrefetch(services);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <AccountContext value={services}>{children}</AccountContext>
    </QueryClientProvider>
  );
}
