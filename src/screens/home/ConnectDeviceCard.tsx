import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/common';

export function ConnectDeviceCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isFlush>
      <ListRow
        icon="watch-outline"
        title={t('connections.invitation')}
        hint={t('connections.invitationHint')}
        onPress={() => navigation.navigate('Connections')}
      />
    </Card>
  );
}
