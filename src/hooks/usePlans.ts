import type { UseQueryResult } from '@tanstack/react-query';
import { computeFitnessGain, getFitnessGainRange } from '@taperline/domain/plans';
import type { TrainingPlan } from '@taperline/domain/records';
import { useMemo } from 'react';
import { readActivePlan, type ActivePlan } from '@/db/planQueries';
import { useToday } from './useClock';
import { useRecordQuery } from './useRecords';
import { useTrainingLog } from './useWorkouts';

export type { ActivePlan };

/** `data` is null when the race has no plan. */
export function useActivePlan(raceId: string): UseQueryResult<ActivePlan | null> {
  const today = useToday();
  return useRecordQuery({
    queryKey: ['activePlan', raceId, today],
    kinds: ['plannedRace', 'trainingPlan', 'workout'],
    read: (store) => readActivePlan(store, raceId, today),
  });
}

/** Returns the fitness gained since `plan` started; undefined while it loads. */
export function useFitnessGain({ startDate }: TrainingPlan): number | undefined {
  const today = useToday();
  const log = useTrainingLog(getFitnessGainRange(startDate, today)).data;
  return useMemo(() => log && computeFitnessGain(log, startDate, today), [log, startDate, today]);
}
