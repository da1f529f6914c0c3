import {
  getLocalStart,
  getStartMs,
  listCompletions,
  resolveDuplicates,
  type IdentifiedActivity,
} from '@taperline/domain/analysis';
import { isWorkoutVisible } from '@taperline/domain/calendar';
import { addCalendarDays, MS_PER_DAY, type CalendarDate } from '@taperline/domain/dates';
import type { Activity, Workout } from '@taperline/domain/records';
import { extent, sort } from 'd3-array';
import type { RecordTransaction } from './recordTransaction';

/** Lists the live activities that start within a day of the span of `activities`. */
function listNearbyActivities(
  transaction: RecordTransaction,
  activities: readonly IdentifiedActivity[],
): Promise<Activity[]> {
  const [firstMs = 0, lastMs = 0] = extent(activities, getStartMs);
  const from = new Date(firstMs - MS_PER_DAY).toISOString();
  const to = new Date(lastMs + MS_PER_DAY).toISOString();
  return transaction.listRecords('activity', { where: { startTime: { from, to } } });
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
 * De-duplicates `savedActivities` against the other stored ones. Returns those that count and
 * whose session had no record before.
 */
export async function deduplicateActivities(
  transaction: RecordTransaction,
  savedActivities: readonly IdentifiedActivity[],
): Promise<IdentifiedActivity[]> {
  if (savedActivities.length === 0) return [];
  const savedIds = new Set(savedActivities.map(({ id }) => id));
  const nearbyActivities = await listNearbyActivities(transaction, savedActivities);
  const countedIds = await markDuplicates(
    transaction,
    // On a tie, the copy that already counts goes on counting.
    sort(nearbyActivities, ({ id, duplicateOfId }) => savedIds.has(id) || duplicateOfId !== null),
  );
  const knownSessionIds = new Set(
    nearbyActivities.filter(({ id }) => !savedIds.has(id)).map(({ id }) => countedIds.get(id)),
  );
  return savedActivities.filter(({ id }) => countedIds.get(id) === id && !knownSessionIds.has(id));
}

/** Marks the workouts that `newSessions` match as done, and finishes the races that they cover. */
export async function applyCompletions(
  transaction: RecordTransaction,
  newSessions: readonly IdentifiedActivity[],
): Promise<void> {
  if (newSessions.length === 0) return;
  const dates = newSessions.map((activity) => getLocalStart(activity).date);
  // The last leg of a long race can start on the day after race day.
  const raceDates = dates.flatMap((date) => [addCalendarDays(date, -1), date]);
  await transaction.writeInferredRecords(
    listCompletions(newSessions, {
      activities: await listNearbyActivities(transaction, newSessions),
      workouts: await listVisibleWorkouts(transaction, dates),
      races: await transaction.listRecords('plannedRace', { where: { date: raceDates } }),
    }),
  );
}
