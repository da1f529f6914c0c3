import { addCalendarDays, countDaysBetween } from '../../dates';
import type { TrainingBreak } from '../../records';
import type { PlanWeek } from '../planWeeks';

const MIN_BREAK_DAY_COUNT = 7;
export const LONG_BREAK_DAY_COUNT = 14;
const SHORT_BREAK_FACTOR = 0.7;
const RECENT_DAY_COUNT = 28;

export function countBreakDays({ from, to }: TrainingBreak): number {
  return countDaysBetween(from, to) + 1;
}

/** Returns `breaks` in order, with those that overlap or touch joined into one. */
export function mergeBreaks(breaks: readonly TrainingBreak[]): TrainingBreak[] {
  const mergedBreaks: TrainingBreak[] = [];
  for (const next of [...breaks].sort((a, b) => a.from.localeCompare(b.from))) {
    const previous = mergedBreaks[mergedBreaks.length - 1];
    if (!previous || next.from > addCalendarDays(previous.to, 1)) mergedBreaks.push({ ...next });
    else if (next.to > previous.to) previous.to = next.to;
  }
  return mergedBreaks;
}

/**
 * Returns the fraction of the earlier volume at which training restarts after `trainingBreak`.
 * After a long break that is the mean of the last four weeks, the days off included.
 */
export function getRestartFactor(trainingBreak: TrainingBreak): number {
  const dayCount = countBreakDays(trainingBreak);
  if (dayCount < MIN_BREAK_DAY_COUNT) return 1;
  if (dayCount < LONG_BREAK_DAY_COUNT) return SHORT_BREAK_FACTOR;
  return Math.max(0, 1 - dayCount / RECENT_DAY_COUNT);
}

/** Returns whether `week` holds any of the first seven days after `trainingBreak`. */
export function isRestartWeek(week: PlanWeek, trainingBreak: TrainingBreak): boolean {
  return week.endDate > trainingBreak.to && week.startDate <= addCalendarDays(trainingBreak.to, 7);
}
