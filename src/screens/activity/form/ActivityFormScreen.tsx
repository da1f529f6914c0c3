import { useNavigation } from '@react-navigation/native';
import { activityFields, type Activity } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { FormScreen, TextField, useForm } from '@/components/forms';
import { useRecordWriter } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { ActivityLoader } from '../ActivityLoader';
import { ManualActivityForm } from './ManualActivityForm';
import { SportField } from './SportField';

const importedActivitySchema = yup.object({
  title: activityFields.title,
  sport: activityFields.sport,
});

function ImportedActivityForm({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeRecords = useRecordWriter();
  const form = useForm({
    schema: importedActivitySchema,
    initialValues: { title: activity.title, sport: activity.sport },
    async onSubmit(_values, { title, sport }) {
      const fields = { title: title?.trim(), sport };
      await writeRecords([{ action: 'update', kind: 'activity', id: activity.id, fields }]);
      navigation.goBack();
    },
  });
  return (
    <FormScreen title={t('activities.form.editTitle')} form={form}>
      <TextField name="title" label={t('activities.form.name')} />
      {activity.provider === 'file' && <SportField />}
    </FormScreen>
  );
}

export function ActivityFormScreen({ route }: ScreenProps<'ActivityForm'>): ReactNode {
  const activityId = route.params?.activityId;
  if (!activityId) return <ManualActivityForm activity={null} />;
  return (
    <ActivityLoader activityId={activityId}>
      {({ activity }) =>
        activity.provider === 'manual' ? (
          <ManualActivityForm activity={activity} />
        ) : (
          <ImportedActivityForm activity={activity} />
        )
      }
    </ActivityLoader>
  );
}
