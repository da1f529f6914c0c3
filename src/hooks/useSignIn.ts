import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { useState } from 'react';
import { checkHealth, type SignInGrant } from '@/services/accountApi';
import { createHttpClient, isConnectionError } from '@/services/http';
import { useAppServices } from './useServices';

export type SignInFailure = 'offline' | 'failed';

interface SignInState {
  signIn: () => Promise<void>;
  isSigningIn: boolean;
  failure: SignInFailure | null;
}

/** Opens the backend's sign-in page. Resolves to null when the athlete closes it. */
async function requestGrant(apiUrl: string): Promise<SignInGrant | null> {
  const redirectUri = makeRedirectUri({ scheme: 'taperline', path: 'auth' });
  const request = new AuthRequest({ clientId: 'taperline', redirectUri });
  const result = await request.promptAsync(
    { authorizationEndpoint: `${apiUrl}/auth/authorize` },
    { preferEphemeralSession: true },
  );
  if (result.type !== 'success' && result.type !== 'error') return null;
  const { code } = result.params;
  if (result.error || !code || !request.codeVerifier) {
    throw result.error ?? new Error('The sign-in redirect has no "code" parameter');
  }
  return { code, codeVerifier: request.codeVerifier, redirectUri };
}

export function useSignIn(): SignInState {
  const { apiUrl, sessionManager } = useAppServices();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [failure, setFailure] = useState<SignInFailure | null>(null);

  async function signIn(): Promise<void> {
    setIsSigningIn(true);
    setFailure(null);
    try {
      // Without this check, an offline phone would show the browser's own error page.
      await checkHealth(createHttpClient({ baseUrl: apiUrl }));
      const grant = await requestGrant(apiUrl);
      if (grant) await sessionManager.signIn(grant);
    } catch (error) {
      if (!isConnectionError(error)) console.warn('Sign-in failed', error);
      setFailure(isConnectionError(error) ? 'offline' : 'failed');
    } finally {
      setIsSigningIn(false);
    }
  }

  return { signIn, isSigningIn, failure };
}
