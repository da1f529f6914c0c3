import { useEffect, useEffectEvent } from 'react';
import { subscribeToLateRedirects, type RedirectPath } from '@/services/authSession';

export function useLateRedirect(
  path: RedirectPath,
  onRedirect: (redirectUrl: string) => void,
): void {
  const handleRedirect = useEffectEvent(onRedirect);
  useEffect(() => subscribeToLateRedirects(path, (url) => handleRedirect(url)), [path]);
}
