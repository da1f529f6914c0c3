import type { Entitlement } from '@taperline/domain/accounts';
import type { Billing, TokenStorage } from '@/device';
import { requestDevJson } from './requestDevJson';

export const PURCHASE_OUTCOMES = ['approve', 'refuse', 'fail'] as const;
export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

interface LocalBillingOptions {
  apiUrl: string;
  tokenStorage: TokenStorage;
  /** Decides how the simulated store answers a purchase or a restore. */
  getOutcome: () => Promise<PurchaseOutcome>;
}

/** A store with no vendor. A purchase sets the dev server's entitlement flag. */
export function createLocalBilling({
  apiUrl,
  tokenStorage,
  getOutcome,
}: LocalBillingOptions): Billing {
  async function requestEntitlement(init?: RequestInit): Promise<Entitlement> {
    const token = await tokenStorage.readToken();
    return requestDevJson(`${apiUrl}/dev/entitlement`, {
      ...init,
      headers: { authorization: `Bearer ${token}` },
    });
  }

  async function runTransaction(init?: RequestInit): Promise<Entitlement> {
    const outcome = await getOutcome();
    if (outcome === 'fail') throw new Error('Local billing failed: outcome is "fail"');
    if (outcome === 'refuse') return { isPro: false, proExpiresAt: null };
    return requestEntitlement(init);
  }

  return {
    getStatus: () => requestEntitlement(),
    purchase: () => runTransaction({ method: 'PUT', body: JSON.stringify({ isPro: true }) }),
    restore: () => runTransaction(),
  };
}
