import { createContext, useContext } from 'react';
import type { AccountServices } from '@/services/accountServices';
import type { AppServices } from '@/services/appServices';

export const AppServicesContext = createContext<AppServices | null>(null);
export const AccountContext = createContext<AccountServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error('useAppServices was called outside <AppServicesContext>');
  return services;
}

/** Returns the signed-in account's HTTP client, records, cache and sync. The value is stable. */
export function useAccount(): AccountServices {
  const services = useContext(AccountContext);
  if (!services) throw new Error('useAccount was called outside <AccountProvider>');
  return services;
}
