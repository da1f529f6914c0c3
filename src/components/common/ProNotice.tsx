import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';
import { StatusMessage } from './StatusMessage';

/** Stands in for a Pro feature that has nothing saved. */
export function ProNotice({
  title,
  message,
  onUpgrade,
}: {
  title: string;
  message: string;
  onUpgrade: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusMessage
      icon="lock-closed-outline"
      title={title}
      message={message}
      action={{ label: t('common.pro.unlock'), onPress: onUpgrade }}
    />
  );
}

/** Heads saved Pro data after the subscription has expired. */
export function ReadOnlyNotice({ onUpgrade }: { onUpgrade: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      icon="lock-closed-outline"
      message={t('common.pro.readOnly')}
      action={{ label: t('common.pro.renew'), onPress: onUpgrade }}
    />
  );
}
