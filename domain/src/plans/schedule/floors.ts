import type { VerdictReason } from '../../records';
import type { TrainingLevel } from '../athlete';
import type { PlanContext } from '../planContext';
import { measureLevel } from './growthLimits';
import type { ScheduledWeek } from './scheduledWeek';

export type Shortfall = Required<VerdictReason>;

/** Recent volume is a mean of four weeks, which usually include a recovery week. */
const MEAN_FRACTION_OF_BIGGEST_WEEK = 0.85;

/** A plan too short to build anything, or one that continues another, rests on recent training. */
function getPreparationLevel(context: PlanContext, weeks: readonly ScheduledWeek[]): TrainingLevel {
  const planned = measureLevel(weeks);
  if (!context.isShortNotice && !context.request.firstPlannedOn) return planned;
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
    { code: 'week_below_floor', plannedMin: weekMin, floorMin: Math.round(floorWeekMin) },
    ...sportDemands.map(({ sport, floorSessionMin }): Shortfall => ({
      code: sport === 'bike' ? 'ride_below_floor' : 'run_below_floor',
      plannedMin: longestMin[sport],
      floorMin: Math.round(floorSessionMin),
    })),
  ];
  return comparisons.filter(({ plannedMin, floorMin }) => plannedMin < floorMin);
}
