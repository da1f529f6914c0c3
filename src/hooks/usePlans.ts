import type { UseQueryResult } from '@tanstack/react-query';
import {
  computeFitnessGain,
  findMissedTraining,
  findPlanChange,
  getFitnessGainRange,
  type AdjustmentReason,
} from '@taperline/domain/plans';
import type { PlannedRace, TrainingPlan } from '@taperline/domain/records';
import { useMemo } from 'react';
import {
  listOverlappingPlans,
  readActivePlan,
  readPlanFormSource,
  type ActivePlan,
  type PlanFormSource,
} from '@/db/planQueries';
import { useToday } from './useClock';
import { useRecordQuery, useRecords } from './useRecords';
import { TRAINING_KINDS, useTrainingLog, WORKOUT_KINDS } from './useWorkouts';

export type { ActivePlan, PlanFormSource };

/** `data` is null when the race has no plan. */
export function useActivePlan(raceId: string): UseQueryResult<ActivePlan | null> {
  const today = useToday();
  return useRecordQuery({
    queryKey: ['activePlan', raceId, today],
    kinds: WORKOUT_KINDS,
    read: (store) => readActivePlan(store, raceId, today),
  });
}

/** Returns the fitness gained from the plan's start to today or race day; undefined while it loads. */
export function useFitnessGain({ startDate, request }: TrainingPlan): number | undefined {
  const today = useToday();
  const endDate = request && request.race.date < today ? request.race.date : today;
  const log = useTrainingLog(getFitnessGainRange(startDate, endDate)).data;
  return useMemo(
    () => log && computeFitnessGain(log, startDate, endDate),
    [log, startDate, endDate],
  );
}

/** `data` is null when the race no longer exists. */
export function usePlanFormSource(raceId: string): UseQueryResult<PlanFormSource | null> {
  const today = useToday();
  return useRecordQuery({
    queryKey: ['planFormSource', raceId, today],
    kinds: TRAINING_KINDS,
    read: (store) => readPlanFormSource(store, raceId, today),
  });
}

/**
 * Returns the first later race whose plan runs through `race`, or null if there is none. It is
 * undefined while loading and once `race` has passed.
 */
export function useOverlappingPlanRace(race: PlannedRace): PlannedRace | null | undefined {
  const { data } = useRecordQuery({
    queryKey: ['overlappingPlans', race.id, race.updatedAt],
    kinds: ['plannedRace', 'trainingPlan'],
    read: (store) => listOverlappingPlans(store, race),
    enabled: race.date >= useToday(),
  });
  return data && (data[0]?.race ?? null);
}

/** Returns why the plan of an upcoming race should be adjusted, or null. */
export function useAdjustmentReason(race: PlannedRace): AdjustmentReason | null {
  const today = useToday();
  const races = useRecords('plannedRace').data;
  const source = usePlanFormSource(race.id).data;
  if (!races || !source?.plan?.request || race.date <= today) return null;
  const change = findPlanChange(source.plan.request, source.race, races, today);
  return change ?? (findMissedTraining(source.plan, source.log, today) && 'training_missed');
}
