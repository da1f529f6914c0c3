export interface Account {
  id: string;
  email: string;
  createdAt: string;
  isPro: boolean;
  proExpiresAt: string | null;
  isEditor: boolean;
}

export interface SessionResponse {
  token: string;
  user: Account;
}

export const ACCOUNT_DELETED_CODE = 'account_deleted';

export function hasActivePro(
  { isPro, proExpiresAt }: Pick<Account, 'isPro' | 'proExpiresAt'>,
  now: Date,
): boolean {
  return isPro && proExpiresAt !== null && Date.parse(proExpiresAt) > now.getTime();
}
