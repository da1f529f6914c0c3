import { findRecordedResult } from '../races';
import type { Activity, FieldsOf, PlannedRace, Workout } from '../records';
import { matchWorkouts } from './matching';

export type IdentifiedActivity = FieldsOf<'activity'> & Pick<Activity, 'id'>;

export type Completion =
  | { kind: 'workout'; id: string; fields: Pick<Workout, 'status' | 'activityId'> }
  | { kind: 'plannedRace'; id: string; fields: Pick<PlannedRace, 'status' | 'resultTimeSec'> };

/** The records on the days around new activities. `activities` includes the new ones. */
export interface CompletionContext {
  activities: readonly IdentifiedActivity[];
  workouts: readonly Workout[];
  races: readonly PlannedRace[];
}

/** Returns the updates that mark workouts as done and races as finished by `newActivities`. */
export function listCompletions(
  newActivities: readonly IdentifiedActivity[],
  { activities, workouts, races }: CompletionContext,
): Completion[] {
  const doneWorkouts = matchWorkouts(newActivities, workouts).map<Completion>(
    ({ workoutId, activityId }) => ({
      kind: 'workout',
      id: workoutId,
      fields: { status: 'done', activityId },
    }),
  );
  const finishedRaces = races.flatMap<Completion>((race) => {
    const result = findRecordedResult(race, activities);
    const isNewFinish =
      result?.isFinish && newActivities.some(({ id }) => result.activityIds.includes(id));
    if (!isNewFinish) return [];
    const fields = { status: 'finished', resultTimeSec: result.timeSec } as const;
    return { kind: 'plannedRace', id: race.id, fields };
  });
  return [...doneWorkouts, ...finishedRaces];
}
