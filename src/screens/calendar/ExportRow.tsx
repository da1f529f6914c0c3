import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, useAsyncAction } from '@/components/common';
import { useCalendarExport } from '@/hooks/useCalendarExport';

export function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const [exportCalendar] = useAsyncAction(useCalendarExport());
  return (
    <Card isFlush>
      <ListRow
        icon="share-outline"
        title={t('calendar.export.title')}
        hint={t('calendar.export.hint')}
        trailing={false}
        onPress={exportCalendar}
      />
    </Card>
  );
}
