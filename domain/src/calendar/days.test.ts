import { describe, expect, it } from 'vitest';
import {
  getWorkoutVolume,
  listCalendarDays,
  listUnplannedActivities,
  sumCompletedTraining,
  summarizeDay,
  sumPlannedTraining,
} from '.';

const DATE = '2027-01-05';
const ACTIVITY = { id: 'activity', localDate: DATE, sport: 'run', durationSec: 3360, load: 55 };

const createWorkout = (status, fields = {}) => ({
  id: status,
  date: DATE,
  sport: 'run',
  status,
  estDurationMin: 60,
  estLoad: 49,
  ...fields,
});

function createDay({ workouts = [], activities = [], races = [], plans = [] }) {
  return listCalendarDays({ workouts, activities, races, plans }, { from: DATE, to: DATE })[0];
}

it('includes skipped workouts in the planned totals', () => {
  const day = createDay({ workouts: [createWorkout('done'), createWorkout('skipped')] });
  expect(sumPlannedTraining([day])).toEqual({ durationMin: 120, load: 98, workoutCount: 2 });
});

it('takes the completed totals from the activity', () => {
  const day = createDay({ workouts: [createWorkout('done')], activities: [ACTIVITY] });
  expect(sumCompletedTraining([day])).toEqual({ durationMin: 56, load: 55, workoutCount: 1 });
});

it('reports the measured volume of a matched workout', () => {
  const workout = createWorkout('done', { activityId: 'activity' });
  const day = createDay({ workouts: [workout], activities: [ACTIVITY] });
  expect(getWorkoutVolume(workout, day)).toMatchObject({ durationSec: 3360, load: 55 });
});

it('lists an activity by itself after its workout moves to another day', () => {
  const workout = createWorkout('done', { activityId: 'activity', date: '2027-01-06' });
  const day = createDay({ workouts: [workout], activities: [ACTIVITY] });
  expect(listUnplannedActivities(day)).toEqual([ACTIVITY]);
});

it('finds the plan week of a day', () => {
  const plans = [{ blocks: [{ phase: 'base', startDate: '2026-12-28', weeks: 4 }] }];
  expect(createDay({ plans }).planWeek).toMatchObject({ phase: 'base', index: 1 });
});

describe('summarizeDay', () => {
  it.each([
    ['rest', {}],
    ['rest', { races: [{ date: DATE, status: 'cancelled' }] }],
    ['race', { races: [{ date: DATE, status: 'planned' }] }],
    ['skipped', { workouts: [createWorkout('skipped')] }],
    ['done', { activities: [ACTIVITY] }],
    ['planned', { workouts: [createWorkout('done'), createWorkout('planned')] }],
  ])('returns %s for %j', (expectedState, records) => {
    expect(summarizeDay(createDay(records)).state).toBe(expectedState);
  });

  it('names the sport of the longest planned workout', () => {
    const ride = createWorkout('planned', { sport: 'bike', estDurationMin: 90 });
    const day = createDay({ workouts: [createWorkout('planned'), ride] });
    expect(summarizeDay(day)).toEqual({ state: 'planned', sport: 'bike', durationMin: 150 });
  });
});
