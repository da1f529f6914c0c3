import { useNavigation } from '@react-navigation/native';
import { summarizeRecentTraining } from '@taperline/domain/plans';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { FormScreen, useForm } from '@/components/forms';
import { useProfile, useToday } from '@/hooks';
import { useOverlappingPlanRace, type PlanFormSource } from '@/hooks/usePlans';
import type { ScreenProps } from '@/navigation/routes';
import { presentToast } from '@/stores/toasts';
import { DayFields } from './form/DayFields';
import {
  ExperienceField,
  GoalFields,
  RecentTrainingFields,
  WeeklyHoursField,
} from './form/PlanFields';
import { buildPlanFormSchema, getInitialValues } from './form/planForm';
import { PlanFormLoader } from './form/PlanFormLoader';
import { usePlanDrafting } from './form/usePlanDrafting';

function GeneratorForm({ source }: { source: PlanFormSource }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { race } = source;
  // Saving fills in the profile, and the fields must not disappear while the screen closes.
  const [initialProfile] = useState(useProfile());
  const laterRace = useOverlappingPlanRace(race);
  const recent = summarizeRecentTraining(source.log, useToday());
  const { failureMessage, requestDrafts, saveDrafts } = usePlanDrafting(race);
  const form = useForm({
    schema: buildPlanFormSchema(race),
    initialValues: getInitialValues(source, initialProfile, recent),
    onSubmit: async (values) => {
      const drafts = await requestDrafts(values);
      if (!drafts) return;
      await saveDrafts(drafts);
      presentToast({ tone: 'success', message: t('plan.form.created') });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('plan.form.title')}
      subtitle={race.name}
      form={form}
      failureMessage={failureMessage}
      submitLabel={t('plan.form.submit')}
    >
      {laterRace && (
        <Notice
          tone="warning"
          message={t('plan.form.restartsLaterPlan', { name: laterRace.name })}
        />
      )}
      <GoalFields race={race} />
      <DayFields />
      {initialProfile.experience === null && <ExperienceField />}
      <WeeklyHoursField />
      <RecentTrainingFields
        race={race}
        hint={t(recent ? 'plan.form.recent.filled' : 'plan.form.recent.empty')}
      />
    </FormScreen>
  );
}

export function PlanGeneratorScreen({ route }: ScreenProps<'PlanGenerator'>): ReactNode {
  const { t } = useTranslation();
  return (
    <PlanFormLoader title={t('plan.form.title')} raceId={route.params.raceId}>
      {(source) => <GeneratorForm source={source} />}
    </PlanFormLoader>
  );
}
