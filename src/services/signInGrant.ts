import { AuthRequest } from 'expo-auth-session';
import type { SignInGrant } from './accountApi';
import { openAuthSession } from './authSession';

export interface SignInRequest extends Omit<SignInGrant, 'code'> {
  authorizationUrl: string;
  state: string;
}

export async function createSignInRequest(
  apiUrl: string,
  redirectUri: string,
): Promise<SignInRequest> {
  const request = new AuthRequest({ clientId: 'taperline', redirectUri });
  const authorizationUrl = await request.makeAuthUrlAsync({
    authorizationEndpoint: `${apiUrl}/auth/authorize`,
  });
  // `makeAuthUrlAsync` generates the verifier.
  return {
    authorizationUrl,
    redirectUri,
    state: request.state,
    codeVerifier: request.codeVerifier!,
  };
}

export function parseGrant(
  { state, codeVerifier, redirectUri }: SignInRequest,
  redirectUrl: string,
): SignInGrant {
  const { searchParams } = new URL(redirectUrl);
  if (searchParams.get('state') !== state) {
    throw new Error('The "state" parameter of the sign-in redirect does not match the request');
  }
  const code = searchParams.get('code');
  if (!code) throw new Error('The sign-in redirect has no "code" parameter');
  return { code, codeVerifier, redirectUri };
}

/** Opens the backend's sign-in page. Resolves to null when the user closes it. */
export async function requestGrant(request: SignInRequest): Promise<SignInGrant | null> {
  const redirectUrl = await openAuthSession(request.authorizationUrl, request.redirectUri, {
    preferEphemeralSession: true,
  });
  return redirectUrl === null ? null : parseGrant(request, redirectUrl);
}
