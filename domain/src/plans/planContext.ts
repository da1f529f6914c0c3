import { countDaysBetween } from '../dates';
import type { PlanBlock, PlanRequest } from '../records';
import { getStartingLevel, type TrainingLevel } from './athlete';
import { computeEventDemands, type EventDemands } from './event/eventDemands';
import { getPlanningDate, planBlocks, SHORT_NOTICE_DAY_COUNT } from './phases';
import { listPlanWeeks } from './planWeeks';
import { placeSlots, type PlacedSlot } from './schedule/slotDays';
import { buildCalendarWeeks, type CalendarWeek } from './schedule/trainingDays';
import { listWeekSlots } from './schedule/weekSlots';

export interface WeekOutline extends CalendarWeek {
  slots: PlacedSlot[];
}

/** Everything about a plan that does not depend on its volume curve. */
export interface PlanContext {
  request: PlanRequest;
  demands: EventDemands;
  startingLevel: TrainingLevel;
  blocks: PlanBlock[];
  isShortNotice: boolean;
  /** The weeks that end on or after `request.today`. */
  weeks: WeekOutline[];
}

export function createPlanContext(request: PlanRequest): PlanContext {
  const { race, profile } = request;
  const demands = computeEventDemands(race, profile.experience);
  const planningDate = getPlanningDate(request);
  const blocks = planBlocks(planningDate, race.date, demands);
  const weeks = buildCalendarWeeks(request, listPlanWeeks(blocks), demands.maxDayMin).map(
    (week) => ({
      ...week,
      slots: placeSlots(listWeekSlots(week, demands, profile.experience), week),
    }),
  );
  return {
    request,
    demands,
    startingLevel: getStartingLevel(request),
    blocks,
    isShortNotice: countDaysBetween(planningDate, race.date) < SHORT_NOTICE_DAY_COUNT,
    weeks,
  };
}
