import { addCalendarDays, type CalendarDate } from '../dates';
import type { Phase, PlanBlock } from '../records';

export interface PlanWeek {
  /** Zero-based index in the plan. */
  index: number;
  phase: Phase;
  /** Zero-based index in the week's block. */
  indexInPhase: number;
  phaseWeekCount: number;
  startDate: CalendarDate;
  /** Inclusive. The plan's last week ends on race day. */
  endDate: CalendarDate;
}

/** Returns the last day of `block`. `block.weeks` is fractional in a short-notice plan. */
export function getBlockEndDate(block: PlanBlock): CalendarDate {
  return addCalendarDays(block.startDate, Math.round(block.weeks * 7) - 1);
}

function listBlockWeeks(block: PlanBlock): Omit<PlanWeek, 'index'>[] {
  const phaseWeekCount = Math.ceil(block.weeks);
  const blockEndDate = getBlockEndDate(block);
  return Array.from({ length: phaseWeekCount }, (_, indexInPhase) => {
    const endDate = addCalendarDays(blockEndDate, -7 * (phaseWeekCount - 1 - indexInPhase));
    const startDate = indexInPhase === 0 ? block.startDate : addCalendarDays(endDate, -6);
    return { phase: block.phase, indexInPhase, phaseWeekCount, startDate, endDate };
  });
}

/** Weeks are counted back from race day, so only the first can be shorter than seven days. */
export function listPlanWeeks(blocks: readonly PlanBlock[]): PlanWeek[] {
  return blocks.flatMap(listBlockWeeks).map((week, index) => ({ ...week, index }));
}

/** Returns the week that contains `date`, or null when `date` is outside the plan. */
export function findPlanWeek(blocks: readonly PlanBlock[], date: CalendarDate): PlanWeek | null {
  return (
    listPlanWeeks(blocks).find((week) => week.startDate <= date && date <= week.endDate) ?? null
  );
}
