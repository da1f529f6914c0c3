import { addCalendarDays, countDaysBetween } from '../../dates';
import type { TrainingBreak } from '../../records';
import type { PlanWeek } from '../planWeeks';

/** A week's position in the return to training after a break of a week or more. */
export interface Restart {
  trainingBreak: TrainingBreak;
  /** 0 for a week that holds any of the first seven days back. */
  weeksSinceReturn: number;
}

const MIN_BREAK_DAY_COUNT = 7;
const LONG_BREAK_DAY_COUNT = 14;

/** In descending order of `minDayCount`. */
const RESTART_FRACTIONS = [
  { minDayCount: 56, fraction: 0.35 },
  { minDayCount: 28, fraction: 0.5 },
  { minDayCount: LONG_BREAK_DAY_COUNT, fraction: 0.6 },
  { minDayCount: MIN_BREAK_DAY_COUNT, fraction: 0.7 },
];

export function countBreakDays({ from, to }: TrainingBreak): number {
  return countDaysBetween(from, to) + 1;
}

export function needsRestart(trainingBreak: TrainingBreak): boolean {
  return countBreakDays(trainingBreak) >= MIN_BREAK_DAY_COUNT;
}

export function isLongBreak(trainingBreak: TrainingBreak): boolean {
  return countBreakDays(trainingBreak) >= LONG_BREAK_DAY_COUNT;
}

/** Returns the fraction of the earlier level at which training restarts after `trainingBreak`. */
export function getRestartFraction(trainingBreak: TrainingBreak): number {
  const dayCount = countBreakDays(trainingBreak);
  return RESTART_FRACTIONS.find(({ minDayCount }) => dayCount >= minDayCount)?.fraction ?? 1;
}

/** Returns `breaks` in order, with those that overlap or touch joined into one. */
export function mergeBreaks(breaks: readonly TrainingBreak[]): TrainingBreak[] {
  const mergedBreaks: TrainingBreak[] = [];
  for (const next of [...breaks].sort((a, b) => a.from.localeCompare(b.from))) {
    const previous = mergedBreaks.at(-1);
    if (!previous || next.from > addCalendarDays(previous.to, 1)) mergedBreaks.push({ ...next });
    else if (next.to > previous.to) previous.to = next.to;
  }
  return mergedBreaks;
}

/** `restartBreaks` are the merged breaks that need a restart, in order. */
export function findRestart(
  restartBreaks: readonly TrainingBreak[],
  week: PlanWeek,
): Restart | null {
  const trainingBreak = restartBreaks.filter(({ to }) => to < week.endDate).pop();
  if (!trainingBreak) return null;
  const daysSinceReturn = countDaysBetween(trainingBreak.to, week.startDate) - 1;
  return { trainingBreak, weeksSinceReturn: Math.max(0, Math.floor(daysSinceReturn / 7)) };
}
