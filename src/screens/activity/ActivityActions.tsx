import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, useAsyncAction } from '@/components/common';
import type { ActivityDetail } from '@/db/activityQueries';
import { useRecordWriter } from '@/hooks';
import { buildSessionEdits } from '@/services/activityEdits';
import { presentToast } from '@/stores/toasts';

export function ActivityActions({ detail }: { detail: ActivityDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeRecords = useRecordWriter();
  const [restoreActivity] = useAsyncAction(() =>
    writeRecords(buildSessionEdits('restore', detail)),
  );
  const [deleteActivity] = useAsyncAction(async () => {
    // Leaving first keeps this screen from showing the activity as removed.
    navigation.goBack();
    await writeRecords(buildSessionEdits('delete', detail));
    const action = { label: t('common.actions.undo'), onPress: restoreActivity };
    presentToast({ message: t('activities.deleted'), action });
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
