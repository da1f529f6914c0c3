import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, presentUndoToast, RowGroup, useAsyncAction } from '@/components/common';
import type { ActivityDetail } from '@/db/activityQueries';
import { useRecordWriter } from '@/hooks';
import { buildSessionEdits } from '@/services/activityEdits';

export function ActivityActions({ detail }: { detail: ActivityDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeRecords = useRecordWriter();
  const [deleteActivity] = useAsyncAction(async () => {
    // Leaving first keeps this screen from showing the activity as removed.
    navigation.goBack();
    await writeRecords(buildSessionEdits('delete', detail));
    presentUndoToast({ message: t('activities.deleted') }, () =>
      writeRecords(buildSessionEdits('restore', detail)),
    );
  });
  return (
    <RowGroup>
      <ListRow
        icon="create-outline"
        title={t('activities.form.editTitle')}
        onPress={() => navigation.navigate('ActivityForm', { activityId: detail.activity.id })}
      />
      <ListRow
        isDestructive
        icon="trash-outline"
        title={t('activities.delete')}
        onPress={deleteActivity}
      />
    </RowGroup>
  );
}
