import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { useIsOnline } from '@/hooks';

interface CacheNoticeProps {
  screen: 'finder' | 'detail';
  onRetry: () => void;
}

/** Says why a screen shows cached races. Offline it needs no retry, because reconnecting refetches. */
export function CacheNotice({ screen, onRetry }: CacheNoticeProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message={t(`races.${screen}.${isOnline ? 'unreachable' : 'offline'}`)}
      action={isOnline ? { label: t('common.actions.retry'), onPress: onRetry } : undefined}
    />
  );
}
