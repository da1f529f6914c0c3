import { least, min, range, sum } from 'd3-array';
import { countDaysBetween, getIsoWeekday, type CalendarDate } from '../../dates';
import type { KeptWorkout, OtherRace, PlanRequest, TrainingBreak } from '../../records';
import { classifyEvent } from '../event/eventType';
import type { PlanWeek } from '../planWeeks';

/** A day that can hold a workout. */
export interface TrainingDay {
  /** Days from race day, which is 0. Every training day is negative. */
  offset: number;
  maxMin: number;
  isEasyOnly: boolean;
  isLongDay: boolean;
  isBesideKeptHardRun: boolean;
}

/** A plan week, reduced to the days that the athlete's other commitments leave. */
export interface CalendarWeek extends PlanWeek {
  startOffset: number;
  weeksToRace: number;
  days: TrainingDay[];
  /** The fraction of a normal week's training that `days` can hold. */
  capacity: number;
  /** True when another race or a break takes days from the week. */
  isInterrupted: boolean;
  hasOtherRace: boolean;
  keptWorkouts: (KeptWorkout & { offset: number })[];
}

/** Limits the days from `fromOffset` to `toOffset` to `maxMin` of easy training each. */
interface Restriction {
  fromOffset: number;
  toOffset: number;
  maxMin: number;
}

type GetOffset = (date: CalendarDate) => number;

const LIGHT_DAY_COUNTS = { A: 5, B: 4, C: 3 };
const RACE_EVE_MAX_MIN = 20;
const VERY_LIGHT_DAY_MAX_MIN = 30;
const LIGHT_DAY_MAX_MIN = 50;
const MAX_EASY_DAYS_AFTER_ILLNESS = 7;
const EASY_DAY_CAPACITY = 0.6;

/** The most training on the days before the plan's own race, by offset. */
const LEAD_IN_MAX_MIN = new Map([
  [-1, RACE_EVE_MAX_MIN],
  [-2, 40],
  [-3, 75],
]);

function listRaceRestrictions(race: OtherRace, getOffset: GetOffset): Restriction[] {
  const offset = getOffset(race.date);
  const { recoveryDayCount } = classifyEvent(race);
  return [
    {
      fromOffset: offset - LIGHT_DAY_COUNTS[race.priority],
      toOffset: offset + recoveryDayCount,
      maxMin: LIGHT_DAY_MAX_MIN,
    },
    {
      fromOffset: offset - 2,
      toOffset: offset + Math.ceil(recoveryDayCount / 2),
      maxMin: VERY_LIGHT_DAY_MAX_MIN,
    },
    { fromOffset: offset - 1, toOffset: offset + 1, maxMin: RACE_EVE_MAX_MIN },
    { fromOffset: offset, toOffset: offset, maxMin: 0 },
  ];
}

function listBreakRestrictions(trainingBreak: TrainingBreak, getOffset: GetOffset): Restriction[] {
  const fromOffset = getOffset(trainingBreak.from);
  const toOffset = getOffset(trainingBreak.to);
  const daysOff = { fromOffset, toOffset, maxMin: 0 };
  if (trainingBreak.reason !== 'illness') return [daysOff];
  const easyDayCount = Math.min(toOffset - fromOffset + 1, MAX_EASY_DAYS_AFTER_ILLNESS);
  return [daysOff, { fromOffset, toOffset: toOffset + easyDayCount, maxMin: LIGHT_DAY_MAX_MIN }];
}

/** Returns the days between two weekdays or offsets, the short way round the week: 0 to 3. */
export function countDaysApart(first: number, second: number): number {
  const difference = Math.abs(first - second) % 7;
  return Math.min(difference, 7 - difference);
}

/** Returns `availableDays`, less a rest day after the long sessions when all seven are free. */
function listTrainingWeekdays({ availableDays, longSessionDay }: PlanRequest): number[] {
  const weekdays = [...new Set(availableDays)];
  const restWeekday = longSessionDay >= 6 ? 1 : longSessionDay + 1;
  return weekdays.length < 7 ? weekdays : weekdays.filter((weekday) => weekday !== restWeekday);
}

/** Returns the weeks of `planWeeks` that end on or after `request.today`. */
export function buildCalendarWeeks(
  request: PlanRequest,
  planWeeks: readonly PlanWeek[],
  maxDayMin: number,
): CalendarWeek[] {
  const { today, race, otherRaces = [], breaks = [] } = request;
  const getOffset: GetOffset = (date) => countDaysBetween(race.date, date);
  const todayOffset = getOffset(today);
  const raceWeekday = getIsoWeekday(race.date);
  const isOnWeekday = (offset: number, weekday: number): boolean =>
    countDaysApart(raceWeekday + offset, weekday) === 0;

  const weekdays = listTrainingWeekdays(request);
  const isTrainingDay = (offset: number): boolean =>
    weekdays.some((weekday) => isOnWeekday(offset, weekday));
  const longWeekday =
    least(weekdays, (weekday) => countDaysApart(weekday, request.longSessionDay)) ??
    request.longSessionDay;
  const raceOffsets = otherRaces.map((otherRace) => getOffset(otherRace.date));
  const restrictions = [
    ...otherRaces.flatMap((otherRace) => listRaceRestrictions(otherRace, getOffset)),
    ...breaks.flatMap((trainingBreak) => listBreakRestrictions(trainingBreak, getOffset)),
  ];
  const allKeptWorkouts = (request.keptWorkouts ?? []).map((workout) => ({
    ...workout,
    offset: getOffset(workout.date),
  }));
  const keptHardRuns = allKeptWorkouts.filter(
    ({ sport, purpose }) => sport === 'run' && purpose === 'hard',
  );

  function describeDay(offset: number): TrainingDay & { isRestricted: boolean } {
    const restrictedMin = min(
      restrictions.filter(({ fromOffset, toOffset }) => fromOffset <= offset && offset <= toOffset),
      ({ maxMin }) => maxMin,
    );
    const isRestricted = restrictedMin !== undefined;
    return {
      offset,
      maxMin: Math.min(restrictedMin ?? maxDayMin, LEAD_IN_MAX_MIN.get(offset) ?? maxDayMin),
      isEasyOnly: isRestricted || offset >= -2,
      isLongDay: isOnWeekday(offset, longWeekday),
      isBesideKeptHardRun: keptHardRuns.some((run) => Math.abs(run.offset - offset) === 1),
      isRestricted,
    };
  }

  function describeWeek(week: PlanWeek): CalendarWeek {
    const endOffset = getOffset(week.endDate);
    const offsets = range(getOffset(week.startDate), Math.min(endOffset + 1, 0));
    const keptWorkouts = allKeptWorkouts.filter(({ offset }) => offsets.includes(offset));
    const remainingDays = offsets
      .filter((offset) => offset >= todayOffset)
      .filter(isTrainingDay)
      .map(describeDay);
    const days = remainingDays.filter(
      (day) => day.maxMin > 0 && !keptWorkouts.some(({ offset }) => offset === day.offset),
    );
    const normalDayCount = range(endOffset - 6, Math.min(endOffset + 1, 0)).filter(
      isTrainingDay,
    ).length;
    return {
      ...week,
      startOffset: getOffset(week.startDate),
      weeksToRace: Math.abs(endOffset / 7),
      days,
      capacity:
        sum(days, (day) => (day.isRestricted ? EASY_DAY_CAPACITY : 1)) /
        Math.max(normalDayCount, 1),
      isInterrupted: remainingDays.some((day) => day.isRestricted),
      hasOtherRace: raceOffsets.some((offset) => offsets.includes(offset)),
      keptWorkouts,
    };
  }

  return planWeeks.filter((week) => week.endDate >= today).map(describeWeek);
}
