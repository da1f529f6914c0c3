import type { Readiness, Workout } from '../records';
import { estimateWorkout } from '../workouts';
import type { ZoneSettings } from '../zones';

/** Oura calls a score from 70 good. */
const MIN_GOOD_SCORE = 70;
const MAX_EASED_DURATION_MIN = 45;

/** The sleep score decides only on a day without a readiness score, which already includes it. */
export function isPoorReadiness(day: Pick<Readiness, 'readinessScore' | 'sleepScore'>): boolean {
  const score = day.readinessScore ?? day.sleepScore;
  return score !== null && score < MIN_GOOD_SCORE;
}

export function canEaseWorkout(workout: Pick<Workout, 'status' | 'purpose' | 'sport'>): boolean {
  return workout.status === 'planned' && workout.purpose === 'hard' && workout.sport !== 'strength';
}

/** Returns the fields that turn `workout` into at most 45 minutes in zone 2. */
export function easeWorkout(
  { sport, estDurationMin }: Pick<Workout, 'sport' | 'estDurationMin'>,
  settings: ZoneSettings,
): Pick<Workout, 'steps' | 'estDurationMin' | 'estLoad' | 'purpose'> {
  const durationMin = Math.min(Math.max(1, Math.round(estDurationMin)), MAX_EASED_DURATION_MIN);
  const steps = [{ type: 'interval' as const, durationSec: durationMin * 60, target: { zone: 2 } }];
  const { load } = estimateWorkout({ sport, steps }, settings);
  return { steps, estDurationMin: durationMin, estLoad: load, purpose: 'easy' };
}
