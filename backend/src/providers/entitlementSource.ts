import type { Entitlement } from '@taperline/domain/accounts';

/** The server's own view of a user's purchases. A billing vendor's adapter implements it. */
export interface EntitlementSource {
  getEntitlement(userId: string): Promise<Entitlement>;
}
