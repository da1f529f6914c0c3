import { AuthRequest } from 'expo-auth-session';
import type { SignInGrant } from './accountApi';

/** Opens the backend's sign-in page. Resolves to null when the user closes it. */
export async function requestGrant(
  apiUrl: string,
  redirectUri: string,
): Promise<SignInGrant | null> {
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
