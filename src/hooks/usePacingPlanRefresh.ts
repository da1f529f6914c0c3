import { createSavedPlan, hasSameTimes, markAsSuggested, planRace } from '@taperline/domain/pacing';
import type { PlannedRace } from '@taperline/domain/records';
import { useEffect } from 'react';
import { useIsPro } from './useClock';
import { useRacePacing } from './useRacePrediction';
import { useRecordWriter } from './useRecords';

/** Rewrites the saved pacing plan of `race` when a course, a leg or the profile changes its times. */
export function usePacingPlanRefresh(race: PlannedRace): void {
  const pacing = useRacePacing(race).data;
  const isPro = useIsPro();
  const writeRecords = useRecordWriter();

  useEffect(() => {
    if (!isPro || !pacing?.savedPlan) return;
    const { legs, settings, athlete, savedPlan } = pacing;
    const plan = createSavedPlan(legs, settings, planRace(legs, settings, athlete.weightKg));
    if (hasSameTimes(plan, savedPlan)) return;
    const fields = savedPlan.usesSuggestedEfforts ? markAsSuggested(plan) : plan;
    writeRecords([{ action: 'update', kind: 'pacingPlan', id: savedPlan.id, fields }]).catch(
      (error: unknown) => console.warn(`Refreshing pacing plan ${savedPlan.id} failed`, error),
    );
  }, [isPro, pacing, writeRecords]);
}
