import {
  getActivityDate,
  isSameSession,
  matchWorkouts,
  type IdentifiedActivity,
} from '@taperline/domain/analysis';
import type { Activity, Workout } from '@taperline/domain/records';
import { buildDoneFields } from '@taperline/domain/workouts';
import type { RecordEdit, RecordStore } from '@/db';
import {
  listActivitiesAround,
  readActivityDetail,
  type ActivityDetail,
} from '@/db/activityQueries';
import { listVisibleWorkouts } from '@/db/trainingQueries';

/** A workout is done with an activity, and planned again without one. */
function buildLinkEdit(workout: Workout, activityId: string | null): RecordEdit {
  const fields = activityId ? buildDoneFields(workout) : { status: 'planned' as const };
  return { action: 'update', kind: 'workout', id: workout.id, fields: { ...fields, activityId } };
}

/** Moves the activity from `currentWorkout` to `nextWorkout`. Either may be absent. */
export function buildMatchEdits(
  activityId: string,
  currentWorkout: Workout | null,
  nextWorkout: Workout | null,
): RecordEdit[] {
  if (currentWorkout?.id === nextWorkout?.id) return [];
  return [
    ...(currentWorkout ? [buildLinkEdit(currentWorkout, null)] : []),
    ...(nextWorkout ? [buildLinkEdit(nextWorkout, activityId)] : []),
  ];
}

/** Deletes or restores every copy of the session, together with its match. */
export function buildSessionEdits(
  action: 'delete' | 'restore',
  { activity, workout, copies }: ActivityDetail,
): RecordEdit[] {
  const edits = [activity, ...copies].map<RecordEdit>(({ id }) => ({
    action,
    kind: 'activity',
    id,
  }));
  if (workout) edits.push(buildLinkEdit(workout, action === 'restore' ? activity.id : null));
  return edits;
}

/** Returns an imported record of the same session as `activity`, if there is one. */
export async function findImportedCopy(
  store: RecordStore,
  activity: IdentifiedActivity,
): Promise<Activity | undefined> {
  const nearbyActivities = await listActivitiesAround(store, getActivityDate(activity));
  return nearbyActivities.find((candidate) => isSameSession(candidate, activity));
}

/** Creates or updates a manual activity. It is matched when new, or when its day or sport changes. */
export async function saveManualActivity(
  store: RecordStore,
  activity: IdentifiedActivity,
): Promise<void> {
  const { id, ...fields } = activity;
  const stored = await readActivityDetail(store, id);
  const edits: RecordEdit[] = [
    { action: stored ? 'update' : 'create', kind: 'activity', id, fields },
  ];
  const date = getActivityDate(activity);
  if (stored?.activity.localDate !== date || stored.activity.sport !== activity.sport) {
    const workouts = await listVisibleWorkouts(store, { from: date, to: date });
    const [match] = matchWorkouts(
      [activity],
      workouts.filter((workout) => workout.id !== stored?.workout?.id),
    );
    edits.push(...buildMatchEdits(id, stored?.workout ?? null, match?.workout ?? null));
  }
  await store.writeRecords(edits);
}
