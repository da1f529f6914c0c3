import { DURATION_STEP_MIN, roundDownToStep } from '../arithmetic';
import { getMinLevel, scaleLevel, type TrainingLevel } from '../athlete';
import type { PlanContext } from '../planContext';
import {
  computeWeekLimit,
  getRecentLevel,
  measureLevel,
  type TrainingHistory,
} from './growthLimits';
import { MIN_SESSION_MIN } from './slotDays';
import type { CalendarWeek } from './trainingDays';

/** Fractions of the volume before the taper, for race week and then for each week before it. */
export type TaperShape = readonly number[];

const RECOVERY_FRACTION = 0.75;
const MAX_RECOVERY_FRACTION = 0.84;
const MIN_SHORT_NOTICE_WEEK_MIN = 60;
const PRE_TAPER_WEEK_COUNT = 4;
const MAX_WEEK_CUT_FRACTION = 0.25;
/** Long runs and rides shrink faster than the week does in a taper, and swims slower. */
const TAPER_SESSION_FACTORS = { swim: 1.2, bike: 0.9, run: 0.85 };

/** The longest sessions that leave time to recover, in race week and in the week before it. */
const FINAL_WEEKS_LONGEST_MIN: readonly TrainingLevel['longestMin'][] = [
  { swim: 45, bike: 75, run: 50 },
  { swim: 75, bike: 180, run: 120 },
];

/** Returns the level of a recovery week, from the scheduled sessions of the previous week. */
export function computeRecoveryLevel(
  { demands }: PlanContext,
  target: TrainingLevel,
  history: TrainingHistory,
): TrainingLevel {
  const previousWeek = history.weeks.at(-1);
  const previousLevel =
    previousWeek && !previousWeek.calendar.isInterrupted
      ? measureLevel([previousWeek])
      : getMinLevel(getRecentLevel(history), target);
  const level = scaleLevel(previousLevel, RECOVERY_FRACTION);
  const everySportMin = Math.min(
    demands.sports.length * MIN_SESSION_MIN,
    MAX_RECOVERY_FRACTION * previousLevel.weekMin,
  );
  return { ...level, weekMin: Math.max(level.weekMin, everySportMin) };
}

/** Returns the level from which the taper descends. */
export function getPreTaperLevel(
  { demands, request }: PlanContext,
  history: TrainingHistory,
): TrainingLevel {
  const lastWeeks = history.weeks
    .filter((week) => !week.calendar.isInterrupted)
    .slice(-PRE_TAPER_WEEK_COUNT);
  if (lastWeeks.length > 0) return measureLevel(lastWeeks);

  const { weekMin, longestMin } = getRecentLevel(history);
  for (const { sport, aimSessionMin, maxSessionMin } of demands.sportDemands) {
    const currentMin = sport === 'swim' ? aimSessionMin : longestMin[sport];
    longestMin[sport] = Math.min(currentMin, aimSessionMin, maxSessionMin);
  }
  const maintainedMin = Math.max(weekMin, MIN_SHORT_NOTICE_WEEK_MIN);
  return { weekMin: Math.min(maintainedMin, request.profile.weeklyHours * 60), longestMin };
}

export function computeTaperLevel(
  { weekMin, longestMin }: TrainingLevel,
  shape: TaperShape,
  week: CalendarWeek,
): TrainingLevel {
  const fraction = shape[week.weeksToRace] ?? 1;
  return {
    weekMin: fraction * weekMin,
    longestMin: {
      swim: Math.min(1, fraction * TAPER_SESSION_FACTORS.swim) * longestMin.swim,
      bike: fraction * TAPER_SESSION_FACTORS.bike * longestMin.bike,
      run: fraction * TAPER_SESSION_FACTORS.run * longestMin.run,
    },
  };
}

/** In a taper, minutes cut from the long sessions leave the week, so that no other session grows. */
function limitFinalWeeks(
  level: TrainingLevel,
  { phase, weeksToRace }: CalendarWeek,
): TrainingLevel {
  const maxLongestMin = FINAL_WEEKS_LONGEST_MIN[weeksToRace];
  if (!maxLongestMin) return level;
  const { longestMin } = getMinLevel(level, { ...level, longestMin: maxLongestMin });
  const cutMin = level.longestMin.bike + level.longestMin.run - longestMin.bike - longestMin.run;
  const hasTaperLongSessions = phase === 'taper' && weeksToRace > 0;
  const weekCutMin = hasTaperLongSessions
    ? Math.min(cutMin, MAX_WEEK_CUT_FRACTION * level.weekMin)
    : 0;
  return { weekMin: level.weekMin - weekCutMin, longestMin };
}

/** Returns whether `week` lost days to a break or to the past. */
function hasTimeOff(week: CalendarWeek): boolean {
  return !week.hasOtherRace && week.days.some((day) => day.easyLimitMin === 0);
}

/** Returns the part of `target` that the athlete's hours and `history` allow in `week`. */
export function limitWeekLevel(
  { request, isShortNotice }: PlanContext,
  target: TrainingLevel,
  week: CalendarWeek,
  history: TrainingHistory,
): TrainingLevel {
  const previousWeek = history.weeks.at(-1);
  const mustDescend =
    !isShortNotice &&
    previousWeek?.calendar.phase === 'taper' &&
    !hasTimeOff(previousWeek.calendar);
  const { weekMin: targetMin, longestMin } = limitFinalWeeks(target, week);
  const weekMin = Math.min(
    targetMin,
    request.profile.weeklyHours * 60,
    computeWeekLimit(history),
    mustDescend ? previousWeek.totalMin - DURATION_STEP_MIN : Infinity,
  );
  return { weekMin: Math.max(roundDownToStep(weekMin), MIN_SESSION_MIN), longestMin };
}
