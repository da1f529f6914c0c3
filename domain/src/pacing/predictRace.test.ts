import { describe, expect, it } from 'vitest';
import * as yup from 'yup';
import { applyFieldDefaults, pacingPlanFields } from '../records';
import { KM_PER_MILE } from '../units';
import {
  createSavedPlan,
  getEquivalentEffort,
  listCourseLegs,
  predictRace,
  resolveSettings,
  stepEffort,
} from '.';

const TRIATHLON = { sport: 'tri', distanceKm: 113 };

function buildPrediction({ race: raceFields, athlete = {}, plan: planFields } = {}) {
  const race = applyFieldDefaults('plannedRace', {
    name: 'Race',
    date: '2027-08-27',
    sport: 'run',
    distanceKm: 42.195,
    ...raceFields,
  });
  const plan = planFields
    ? applyFieldDefaults('pacingPlan', { effortType: 'pace', effortValue: 300, ...planFields })
    : null;
  const context = { race, athlete, legs: listCourseLegs(race, [], plan?.flatLegCheckpoints) };
  const settings = resolveSettings(context, plan);
  return { context, settings, ...predictRace(context, settings) };
}

describe('the starting effort', () => {
  const athlete = { thresholdPaceSecPerKm: 270, ftpW: 250, swimThresholdPaceSecPerKm: 1100 };
  const getSuggestedPace = (distanceKm) =>
    buildPrediction({ race: { distanceKm }, athlete }).settings.sportEfforts[0].effortValue;

  it('slows as the race gets longer', () => {
    expect([5, 21.0975, 42.195, 100].map(getSuggestedPace)).toEqual([260, 284, 296, 348]);
  });

  it('allows for walking in a 100-mile run', () => {
    const { finishSec } = buildPrediction({ race: { distanceKm: 161 }, athlete });
    expect(finishSec / 3600).toBeCloseTo(19, 0);
  });

  it('runs a swimrun at least a quarter slower than the same legs in another race', () => {
    const disciplines = [
      { sport: 'swim', km: 2 },
      { sport: 'run', km: 18 },
    ];
    const [swimrunPace, aquathlonPace] = ['swimrun', 'multisport'].map(
      (sport) =>
        buildPrediction({ race: { sport, distanceKm: 20, disciplines }, athlete }).settings
          .sportEfforts[1].effortValue,
    );
    expect(swimrunPace / aquathlonPace).toBeGreaterThanOrEqual(1.25);
  });

  it('rides a middle-distance triathlon at 75 to 80% of FTP', () => {
    expect(buildPrediction({ race: TRIATHLON, athlete }).settings.sportEfforts[1]).toEqual({
      sport: 'bike',
      effortType: 'power',
      effortValue: 190,
    });
  });

  it.each([
    { distanceKm: 1.5 },
    { distanceKm: 330 },
    { sport: 'bike', distanceKm: 600 },
    { sport: 'swimrun' },
    TRIATHLON,
  ])('can be held over %j', (race) => {
    expect(buildPrediction({ race, athlete }).unsustainableEfforts).toEqual([]);
  });

  it('comes from the goal when there is no threshold', () => {
    expect(
      buildPrediction({ race: { distanceKm: 10, goalType: 'time', goalTimeSec: 2400 } }).finishSec,
    ).toBeCloseTo(2400);
  });

  it('meets a goal that falls between two whole paces', () => {
    const race = { distanceKm: 42.195, goalType: 'time', goalTimeSec: 12_600 } as const;
    expect(buildPrediction({ race }).goalMarginSec).toBe(0);
  });
});

describe('an effort that cannot be held', () => {
  it('is reported with the limit', () => {
    const { unsustainableEfforts } = buildPrediction({
      athlete: { thresholdPaceSecPerKm: 300 },
      plan: {},
    });
    expect(unsustainableEfforts).toMatchObject([
      { limit: { sport: 'run', effortValue: expect.closeTo(322, 0) } },
    ]);
  });

  it('is reported when a target time implies it', () => {
    const { unsustainableEfforts } = buildPrediction({
      race: { sport: 'bike', distanceKm: 160 },
      athlete: { ftpW: 200 },
      plan: { effortType: 'time', effortValue: 4 * 3600 },
    });
    expect(unsustainableEfforts).toMatchObject([{ limit: { effortType: 'power' } }]);
  });

  it('is not guessed at without a threshold', () => {
    expect(buildPrediction({ plan: { effortValue: 170 } }).unsustainableEfforts).toEqual([]);
  });
});

describe('a saved plan', () => {
  const runEffort = { sport: 'run', effortType: 'pace', effortValue: 333 };

  it('keeps its effort when the race gains sports', () => {
    const { settings } = buildPrediction({ race: TRIATHLON, plan: { sportEfforts: [runEffort] } });
    expect(settings.sportEfforts).toMatchObject([{ sport: 'swim' }, { sport: 'bike' }, runEffort]);
  });

  it('follows a new threshold while its efforts are the suggested ones', () => {
    const athlete = { thresholdPaceSecPerKm: 240 };
    const { settings } = buildPrediction({ athlete, plan: { usesSuggestedEfforts: true } });
    expect(settings.sportEfforts).toEqual(buildPrediction({ athlete }).settings.sportEfforts);
  });

  it('keeps the last suggested effort of a finished race', () => {
    const { settings } = buildPrediction({
      race: { status: 'finished' },
      athlete: { thresholdPaceSecPerKm: 240 },
      plan: { usesSuggestedEfforts: true, effortValue: 333 },
    });
    expect(settings.sportEfforts).toEqual([runEffort]);
  });

  it('drops the transitions of legs that no longer exist', () => {
    expect(buildPrediction({ plan: { transitionSec: [120, 60] } }).settings.transitionSec).toEqual(
      [],
    );
  });

  it('reads a bare time as the finish of a triathlon', () => {
    expect(
      buildPrediction({ race: TRIATHLON, plan: { effortType: 'time', effortValue: 18_000 } })
        .finishSec,
    ).toBeCloseTo(18_000);
  });

  it('satisfies the record schema', () => {
    const prediction = buildPrediction({ race: TRIATHLON });
    const plan = createSavedPlan(prediction.context.legs, prediction.settings, prediction);
    expect(
      yup
        .object(pacingPlanFields)
        .omit(['plannedRaceId'])
        .noUnknown()
        .isValidSync(plan, { strict: true }),
    ).toBe(true);
  });
});

describe('checkpoints', () => {
  const race = {
    distanceKm: 100,
    startTime: '18:00',
    timeZone: 'Europe/Paris',
    lat: 45.92,
    lon: 6.87,
    cutoffMin: 1020,
  };
  const plan = {
    effortValue: 600,
    flatLegCheckpoints: [
      { legIndex: 0, name: 'Pass', km: 36, cutoffMin: 360 },
      { legIndex: 0, name: 'Village', km: 6, cutoffMin: 90, stopSec: 300 },
    ],
  };
  const { checkpoints, finish } = buildPrediction({ race, plan });

  it('are reached after the stops before them', () => {
    expect(checkpoints.map(({ instant }) => instant.toISOString())).toEqual([
      '2027-08-27T17:00:00.000Z',
      '2027-08-27T22:05:00.000Z',
    ]);
  });

  it('have a margin to their cutoff', () => {
    expect([...checkpoints, finish].map(({ cutoffMarginSec }) => cutoffMarginSec)).toEqual([
      1800, -300, 900,
    ]);
  });

  it('are dark only at night', () => {
    expect([...checkpoints, finish].map(({ isDark }) => isDark)).toEqual([false, true, false]);
  });

  it('have no time of day without a start time', () => {
    expect(
      buildPrediction({ race: { ...race, startTime: null }, plan }).checkpoints[0],
    ).toMatchObject({
      instant: null,
      isDark: null,
    });
  });
});

describe('efforts', () => {
  it.each(['power', 'time'])('keep the finish when converted to %s', (effortType) => {
    const original = buildPrediction({ plan: {} });
    const sportEfforts = [getEquivalentEffort(original, 'run', effortType)];
    expect(buildPrediction({ plan: { sportEfforts } }).finishSec).toBeCloseTo(original.finishSec);
  });

  it('step a pace by one second a mile in imperial', () => {
    const effort = { sport: 'run', effortType: 'pace', effortValue: 300 };
    expect(stepEffort(effort, 1, 'imperial').effortValue * KM_PER_MILE).toBeCloseTo(484);
  });

  it('step a speed by 0.5 km/h', () => {
    const effort = { sport: 'bike', effortType: 'pace', effortValue: 120 };
    expect(3600 / stepEffort(effort, 1, 'metric').effortValue).toBeCloseTo(30.5);
  });
});

it('lists a marathon as 27 splits in imperial', () => {
  expect(buildPrediction({ athlete: { units: 'imperial' } }).splits).toHaveLength(27);
});
