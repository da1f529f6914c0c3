import { groups, reverse } from 'd3-array';
import type { Workout } from '../records';

/** Keeps the latest of each set of identical workouts, latest first. */
export function listDistinctWorkouts(workouts: readonly Workout[]): Workout[] {
  const identicalGroups = groups(reverse(workouts), ({ sport, title, steps }) =>
    JSON.stringify([sport, title, steps]),
  );
  return identicalGroups.flatMap(([, group]) => group.slice(0, 1));
}
