import { useNavigation } from '@react-navigation/native';
import { getMainConnectionAction } from '@taperline/domain/connections';
import { PROVIDERS, type Provider } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/common';
import { useToday } from '@/hooks';
import { useConnections } from '@/hooks/useConnections';
import { ConnectionRow } from './ConnectionRow';
import { describeStatus } from './formatting';
import { ProviderActionButton } from './ProviderActionButton';

/** Lists each provider before its status has loaded, so that the rows below do not move. */
export function ConnectionsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { data, isError } = useConnections();

  function renderRow(provider: Provider): ReactNode {
    const connection = data?.connections.find((entry) => entry.provider === provider);
    if (!connection) {
      const text = t(`connections.status.${isError ? 'unknown' : 'loading'}`);
      return <ConnectionRow key={provider} provider={provider} status={{ text, tone: 'muted' }} />;
    }
    const action = getMainConnectionAction(connection);
    return (
      <ConnectionRow
        key={provider}
        provider={provider}
        status={describeStatus(connection, today)}
        trailing={action && <ProviderActionButton isCompact provider={provider} action={action} />}
      />
    );
  }

  return (
    <RowGroup title={t('connections.title')}>
      {PROVIDERS.map(renderRow)}
      <ListRow
        icon="link-outline"
        title={t('connections.manage')}
        onPress={() => navigation.navigate('Connections')}
      />
    </RowGroup>
  );
}
