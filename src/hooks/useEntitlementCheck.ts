import { hasActivePro } from '@taperline/domain/accounts';
import { useEffect } from 'react';
import { useBilling, type Billing } from '@/device';
import { refreshEntitlement } from '@/services/accountApi';
import type { AccountServices } from '@/services/accountServices';
import { useIsPro } from './useClock';
import { useIsOnline } from './useSync';

async function checkEntitlement(
  billing: Billing,
  { http, applyAccount }: AccountServices,
): Promise<void> {
  if (hasActivePro(await billing.getStatus(), new Date()))
    await applyAccount(await refreshEntitlement(http));
}

/** Detects a renewal, or a purchase that was interrupted before the server was notified. */
export function useEntitlementCheck(services: AccountServices): void {
  const billing = useBilling();
  const isPro = useIsPro();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!billing || isPro || !isOnline) return;
    checkEntitlement(billing, services).catch((error) =>
      console.warn('Entitlement check failed', error),
    );
  }, [billing, isPro, isOnline, services]);
}
