import { useNavigation } from '@react-navigation/native';
import type { PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ReadOnlyNotice, Row, ScreenBody } from '@/components/common';
import { AdjustmentNotice } from '@/components/races';
import { useIsPro, usePullToRefresh, useToday } from '@/hooks';
import { useAdjustmentReason, type ActivePlan } from '@/hooks/usePlans';
import { buildCalendarParams } from '@/navigation/tabParams';
import { BlockList } from './BlockList';
import { PlanWarnings } from './PlanWarnings';
import { ProgressFigures } from './ProgressFigures';
import { UndoNotice } from './UndoNotice';
import { VerdictCard } from './VerdictCard';
import { VolumeCard } from './VolumeCard';

export function PlanOverview({
  race,
  plan,
  progress,
}: ActivePlan & { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const today = useToday();
  const isUpcoming = race.date > today;
  const isAdjustable = isPro && isUpcoming;
  const adjustmentReason = useAdjustmentReason(race);
  // The verdict predicts a race that is still ahead, from a plan that is being followed.
  const isVerdictCurrent = race.status === 'planned' && race.date >= today && !adjustmentReason;

  function openCalendar(): void {
    const workouts = progress.weeks.flatMap((week) => week.workouts);
    const date = workouts.find((workout) => workout.date >= today)?.date ?? race.date;
    navigation.navigate('Tabs', buildCalendarParams(date), { pop: true });
  }

  const footer = (
    <Row gap="md">
      {isAdjustable && (
        <Button
          fill
          variant="surface"
          label={t('plan.actions.adjust')}
          onPress={() => navigation.navigate('AdjustPlan', { raceId: race.id })}
        />
      )}
      <Button fill label={t('plan.actions.openCalendar')} onPress={openCalendar} />
    </Row>
  );

  return (
    <ScreenBody footer={footer} refresh={usePullToRefresh()}>
      {!isPro && isUpcoming && <ReadOnlyNotice raceId={race.id} />}
      {isAdjustable && adjustmentReason && (
        <AdjustmentNotice raceId={race.id} reason={adjustmentReason} />
      )}
      {isAdjustable && !adjustmentReason && <UndoNotice plan={plan} />}
      <PlanWarnings warnings={plan.warnings} startDate={plan.startDate} />
      <VerdictCard
        verdict={isVerdictCurrent ? plan.verdict : null}
        goalTimeSec={plan.request?.goal.timeSec}
      >
        <ProgressFigures race={race} plan={plan} progress={progress} />
      </VerdictCard>
      <VolumeCard progress={progress} />
      <BlockList raceId={race.id} blocks={plan.blocks} weeks={progress.weeks} />
    </ScreenBody>
  );
}
