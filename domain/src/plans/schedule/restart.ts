import type { TrainingBreak } from '../../records';
import { scaleLevel, takeLowerLevel, type TrainingLevel } from '../athlete';
import { countBreakDays, LONG_BREAK_DAY_COUNT, type Restart } from './breaks';
import { getRecentLevel, type TrainingHistory } from './growthLimits';

const SHORT_BREAK_FRACTION = 0.7;
const RECENT_DAY_COUNT = 28;
/** The fraction of the earlier level that may return each week. The growth limits also apply. */
const WEEKLY_RETURN_FRACTION = 0.15;

/**
 * Returns the fraction of the earlier volume at which training restarts after `trainingBreak`.
 * After a long break that is the mean of the last four weeks, the days off included.
 */
function getRestartFraction(trainingBreak: TrainingBreak): number {
  const dayCount = countBreakDays(trainingBreak);
  if (dayCount < LONG_BREAK_DAY_COUNT) return SHORT_BREAK_FRACTION;
  return Math.max(0, 1 - dayCount / RECENT_DAY_COUNT);
}

/** Returns `target`, held below the level from before the break until that has been regained. */
export function limitAfterBreak(
  target: TrainingLevel,
  { trainingBreak, weeksSinceReturn }: Restart,
  history: TrainingHistory,
): TrainingLevel {
  const fraction = getRestartFraction(trainingBreak) + WEEKLY_RETURN_FRACTION * weeksSinceReturn;
  if (fraction > 1) return target;
  const weeks = history.weeks.filter((week) => week.calendar.endDate < trainingBreak.from);
  return takeLowerLevel(target, scaleLevel(getRecentLevel({ ...history, weeks }), fraction));
}
