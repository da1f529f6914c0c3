import { group, sum } from 'd3-array';
import { addCalendarDays, listRangeDates, type CalendarDate } from '../../dates';
import type { PlanBlock, Workout } from '../../records';
import { listPlanWeeks, type PlanWeek } from '../planWeeks';

export type PlanEntry = Pick<Workout, 'date' | 'estDurationMin'> & Partial<Pick<Workout, 'status'>>;

export interface WeekSummary<Entry extends PlanEntry = PlanEntry> extends PlanWeek {
  workouts: Entry[];
  totalMin: number;
  doneCount: number;
  isRecovery: boolean;
  isCurrent: boolean;
}

export interface PlanProgress<Entry extends PlanEntry = PlanEntry> {
  weeks: WeekSummary<Entry>[];
  totalMin: number;
  biggestWeekMin: number;
  doneCount: number;
  /** The workouts before today, and any that is already done. */
  dueCount: number;
  workoutCount: number;
}

const MAX_RECOVERY_FRACTION = 0.85;

function isDone(workout: PlanEntry): boolean {
  return workout.status === 'done';
}

/** Groups `workouts` into the weeks of `blocks`. Those outside the plan's dates are left out. */
export function summarizePlanProgress<Entry extends PlanEntry>(
  blocks: readonly PlanBlock[],
  workouts: readonly Entry[],
  today: CalendarDate,
): PlanProgress<Entry> {
  const workoutsByDate = group(workouts, (workout) => workout.date);
  let previousMin = 0;
  const weeks = listPlanWeeks(blocks).map((week) => {
    const dates = listRangeDates({ from: week.startDate, to: week.endDate });
    const weekWorkouts = dates.flatMap((date) => workoutsByDate.get(date) ?? []);
    const totalMin = sum(weekWorkouts, (workout) => workout.estDurationMin);
    const isLighter = previousMin > 0 && totalMin <= MAX_RECOVERY_FRACTION * previousMin;
    previousMin = totalMin;
    return {
      ...week,
      workouts: weekWorkouts,
      totalMin,
      doneCount: weekWorkouts.filter(isDone).length,
      isRecovery: isLighter && week.phase !== 'taper',
      isCurrent: dates.includes(today),
    };
  });
  const planWorkouts = weeks.flatMap((week) => week.workouts);
  return {
    weeks,
    totalMin: sum(weeks, (week) => week.totalMin),
    biggestWeekMin: Math.max(0, ...weeks.map((week) => week.totalMin)),
    doneCount: sum(weeks, (week) => week.doneCount),
    dueCount: planWorkouts.filter((workout) => workout.date < today || isDone(workout)).length,
    workoutCount: planWorkouts.length,
  };
}

export interface RemainingTraining {
  nextWeekMin: number;
  biggestWeekMin: number;
  totalMin: number;
  workoutCount: number;
}

function sumMinutesFrom(workouts: readonly PlanEntry[], firstDate: CalendarDate): number {
  return sum(workouts, ({ date, estDurationMin }) => (date >= firstDate ? estDurationMin : 0));
}

export function summarizeRemainingTraining(
  { weeks }: PlanProgress,
  today: CalendarDate,
): RemainingTraining {
  const remainingWeeks = weeks.filter((week) => week.endDate >= today);
  const workouts = remainingWeeks
    .flatMap((week) => week.workouts)
    .filter(({ date }) => date >= today);
  const nextWeekEndDate = addCalendarDays(today, 6);
  return {
    nextWeekMin: sum(workouts, ({ date, estDurationMin }) =>
      date <= nextWeekEndDate ? estDurationMin : 0,
    ),
    biggestWeekMin: Math.max(
      0,
      ...remainingWeeks.map((week) => sumMinutesFrom(week.workouts, today)),
    ),
    totalMin: sumMinutesFrom(workouts, today),
    workoutCount: workouts.length,
  };
}
