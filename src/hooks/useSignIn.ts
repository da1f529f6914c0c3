import { makeRedirectUri } from 'expo-auth-session';
import { useState } from 'react';
import { checkHealth } from '@/services/accountApi';
import { createHttpClient, isConnectionError } from '@/services/http';
import { requestGrant } from '@/services/signInGrant';
import { useAppServices } from './useServices';

export type SignInFailure = 'offline' | 'failed';

interface SignInState {
  signIn: () => Promise<void>;
  isSigningIn: boolean;
  failure: SignInFailure | null;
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
      const redirectUri = makeRedirectUri({ scheme: 'taperline', path: 'auth' });
      const grant = await requestGrant(apiUrl, redirectUri);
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
