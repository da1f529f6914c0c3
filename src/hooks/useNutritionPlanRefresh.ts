import {
  areTimelinesEquivalent,
  getRaceTiming,
  reconcilePlan,
  selectTimeline,
} from '@taperline/domain/nutrition';
import type { PlannedRace } from '@taperline/domain/records';
import { useEffect } from 'react';
import { useIsPro } from './useClock';
import { useRacePacing } from './useRacePrediction';
import { useRaceRecord, useRecordWriter } from './useRecords';

/** Rewrites the saved nutrition plan of `race` when it has no edits and its timeline has changed. */
export function useNutritionPlanRefresh(race: PlannedRace): void {
  const pacing = useRacePacing(race).data;
  const storedPlan = useRaceRecord('nutritionPlan', race.id).data;
  const isPro = useIsPro();
  const writeRecords = useRecordWriter();

  useEffect(() => {
    if (!isPro || !pacing || !storedPlan) return;
    const { plan } = reconcilePlan(storedPlan, selectTimeline(getRaceTiming(pacing), storedPlan));
    if (areTimelinesEquivalent(plan, storedPlan)) return;
    writeRecords([
      { action: 'update', kind: 'nutritionPlan', id: storedPlan.id, fields: plan },
    ]).catch((error: unknown) =>
      console.warn(`Refreshing nutrition plan ${storedPlan.id} failed`, error),
    );
  }, [isPro, pacing, storedPlan, writeRecords]);
}
