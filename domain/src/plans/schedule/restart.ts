import { addCalendarDays, countDaysBetween } from '../../dates';
import type { TrainingBreak } from '../../records';
import { scaleLevel, type TrainingLevel } from '../athlete';
import type { PlanWeek } from '../planWeeks';

export interface Restart {
  trainingBreak: TrainingBreak;
  /** The most that the first seven days back may hold. */
  level: TrainingLevel;
  /** What later weeks grow from. Lost fitness returns faster than it was built. */
  baseline: TrainingLevel;
}

const MIN_BREAK_DAY_COUNT = 7;
export const LONG_BREAK_DAY_COUNT = 14;
const SHORT_BREAK_FACTOR = 0.7;
const REBOUND_FACTOR = 1.15;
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
function getRestartFactor(trainingBreak: TrainingBreak): number {
  const dayCount = countBreakDays(trainingBreak);

  if (dayCount < LONG_BREAK_DAY_COUNT) return SHORT_BREAK_FACTOR;
  return Math.max(0, 1 - dayCount / RECENT_DAY_COUNT);
}

export function needsRestart(trainingBreak: TrainingBreak): boolean {
  return countBreakDays(trainingBreak) >= MIN_BREAK_DAY_COUNT;
}

export function planRestart(trainingBreak: TrainingBreak, earlierLevel: TrainingLevel): Restart {
  const factor = getRestartFactor(trainingBreak);
  return {
    trainingBreak,
    level: scaleLevel(earlierLevel, factor),
    baseline: scaleLevel(earlierLevel, factor * REBOUND_FACTOR),
  };
}

/** Returns whether `week` holds any of the first seven days after `trainingBreak`. */
export function isRestartWeek(week: PlanWeek, trainingBreak: TrainingBreak): boolean {
  return week.endDate > trainingBreak.to && week.startDate <= addCalendarDays(trainingBreak.to, 7);
}
