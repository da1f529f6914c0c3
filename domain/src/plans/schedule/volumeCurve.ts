import { interpolateValue } from '../../courses/interpolation';
import { clampValue } from '../arithmetic';
import { computeSessionAim, scaleLevel, takeLowerLevel, type TrainingLevel } from '../athlete';
import type { PlanContext } from '../planContext';
import { estimateRaceDuration } from '../verdict/finishTime';
import type { CalendarWeek } from './trainingDays';

export interface CurveShape {
  /** The number of weeks from one recovery week to the next. */
  cycleWeekCount: number;
  /** The fraction of the weeks before the taper after which the peak level is reached. */
  rampFraction: number;
}

/** What a week before the taper aims for. The growth limits may allow less. */
export interface WeekTarget {
  level: TrainingLevel;
  isRecovery: boolean;
}

/** The peak is at most this much above the starting volume for each week of training. */
const PEAK_GROWTH_PER_WEEK = 0.05;
const PEAK_MARGIN_ABOVE_FLOOR = 1.1;
/** On a plateau, each week of a cycle is this much lighter than the next. */
const CYCLE_STEP = 0.05;
const FIRST_RECOVERY_WEEK_INDEX = 2;
/** The curve starts no lower than this fraction of the floors; the growth limits bridge the gap. */
const MIN_START_FRACTION_OF_FLOOR = 0.5;
const MAX_START_FRACTION_OF_PEAK_SESSION = 0.8;
/** An athlete's longest session is kept up to this fraction of the top of their weekly range. */
const MAX_KEPT_SESSION_FRACTION = 0.2;

function computePeakLevel(context: PlanContext, weekCount: number): TrainingLevel {
  const { request, demands, startingLevel } = context;
  const raceDurationMin = estimateRaceDuration(request, demands) / 60;
  const longestMin = { swim: 0, bike: 0, run: 0 };
  for (const demand of demands.sportDemands) {
    const keptMin = Math.min(
      startingLevel.longestMin[demand.sport],
      MAX_KEPT_SESSION_FRACTION * demands.topWeekMin,
    );
    const aimMin = computeSessionAim(demand, demands, request.profile, raceDurationMin);
    longestMin[demand.sport] = clampValue(aimMin, keptMin, demand.maxSessionMin);
  }
  const inRangeMin = clampValue(
    startingLevel.weekMin * (1 + PEAK_GROWTH_PER_WEEK * weekCount),
    Math.max(demands.lowWeekMin, PEAK_MARGIN_ABOVE_FLOOR * demands.floorWeekMin),
    demands.topWeekMin,
  );
  const weekMin = clampValue(inRangeMin, startingLevel.weekMin, request.profile.weeklyHours * 60);
  return { weekMin, longestMin };
}

/** Returns the level at `progress`, from 0 at the start of the plan to 1 at its peak. */
function interpolateLevel(
  { demands, startingLevel }: PlanContext,
  peak: TrainingLevel,
  progress: number,
): TrainingLevel {
  const longestMin = { swim: 0, bike: 0, run: 0 };
  for (const { sport, floorSessionMin } of demands.sportDemands) {
    const startMin = clampValue(
      startingLevel.longestMin[sport],
      MIN_START_FRACTION_OF_FLOOR * (floorSessionMin || peak.longestMin[sport]),
      MAX_START_FRACTION_OF_PEAK_SESSION * peak.longestMin[sport],
    );
    longestMin[sport] = interpolateValue(startMin, peak.longestMin[sport], progress);
  }
  const startWeekMin = clampValue(
    startingLevel.weekMin,
    MIN_START_FRACTION_OF_FLOOR * demands.floorWeekMin,
    peak.weekMin,
  );
  return { weekMin: interpolateValue(startWeekMin, peak.weekMin, progress), longestMin };
}

/**
 * Returns each week's distance from the biggest week of its cycle. Cycles are counted back from
 * the taper, and from any week that a race or a break already makes light.
 */
function listWeeksToCycleTop(weeks: readonly CalendarWeek[], cycleWeekCount: number): number[] {
  const distances: number[] = [];
  let distance = 0;
  for (const week of [...weeks].reverse()) {
    distances.push(week.isInterrupted ? 0 : distance);
    distance = week.isInterrupted ? 0 : (distance + 1) % cycleWeekCount;
  }
  return distances.reverse();
}

/** Returns a target for each week before the taper. */
export function buildVolumeCurve(context: PlanContext, shape: CurveShape): WeekTarget[] {
  const weeks = context.weeks.filter((week) => week.phase !== 'taper');
  const peak = computePeakLevel(context, weeks.length);
  const getRampLevel = (index: number): TrainingLevel =>
    interpolateLevel(context, peak, Math.min(1, (index + 1) / (shape.rampFraction * weeks.length)));

  const weeksToCycleTop = listWeeksToCycleTop(weeks, shape.cycleWeekCount);
  const recoveryIndexes = new Set(
    weeksToCycleTop.flatMap((distance, index) => {
      const followsFullWeek = weeks[index - 1]?.isInterrupted === false;
      const startsCycle = distance === shape.cycleWeekCount - 1;
      return startsCycle && followsFullWeek ? [Math.max(index, FIRST_RECOVERY_WEEK_INDEX)] : [];
    }),
  );

  return weeksToCycleTop.map((distance, index) => {
    const rampLevel = getRampLevel(index);
    const stepLevel = scaleLevel(getRampLevel(index + distance), 1 - CYCLE_STEP * distance);
    return { level: takeLowerLevel(rampLevel, stepLevel), isRecovery: recoveryIndexes.has(index) };
  });
}
