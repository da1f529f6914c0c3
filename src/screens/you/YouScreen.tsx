import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LargeTitleBar,
  ListRow,
  RowGroup,
  Screen,
  ScreenBody,
  TextButton,
} from '@/components/common';
import { usePullToRefresh } from '@/hooks';
import { useSignOut } from '@/hooks/useSignOut';
import { useSubscription } from '@/hooks/useSubscription';
import type { ScreenProps } from '@/navigation/routes';
import { DeleteAccountRow, ExportRow } from './AccountDataRows';
import { ConnectionsSection } from './connections/ConnectionsSection';
import { DisplayRow } from './DisplayRow';
import { ProfileCard } from './ProfileCard';
import { useSyncLabel } from './useSyncLabel';

export function YouScreen({ navigation }: ScreenProps<'You'>): ReactNode {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const signOut = useSignOut();
  const subscription = useSubscription();
  const syncLabel = useSyncLabel();
  return (
    <Screen>
      <LargeTitleBar title={t('common.tabs.you')}>
        <TextButton tone="secondary" label={t('auth.signOut.action')} onPress={signOut} />
      </LargeTitleBar>
      <ScreenBody refresh={refresh}>
        <ProfileCard onPress={() => navigation.navigate('Profile')} />
        <ConnectionsSection />
        <RowGroup>
          <ListRow
            icon="trophy-outline"
            title={t('poster.entry')}
            onPress={() => navigation.navigate('Poster')}
          />
        </RowGroup>
        <RowGroup title={t('you.settings')}>
          <ListRow
            icon="star-outline"
            title={t('subscription.title')}
            value={subscription.label}
            onPress={() => navigation.navigate('Subscription')}
          />
          <ListRow
            icon="options-outline"
            title={t('zones.title')}
            onPress={() => navigation.navigate('Zones')}
          />
          <DisplayRow />
        </RowGroup>
        <RowGroup title={t('you.data')}>
          <ListRow
            icon="sync-outline"
            title={t('sync.title')}
            value={syncLabel}
            onPress={() => navigation.navigate('Sync')}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ExportRow />
          <DeleteAccountRow />
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
