import { addCalendarDays, filterByDateRange, type CalendarDate, type DateRange } from '../dates';
import type { DailyLoad } from './dailyLoad';
import { computeDailyFitness, type DailyFitness } from './fitness';

/** A longer gap before a race means that its training is not planned yet. */
const MAX_UNPLANNED_DAY_COUNT = 14;

/** Returns the fitness that completed load gives on each day of `range`. */
export function computeFitnessHistory(
  dailyLoads: readonly DailyLoad[],
  range: DateRange,
): DailyFitness[] {
  const completedLoads = dailyLoads.map((day) => ({ ...day, plannedLoad: 0 }));
  return filterByDateRange(computeDailyFitness(completedLoads), range);
}

/**
 * Returns each day from `today` to `raceDate` as if every planned workout were done. Returns none
 * if the planned workouts end long before the race, as the projection would show only detraining.
 */
export function projectFitness(
  dailyLoads: readonly DailyLoad[],
  today: CalendarDate,
  raceDate: CalendarDate,
): DailyFitness[] {
  const range = { from: today, to: raceDate };
  const lastPlannedDate =
    filterByDateRange(dailyLoads, range).findLast((day) => day.plannedLoad > 0)?.date ?? today;
  if (addCalendarDays(lastPlannedDate, MAX_UNPLANNED_DAY_COUNT) < raceDate) return [];
  return filterByDateRange(computeDailyFitness(dailyLoads), range);
}
