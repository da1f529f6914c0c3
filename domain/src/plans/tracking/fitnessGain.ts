import { addCalendarDays, type CalendarDate, type DateRange } from '../../dates';
import {
  computeDailyLoads,
  computeFitnessHistory,
  FITNESS_HISTORY_DAYS,
  type TrainingLog,
} from '../../load';

/** Returns the days of training that `computeFitnessGain` reads. */
export function getFitnessGainRange(startDate: CalendarDate, today: CalendarDate): DateRange {
  return { from: addCalendarDays(startDate, -FITNESS_HISTORY_DAYS), to: today };
}

/** Returns the change in fitness, from completed training, since the day before `startDate`. */
export function computeFitnessGain(
  log: TrainingLog,
  startDate: CalendarDate,
  today: CalendarDate,
): number {
  if (startDate > today) return 0;
  const dailyLoads = computeDailyLoads(log, getFitnessGainRange(startDate, today), today);
  const days = computeFitnessHistory(dailyLoads, {
    from: addCalendarDays(startDate, -1),
    to: today,
  });
  return (days.at(-1)?.fitness ?? 0) - (days[0]?.fitness ?? 0);
}
