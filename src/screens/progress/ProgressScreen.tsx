import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LargeTitleBar, Screen } from '@/components/common';
import { LoadView } from './load/LoadView';

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <LargeTitleBar title={t('common.tabs.progress')} />
      <LoadView />
    </Screen>
  );
}
