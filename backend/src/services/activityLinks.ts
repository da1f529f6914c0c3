import {
  getLocalStart,
  matchWorkouts,
  resolveDuplicates,
  type IdentifiedActivity,
} from '@taperline/domain/analysis';
import { isWorkoutVisible } from '@taperline/domain/calendar';
import { addCalendarDays, type CalendarDate } from '@taperline/domain/dates';
import { findRecordedResult } from '@taperline/domain/races';
import type { Activity, Workout } from '@taperline/domain/records';
import { buildDoneFields, refreshEstimates } from '@taperline/domain/workouts';
import { sort } from 'd3-array';
import { loadZoneSettings } from './athleteSettings';
import type { RecordTransaction } from './recordTransaction';

/** Returns the local day of each activity, and the days before and after it. */
function listNearbyDates(activities: readonly IdentifiedActivity[]): CalendarDate[] {
  return activities.flatMap((activity) =>
    [-1, 0, 1].map((dayCount) => addCalendarDays(getLocalStart(activity).date, dayCount)),
  );
}

function listNearbyActivities(
  transaction: RecordTransaction,
  activities: readonly IdentifiedActivity[],
): Promise<Activity[]> {
  return transaction.listRecords('activity', { where: { localDate: listNearbyDates(activities) } });
}

async function listVisibleWorkouts(
  transaction: RecordTransaction,
  dates: CalendarDate[],
): Promise<Workout[]> {
  const workouts = await transaction.listRecords('workout', { where: { date: dates } });
  if (workouts.every((workout) => workout.planId === null)) return workouts;
  const plans = await transaction.listRecords('trainingPlan');
  const races = await transaction.listRecords('plannedRace');
  return workouts.filter((workout) => isWorkoutVisible(workout, { plans, races }));
}

/** Points each workout whose activity is a key of `replacementIds` at that key's value. */
export async function reassignWorkouts(
  transaction: RecordTransaction,
  replacementIds: ReadonlyMap<string, string | null>,
): Promise<void> {
  if (replacementIds.size === 0) return;
  const workouts = await transaction.listRecords('workout', {
    where: { activityId: [...replacementIds.keys()] },
  });
  await transaction.writeInferredRecords(
    workouts.map(({ id, activityId }) => ({
      kind: 'workout',
      id,
      fields: { activityId: replacementIds.get(activityId!) },
    })),
  );
}

/** Stores which copy of each session in `activities` counts. Returns that copy's id by activity. */
export async function markDuplicates(
  transaction: RecordTransaction,
  activities: readonly Activity[],
): Promise<Map<string, string>> {
  const countedIds = resolveDuplicates(activities);
  const changes = activities.flatMap(({ id, duplicateOfId }) => {
    const countedId = countedIds.get(id) ?? id;
    return countedId === (duplicateOfId ?? id) ? [] : [[id, countedId] as const];
  });
  await transaction.writeRecords(
    changes.map(([id, countedId]) => ({
      kind: 'activity',
      id,
      fields: { duplicateOfId: countedId === id ? null : countedId },
    })),
  );
  await reassignWorkouts(transaction, new Map(changes));
  return countedIds;
}

/**
 * De-duplicates `savedActivities` against the other stored ones. Returns those that count, and the
 * ids of those among them whose session had no record before.
 */
export async function deduplicateActivities(
  transaction: RecordTransaction,
  savedActivities: readonly IdentifiedActivity[],
): Promise<{ countedActivities: IdentifiedActivity[]; addedIds: string[] }> {
  const savedIds = new Set(savedActivities.map(({ id }) => id));
  const nearbyActivities = await listNearbyActivities(transaction, savedActivities);
  const countedIds = await markDuplicates(
    transaction,
    // On a tie, the copy that is already counted takes precedence.
    sort(nearbyActivities, ({ id, duplicateOfId }) => savedIds.has(id) || duplicateOfId !== null),
  );
  const knownSessionIds = new Set(
    nearbyActivities.filter(({ id }) => !savedIds.has(id)).map(({ id }) => countedIds.get(id)),
  );
  const countedActivities = savedActivities.filter(({ id }) => countedIds.get(id) === id);
  const addedIds = countedActivities.map(({ id }) => id).filter((id) => !knownSessionIds.has(id));
  return { countedActivities, addedIds };
}

/** Marks the workouts that `newActivities` match as done. */
export async function completeWorkouts(
  transaction: RecordTransaction,
  newActivities: readonly IdentifiedActivity[],
): Promise<void> {
  const dates = newActivities.map((activity) => getLocalStart(activity).date);
  const storedWorkouts = await listVisibleWorkouts(transaction, dates);
  if (storedWorkouts.length === 0) return;
  const settings = await loadZoneSettings(transaction.database, transaction.userId);
  const workouts = storedWorkouts.map((workout) => refreshEstimates(workout, settings));
  await transaction.writeInferredRecords(
    matchWorkouts(newActivities, workouts).map(({ workout, activityId }) => ({
      kind: 'workout',
      id: workout.id,
      fields: { ...buildDoneFields(workout), activityId },
    })),
  );
}

/** Finishes each open race whose distance is covered with the help of `newActivities`. */
export async function finishRaces(
  transaction: RecordTransaction,
  newActivities: readonly IdentifiedActivity[],
): Promise<void> {
  const races = await transaction.listRecords('plannedRace', {
    where: { date: listNearbyDates(newActivities) },
  });
  if (races.length === 0) return;
  const activities = await listNearbyActivities(transaction, newActivities);
  for (const race of races) {
    const result = findRecordedResult(race, activities);
    if (!result?.isFinish || !newActivities.some(({ id }) => result.activityIds.includes(id))) {
      continue;
    }
    const fields = { status: 'finished', resultTimeSec: result.timeSec } as const;
    await transaction.writeInferredRecords([{ kind: 'plannedRace', id: race.id, fields }]);
  }
}
