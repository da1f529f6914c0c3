import { cross, sort } from 'd3-array';
import { countDaysBetween, getSurroundingRange, type DateRange } from '../dates';
import { computeSimilarity } from '../math';
import type { Activity, Workout } from '../records';
import { getActivityDate } from './activityTime';

type MatchableActivity = Pick<Activity, 'id' | 'localDate' | 'sport' | 'durationSec'>;

export interface WorkoutMatch {
  workout: Workout;
  activityId: string;
}

/** An activity matches a workout that is from half to twice as long. */
const MIN_LENGTH_SIMILARITY = 0.5;

function isMatchedTo(workout: Workout, activityId: string): boolean {
  return workout.status === 'done' && workout.activityId === activityId;
}

/** A workout that was marked as done without an activity can still receive one. */
function isAwaitingActivity({ status, activityId }: Workout): boolean {
  return status === 'planned' || (status === 'done' && activityId === null);
}

/** Pairs activities with workouts of the same local day and sport, the closest lengths first. */
export function matchWorkouts(
  activities: readonly MatchableActivity[],
  workouts: readonly Workout[],
): WorkoutMatch[] {
  const unmatchedActivities = activities.filter(
    ({ id }) => !workouts.some((workout) => isMatchedTo(workout, id)),
  );
  const candidates = cross(unmatchedActivities, workouts.filter(isAwaitingActivity))
    .filter(
      ([{ localDate, sport }, workout]) => localDate === workout.date && sport === workout.sport,
    )
    .map(([activity, workout]) => ({
      workout,
      activityId: activity.id,
      similarity: computeSimilarity(activity.durationSec, workout.estDurationMin * 60),
    }))
    .filter(({ similarity }) => similarity >= MIN_LENGTH_SIMILARITY);

  const matches: WorkoutMatch[] = [];
  for (const { workout, activityId } of sort(candidates, ({ similarity }) => -similarity)) {
    const isAssigned = matches.some(
      (match) => match.workout === workout || match.activityId === activityId,
    );
    if (!isAssigned) matches.push({ workout, activityId });
  }
  return matches;
}

/** The athlete can match a workout that was planned this many days before or after the activity. */
export const MATCH_RANGE_DAY_COUNT = 3;

export function getMatchRange(activity: Activity): DateRange {
  return getSurroundingRange(getActivityDate(activity), MATCH_RANGE_DAY_COUNT);
}

/** Lists the workouts without an activity: those in the activity's sport first, then the nearest. */
export function listMatchOptions(activity: Activity, workouts: readonly Workout[]): Workout[] {
  return sort(
    workouts.filter(({ status, activityId }) => status !== 'done' || activityId === null),
    (workout) => (workout.sport === activity.sport ? 0 : 1),
    (workout) => Math.abs(countDaysBetween(getActivityDate(activity), workout.date)),
  );
}
