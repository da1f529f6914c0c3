import { describe, expect, it } from 'vitest';
import { buildPlanRequest, getPlanDate } from '../../../../test/plans/requests';
import { applyFieldDefaults } from '../../records';
import { estimateRecentTraining, isPlanUndoable } from './adjustment';
import { computeFitnessGain } from './fitnessGain';
import { findMissedTraining, findPlanChange } from './planChanges';
import { summarizePlanProgress } from './planProgress';

const REQUEST = buildPlanRequest();
const PLAN = { startDate: getPlanDate(1), request: REQUEST };
const RACE = {
  id: 'main',
  ...applyFieldDefaults('plannedRace', { ...REQUEST.race, name: 'Marathon', distanceKm: 42.195 }),
};

function buildWorkout(day, status) {
  return {
    date: getPlanDate(day),
    sport: 'run',
    status,
    activityId: null,
    estDurationMin: 120,
    estLoad: 100,
  };
}

function buildLog(statusesByDay) {
  return {
    workouts: Object.entries(statusesByDay).map(([day, status]) =>
      buildWorkout(Number(day), status),
    ),
    activities: [],
  };
}

describe('estimateRecentTraining', () => {
  function estimateHours(log, day, breaks = []) {
    return estimateRecentTraining(PLAN, log, breaks, getPlanDate(day)).weeklyHours;
  }

  it('counts only completed workouts once the athlete logs any', () => {
    expect(estimateHours(buildLog({ 20: 'done', 27: 'planned' }), 35)).toBe(0.5);
  });

  it('assumes that an athlete who logs nothing followed the plan', () => {
    expect(estimateHours(buildLog({ 20: 'planned', 27: 'planned', 30: 'skipped' }), 35)).toBe(1);
  });

  it('counts the days before the plan at the stated volume', () => {
    expect(estimateHours(buildLog({ 7: 'done', 14: 'done' }), 15)).toBe(6 / 2 + 1);
  });

  it('counts the days before the plan as logged when no volume was stated', () => {
    const plan = { ...PLAN, request: { ...REQUEST, recent: undefined } };
    const log = buildLog({ [-7]: 'done', 7: 'done' });
    expect(estimateRecentTraining(plan, log, [], getPlanDate(15)).weeklyHours).toBe(1);
  });

  it('reduces the stated volume by a break that preceded the plan', () => {
    const breaks = [{ reason: 'missed', from: getPlanDate(-30), to: getPlanDate(-1) }];
    const plan = { ...PLAN, request: { ...REQUEST, breaks } };
    const log = buildLog({ 7: 'done', 14: 'done' });
    expect(estimateRecentTraining(plan, log, [], getPlanDate(15)).weeklyHours).toBe(3 / 2 + 1);
  });

  it('measures before a break that has begun', () => {
    const breaks = [{ reason: 'illness', from: getPlanDate(30), to: getPlanDate(40) }];
    expect(estimateHours(buildLog({ 3: 'done', 27: 'done' }), 40, breaks)).toBe(1);
  });
});

describe('findMissedTraining', () => {
  it('finds a week without training', () => {
    expect(
      findMissedTraining(PLAN, buildLog({ 7: 'done', 10: 'planned' }), getPlanDate(15)),
    ).toEqual({ reason: 'missed', from: getPlanDate(8), to: getPlanDate(14) });
  });

  it('ignores six days', () => {
    expect(
      findMissedTraining(PLAN, buildLog({ 7: 'done', 10: 'planned' }), getPlanDate(14)),
    ).toBeNull();
  });

  it('ignores an athlete who logs nothing', () => {
    expect(findMissedTraining(PLAN, buildLog({ 10: 'planned' }), getPlanDate(30))).toBeNull();
  });
});

describe('findPlanChange', () => {
  const tuneUpRace = { ...RACE, id: 'other', date: getPlanDate(56) };

  it.each([
    [null, RACE, []],
    ['race_changed', { ...RACE, date: getPlanDate(140) }, []],
    ['goal_changed', { ...RACE, goalType: 'time', goalTimeSec: 12_600 }, []],
    ['season_changed', RACE, [tuneUpRace]],
    [null, RACE, [{ ...tuneUpRace, status: 'cancelled' }]],
  ])('returns %s (case %#)', (expected, race, otherRaces) => {
    expect(findPlanChange(REQUEST, race, [race, ...otherRaces], getPlanDate(5))).toBe(expected);
  });
});

it.each([
  [7, true],
  [8, false],
])('isPlanUndoable returns, %i days after an adjustment, %s', (day, expected) => {
  expect(isPlanUndoable({ ...PLAN, previousPlanId: 'previous' }, getPlanDate(day))).toBe(expected);
});

it('counts as due the past workouts and any done early', () => {
  const { workouts } = buildLog({ 2: 'done', 3: 'skipped', 4: 'done', 6: 'planned' });
  const blocks = [{ phase: 'base', startDate: getPlanDate(1), weeks: 1 }];
  expect(summarizePlanProgress(blocks, workouts, getPlanDate(4))).toMatchObject({
    doneCount: 2,
    dueCount: 3,
    workoutCount: 4,
  });
});

it('gains 15.35 of fitness from a load of 100 on each of seven days', () => {
  const workouts = [1, 2, 3, 4, 5, 6, 7].map((day) => buildWorkout(day, 'done'));
  expect(
    computeFitnessGain({ workouts, activities: [] }, getPlanDate(1), getPlanDate(7)),
  ).toBeCloseTo(15.35);
});
