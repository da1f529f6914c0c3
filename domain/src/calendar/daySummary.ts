import { greatest, sum } from 'd3-array';
import type { WorkoutSport } from '../records';
import { sumCompletedTraining, type CalendarDay } from './days';

export type DaySummary =
  | { state: 'race' | 'skipped' | 'rest' }
  | { state: 'done'; durationMin: number }
  | { state: 'planned'; durationMin: number; sport: WorkoutSport };

/** Reduces `day` to one state. A race comes first, then what is left to do, then what was done. */
export function summarizeDay(day: CalendarDay): DaySummary {
  if (day.races.length > 0) return { state: 'race' };
  const plannedWorkouts = day.workouts.filter(({ status }) => status === 'planned');
  const longestWorkout = greatest(plannedWorkouts, (workout) => workout.estDurationMin);
  if (longestWorkout) {
    const durationMin = sum(plannedWorkouts, (workout) => workout.estDurationMin);
    return { state: 'planned', durationMin, sport: longestWorkout.sport };
  }
  if (day.sessions.length > 0) {
    return { state: 'done', durationMin: sumCompletedTraining([day]).durationMin };
  }
  const hasSkippedWorkout = day.workouts.some(({ status }) => status === 'skipped');
  return { state: hasSkippedWorkout ? 'skipped' : 'rest' };
}
