import { addCalendarDays, getWeekStart } from '@taperline/domain/dates';
import type { NewFieldsOf } from '@taperline/domain/records';
import { estimateWorkout } from '@taperline/domain/workouts';
import { buildRecord, getRelativeDate } from './records';

type WorkoutFields = Partial<NewFieldsOf<'workout'>>;

const buildSteadySteps = (durationMin: number) => [
  { type: 'interval' as const, durationSec: durationMin * 60, target: { zone: 2 } },
];

export const THRESHOLD_RUN: WorkoutFields = {
  title: 'Threshold 5 × 5 min',
  purpose: 'hard',
  steps: [
    { type: 'warmup', durationSec: 900, target: { zone: 2 } },
    {
      repeats: 5,
      steps: [
        { type: 'interval', durationSec: 300, target: { zone: 4 } },
        { type: 'recovery', durationSec: 120, target: { zone: 1 } },
      ],
    },
    { type: 'cooldown', durationSec: 600, target: { zone: 1 } },
  ],
};

export const STRENGTH_SESSION: WorkoutFields = {
  title: 'Legs and core',
  sport: 'strength',
  purpose: 'strength',
  steps: [
    { exercise: 'Back squat', sets: 5, reps: 10, loadKg: 60 },
    { exercise: 'Calf raise', sets: 5, reps: 10, loadKg: 0 },
  ],
};

/** Returns the date of `isoWeekday` in the current week. Values outside 1 to 7 reach other weeks. */
export function getWeekdayDate(isoWeekday: number) {
  return addCalendarDays(getWeekStart(getRelativeDate(0)), isoWeekday - 1);
}

/** Builds a 60-minute run in zone 2 for today, with `overrides` and matching estimates. */
export function buildWorkout(overrides: WorkoutFields = {}) {
  const fields = {
    date: getRelativeDate(0),
    sport: 'run' as const,
    title: 'Easy run',
    steps: buildSteadySteps(60),
    ...overrides,
  };
  const { durationSec, load } = estimateWorkout(fields, {});
  return buildRecord('workout', { estDurationMin: durationSec / 60, estLoad: load, ...fields });
}

const WEEKLY_SESSIONS: [isoWeekday: number, fields: WorkoutFields][] = [
  [1, STRENGTH_SESSION],
  [1, { title: 'Recovery swim', sport: 'swim', steps: buildSteadySteps(25) }],
  [2, {}],
  [3, { title: 'Easy spin', sport: 'bike', steps: buildSteadySteps(45) }],
  [6, THRESHOLD_RUN],
  [7, { title: 'Long run', purpose: 'long', steps: buildSteadySteps(120) }],
];

/** Builds a marathon and its 12-week plan, now in week 6. Every workout before today is done. */
export function buildMarathonSeason() {
  const getPlanDate = (weekIndex: number, isoWeekday = 1) =>
    getWeekdayDate(7 * (weekIndex - 5) + isoWeekday);
  const race = buildRecord('plannedRace', {
    name: 'Lakeside Marathon',
    date: getPlanDate(11, 7),
    sport: 'run',
    distanceKm: 42.195,
    goalType: 'time',
    goalTimeSec: 11_700,
  });
  const plan = buildRecord('trainingPlan', {
    plannedRaceId: race.id,
    createdAt: `${getPlanDate(0)}T00:00:00.000Z`,
    startDate: getPlanDate(0),
    blocks: [
      { phase: 'base', startDate: getPlanDate(0), weeks: 6 },
      { phase: 'build', startDate: getPlanDate(6), weeks: 3 },
      { phase: 'peak', startDate: getPlanDate(9), weeks: 2 },
      { phase: 'taper', startDate: getPlanDate(11), weeks: 1 },
    ],
  });
  race.fields.activePlanId = plan.id;
  const workouts = Array.from({ length: 11 }, (_, weekIndex) =>
    WEEKLY_SESSIONS.map(([isoWeekday, fields]) => {
      const date = getPlanDate(weekIndex, isoWeekday);
      return buildWorkout({
        ...fields,
        date,
        planId: plan.id,
        status: date < getRelativeDate(0) ? 'done' : 'planned',
      });
    }),
  );
  return { race, plan, records: [race, plan, ...workouts.flat()] };
}
