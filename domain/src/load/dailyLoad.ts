import { rollup, sum } from 'd3-array';
import { filterByDateRange, listRangeDates, type CalendarDate, type DateRange } from '../dates';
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

export function sumCompletedLoad(dailyLoads: readonly DailyLoad[], range: DateRange): number {
  return sum(filterByDateRange(dailyLoads, range), (day) => day.completedLoad);
}
