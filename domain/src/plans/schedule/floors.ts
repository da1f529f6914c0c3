import type { VerdictReason } from '../../records';
import type { TrainingLevel } from '../athlete';
import type { PlanContext } from '../planContext';
import { measureLevel } from './growthLimits';
import type { ScheduledWeek } from './scheduledWeek';

export type Shortfall = Required<VerdictReason>;

/** Recent volume is a mean of four weeks, which usually include a recovery week. */
const MEAN_FRACTION_OF_BIGGEST_WEEK = 0.85;
const LASTING_FITNESS_WEEK_COUNT = 5;

/** Recent training counts at short notice, and in a plan that is continued close to the race. */
function getPreparationLevel(context: PlanContext, weeks: readonly ScheduledWeek[]): TrainingLevel {
  const planned = measureLevel(weeks);
  const isLateContinuation =
    context.request.firstPlannedOn !== undefined &&
    context.weeks.length <= LASTING_FITNESS_WEEK_COUNT;
  if (!context.isShortNotice && !isLateContinuation) return planned;
  const { weekMin, longestMin } = context.startingLevel;
  return {
    weekMin: Math.max(planned.weekMin, Math.round(weekMin / MEAN_FRACTION_OF_BIGGEST_WEEK)),
    longestMin: {
      swim: planned.longestMin.swim,
      bike: Math.max(planned.longestMin.bike, longestMin.bike),
      run: Math.max(planned.longestMin.run, longestMin.run),
    },
  };
}

/** Returns each floor of the event that `weeks` do not reach. */
export function listShortfalls(context: PlanContext, weeks: readonly ScheduledWeek[]): Shortfall[] {
  const { floorWeekMin, sportDemands } = context.demands;
  const { weekMin, longestMin } = getPreparationLevel(context, weeks);
  const comparisons: Shortfall[] = [
    { code: 'week_below_floor', plannedMin: weekMin, floorMin: floorWeekMin },
    ...sportDemands.map(({ sport, floorSessionMin }): Shortfall => ({
      code: sport === 'bike' ? 'ride_below_floor' : 'run_below_floor',
      plannedMin: longestMin[sport],
      floorMin: floorSessionMin,
    })),
  ];
  return comparisons.filter(({ plannedMin, floorMin }) => plannedMin < floorMin);
}
