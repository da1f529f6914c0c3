import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { removesDataOnDisconnect, type ConnectionAction } from '@taperline/domain/connections';
import type { Provider } from '@taperline/domain/records';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/components/common';
import { useUnits } from '@/i18n/units';
import {
  deleteConnection,
  fetchConnections,
  loadConnections,
  requestImport,
  type ConnectionList,
} from '@/services/connections';
import { requestConfirmation } from '@/stores/confirmations';
import { presentToast } from '@/stores/toasts';
import { CONNECTIONS_QUERY_KEY, useConnectionFlow } from './useConnectionFlow';
import { useAccount } from './useServices';

const IMPORT_POLL_INTERVAL_MS = 1500;

export type ProviderAction = ConnectionAction | 'sync';

/** Polls while an import is running. */
export function useConnections(): UseQueryResult<ConnectionList> {
  const services = useAccount();
  return useQuery({
    queryKey: CONNECTIONS_QUERY_KEY,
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
  const { formatNumber } = useUnits();
  const { http } = useAccount();
  const queryClient = useQueryClient();
  const { connectProvider } = useConnectionFlow();
  const textValues = { provider: t(`connections.providers.${provider}`) };

  async function disconnectProvider(): Promise<void> {
    // The list on screen may predate an import, and the dialog must state the real count.
    const connections = await fetchConnections(http);
    const count = connections.find((entry) => entry.provider === provider)?.activityCount ?? 0;
    const removesActivities = removesDataOnDisconnect(provider) && count > 0;
    const isConfirmed = await requestConfirmation({
      title: t('connections.disconnectTitle', textValues),
      message: removesActivities
        ? t('connections.disconnectRemoves', {
            ...textValues,
            count,
            countText: formatNumber(count),
          })
        : t('connections.disconnectKeeps'),
      confirmLabel: t('connections.actions.disconnect'),
      isDestructive: removesActivities,
    });
    if (!isConfirmed) return;
    await deleteConnection(http, provider);
    presentToast({ message: t('connections.disconnected', textValues) });
  }

  const handlers: Record<ProviderAction, () => Promise<void>> = {
    connect: () => connectProvider(provider),
    reconnect: () => connectProvider(provider),
    disconnect: disconnectProvider,
    sync: () => requestImport(http, provider),
  };
  return useAsyncAction(async (action: ProviderAction) => {
    await handlers[action]();
    await queryClient.invalidateQueries({ queryKey: CONNECTIONS_QUERY_KEY });
  }, t('connections.actionFailed'));
}
