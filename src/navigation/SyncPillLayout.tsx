import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Icon, Row, Text } from '@/components/common';
import { useSyncStatus } from '@/stores/syncStatus';
import { defineStyles, RADIUS, SPACE } from '@/theme';

const PILL_HEIGHT = 26;

function SyncPill({ top }: { top: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const count = useSyncStatus((status) => status.pendingCount);
  const state = t(isOnline ? 'sync.notSynced' : 'sync.offline');
  return (
    <Row gap="xs" role="status" aria-live="polite" style={[styles.pill, { top }]}>
      <Icon name={isOnline ? 'sync-outline' : 'cloud-offline-outline'} size={14} tone="warning" />
      <Text variant="label" maxFontSizeMultiplier={1.2}>
        {count > 0 ? `${state} · ${t('sync.waiting', { count })}` : state}
      </Text>
    </Row>
  );
}

/** Floats the offline pill over `children`, and enlarges their top inset so that it covers nothing. */
export function SyncPillLayout({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isVisible = useSyncStatus(
    ({ isOnline, hasFailed, pendingCount }) => !isOnline || (hasFailed && pendingCount > 0),
  );
  const contentInsets = useMemo(
    () => (isVisible ? { ...insets, top: insets.top + SPACE.xs + PILL_HEIGHT } : insets),
    [insets, isVisible],
  );
  return (
    <Column fill>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {isVisible && <SyncPill top={insets.top + SPACE.xs} />}
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    pointerEvents: 'none',
    height: PILL_HEIGHT,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.round,
    backgroundColor: colors.input,
  },
}));
