import { descending, groups, sort, sum } from 'd3-array';
import { getWeekStart, type CalendarDate } from '../dates';
import { ACTIVITY_SPORTS, type Activity } from '../records';
import { getActivityDate } from './activityTime';

export type SportTotal = Pick<Activity, 'sport' | 'durationSec' | 'distanceM'>;

export interface ActivityWeek {
  startDate: CalendarDate;
  /** Newest first. */
  activities: Activity[];
  durationSec: number;
  load: number;
  sportTotals: SportTotal[];
}

function sumBySport(activities: readonly Activity[]): SportTotal[] {
  const totals = groups(activities, ({ sport }) => sport).map(([sport, sportActivities]) => ({
    sport,
    durationSec: sum(sportActivities, ({ durationSec }) => durationSec),
    distanceM: sum(sportActivities, ({ distanceM }) => distanceM),
  }));
  return sort(totals, ({ sport }) => ACTIVITY_SPORTS.indexOf(sport));
}

/** Groups `activities` into weeks from Monday by their local day, the newest week first. */
export function groupActivitiesByWeek(activities: readonly Activity[]): ActivityWeek[] {
  const newestFirst = sort(
    activities,
    (a, b) =>
      descending(getActivityDate(a), getActivityDate(b)) || descending(a.startTime, b.startTime),
  );
  return groups(newestFirst, (activity) => getWeekStart(getActivityDate(activity))).map(
    ([startDate, weekActivities]) => ({
      startDate,
      activities: weekActivities,
      durationSec: sum(weekActivities, ({ durationSec }) => durationSec),
      load: sum(weekActivities, ({ load }) => load),
      sportTotals: sumBySport(weekActivities),
    }),
  );
}
