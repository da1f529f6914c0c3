import type { Entitlement } from '@taperline/domain/accounts';

/** The phone's store. A refusal resolves with `isPro: false`, and a failure rejects. */
export interface Billing {
  getStatus(): Promise<Entitlement>;
  purchase(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}
