import type { Account } from '@taperline/domain/accounts';
import { create } from 'zustand';
import { exchangeGrant, fetchAccount, revokeSession } from '@/services/accountApi';
import { createHttpClient, RequestError } from '@/services/http';
import { createSignInRequest, requestGrant } from '@/services/signInGrant';

const TOKEN_KEY = 'taperline.adminToken';

/** True from a 401 until the next sign-in. */
export const useIsSessionExpired = create<boolean>(() => false);

// The backend serves this page, so the API has the same origin.
export const http = createHttpClient({
  baseUrl: location.origin,
  getToken: () => localStorage.getItem(TOKEN_KEY),
  onUnauthorized: () => useIsSessionExpired.setState(true),
});

/** Resolves to null instead of rejecting when `request` fails with a 401. */
async function ignoreUnauthorized<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof RequestError && error.status === 401) return null;
    throw error;
  }
}

export async function restoreAccount(): Promise<Account | null> {
  return localStorage.getItem(TOKEN_KEY) ? ignoreUnauthorized(fetchAccount(http)) : null;
}

export async function signIn(): Promise<void> {
  const request = await createSignInRequest(location.origin, `${location.origin}/admin/`);
  const grant = await requestGrant(request);
  if (!grant) return;
  const { token } = await exchangeGrant(http, grant);
  localStorage.setItem(TOKEN_KEY, token);
  useIsSessionExpired.setState(false);
}

export async function signOut(): Promise<void> {
  await ignoreUnauthorized(revokeSession(http));
  localStorage.removeItem(TOKEN_KEY);
}
