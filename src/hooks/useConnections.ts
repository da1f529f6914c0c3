import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { removesDataOnDisconnect, type ConnectionAction } from '@taperline/domain/connections';
import type { Provider } from '@taperline/domain/records';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/components/common';
import {
  deleteConnection,
  fetchConnections,
  loadConnections,
  redeemTicket,
  requestImport,
  startConnection,
  type ConnectionList,
} from '@/services/connections';
import { requestConfirmation } from '@/stores/confirmations';
import { presentToast } from '@/stores/toasts';
import { useAccount } from './useServices';

const QUERY_KEY = ['connections'];
const IMPORT_POLL_INTERVAL_MS = 1500;

export type ProviderAction = ConnectionAction | 'sync';

/** Polls while an import is running. */
export function useConnections(): UseQueryResult<ConnectionList> {
  const services = useAccount();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadConnections(services),
    refetchInterval: ({ state: { data } }) => {
      const isImporting =
        !data?.isFromCache && data?.connections.some(({ isSyncing }) => isSyncing);
      return isImporting ? IMPORT_POLL_INTERVAL_MS : false;
    },
  });
}

export function useProviderAction(
  provider: Provider,
): [runAction: (action: ProviderAction) => Promise<void>, isRunning: boolean] {
  const { t } = useTranslation();
  const { http } = useAccount();
  const queryClient = useQueryClient();
  const textValues = { provider: t(`connections.providers.${provider}`) };

  async function connectProvider(): Promise<void> {
    const redirectUri = createURL('connections', { scheme: 'taperline' });
    const authorizationUrl = await startConnection(http, provider, redirectUri);
    const result = await openAuthSessionAsync(authorizationUrl, redirectUri);
    if (result.type !== 'success') return;

    const ticket = new URL(result.url).searchParams.get('ticket');
    if (!ticket) return presentToast({ message: t('connections.declined', textValues) });
    await redeemTicket(http, provider, ticket);
    presentToast({ tone: 'success', message: t('connections.connected', textValues) });
  }

  async function disconnectProvider(): Promise<void> {
    // The list on screen may predate an import, and the dialog must state the real count.
    const connections = await fetchConnections(http);
    const count = connections.find((entry) => entry.provider === provider)?.activityCount ?? 0;
    const removesActivities = removesDataOnDisconnect(provider) && count > 0;
    const isConfirmed = await requestConfirmation({
      title: t('connections.disconnectTitle', textValues),
      message: removesActivities
        ? t('connections.disconnectRemoves', { ...textValues, count })
        : t('connections.disconnectKeeps'),
      confirmLabel: t('connections.actions.disconnect'),
      isDestructive: removesActivities,
    });
    if (!isConfirmed) return;
    await deleteConnection(http, provider);
    presentToast({ message: t('connections.disconnected', textValues) });
  }

  const handlers: Record<ProviderAction, () => Promise<void>> = {
    connect: connectProvider,
    reconnect: connectProvider,
    disconnect: disconnectProvider,
    sync: () => requestImport(http, provider),
  };
  return useAsyncAction(async (action: ProviderAction) => {
    await handlers[action]();
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  }, t('connections.actionFailed'));
}
