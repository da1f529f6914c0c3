import { getMainConnectionAction, type Connection } from '@taperline/domain/connections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Notice, Row, Text } from '@/components/common';
import { useToday } from '@/hooks';
import { useUnits } from '@/i18n/units';
import { SPACE } from '@/theme';
import { ConnectionRow } from './ConnectionRow';
import { describeError, describeStatus } from './formatting';
import { ProviderActionButton } from './ProviderActionButton';

function ConnectionActions({ connection }: { connection: Connection }): ReactNode {
  const { t } = useTranslation();
  const { provider, isAvailable, isSyncing, backoffUntil } = connection;
  const mainAction = getMainConnectionAction(connection);
  if (mainAction === null) return null;
  if (mainAction === 'connect') {
    const label = t('connections.actionNames.connect', {
      provider: t(`connections.providers.${provider}`),
    });
    return <ProviderActionButton provider={provider} action="connect" label={label} />;
  }
  const canSync = isAvailable && !isSyncing && backoffUntil === null;
  return (
    <Row gap="sm">
      {mainAction === 'reconnect' ? (
        <ProviderActionButton fill provider={provider} action="reconnect" />
      ) : (
        <ProviderActionButton fill provider={provider} action="sync" disabled={!canSync} />
      )}
      <ProviderActionButton fill provider={provider} action="disconnect" variant="outline" />
    </Row>
  );
}

export function ConnectionCard({ connection }: { connection: Connection }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useUnits();
  const today = useToday();
  const { provider, status, activityCount, failedActivityCount } = connection;
  const errorMessage = describeError(connection, today);
  return (
    <Card isFlush style={styles.card}>
      <ConnectionRow provider={provider} status={describeStatus(connection, today)} />
      <Column gap="md" style={styles.body}>
        <Text variant="caption" tone="secondary">
          {t(`connections.descriptions.${provider}`)}
        </Text>
        {activityCount > 0 && (
          <Text variant="label">
            {t('connections.activityCount', {
              count: activityCount,
              countText: formatNumber(activityCount),
            })}
          </Text>
        )}
        {errorMessage ? (
          <Notice tone={status === 'error' ? 'error' : 'warning'} message={errorMessage} />
        ) : null}
        {failedActivityCount > 0 && (
          <Notice
            tone="warning"
            message={t('connections.failedActivities', { count: failedActivityCount })}
          />
        )}
        <ConnectionActions connection={connection} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs },
  body: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
