import type { FieldsOf, Workout } from '../records';
import type { ZoneSettings } from '../zones';
import { estimateWorkout } from './estimate';

/** A generated swim is rounded to whole laps, and keeps the duration that was planned for it. */
const DURATION_TOLERANCE_MIN = 1.5;

/** The duration of a strength session may be the athlete's own, and no zone affects its load. */
function dependsOnZones({ sport, steps }: Workout): boolean {
  return sport !== 'strength' && steps.length > 0;
}

/** Returns `workout` with the duration and load that `settings` give. A done workout keeps its own. */
export function refreshEstimates(workout: Workout, settings: ZoneSettings): Workout {
  if (workout.status === 'done' || !dependsOnZones(workout)) return workout;
  const { durationSec, load } = estimateWorkout(workout, settings);
  const durationMin = durationSec / 60;
  const hasSameDuration = Math.abs(durationMin - workout.estDurationMin) < DURATION_TOLERANCE_MIN;
  return {
    ...workout,
    estDurationMin: hasSameDuration ? workout.estDurationMin : durationMin,
    estLoad: load,
  };
}

/** Returns the fields that mark a refreshed `workout` as done, and store its estimates as final. */
export function buildDoneFields(workout: Workout): Partial<FieldsOf<'workout'>> {
  const { estDurationMin, estLoad } = workout;
  return dependsOnZones(workout) ? { status: 'done', estDurationMin, estLoad } : { status: 'done' };
}
