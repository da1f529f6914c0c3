import { sum } from 'd3-array';
import { DURATION_STEP_MIN, roundDownToStep } from '../arithmetic';
import { scaleLevel, takeLowerLevel, type TrainingLevel } from '../athlete';
import type { PlanContext } from '../planContext';
import {
  computeWeekLimit,
  getRecentLevel,
  measureLevel,
  type TrainingHistory,
} from './growthLimits';
import type { ScheduledWeek } from './scheduledWeek';
import { MIN_SESSION_MIN } from './slotDays';
import type { CalendarWeek } from './trainingDays';

/** Fractions of the volume before the taper, for race week and then for each week before it. */
export type TaperShape = readonly number[];

const RECOVERY_FRACTION = 0.75;
const MAX_RECOVERY_FRACTION = 0.84;
const MIN_SHORT_NOTICE_WEEK_MIN = 60;
/** Long sessions shrink faster than the week does in a taper, and runs fastest. */
const TAPER_SESSION_FACTORS = { swim: 1.2, bike: 0.9, run: 0.85 };

/** The longest sessions from which an athlete recovers in the one to two weeks before a race. */
const FINAL_FORTNIGHT_LEVEL: TrainingLevel = {
  weekMin: Infinity,
  longestMin: { swim: Infinity, bike: 180, run: 120 },
};

/** Returns the level of a recovery week, from what `previousWeek` really holds. */
export function computeRecoveryLevel(
  { demands }: PlanContext,
  previousWeek: ScheduledWeek,
): TrainingLevel {
  const level = scaleLevel(measureLevel([previousWeek]), RECOVERY_FRACTION);
  const everySportMin = Math.min(
    demands.sports.length * MIN_SESSION_MIN,
    MAX_RECOVERY_FRACTION * previousWeek.totalMin,
  );
  return { ...level, weekMin: Math.max(level.weekMin, everySportMin) };
}

/** Returns the level from which the taper descends. */
export function getPreTaperLevel(context: PlanContext, history: TrainingHistory): TrainingLevel {
  const { request, demands } = context;
  const lastWeeks = history.weeks.filter((week) => !week.calendar.isInterrupted).slice(-4);
  if (lastWeeks.some((week) => week.calendar.capacity === 1)) return measureLevel(lastWeeks);

  const { weekMin, longestMin } = getRecentLevel(history);
  for (const { sport, aimSessionMin, maxSessionMin } of demands.sportDemands) {
    const currentMin = sport === 'swim' ? aimSessionMin / 2 : longestMin[sport];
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

/** Returns the part of `target` that the limits and the remaining days of `week` allow. */
export function limitWeekLevel(
  { isShortNotice }: PlanContext,
  target: TrainingLevel,
  week: CalendarWeek,
  history: TrainingHistory,
): TrainingLevel {
  const previousWeek = history.weeks[history.weeks.length - 1];
  const mustDescend = !isShortNotice && previousWeek?.calendar.phase === 'taper';
  const isAfterPartialWeek = history.weeks.length === 1 && previousWeek?.calendar.capacity !== 1;
  const fullWeekMin = Math.min(
    Math.max(target.weekMin, MIN_SESSION_MIN),
    computeWeekLimit(history),
    mustDescend && !isAfterPartialWeek ? previousWeek.totalMin - DURATION_STEP_MIN : Infinity,
  );
  // Missed days take their share with them, so that work is never piled onto the days left.
  const remainingDaysMin = Math.max(fullWeekMin * week.capacity, MIN_SESSION_MIN);
  const keptMin = sum(week.keptWorkouts, (workout) => workout.estDurationMin);
  const level = {
    weekMin: roundDownToStep(Math.min(remainingDaysMin, fullWeekMin - keptMin)),
    longestMin: target.longestMin,
  };
  return week.weeksToRace <= 1 ? takeLowerLevel(level, FINAL_FORTNIGHT_LEVEL) : level;
}
