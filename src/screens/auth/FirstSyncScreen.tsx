import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  FailureMessage,
  Logo,
  ProgressBar,
  Screen,
  ScreenBody,
  Text,
} from '@/components/common';
import { useAccount } from '@/hooks';
import { useSignOut } from '@/hooks/useSignOut';
import { useUnits } from '@/i18n/units';
import { useSyncStatus } from '@/stores/syncStatus';

function PullProgress(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useUnits();
  const pulledCount = useSyncStatus((status) => status.pulledCount);
  const totalCount = useSyncStatus((status) => status.pulledCount + status.remainingCount);
  const fraction = pulledCount / totalCount;
  const counts = { pulled: formatNumber(pulledCount), total: formatNumber(totalCount) };
  return (
    <Column gap="md">
      <Logo width={64} />
      <Text variant="headline" role="heading">
        {t('sync.first.title')}
      </Text>
      <ProgressBar label={t('sync.first.title')} fraction={fraction} />
      <Text tone="secondary" isTabular>
        {totalCount > 0 ? t('sync.first.progress', counts) : t('sync.first.hint')}
      </Text>
    </Column>
  );
}

export function FirstSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const signOut = useSignOut();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const isStopped = useSyncStatus((status) => status.hasFailed && !status.isSyncing);
  return (
    <Screen>
      <ScreenBody
        footer={
          isStopped && <Button variant="ghost" label={t('auth.signOut.action')} onPress={signOut} />
        }
      >
        <Column fill justify="center">
          {isStopped ? (
            <FailureMessage
              message={t(isOnline ? 'sync.first.failed' : 'sync.first.offline')}
              onRetry={sync.requestSync}
            />
          ) : (
            <PullProgress />
          )}
        </Column>
      </ScreenBody>
    </Screen>
  );
}
