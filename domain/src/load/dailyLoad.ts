import { rollup, sum } from 'd3-array';
import {
  addCalendarDays,
  filterByDateRange,
  listRangeDates,
  type CalendarDate,
  type DateRange,
} from '../dates';
import { listCompletedSessions, type TrainingLog } from './sessions';

export interface DailyLoad {
  date: CalendarDate;
  completedLoad: number;
  /** The estimates of workouts still to do. Always 0 before today. */
  plannedLoad: number;
}

/** Returns one entry for each date of `range`. */
export function computeDailyLoads(
  log: TrainingLog,
  range: DateRange,
  today: CalendarDate,
): DailyLoad[] {
  const completedByDate = rollup(
    listCompletedSessions(log),
    (sessions) => sum(sessions, (session) => session.load),
    (session) => session.date,
  );
  const plannedByDate = rollup(
    log.workouts.filter(({ status, date }) => status === 'planned' && date >= today),
    (workouts) => sum(workouts, (workout) => workout.estLoad),
    (workout) => workout.date,
  );
  return listRangeDates(range).map((date) => ({
    date,
    completedLoad: completedByDate.get(date) ?? 0,
    plannedLoad: plannedByDate.get(date) ?? 0,
  }));
}

/** Returns the range of `dayCount` days whose last day is `endDate`. */
export function getTrailingRange(endDate: CalendarDate, dayCount: number): DateRange {
  return { from: addCalendarDays(endDate, 1 - dayCount), to: endDate };
}

export function sumCompletedLoad(dailyLoads: readonly DailyLoad[], range: DateRange): number {
  return sum(filterByDateRange(dailyLoads, range), (day) => day.completedLoad);
}
