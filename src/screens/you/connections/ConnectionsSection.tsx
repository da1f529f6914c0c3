import { useNavigation } from '@react-navigation/native';
import { getMainConnectionAction } from '@taperline/domain/connections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/common';
import { useConnections } from '@/hooks/useConnections';
import { ConnectionRow } from './ConnectionRow';
import { ProviderActionButton } from './ProviderActionButton';

export function ConnectionsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useConnections();
  return (
    <RowGroup title={t('connections.title')}>
      {data?.connections.map((connection) => {
        const { provider } = connection;
        const action = getMainConnectionAction(connection);
        const button = action && (
          <ProviderActionButton isCompact provider={provider} action={action} />
        );
        return <ConnectionRow key={provider} connection={connection} trailing={button} />;
      })}
      <ListRow
        icon="link-outline"
        title={t('connections.manage')}
        onPress={() => navigation.navigate('Connections')}
      />
    </RowGroup>
  );
}
