import { max, min } from 'd3-array';
import {
  addCalendarDays,
  countDaysBetween,
  filterByDateRange,
  isInDateRange,
  type CalendarDate,
} from '../../dates';
import type { TrainingLog } from '../../load';
import type { KeptWorkout, PlanRequest, TrainingBreak, TrainingPlan, Workout } from '../../records';
import { getStartingLevel, scaleLevel, type TrainingLevel } from '../athlete';
import { getPlanningDate } from '../phases';
import { getRestartFraction, mergeBreaks } from '../schedule/breaks';
import {
  getRecentRange,
  listCompletedTraining,
  summarizeSessions,
  type RecentTraining,
} from './recentTraining';

export type PlanOrigin = Pick<TrainingPlan, 'startDate' | 'request'>;

const RESTART_DAY_COUNT = 7;
/** After more days than this, the replaced plan assumes training that was not done. */
const UNDO_DAY_COUNT = 7;

/** Returns the first day for which `plan` itself has workouts. */
export function getFirstCoveredDate({ startDate, request }: PlanOrigin): CalendarDate {
  return max([startDate, request?.today ?? startDate]) ?? startDate;
}

/** Returns the `firstPlannedOn` that continues `plan`; undefined when it has not started. */
export function getFirstPlanningDate(
  plan: PlanOrigin | null,
  today: CalendarDate,
): CalendarDate | undefined {
  if (!plan || plan.startDate > today) return undefined;
  return plan.request ? getPlanningDate(plan.request) : addCalendarDays(plan.startDate, -1);
}

export function isPlanUndoable(
  { previousPlanId, request }: Pick<TrainingPlan, 'previousPlanId' | 'request'>,
  today: CalendarDate,
): boolean {
  if (!previousPlanId || !request) return false;
  return countDaysBetween(request.today, today) <= UNDO_DAY_COUNT;
}

/** Returns whether replanning must preserve `workout`. */
export function isWorkoutKept({ isEdited, status }: Workout): boolean {
  return isEdited || status === 'done';
}

/** A skipped workout keeps its day, and counts no minutes. */
export function listKeptWorkouts(workouts: readonly Workout[]): KeptWorkout[] {
  return workouts.filter(isWorkoutKept).map(({ date, sport, purpose, status, estDurationMin }) => ({
    date,
    sport,
    purpose,
    estDurationMin: status === 'skipped' ? 0 : estDurationMin,
  }));
}

/** Returns the breaks that still affect training: those not over, or over for a week at most. */
export function listCurrentBreaks(
  breaks: readonly TrainingBreak[],
  today: CalendarDate,
): TrainingBreak[] {
  return breaks.filter(({ to }) => addCalendarDays(to, RESTART_DAY_COUNT) >= today);
}

/**
 * Returns the level that `request` states, as of `date`. If it was made during or after a break,
 * it states the level before that break, which is reduced once the break is over.
 */
function getStatedLevel(request: PlanRequest, date: CalendarDate): TrainingLevel {
  const pastBreaks = mergeBreaks(request.breaks ?? []).filter(
    ({ from, to }) => from <= request.today && to < date,
  );
  return scaleLevel(getStartingLevel(request), min(pastBreaks, getRestartFraction) ?? 1);
}

/**
 * Returns the four weeks before `today`, or before a current break that has begun. Days before
 * `plan` count at what the athlete stated for it or, if they stated nothing, as logged. An athlete
 * who logs nothing is taken to have done the workouts that were neither skipped nor in a break.
 */
export function estimateRecentTraining(
  plan: PlanOrigin,
  log: TrainingLog,
  breaks: readonly TrainingBreak[],
  today: CalendarDate,
): RecentTraining {
  const endDate =
    min([today, ...listCurrentBreaks(breaks, today).map(({ from }) => from)]) ?? today;
  const range = getRecentRange(endDate);
  const completedSessions = listCompletedTraining(log);
  const assumedSessions = log.workouts
    .filter(
      ({ date, status }) =>
        status !== 'skipped' && !breaks.some((item) => isInDateRange(date, item)),
    )
    .map(({ date, sport, estDurationMin }) => ({ date, sport, durationMin: estDurationMin }));
  const sessions = filterByDateRange(
    completedSessions.length > 0 ? completedSessions : assumedSessions,
    range,
  );

  const firstDate = getFirstCoveredDate(plan);
  if (!plan.request || firstDate <= range.from) return summarizeSessions(sessions);
  const hasEarlierSessions = sessions.some(({ date }) => date < plan.startDate);
  if (!plan.request.recent && hasEarlierSessions) return summarizeSessions(sessions);

  const stated = getStatedLevel(plan.request, endDate);
  const measured = summarizeSessions(sessions.filter(({ date }) => date >= firstDate));
  const statedFraction = Math.min(
    countDaysBetween(range.from, firstDate) / countDaysBetween(range.from, endDate),
    1,
  );
  return {
    weeklyHours: measured.weeklyHours + (statedFraction * stated.weekMin) / 60,
    longestRunMin: Math.max(measured.longestRunMin, stated.longestMin.run),
    longestRideMin: Math.max(measured.longestRideMin, stated.longestMin.bike),
  };
}
