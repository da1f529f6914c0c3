import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { isWorkoutKept, summarizePlanProgress, type PlanProgress } from '@taperline/domain/plans';
import type { Workout } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AsyncContent,
  Button,
  Notice,
  Screen,
  ScreenBody,
  Text,
  TitleBar,
  useAsyncAction,
} from '@/components/common';
import { useActivePlan } from '@/hooks/usePlans';
import type { PlanDrafts } from '@/services/planDrafts';
import { presentToast } from '@/stores/toasts';
import { PlanWarnings } from '../PlanWarnings';
import { PlanWeekCard, type ListedWorkout } from '../PlanWeekCard';
import { VerdictCard } from '../VerdictCard';
import { VolumeCard } from '../VolumeCard';
import { ComparisonTable } from './ComparisonTable';

const LISTED_WEEK_COUNT = 3;

function PreviewSections({
  drafts,
  current,
}: {
  drafts: PlanDrafts;
  current: PlanProgress<Workout> | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const [{ plan, request }, ...laterDrafts] = drafts;
  const { today } = request;
  const currentWorkouts = current?.weeks.flatMap((week) => week.workouts) ?? [];
  const keptWorkouts = currentWorkouts.filter(
    (workout) => workout.date < today || isWorkoutKept(workout),
  );
  const progress = summarizePlanProgress<ListedWorkout>(
    plan.blocks,
    [...keptWorkouts, ...plan.workouts],
    today,
  );
  const upcomingWeeks = progress.weeks.filter((week) => week.endDate >= today);

  return (
    <>
      <PlanWarnings warnings={plan.warnings} startDate={plan.blocks[0]?.startDate ?? today} />
      {laterDrafts.map(({ race }) => (
        <Notice
          key={race.id}
          tone="warning"
          message={t('plan.form.restartsLaterPlan', { name: race.name })}
        />
      ))}
      <VerdictCard verdict={plan.verdict} goalTimeSec={request.goal.timeSec} />
      {current && <ComparisonTable before={current} after={progress} today={today} />}
      <Text variant="caption" tone="secondary">
        {t('plan.preview.untouched')}
      </Text>
      <VolumeCard progress={progress} />
      {upcomingWeeks.slice(0, LISTED_WEEK_COUNT).map((week) => (
        <PlanWeekCard key={week.startDate} week={week} isPreview />
      ))}
    </>
  );
}

interface PlanPreviewProps {
  drafts: PlanDrafts;
  onApply: () => Promise<void>;
  onBack: () => void;
}

export function PlanPreview({ drafts, onApply, onBack }: PlanPreviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { race } = drafts[0];
  const activePlan = useActivePlan(race.id);
  const [applyChanges, isApplying] = useAsyncAction(async () => {
    await onApply();
    presentToast({ tone: 'success', message: t('plan.preview.applied') });
    navigation.goBack();
  }, t('common.errors.save'));
  // The back gesture and Android's back button return to the form, like the title bar's button.
  usePreventRemove(!isApplying, onBack);

  return (
    <Screen>
      <TitleBar title={t('plan.preview.title')} subtitle={race.name} onBack={onBack} />
      <ScreenBody
        footer={
          <Button
            isLarge
            label={t('plan.preview.apply')}
            isBusy={isApplying}
            onPress={applyChanges}
          />
        }
      >
        <AsyncContent source={activePlan} skeletonHeights={[80, 200, 215]}>
          {(data) => <PreviewSections drafts={drafts} current={data?.progress} />}
        </AsyncContent>
      </ScreenBody>
    </Screen>
  );
}
