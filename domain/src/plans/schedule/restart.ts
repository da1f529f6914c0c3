import type { TrainingBreak } from '../../records';
import { getMinLevel, scaleLevel, type TrainingLevel } from '../athlete';
import { getRestartFraction, isLongBreak, type Restart } from './breaks';
import { getRecentLevel, type TrainingHistory } from './growthLimits';
import type { CalendarWeek } from './trainingDays';

/** The fraction of the earlier level that may return each week after a short break. */
const WEEKLY_RETURN_FRACTION = 0.15;
const MIN_RESTART_WEEK_MIN = 60;

function getLevelBeforeBreak({ from }: TrainingBreak, history: TrainingHistory): TrainingLevel {
  const weeks = history.weeks.filter((week) => week.calendar.endDate < from);
  return getRecentLevel({ ...history, weeks });
}

/**
 * If `week` is the first after a long break, replaces the baseline of `history` with the restart
 * level. The growth limits would otherwise build on the empty weeks of the break.
 */
export function resetBaselineAfterLongBreak(history: TrainingHistory, week: CalendarWeek): void {
  const trainingBreak = week.restart?.trainingBreak;
  const previousBreak = history.weeks.at(-1)?.calendar.restart?.trainingBreak;
  if (!trainingBreak || trainingBreak === previousBreak || !isLongBreak(trainingBreak)) return;

  const earlierLevel = getLevelBeforeBreak(trainingBreak, history);
  const { weekMin, longestMin } = scaleLevel(earlierLevel, getRestartFraction(trainingBreak));
  history.baseline = { weekMin: Math.max(weekMin, MIN_RESTART_WEEK_MIN), longestMin };
  history.baselineOffset = week.startOffset - 1;
  history.firstWeekIndex = history.weeks.length;
}

/** Returns `target`, limited to the level that the return from a break allows. */
export function limitAfterBreak(
  target: TrainingLevel,
  { trainingBreak, weeksSinceReturn }: Restart,
  history: TrainingHistory,
): TrainingLevel {
  if (isLongBreak(trainingBreak)) {
    return weeksSinceReturn === 0 ? getMinLevel(target, history.baseline) : target;
  }
  const fraction = getRestartFraction(trainingBreak) + WEEKLY_RETURN_FRACTION * weeksSinceReturn;
  if (fraction > 1) return target;
  return getMinLevel(target, scaleLevel(getLevelBeforeBreak(trainingBreak, history), fraction));
}
