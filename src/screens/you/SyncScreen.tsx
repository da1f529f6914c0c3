import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AsyncContent,
  Button,
  ListRow,
  RowGroup,
  Screen,
  ScreenBody,
  Text,
  TextButton,
  TitleBar,
  useAsyncAction,
} from '@/components/common';
import { useAccount, usePullToRefresh } from '@/hooks';
import { useRefusedRecords, type RefusedRecord } from '@/hooks/useRefusedRecords';
import { formatInstant } from '@/i18n/dates';
import type { ScreenProps } from '@/navigation/routes';
import { requestConfirmation } from '@/stores/confirmations';
import { useSyncStatus } from '@/stores/syncStatus';
import { useSyncLabel } from './useSyncLabel';

function RefusedRow({ record }: { record: RefusedRecord }): ReactNode {
  const { t } = useTranslation();
  const { replica } = useAccount();
  const name = record.name || t(`sync.kinds.${record.kind}`);

  const [requestDiscard] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('sync.refused.discardTitle'),
      message: t('sync.refused.discardMessage', { name }),
      confirmLabel: t('sync.refused.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await replica.discardRefusedChanges(record);
  });

  return (
    <ListRow
      title={name}
      maxTitleLineCount={2}
      hint={t(`sync.refused.reasons.${record.reason}`)}
      trailing={
        <TextButton
          tone="error"
          label={t('sync.refused.discard')}
          aria-label={t('sync.refused.discardNamed', { name })}
          onPress={requestDiscard}
        />
      }
    />
  );
}

function RefusedChanges(): ReactNode {
  const { t } = useTranslation();
  const { replica, sync } = useAccount();
  const refusedRecords = useRefusedRecords();

  const [resendChanges] = useAsyncAction(async () => {
    await replica.retryRefusedChanges();
    await sync.synchronize();
  }, t('sync.failedToast'));

  return (
    <AsyncContent source={refusedRecords} skeletonHeights={[96]}>
      {(records) => (
        <>
          <RowGroup title={t('sync.refused.title')}>
            {records.map((record) => (
              <RefusedRow key={record.id} record={record} />
            ))}
          </RowGroup>
          <Text variant="caption" tone="secondary">
            {t('sync.refused.explanation')}
          </Text>
          <Button variant="surface" label={t('sync.refused.retry')} onPress={resendChanges} />
        </>
      )}
    </AsyncContent>
  );
}

export function SyncScreen({ navigation }: ScreenProps<'Sync'>): ReactNode {
  const { t } = useTranslation();
  const label = useSyncLabel();
  const { refreshing, onRefresh } = usePullToRefresh();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const hasRefusals = useSyncStatus((status) => status.refusedCount > 0);
  return (
    <Screen>
      <TitleBar title={t('sync.title')} onBack={navigation.goBack} />
      <ScreenBody
        footer={<Button label={t('sync.syncNow')} isBusy={refreshing} onPress={onRefresh} />}
      >
        <RowGroup>
          <ListRow
            icon="sync-outline"
            title={label}
            hint={lastSyncedAt && t('sync.lastSynced', { time: formatInstant(lastSyncedAt) })}
          />
        </RowGroup>
        <Text variant="caption" tone="secondary">
          {t('sync.explanation')}
        </Text>
        {hasRefusals && <RefusedChanges />}
      </ScreenBody>
    </Screen>
  );
}
