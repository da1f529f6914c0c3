import { min } from 'd3-array';
import { countDaysBetween, type CalendarDate } from '../../dates';
import type { OtherRace, PlanRequest, TrainingBreak } from '../../records';
import { classifyEvent } from '../event/eventType';
import { countBreakDays, isLongBreak } from './breaks';

/** Limits the days from `fromOffset` to `toOffset` to `maxMin` of easy training each. */
interface Restriction {
  fromOffset: number;
  toOffset: number;
  maxMin: number;
}

const LIGHT_DAY_COUNTS = { A: 5, B: 4, C: 3 };
const ADJACENT_DAY_MAX_MIN = 20;
const VERY_LIGHT_DAY_MAX_MIN = 30;
const LIGHT_DAY_MAX_MIN = 50;
const MAX_EASY_DAYS_AFTER_BREAK = 7;

function listRaceRestrictions(race: OtherRace, offset: number): Restriction[] {
  const { recoveryDayCount } = classifyEvent(race);
  const restrictDays = (daysBefore: number, daysAfter: number, maxMin: number): Restriction => ({
    fromOffset: offset - daysBefore,
    toOffset: offset + daysAfter,
    maxMin,
  });
  return [
    restrictDays(LIGHT_DAY_COUNTS[race.priority], recoveryDayCount, LIGHT_DAY_MAX_MIN),
    restrictDays(2, Math.ceil(recoveryDayCount / 2), VERY_LIGHT_DAY_MAX_MIN),
    restrictDays(1, 1, ADJACENT_DAY_MAX_MIN),
    restrictDays(0, 0, 0),
  ];
}

function listBreakRestrictions(trainingBreak: TrainingBreak, fromOffset: number): Restriction[] {
  const dayCount = countBreakDays(trainingBreak);
  const daysOff = { fromOffset, toOffset: fromOffset + dayCount - 1, maxMin: 0 };
  if (trainingBreak.reason !== 'illness' && !isLongBreak(trainingBreak)) return [daysOff];
  const toOffset = daysOff.toOffset + Math.min(dayCount, MAX_EASY_DAYS_AFTER_BREAK);
  return [daysOff, { fromOffset, toOffset, maxMin: LIGHT_DAY_MAX_MIN }];
}

/** Returns the limits from other races and breaks, and closes the days before the plan begins. */
export function listRestrictions(request: PlanRequest, startDate: CalendarDate): Restriction[] {
  const { today, race, otherRaces = [], breaks = [] } = request;
  const getOffset = (date: CalendarDate): number => countDaysBetween(race.date, date);
  const firstOffset = Math.max(getOffset(today), getOffset(startDate));
  return [
    { fromOffset: -Infinity, toOffset: firstOffset - 1, maxMin: 0 },
    ...otherRaces.flatMap((other) => listRaceRestrictions(other, getOffset(other.date))),
    ...breaks.flatMap((item) => listBreakRestrictions(item, getOffset(item.from))),
  ];
}

/** Returns the strictest limit on the day at `offset`, or undefined when it has none. */
export function findEasyLimit(
  restrictions: readonly Restriction[],
  offset: number,
): number | undefined {
  return min(restrictions, ({ fromOffset, toOffset, maxMin }) =>
    fromOffset <= offset && offset <= toOffset ? maxMin : undefined,
  );
}
