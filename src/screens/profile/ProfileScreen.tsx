import { applyFieldDefaults, PROFILE_ID } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, useForm } from '@/components/forms';
import { useProfile, useRecordWriter } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { presentToast } from '@/stores/toasts';
import { ThresholdFields, TrainingFields } from './ProfileFields';
import { profileSchema, type ProfileValues } from './profileForm';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const writeRecords = useRecordWriter();
  const initialValues = applyFieldDefaults('profile', profile);

  async function saveProfile(
    _values: ProfileValues,
    fields: Partial<ProfileValues>,
  ): Promise<void> {
    await writeRecords([{ action: 'update', kind: 'profile', id: PROFILE_ID, fields }]);
    presentToast({ tone: 'success', message: t('profile.saved') });
    navigation.goBack();
  }

  const form = useForm({ schema: profileSchema, initialValues, onSubmit: saveProfile });
  return (
    <FormScreen title={t('profile.title')} form={form}>
      <TrainingFields />
      <ThresholdFields />
    </FormScreen>
  );
}
