import { INITIAL_IMPORT_DAY_COUNT } from '@taperline/domain/connections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AsyncContent,
  Notice,
  Screen,
  ScreenBody,
  Text,
  TitleBar,
  useAsyncAction,
} from '@/components/common';
import { useConnections } from '@/hooks/useConnections';
import type { ScreenProps } from '@/navigation/routes';
import { ConnectionCard } from './ConnectionCard';
import { HelpLinks } from './HelpLinks';

export function ConnectionsScreen({ navigation }: ScreenProps<'Connections'>): ReactNode {
  const { t } = useTranslation();
  const connectionList = useConnections();
  const [onRefresh, refreshing] = useAsyncAction(() => connectionList.refetch());
  return (
    <Screen>
      <TitleBar title={t('connections.title')} onBack={navigation.goBack} />
      <ScreenBody refresh={{ refreshing, onRefresh }}>
        <Text tone="secondary">
          {t('connections.intro', { dayCount: INITIAL_IMPORT_DAY_COUNT })}
        </Text>
        <AsyncContent
          source={connectionList}
          skeletonHeights={[160, 160, 160, 160]}
          errorMessage={t('connections.loadFailed')}
        >
          {({ connections, isFromCache }) => (
            <>
              {isFromCache && (
                <Notice icon="cloud-offline-outline" message={t('connections.offline')} />
              )}
              {connectionList.isError && (
                <Notice
                  tone="warning"
                  message={t('connections.refreshFailed')}
                  action={{ label: t('common.actions.retry'), onPress: onRefresh }}
                />
              )}
              {connections.map((connection) => (
                <ConnectionCard key={connection.provider} connection={connection} />
              ))}
              <HelpLinks
                hasWahooConnection={connections.some(
                  ({ provider, status }) => provider === 'wahoo' && status !== 'disconnected',
                )}
              />
            </>
          )}
        </AsyncContent>
      </ScreenBody>
    </Screen>
  );
}
