import { useState } from 'react';
import { createKeyValueCache, DEVICE_OWNER_ID } from '@/db';
import { checkHealth, type SignInGrant } from '@/services/accountApi';
import { getRedirectUri } from '@/services/authSession';
import { createHttpClient, isConnectionError } from '@/services/http';
import {
  createSignInRequest,
  parseGrant,
  requestGrant,
  type SignInRequest,
} from '@/services/signInGrant';
import { useLateRedirect } from './useLateRedirect';
import { useAppServices } from './useServices';

export type SignInFailure = 'offline' | 'failed';

interface SignInState {
  signIn: () => Promise<void>;
  isSigningIn: boolean;
  failure: SignInFailure | null;
}

const PENDING_REQUEST_KEY = 'pendingSignIn';

export function useSignIn(): SignInState {
  const { apiUrl, database, sessionManager } = useAppServices();
  const deviceCache = createKeyValueCache(database, DEVICE_OWNER_ID);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [failure, setFailure] = useState<SignInFailure | null>(null);

  async function promptForGrant(): Promise<SignInGrant | null> {
    // Without this check, an offline phone would show the browser's own error page.
    await checkHealth(createHttpClient({ baseUrl: apiUrl }));
    const request = await createSignInRequest(apiUrl, getRedirectUri('auth'));
    await deviceCache.write(PENDING_REQUEST_KEY, request);
    return requestGrant(request);
  }

  async function readLateGrant(redirectUrl: string): Promise<SignInGrant | null> {
    const request = await deviceCache.read<SignInRequest>(PENDING_REQUEST_KEY);
    return request && parseGrant(request, redirectUrl);
  }

  async function runSignIn(getGrant: () => Promise<SignInGrant | null>): Promise<void> {
    setIsSigningIn(true);
    setFailure(null);
    try {
      const grant = await getGrant();
      if (!grant) return;
      await deviceCache.remove(PENDING_REQUEST_KEY);
      await sessionManager.signIn(grant);
    } catch (error) {
      if (!isConnectionError(error)) console.warn('Sign-in failed', error);
      setFailure(isConnectionError(error) ? 'offline' : 'failed');
    } finally {
      setIsSigningIn(false);
    }
  }

  useLateRedirect('auth', (redirectUrl) => runSignIn(() => readLateGrant(redirectUrl)));

  return { signIn: () => runSignIn(promptForGrant), isSigningIn, failure };
}
