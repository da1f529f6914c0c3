import { predictRace, type PacingContext, type PacingSettings } from '../pacing';
import { getGoalTimeSec, hasLegTotals } from '../races';
import { nutritionPlanFields, type PacingPlan, type PlannedRace } from '../records';
import type { NutritionPlanFields } from './planFields';
import { getPredictedTimeline } from './predictedTimeline';
import { scaleTimeline, type RaceTimeline } from './timeline';

export interface RaceTiming {
  /** The race's legs and aid stations, to be scaled to the plan's duration. */
  baseTimeline: RaceTimeline;
  /** In minutes. Null when the race has no such duration, or none that a plan can hold. */
  durations: Record<'pacing' | 'goal', number | null>;
}

interface PacedRace extends PacingContext {
  race: PlannedRace;
  settings: PacingSettings;
  savedPlan: PacingPlan | null;
}

/** Rounds to a whole minute, so that a few seconds past the hour add no row to the hourly table. */
function convertToPlanDuration(durationSec: number | null): number | null {
  const durationMin = durationSec === null ? null : Math.round(durationSec / 60);
  return nutritionPlanFields.durationMin.isValidSync(durationMin) ? durationMin : null;
}

export function getRaceTiming(pacing: PacedRace): RaceTiming {
  // Without a saved pacing plan, the suggested efforts still give the proportions of the legs.
  const prediction = predictRace(pacing, pacing.settings);
  return {
    baseTimeline: getPredictedTimeline(prediction, hasLegTotals(pacing.race)),
    durations: {
      pacing: pacing.savedPlan && convertToPlanDuration(prediction.finishSec),
      goal: convertToPlanDuration(getGoalTimeSec(pacing.race)),
    },
  };
}

/** `durationMin` applies when `durationSource` is `typed` or no longer gives a duration. */
export function selectTimeline(
  { baseTimeline, durations }: RaceTiming,
  { durationSource, durationMin }: Pick<NutritionPlanFields, 'durationSource' | 'durationMin'>,
): RaceTimeline {
  const derivedDurationMin = durationSource === 'typed' ? null : durations[durationSource];
  return scaleTimeline(baseTimeline, derivedDurationMin ?? durationMin);
}
