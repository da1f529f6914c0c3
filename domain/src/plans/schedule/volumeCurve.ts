import { clampValue, interpolateValue } from '../../math';
import { roundUpToStep } from '../arithmetic';
import { computeSessionAim, getMinLevel, scaleLevel, type TrainingLevel } from '../athlete';
import type { PlanContext, WeekOutline } from '../planContext';
import { estimateRaceDuration } from '../verdict/finishTime';
import { findRecoveryWeeks, isAlreadyLight } from './recoveryWeeks';
import type { WeekEmphasis } from './scheduledWeek';

export interface CurveShape {
  /** The number of weeks from one recovery week to the next. */
  cycleWeekCount: number;
  /** The fraction of the weeks before the taper after which the peak level is reached. */
  rampFraction: number;
}

/** What a week before the taper aims for. The growth limits may allow less. */
export interface WeekTarget {
  level: TrainingLevel;
  emphasis: WeekEmphasis;
}

/** The peak is at most this much above the starting volume for each week of training. */
const PEAK_GROWTH_PER_WEEK = 0.05;
const PEAK_MARGIN_ABOVE_FLOOR = 1.1;
/** On a plateau, each week of a cycle is this much lighter than the next. */
const CYCLE_STEP = 0.05;
/** Sessions beyond these come every second week, with a shorter one between. */
const VERY_LONG_SESSION_MIN = { swim: Infinity, bike: 240, run: 150 };
const ALTERNATE_WEEK_FRACTION = 0.75;
/** The longest runs end about three weeks before the race. */
const LAST_VERY_LONG_RUN_OFFSET = -18;
const POST_PEAK_FRACTION = 0.9;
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

/** Returns whether the last week before the taper is too late for a run as long as the peak's. */
function needsEarlyPeak(weeks: readonly WeekOutline[], peak: TrainingLevel): boolean {
  const longSlot = weeks.at(-1)?.slots[0];
  return (
    longSlot?.sport === 'run' &&
    longSlot.day.offset > LAST_VERY_LONG_RUN_OFFSET &&
    peak.longestMin.run >= VERY_LONG_SESSION_MIN.run
  );
}

/** Returns the level after an early peak. It keeps the floors, which may not be reached yet. */
function computePostPeakLevel({ demands }: PlanContext, peak: TrainingLevel): TrainingLevel {
  const { weekMin, longestMin } = scaleLevel(peak, POST_PEAK_FRACTION);
  const floorRunMin = demands.sportDemands[0]?.floorSessionMin ?? 0;
  return {
    weekMin: Math.max(weekMin, roundUpToStep(demands.floorWeekMin)),
    longestMin: { ...longestMin, run: floorRunMin },
  };
}

function shortenVeryLongSessions({ demands }: PlanContext, level: TrainingLevel): TrainingLevel {
  const longestMin = { ...level.longestMin };
  for (const { sport, floorSessionMin } of demands.sportDemands) {
    const shortestMin = Math.max(
      floorSessionMin,
      ALTERNATE_WEEK_FRACTION * VERY_LONG_SESSION_MIN[sport],
    );
    longestMin[sport] = clampValue(
      ALTERNATE_WEEK_FRACTION * longestMin[sport],
      shortestMin,
      longestMin[sport],
    );
  }
  return { ...level, longestMin };
}

/** Returns a target for each week before the taper. */
export function buildVolumeCurve(context: PlanContext, shape: CurveShape): WeekTarget[] {
  const weeks = context.weeks.filter((week) => week.phase !== 'taper');
  const peak = computePeakLevel(context, weeks.length);
  const peakIndex = weeks.length - (needsEarlyPeak(weeks, peak) ? 2 : 1);
  const recoveryWeeks = findRecoveryWeeks(weeks, shape.cycleWeekCount);
  const isLightWeek = (index: number): boolean =>
    recoveryWeeks.has(weeks[index]) || isAlreadyLight(weeks[index]);
  const getRampLevel = (index: number): TrainingLevel =>
    interpolateLevel(
      context,
      peak,
      Math.min(1, (index + 1) / (shape.rampFraction * (peakIndex + 1))),
    );

  return weeks.map((week, index): WeekTarget => {
    if (recoveryWeeks.has(week)) return { level: getRampLevel(index), emphasis: 'recovery' };
    if (index > peakIndex)
      return { level: computePostPeakLevel(context, peak), emphasis: 'volume' };
    let topIndex = index;
    while (topIndex < peakIndex && !isLightWeek(topIndex + 1)) topIndex += 1;
    const stepCount = Math.min(topIndex - index, shape.cycleWeekCount - 1);
    const stepLevel = scaleLevel(getRampLevel(index + stepCount), 1 - CYCLE_STEP * stepCount);
    const level = getMinLevel(getRampLevel(index), stepLevel);
    return stepCount % 2 === 0
      ? { level, emphasis: 'longSession' }
      : { level: shortenVeryLongSessions(context, level), emphasis: 'volume' };
  });
}
