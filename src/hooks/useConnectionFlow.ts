import { useQueryClient } from '@tanstack/react-query';
import type { Provider } from '@taperline/domain/records';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/components/common';
import { getRedirectUri, openAuthSession } from '@/services/authSession';
import { redeemTicket, startConnection } from '@/services/connections';
import { presentToast } from '@/stores/toasts';
import { useLateRedirect } from './useLateRedirect';
import { useAccount } from './useServices';

export const CONNECTIONS_QUERY_KEY = ['connections'];
const PENDING_PROVIDER_KEY = 'pendingConnection';

interface ConnectionFlow {
  /** Opens the provider's consent page, and completes the connection on its redirect. */
  connectProvider: (provider: Provider) => Promise<void>;
  completeConnection: (redirectUrl: string) => Promise<void>;
}

export function useConnectionFlow(): ConnectionFlow {
  const { t } = useTranslation();
  const { http, cache } = useAccount();

  async function completeConnection(redirectUrl: string): Promise<void> {
    const provider = await cache.read<Provider>(PENDING_PROVIDER_KEY);
    if (!provider) return;
    await cache.remove(PENDING_PROVIDER_KEY);

    const textValues = { provider: t(`connections.providers.${provider}`) };
    const ticket = new URL(redirectUrl).searchParams.get('ticket');
    if (!ticket) return presentToast({ message: t('connections.declined', textValues) });
    await redeemTicket(http, provider, ticket);
    presentToast({ tone: 'success', message: t('connections.connected', textValues) });
  }

  async function connectProvider(provider: Provider): Promise<void> {
    const redirectUri = getRedirectUri('connections');
    const authorizationUrl = await startConnection(http, provider, redirectUri);
    await cache.write(PENDING_PROVIDER_KEY, provider);
    const redirectUrl = await openAuthSession(authorizationUrl, redirectUri);
    if (redirectUrl) await completeConnection(redirectUrl);
  }

  return { connectProvider, completeConnection };
}

/** Completes a connection whose redirect arrives late. Mount it once for each session. */
export function useLateConnectionRedirect(): void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { completeConnection } = useConnectionFlow();
  const [handleRedirect] = useAsyncAction(async (redirectUrl: string) => {
    await completeConnection(redirectUrl);
    await queryClient.invalidateQueries({ queryKey: CONNECTIONS_QUERY_KEY });
  }, t('connections.actionFailed'));
  useLateRedirect('connections', handleRedirect);
}
