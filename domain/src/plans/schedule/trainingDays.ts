import { group, least, range } from 'd3-array';
import { countDaysBetween, getIsoWeekday, type CalendarDate } from '../../dates';
import type { KeptWorkout, PlanRequest } from '../../records';
import type { PlanWeek } from '../planWeeks';
import { findRestart, mergeBreaks, needsRestart, type Restart } from './breaks';
import { findEasyLimit, listRestrictions } from './restrictions';

/** One of the athlete's training days in one week. */
export interface TrainingDay {
  /** Days from race day, which is 0. Every training day is negative. */
  offset: number;
  maxMin: number;
  isLongDay: boolean;
  /** Set when another race, a break or the past leaves the day only this much easy training. */
  easyLimitMin: number | undefined;
  isAdjacentToKeptHardRun: boolean;
}

export interface CalendarWeek extends PlanWeek {
  startOffset: number;
  weeksToRace: number;
  days: TrainingDay[];
  /** True when any of `days` has an `easyLimitMin`. */
  isInterrupted: boolean;
  hasOtherRace: boolean;
  restart: Restart | null;
  keptWorkouts: (KeptWorkout & { offset: number })[];
}

/** The most training on the days before the plan's own race, by offset. */
const LEAD_IN_MAX_MIN = new Map([
  [-1, 20],
  [-2, 40],
  [-3, 75],
]);
const LAST_HARD_DAY_OFFSET = -3;

export function isTooLateForHardWork({ offset }: TrainingDay): boolean {
  return offset > LAST_HARD_DAY_OFFSET;
}

/** Returns the days between two weekdays or offsets, the short way round the week: 0 to 3. */
export function countDaysApart(first: number, second: number): number {
  const difference = Math.abs(first - second) % 7;
  return Math.min(difference, 7 - difference);
}

/** Returns `availableDays`, less a rest day after the long sessions when all seven are free. */
function listTrainingWeekdays(
  { availableDays, longSessionDay }: PlanRequest,
  firstWeek: PlanWeek,
): number[] {
  const weekdays = [...new Set(availableDays)];
  const preferredWeekday = longSessionDay >= 6 ? 1 : longSessionDay + 1;
  const wouldEmptyFirstWeek =
    firstWeek.startDate === firstWeek.endDate &&
    getIsoWeekday(firstWeek.endDate) === preferredWeekday;
  const restWeekday = wouldEmptyFirstWeek ? preferredWeekday + 1 : preferredWeekday;
  return weekdays.length < 7 ? weekdays : weekdays.filter((weekday) => weekday !== restWeekday);
}

/** Returns the weeks of `planWeeks` that end on or after `request.today`, each seven days long. */
export function buildCalendarWeeks(
  request: PlanRequest,
  planWeeks: readonly PlanWeek[],
  maxDayMin: number,
): CalendarWeek[] {
  const [firstWeek] = planWeeks;
  if (!firstWeek) return [];
  const { today, race, otherRaces = [], keptWorkouts = [] } = request;
  const getOffset = (date: CalendarDate): number => countDaysBetween(race.date, date);
  const raceWeekday = getIsoWeekday(race.date);
  const isOnWeekday = (offset: number, weekday: number): boolean =>
    countDaysApart(raceWeekday + offset, weekday) === 0;

  const weekdays = listTrainingWeekdays(request, firstWeek);
  const longWeekday =
    least(weekdays, (weekday) => countDaysApart(weekday, request.longSessionDay)) ??
    request.longSessionDay;
  const restrictions = listRestrictions(request, firstWeek.startDate);
  const restartBreaks = mergeBreaks(request.breaks ?? []).filter(needsRestart);
  const raceOffsets = otherRaces.map((otherRace) => getOffset(otherRace.date));
  const datedWorkouts = keptWorkouts.map((workout) => ({
    ...workout,
    offset: getOffset(workout.date),
  }));
  const keptHardRuns = datedWorkouts.filter(
    ({ sport, purpose }) => sport === 'run' && purpose === 'hard',
  );

  const hardRunOffsets = new Set(keptHardRuns.map(({ offset }) => offset));
  const workoutsByWeeksToRace = group(datedWorkouts, ({ offset }) => Math.floor(-offset / 7));

  function describeDay(offset: number): TrainingDay {
    return {
      offset,
      maxMin: LEAD_IN_MAX_MIN.get(offset) ?? maxDayMin,
      isLongDay: isOnWeekday(offset, longWeekday),
      easyLimitMin: findEasyLimit(restrictions, offset),
      isAdjacentToKeptHardRun: hardRunOffsets.has(offset - 1) || hardRunOffsets.has(offset + 1),
    };
  }

  function describeWeek(week: PlanWeek): CalendarWeek {
    const endOffset = getOffset(week.endDate);
    const weeksToRace = Math.abs(endOffset / 7);
    const offsets = range(endOffset - 6, Math.min(endOffset + 1, 0));
    const days = offsets
      .filter((offset) => weekdays.some((weekday) => isOnWeekday(offset, weekday)))
      .map(describeDay);
    return {
      ...week,
      startOffset: endOffset - 6,
      weeksToRace,
      days,
      isInterrupted: days.some((day) => day.easyLimitMin !== undefined),
      restart: findRestart(restartBreaks, week),
      hasOtherRace: raceOffsets.some((offset) => offsets.includes(offset)),
      keptWorkouts: workoutsByWeeksToRace.get(weeksToRace) ?? [],
    };
  }

  return planWeeks.filter((week) => week.endDate >= today).map(describeWeek);
}
