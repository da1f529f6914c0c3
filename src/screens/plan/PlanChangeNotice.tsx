import { useNavigation } from '@react-navigation/native';
import { findMissedTraining, findPlanChange, isPlanUndoable } from '@taperline/domain/plans';
import type { PlannedRace, TrainingPlan } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, useAsyncAction } from '@/components/common';
import { useAccount, useRecords, useToday } from '@/hooks';
import { usePlanFormSource } from '@/hooks/usePlans';
import { undoPlan } from '@/services/planWrites';
import { presentToast } from '@/stores/toasts';

/** Offers to adjust a plan that no longer fits, or else to undo a recent change. */
export function PlanChangeNotice({
  race,
  plan,
}: {
  race: PlannedRace;
  plan: TrainingPlan;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useAccount();
  const today = useToday();
  const races = useRecords('plannedRace').data;
  const log = usePlanFormSource(race.id).data?.log;
  const [undoChange] = useAsyncAction(async () => {
    await undoPlan(store, plan, today);
    presentToast({ message: t('plan.changes.undone') });
  });

  const change = plan.request && races && findPlanChange(plan.request, race, races, today);
  if (change || (log && findMissedTraining(plan, log, today))) {
    const openAdjustment = (): void => navigation.navigate('AdjustPlan', { raceId: race.id });
    return (
      <Notice
        tone="warning"
        message={t(`plan.changes.${change ?? 'training_missed'}`)}
        action={{ label: t('plan.changes.adjust'), onPress: openAdjustment }}
      />
    );
  }
  if (!isPlanUndoable(plan, today)) return null;
  return (
    <Notice
      message={t('plan.changes.adjusted')}
      action={{ label: t('common.actions.undo'), onPress: undoChange }}
    />
  );
}
