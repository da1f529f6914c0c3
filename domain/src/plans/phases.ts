import { max } from 'd3-array';
import { addCalendarDays, countDaysBetween, type CalendarDate } from '../dates';
import { PHASES, type Phase, type PlanBlock, type PlanRace, type PlanRequest } from '../records';
import type { EventDemands } from './event/eventDemands';
import { classifyEvent } from './event/eventType';

export const SHORT_NOTICE_DAY_COUNT = 28;

const BASE_FRACTION = 0.6;
const MIN_WEEKS_FOR_LONG_TAPER = 6;
const MIN_WEEKS_FOR_LONG_PEAK = 10;

/** Returns the last easy day after `race`. */
export function getRecoveryEndDate(race: PlanRace): CalendarDate {
  return addCalendarDays(race.date, classifyEvent(race).recoveryDayCount);
}

/**
 * Returns the day from which the weeks are counted: the day of first planning, or the first day
 * after the recovery from an earlier race that has its own plan. It is never after the race.
 */
export function getPlanningDate(request: PlanRequest): CalendarDate {
  const { today, firstPlannedOn = today, race, otherRaces = [] } = request;
  const firstFreeDates = otherRaces
    .filter((otherRace) => otherRace.hasPlan && otherRace.date < race.date)
    .map((otherRace) => addCalendarDays(getRecoveryEndDate(otherRace), 1));
  const planningDate = max([firstPlannedOn, ...firstFreeDates]) ?? today;
  return planningDate < race.date ? planningDate : race.date;
}

function countPhaseWeeks(weekCount: number, demands: EventDemands): Record<Phase, number> {
  const isLongEvent = demands.family === 'halfMarathon' || demands.recoveryDayCount >= 7;
  const taper = isLongEvent && weekCount >= MIN_WEEKS_FOR_LONG_TAPER ? 2 : 1;
  const peak = isLongEvent && weekCount >= MIN_WEEKS_FOR_LONG_PEAK ? 3 : 2;
  const base = Math.round((weekCount - taper - peak) * BASE_FRACTION);
  return { base, build: weekCount - taper - peak - base, peak, taper };
}

/** Returns consecutive blocks, the last of which ends on `raceDate`. */
export function planBlocks(
  planningDate: CalendarDate,
  raceDate: CalendarDate,
  demands: EventDemands,
): PlanBlock[] {
  const dayCount = countDaysBetween(planningDate, raceDate);
  if (dayCount < SHORT_NOTICE_DAY_COUNT) {
    return [{ phase: 'taper', startDate: planningDate, weeks: (dayCount + 1) / 7 }];
  }

  let remainingWeekCount = Math.floor(dayCount / 7);
  const weekCounts = countPhaseWeeks(remainingWeekCount, demands);
  const blocks: PlanBlock[] = [];
  for (const phase of PHASES.filter((candidate) => weekCounts[candidate] > 0)) {
    const startDate = addCalendarDays(raceDate, 1 - 7 * remainingWeekCount);
    blocks.push({ phase, startDate, weeks: weekCounts[phase] });
    remainingWeekCount -= weekCounts[phase];
  }
  return blocks;
}
