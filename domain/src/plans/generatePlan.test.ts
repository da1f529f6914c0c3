import { greatest } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { sumMinutes } from '../../../test/plans/planFacts';
import { buildPlanRequest, buildRun, buildTriathlon } from '../../../test/plans/requests';
import { countDaysBetween } from '../dates';
import { estimateWorkout, expandSteps } from '../workouts';
import { generatePlan } from './generatePlan';
import { createPlanContext } from './planContext';
import { findBestSchedule, listScheduleCandidates } from './schedule/searchSchedule';

function listWorkouts(overrides) {
  return generatePlan(buildPlanRequest(overrides)).workouts;
}

function listTargets(workouts) {
  return workouts.flatMap((workout) => expandSteps(workout.steps)).map((step) => step.target);
}

it('gives the same plan for the same request', () => {
  expect(generatePlan(buildPlanRequest())).toEqual(generatePlan(buildPlanRequest()));
});

it('keeps the candidate with the best projected fitness and form', () => {
  const context = createPlanContext(buildPlanRequest());
  const candidates = listScheduleCandidates(context);
  expect(new Set(candidates.map(({ score }) => score)).size).toBeGreaterThan(6);
  expect(findBestSchedule(context)).toEqual(greatest(candidates, ({ score }) => score).weeks);
});

describe('targets', () => {
  it('are zones without thresholds', () => {
    expect(listTargets(listWorkouts()).filter((target) => !target.zone)).toEqual([]);
  });

  it("are the athlete's own power on the bike", () => {
    const rides = listWorkouts({ race: buildTriathlon(0.5, 18), profile: { ftpW: 200 } }).filter(
      ({ sport }) => sport === 'bike',
    );
    expect(listTargets(rides)).toContainEqual({ metric: 'power', lower: 180, upper: 210 });
  });

  it('include the pace of the goal time', () => {
    const workouts = listWorkouts({ goal: { type: 'time', timeSec: 300 * 42.195 } });
    expect(listTargets(workouts)).toContainEqual({ metric: 'pace', lower: 297, upper: 303 });
  });

  it('ignore a goal time that is out of reach', () => {
    const workouts = listWorkouts({
      goal: { type: 'time', timeSec: 200 * 42.195 },
      profile: { thresholdPaceSecPerKm: 330 },
    });
    expect(listTargets(workouts).filter(({ lower }) => lower < 280)).toEqual([]);
  });
});

describe('sessions', () => {
  it('put the longest marathon run three weeks before the race', () => {
    const longestRun = greatest(listWorkouts().reverse(), (workout) => workout.estDurationMin);
    expect(countDaysBetween(longestRun.date, buildPlanRequest().race.date)).toBe(21);
  });

  it('include fuelling practice in the longest run', () => {
    const longestRun = greatest(listWorkouts(), (workout) => workout.estDurationMin);
    expect(JSON.stringify(longestRun.steps)).toContain('fuelling');
  });

  it.each([
    [50, false],
    [900, true],
  ])('with %i m of ascent include climbs: %s', (ascentM, expected) => {
    const workouts = listWorkouts({ race: { ...buildRun(42.195, 18), ascentM } });
    expect(workouts.some(({ title }) => /climbs/i.test(title))).toBe(expected);
  });

  it('give a beginner who wants to finish nothing above zone 3 but strides', () => {
    const workouts = listWorkouts({ profile: { experience: 'beginner' } });
    const fastSteps = workouts
      .flatMap((workout) => estimateWorkout(workout, {}).stepEstimates)
      .filter(({ zoneIndex }) => zoneIndex > 3);
    expect(new Set(fastSteps.map((step) => step.durationSec))).toEqual(new Set([20]));
  });

  it('start a new runner on run-walk', () => {
    const [firstWorkout] = listWorkouts({
      race: buildRun(5, 12),
      profile: { experience: 'beginner' },
      recent: { weeklyHours: 0, longestRunMin: 0 },
    });
    expect(firstWorkout).toMatchObject({
      title: 'Run-walk 4\u00a0×\u00a01\u00a0min',
      estDurationMin: 20,
    });
  });

  it('put a brick run after the long ride of the same day', () => {
    const workouts = listWorkouts({ race: buildTriathlon(0.5, 18) });
    const index = workouts.findIndex(({ title }) => title.startsWith('Brick'));
    expect(workouts[index - 1]).toMatchObject({
      sport: 'bike',
      purpose: 'long',
      date: workouts[index].date,
    });
  });

  it.each([
    ['swim', 0.12, 0.2],
    ['bike', 0.48, 0.58],
    ['run', 0.25, 0.33],
  ])('give %s its share of a full triathlon plan', (sport, minShare, maxShare) => {
    const workouts = listWorkouts({
      race: buildTriathlon(1, 30),
      profile: { weeklyHours: 15 },
    }).filter(({ purpose }) => purpose !== 'strength');
    const share =
      sumMinutes(workouts.filter((workout) => workout.sport === sport)) / sumMinutes(workouts);
    expect(share).toBeGreaterThan(minShare);
    expect(share).toBeLessThan(maxShare);
  });
});

it('sets and titles swims in yards for imperial units', () => {
  const workouts = listWorkouts({ race: buildTriathlon(0.5, 20), profile: { units: 'imperial' } });
  const swim = workouts.find(({ title }) => /×\s100\syd$/.test(title));
  expect(expandSteps(swim.steps)).toContainEqual(
    expect.objectContaining({ distanceM: expect.closeTo(91.44) }),
  );
});
