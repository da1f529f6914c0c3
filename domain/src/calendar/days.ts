import { group, sum } from 'd3-array';
import { listRangeDates, type CalendarDate, type DateRange } from '../dates';
import {
  listCompletedSessions,
  type ActivitySummary,
  type CompletedSession,
  type TrainingLog,
} from '../load';
import { listPlanWeeks, type PlanWeek } from '../plans';
import { getRaceEndDate } from '../races';
import type { PlannedRace, TrainingPlan, Workout } from '../records';

export interface CalendarDay {
  date: CalendarDate;
  planWeek: PlanWeek | undefined;
  /** An overnight race is listed on each of its days. */
  races: PlannedRace[];
  workouts: Workout[];
  sessions: CompletedSession<Workout>[];
}

export interface CalendarRecords extends TrainingLog<Workout> {
  races: readonly PlannedRace[];
  /** Active plans. Where two overlap, the first one applies. */
  plans: readonly TrainingPlan[];
}

export interface TrainingTotals {
  durationMin: number;
  load: number;
  workoutCount: number;
}

const getDate = (item: { date: CalendarDate }): CalendarDate => item.date;

export function listCalendarDays(records: CalendarRecords, range: DateRange): CalendarDay[] {
  const races = records.races.filter(({ status }) => status !== 'cancelled');
  const workoutsByDate = group(records.workouts, getDate);
  const sessionsByDate = group(listCompletedSessions(records), getDate);
  const planWeeks = records.plans.flatMap((plan) => listPlanWeeks(plan.blocks));
  return listRangeDates(range).map((date) => ({
    date,
    planWeek: planWeeks.find((week) => week.startDate <= date && date <= week.endDate),
    races: races.filter((race) => race.date <= date && date <= getRaceEndDate(race)),
    workouts: workoutsByDate.get(date) ?? [],
    sessions: sessionsByDate.get(date) ?? [],
  }));
}

/** Lists the activities of `day` that no workout of that day represents. */
export function listUnplannedActivities({ date, sessions }: CalendarDay): ActivitySummary[] {
  return sessions.flatMap(({ activity, workout }) =>
    activity && workout?.date !== date ? activity : [],
  );
}

/** Sums the estimates of every workout, whatever its status. */
export function sumPlannedTraining(days: readonly CalendarDay[]): TrainingTotals {
  const workouts = days.flatMap((day) => day.workouts);
  return {
    durationMin: sum(workouts, (workout) => workout.estDurationMin),
    load: sum(workouts, (workout) => workout.estLoad),
    workoutCount: workouts.length,
  };
}

/** Duration and load include activities that no workout planned. */
export function sumCompletedTraining(days: readonly CalendarDay[]): TrainingTotals {
  const sessions = days.flatMap((day) => day.sessions);
  const workouts = days.flatMap((day) => day.workouts);
  return {
    durationMin: sum(sessions, (session) => session.durationSec) / 60,
    load: sum(sessions, (session) => session.load),
    workoutCount: workouts.filter(({ status }) => status === 'done').length,
  };
}

export type WorkoutVolume = Pick<CompletedSession, 'durationSec' | 'load'>;

export function getEstimatedVolume(
  workout: Pick<Workout, 'estDurationMin' | 'estLoad'>,
): WorkoutVolume {
  return { durationSec: workout.estDurationMin * 60, load: workout.estLoad };
}

/** Returns the measured duration and load of `workout` if it has them, else its estimates. */
export function getWorkoutVolume(workout: Workout, day: CalendarDay): WorkoutVolume {
  return (
    day.sessions.find((session) => session.workout?.id === workout.id) ??
    getEstimatedVolume(workout)
  );
}
