import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, presentUndoToast, useAsyncAction } from '@/components/common';
import { useRecordWriter } from '@/hooks';

interface DeleteButtonProps {
  kind: 'checklistItem' | 'savedLocation';
  id: string;
  onDeleted: () => void;
}

/** Deletes a record and offers to undo that. */
export function DeleteButton({ kind, id, onDeleted }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useRecordWriter();
  const [deleteRecord] = useAsyncAction(async () => {
    await writeRecords([{ action: 'delete', kind, id }]);
    onDeleted();
    presentUndoToast({ message: t('raceWeek.deleted') }, () =>
      writeRecords([{ action: 'restore', kind, id }]),
    );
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
