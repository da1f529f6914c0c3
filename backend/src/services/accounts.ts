import type { Account, Entitlement } from '@taperline/domain/accounts';
import { isFuture } from 'date-fns/isFuture';
import { HttpError } from '../core/errors';
import { updateUser, type User } from '../db/users';
import type { ServerContext } from './context';

export function isProUser({ proExpiresAt }: User): boolean {
  return proExpiresAt !== null && isFuture(proExpiresAt);
}

export function toAccount(user: User): Account {
  return {
    id: user.id,
    email: user.email,
    createdAt: user.createdAt.toISOString(),
    isPro: isProUser(user),
    proExpiresAt: user.proExpiresAt?.toISOString() ?? null,
    isEditor: user.isEditor,
  };
}

function getPurchaseExpiry({ isPro, proExpiresAt }: Entitlement): Date | null {
  if (proExpiresAt === null) return null;
  const isRevoked = !isPro && isFuture(proExpiresAt);
  return isRevoked ? null : new Date(proExpiresAt);
}

/** Stores what the entitlement source reports. An operator's grant is kept separately. */
export async function refreshEntitlement(
  { database, entitlementSource }: ServerContext,
  user: User,
): Promise<User> {
  if (!entitlementSource) return user;
  const entitlement = await entitlementSource.getEntitlement(user.id).catch((cause: unknown) => {
    throw new HttpError(503, 'unavailable', 'The entitlement source is unavailable.', { cause });
  });
  return updateUser(database, user.id, { purchasedProExpiresAt: getPurchaseExpiry(entitlement) });
}
