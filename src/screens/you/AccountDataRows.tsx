import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common';
import { useAccountDeletion, useDataExport } from '@/hooks/useAccountData';

export function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const [exportData, isExporting] = useDataExport();
  return (
    <ListRow
      icon="download-outline"
      title={t('you.export.action')}
      value={t(isExporting ? 'you.export.running' : 'you.export.format')}
      onPress={isExporting ? undefined : exportData}
    />
  );
}

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const [deleteAccount, isDeleting] = useAccountDeletion();
  return (
    <ListRow
      isDestructive
      icon="trash-outline"
      title={t('you.deletion.action')}
      value={isDeleting ? t('you.deletion.running') : undefined}
      onPress={isDeleting ? undefined : deleteAccount}
    />
  );
}
