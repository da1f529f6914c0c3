import { getActivityDate } from '../analysis/activityTime';
import type { CalendarDate } from '../dates';
import type { Activity, Workout } from '../records';

export type WorkoutSummary = Pick<
  Workout,
  'date' | 'sport' | 'status' | 'activityId' | 'estDurationMin' | 'estLoad'
>;

export type ActivitySummary = Pick<
  Activity,
  | 'id'
  | 'title'
  | 'startTime'
  | 'localDate'
  | 'sport'
  | 'durationSec'
  | 'load'
  | 'zoneSec'
  | 'duplicateOfId'
>;

/** `activities` must include each stored activity that one of `workouts` refers to. */
export interface TrainingLog<Entry extends WorkoutSummary = WorkoutSummary> {
  workouts: readonly Entry[];
  activities: readonly ActivitySummary[];
}

/** Training that took place. It has an activity, a done workout or both. */
export interface CompletedSession<Entry extends WorkoutSummary = WorkoutSummary> {
  date: CalendarDate;
  durationSec: number;
  load: number;
  activity?: ActivitySummary;
  workout?: Entry;
}

/**
 * Returns each completed session once. An activity counts at its measured values, and a done
 * workout counts at its estimates only if no activity recorded it. That activity is the matched
 * one, or else an unmatched one with the same date and sport.
 */
export function listCompletedSessions<Entry extends WorkoutSummary>({
  workouts,
  activities,
}: TrainingLog<Entry>): CompletedSession<Entry>[] {
  const sessions: CompletedSession<Entry>[] = activities
    .filter((activity) => !activity.duplicateOfId)
    .map((activity) => {
      const { durationSec, load } = activity;
      return { date: getActivityDate(activity), durationSec, load, activity };
    });
  const sessionsByActivityId = new Map(sessions.map((session) => [session.activity?.id, session]));
  const countedIds = new Map(activities.map(({ id, duplicateOfId }) => [id, duplicateOfId ?? id]));

  const unmatchedWorkouts: Entry[] = [];
  for (const workout of workouts.filter(({ status }) => status === 'done')) {
    const session = sessionsByActivityId.get(countedIds.get(workout.activityId ?? ''));
    if (session) session.workout = workout;
    else unmatchedWorkouts.push(workout);
  }

  for (const workout of unmatchedWorkouts) {
    const { date, sport, estDurationMin, estLoad } = workout;
    const session = sessions.find(
      (candidate) =>
        !candidate.workout && candidate.date === date && candidate.activity?.sport === sport,
    );
    if (session) session.workout = workout;
    else sessions.push({ date, durationSec: estDurationMin * 60, load: estLoad, workout });
  }
  return sessions;
}
