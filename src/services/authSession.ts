import { makeRedirectUri } from 'expo-auth-session';
import { openAuthSessionAsync, type AuthSessionOpenOptions } from 'expo-web-browser';
import { Linking } from 'react-native';

export type RedirectPath = 'auth' | 'connections';

let isSessionOpen = false;

export function getRedirectUri(path: RedirectPath): string {
  return makeRedirectUri({ scheme: 'taperline', path });
}

/** Resolves to the URL of the redirect, or to null if the athlete returns to the app without one. */
export async function openAuthSession(
  authorizationUrl: string,
  redirectUri: string,
  options: AuthSessionOpenOptions = {},
): Promise<string | null> {
  isSessionOpen = true;
  try {
    const result = await openAuthSessionAsync(authorizationUrl, redirectUri, options);
    return result.type === 'success' ? result.url : null;
  } finally {
    isSessionOpen = false;
  }
}

/**
 * Reports each redirect to `path` that no `openAuthSession` call awaits. On Android the browser tab
 * outlives that call when the athlete switches back to the app or the system kills the process.
 */
export function subscribeToLateRedirects(
  path: RedirectPath,
  onRedirect: (redirectUrl: string) => void,
): () => void {
  function handleUrl(url: string | null): void {
    if (!isSessionOpen && url?.startsWith(getRedirectUri(path))) onRedirect(url);
  }
  void Linking.getInitialURL().then(handleUrl);
  const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
  return () => subscription.remove();
}
