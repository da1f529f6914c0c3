export interface Entitlement {
  isPro: boolean;
  proExpiresAt: string | null;
}

export interface Account extends Entitlement {
  id: string;
  email: string;
  createdAt: string;
  isEditor: boolean;
}

export interface SessionResponse {
  token: string;
  user: Account;
}

/** The code of the 401 response to a token whose account was deleted. */
export const ACCOUNT_DELETED_CODE = 'account_deleted';

export function hasActivePro({ isPro, proExpiresAt }: Entitlement, now: Date): boolean {
  return isPro && proExpiresAt !== null && Date.parse(proExpiresAt) > now.getTime();
}
