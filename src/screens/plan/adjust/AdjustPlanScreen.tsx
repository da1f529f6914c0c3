import {
  estimateRecentTraining,
  listKnownBreaks,
  summarizeRecentTraining,
  type RecentTraining,
} from '@taperline/domain/plans';
import type { TrainingBreak } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, useForm } from '@/components/forms';
import { useProfile, useToday } from '@/hooks';
import type { PlanFormSource } from '@/hooks/usePlans';
import type { ScreenProps } from '@/navigation/routes';
import type { PlanDrafts } from '@/services/planDrafts';
import { DayFields } from '../form/DayFields';
import {
  GoalFields,
  RecentTrainingFields,
  SectionHeading,
  WeeklyHoursField,
} from '../form/PlanFields';
import { buildPlanFormSchema, getInitialValues, type PlanValues } from '../form/planForm';
import { PlanFormLoader } from '../form/PlanFormLoader';
import { usePlanDrafting } from '../form/usePlanDrafting';
import { BreakFields } from './BreakFields';
import { PlanPreview } from './PlanPreview';

function fillRecentTraining(values: PlanValues, estimate: RecentTraining | null): PlanValues {
  return {
    ...values,
    recentWeeklyHours: values.recentWeeklyHours ?? estimate?.weeklyHours ?? null,
    longestRunMin: values.longestRunMin ?? estimate?.longestRunMin ?? null,
    longestRideMin: values.longestRideMin ?? estimate?.longestRideMin ?? null,
  };
}

function AdjustmentForm({ source }: { source: PlanFormSource }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { race, plan, log } = source;
  const [drafts, setDrafts] = useState<PlanDrafts | null>(null);
  const { failureMessage, requestDrafts, saveDrafts } = usePlanDrafting(race);
  const estimateTraining = (breaks: TrainingBreak[]): RecentTraining | null =>
    plan ? estimateRecentTraining(plan, log, breaks, today) : summarizeRecentTraining(log, today);
  const form = useForm({
    schema: buildPlanFormSchema(race),
    initialValues: {
      ...getInitialValues(source, useProfile(), null),
      breaks: listKnownBreaks(plan, log, today),
    },
    onSubmit: async (values) =>
      setDrafts(await requestDrafts(fillRecentTraining(values, estimateTraining(values.breaks)))),
  });

  if (drafts)
    return (
      <PlanPreview
        drafts={drafts}
        onApply={() => saveDrafts(drafts)}
        onBack={() => setDrafts(null)}
      />
    );
  return (
    <FormScreen
      title={t('plan.adjust.title')}
      subtitle={race.name}
      form={form}
      failureMessage={failureMessage}
      submitLabel={t('plan.adjust.submit')}
    >
      <BreakFields />
      <SectionHeading
        title={t('plan.adjust.schedule.title')}
        hint={t('plan.adjust.schedule.hint')}
      />
      <GoalFields race={race} />
      <DayFields />
      <WeeklyHoursField />
      <RecentTrainingFields
        race={race}
        hint={t('plan.adjust.recentHint')}
        estimate={estimateTraining(form.values.breaks)}
      />
    </FormScreen>
  );
}

export function AdjustPlanScreen({ route }: ScreenProps<'AdjustPlan'>): ReactNode {
  const { t } = useTranslation();
  return (
    <PlanFormLoader title={t('plan.adjust.title')} raceId={route.params.raceId}>
      {(source) => <AdjustmentForm source={source} />}
    </PlanFormLoader>
  );
}
