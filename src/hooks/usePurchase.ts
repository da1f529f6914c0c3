import { hasActivePro } from '@taperline/domain/accounts';
import { useState } from 'react';
import { useBilling, type Billing } from '@/device';
import { refreshEntitlement } from '@/services/accountApi';
import type { AccountServices } from '@/services/accountServices';
import { useAccount } from './useServices';

export type BillingAction = 'purchase' | 'restore';
export type BillingFailure = 'declined' | 'nothingToRestore' | 'storeFailed' | 'unconfirmed';

export interface PurchaseState {
  /** False when the build has no store. */
  isAvailable: boolean;
  runningAction: BillingAction | null;
  failure: BillingFailure | null;
  /** Resolves to true when the account has Pro afterwards. */
  runAction: (action: BillingAction) => Promise<boolean>;
}

/** The store's answer unlocks nothing by itself: the server must confirm the entitlement. */
async function acquirePro(
  billing: Billing,
  action: BillingAction,
  { http, applyAccount }: AccountServices,
): Promise<BillingFailure | null> {
  let isPaid = false;
  try {
    isPaid = hasActivePro(await billing[action](), new Date());
    if (!isPaid) return action === 'purchase' ? 'declined' : 'nothingToRestore';
    const account = await refreshEntitlement(http);
    await applyAccount(account);
    return hasActivePro(account, new Date()) ? null : 'unconfirmed';
  } catch (error) {
    console.warn(`Billing action "${action}" failed`, error);
    return isPaid ? 'unconfirmed' : 'storeFailed';
  }
}

export function usePurchase(): PurchaseState {
  const billing = useBilling();
  const services = useAccount();
  const [runningAction, setRunningAction] = useState<BillingAction | null>(null);
  const [failure, setFailure] = useState<BillingFailure | null>(null);

  async function runAction(action: BillingAction): Promise<boolean> {
    if (!billing || runningAction) return false;
    setRunningAction(action);
    setFailure(null);
    const actionFailure = await acquirePro(billing, action, services);
    setFailure(actionFailure);
    setRunningAction(null);
    return actionFailure === null;
  }

  return { isAvailable: billing !== undefined, runningAction, failure, runAction };
}
