import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useAsyncAction } from '@/components/common';
import { useRecordWriter } from '@/hooks';
import { presentToast } from '@/stores/toasts';

interface DeleteButtonProps {
  kind: 'checklistItem' | 'savedLocation';
  id: string;
  onDeleted: () => void;
}

/** Deletes a record and offers to undo that. */
export function DeleteButton({ kind, id, onDeleted }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useRecordWriter();
  const [restoreRecord] = useAsyncAction(() => writeRecords([{ action: 'restore', kind, id }]));
  const [deleteRecord] = useAsyncAction(async () => {
    await writeRecords([{ action: 'delete', kind, id }]);
    onDeleted();
    presentToast({
      message: t('raceWeek.deleted'),
      action: { label: t('common.actions.undo'), onPress: restoreRecord },
    });
  });
  return (
    <Button
      variant="surface"
      tone="error"
      label={t('common.actions.delete')}
      onPress={() => deleteRecord()}
    />
  );
}
