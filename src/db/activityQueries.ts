import {
  getActivityDate,
  groupActivitiesByWeek,
  type ActivityWeek,
} from '@taperline/domain/analysis';
import {
  addCalendarDays,
  getSurroundingRange,
  getWeekStart,
  type CalendarDate,
} from '@taperline/domain/dates';
import type { Activity, ActivitySport, Workout } from '@taperline/domain/records';
import type { RecordStore } from './recordStore';

const MIN_PAGE_SIZE = 30;

export interface ActivityPage {
  weeks: ActivityWeek[];
  matchedWorkouts: Workout[];
  /** The last day of the following page; null at the end of the history. */
  nextEndDate: CalendarDate | null;
}

export interface ActivityDetail {
  activity: Activity;
  workout: Workout | null;
  /** The records of the same session from other sources. */
  copies: Activity[];
}

function listMatchedWorkouts(
  store: RecordStore,
  activities: readonly Activity[],
): Promise<Workout[]> {
  const activityId = activities.map(({ id }) => id);
  return store.listRecords('workout', { where: { activityId, status: 'done' } });
}

/** Reads the newest activities up to `endDate`. A page holds whole weeks, so totals are complete. */
export async function readActivityPage(
  store: RecordStore,
  sport: ActivitySport | undefined,
  endDate: CalendarDate | undefined,
): Promise<ActivityPage> {
  const filter = { sport, duplicateOfId: null };
  const newestActivities = await store.listRecords('activity', {
    where: { ...filter, localDate: { to: endDate } },
    orderBy: 'localDate',
    descending: true,
    limit: MIN_PAGE_SIZE,
  });
  const lastActivity = newestActivities[MIN_PAGE_SIZE - 1];
  const startDate = lastActivity && getWeekStart(getActivityDate(lastActivity));
  const activities = startDate
    ? await store.listRecords('activity', {
        where: { ...filter, localDate: { from: startDate, to: endDate } },
        orderBy: 'localDate',
      })
    : newestActivities;
  return {
    weeks: groupActivitiesByWeek(activities),
    matchedWorkouts: await listMatchedWorkouts(store, activities),
    nextEndDate: startDate ? addCalendarDays(startDate, -1) : null,
  };
}

/** Includes the adjacent days, since two sources can disagree on a session's time zone. */
export function listActivitiesAround(store: RecordStore, date: CalendarDate): Promise<Activity[]> {
  const localDate = getSurroundingRange(date, 1);
  return store.listRecords('activity', { where: { localDate } });
}

/** The id of a hidden copy gives the copy that counts. Returns null for a deleted activity. */
export async function readActivityDetail(
  store: RecordStore,
  activityId: string,
): Promise<ActivityDetail | null> {
  const requested = await store.getRecord('activity', activityId);
  const activity = requested?.duplicateOfId
    ? await store.getRecord('activity', requested.duplicateOfId)
    : requested;
  if (!activity) return null;
  const nearbyActivities = await listActivitiesAround(store, getActivityDate(activity));
  const copies = nearbyActivities.filter(({ duplicateOfId }) => duplicateOfId === activity.id);
  const [workout = null] = await listMatchedWorkouts(store, [activity, ...copies]);
  return { activity, workout, copies };
}
