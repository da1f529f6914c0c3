import { sum } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildCourse, KM_PER_DEGREE } from '../courses';
import { formatClockTime, KM_PER_MILE } from '../units';
import {
  computeTrailGradeFactor,
  getElapsedSecAtKm,
  getKmAtElapsedSec,
  listLegSegments,
  planPacing,
} from '.';

/** Returns a course heading north through `[km, eleM]` pairs. Its points carry no `km`. */
const createCourse = (...pairs) => ({
  points: pairs.map(([km, eleM]) => ({ lat: 46 + km / KM_PER_DEGREE, lon: 7, eleM })),
});
const createSlope = (km, gradePct) => createCourse([0, 3000], [km, 3000 + km * gradePct * 10]);
const createLeg = (course, overrides) => ({
  sport: 'run',
  course,
  effortType: 'pace',
  effortValue: 300,
  ...overrides,
});
const planLeg = (course, overrides, options) =>
  planPacing({ legs: [createLeg(course, overrides)], transitionSec: [], ...options });
const createRide = (effortValue, effortType = 'power') => ({
  sport: 'bike',
  effortType,
  effortValue,
});

const HILL = createCourse([0, 500], [4.5, 1400], [12.3, 500]);

describe('running', () => {
  it.each([
    [5, 349.5],
    [10, 399],
    [-5, 273],
    [-10, 255],
  ])('takes 300 s/km on %d%% to %d', (gradePct, expected) => {
    expect(planLeg(createSlope(10, gradePct)).segments[3].timeSec).toBeCloseTo(expected, 6);
  });

  it('turns power into flat speed at 1.04 W/kg for each m/s', () => {
    const { finishSec } = planLeg(
      { totalKm: 10 },
      { effortType: 'power', effortValue: 1.04 * 70 * 4 },
      { weightKg: 70 },
    );
    expect(finishSec).toBeCloseTo(2500);
  });

  it.each([0, -300, NaN, Infinity])('rejects effortValue %d', (effortValue) => {
    expect(() => planLeg({ totalKm: 10 }, { effortValue })).toThrow(RangeError);
  });
});

describe('segments', () => {
  it.each([
    [42.195, 43],
    [10.0009, 10],
    [5, 5],
    [4.9, 25],
  ])('cuts %d km into %d', (totalKm, expected) => {
    expect(planLeg({ totalKm }).segments).toHaveLength(expected);
  });

  it('gives the last 195 m of a marathon 58.5 s', () => {
    expect(planLeg({ totalKm: 42.195 }).segments.at(-1).timeSec).toBeCloseTo(58.5);
  });

  it('uses the net grade of a segment', () => {
    const course = createCourse([0, 100], [0.5, 150], [1, 100], [6, 100]);
    expect(planLeg(course).segments[0].gradePct).toBeCloseTo(0);
  });

  it('ignores the change of elevation across a gap', () => {
    const course = buildCourse([
      createCourse([0, 100], [3.5, 100]).points,
      createCourse([50, 900], [53, 900]).points,
    ]);
    expect(planLeg(course).finishSec).toBeCloseTo(6.5 * 300);
  });

  it('stretches the points to totalKm', () => {
    expect(planLeg({ ...createSlope(10, 5), totalKm: 20 }).segments[15].gradePct).toBeCloseTo(2.5);
  });

  it('gives the same finish by the mile', () => {
    const { legs, finishSec } = planLeg(HILL);
    expect(sum(listLegSegments(legs[0], KM_PER_MILE), (mile) => mile.timeSec)).toBeCloseTo(
      finishSec,
    );
  });
});

describe('cycling', () => {
  const getSpeedKmh = ({ segments }) => 3600 / segments[0].timeSec;

  it.each([
    [200, 0, 34.24, 2],
    [250, 0, 37.18, 2],
    [200, 8, 10.2, 1],
  ])('rides %d W on %d%% at %d km/h', (powerW, gradePct, expected, digits) => {
    expect(getSpeedKmh(planLeg(createSlope(10, gradePct), createRide(powerW)))).toBeCloseTo(
      expected,
      digits,
    );
  });

  it('caps a descent at 60 km/h', () => {
    expect(getSpeedKmh(planLeg(createSlope(10, -10), createRide(200)))).toBeCloseTo(60);
  });

  it("caps a descent at the athlete's top speed", () => {
    expect(
      getSpeedKmh(planLeg(createSlope(10, -10), createRide(200), { topSpeedMps: 12.5 })),
    ).toBeCloseTo(45);
  });

  it('climbs at the power of a flat pace', () => {
    expect(getSpeedKmh(planLeg(createSlope(10, 8), createRide(3600 / 34.24, 'pace')))).toBeCloseTo(
      10.2,
      1,
    );
  });
});

describe('several legs', () => {
  const swimrun = {
    legs: Array.from({ length: 20 }).flatMap(() => [
      createLeg({ totalKm: 7 / 20 }, { sport: 'swim', effortValue: 1200 }),
      createLeg({ totalKm: 33 / 20 }, { effortValue: 360 }),
    ]),
    transitionSec: new Array(39).fill(25),
  };

  it('finishes a 40-leg swimrun in 5:54:15', () => {
    expect(formatClockTime(planPacing(swimrun).finishSec)).toBe('5:54:15');
  });

  it('starts a leg after the transition before it', () => {
    expect(planPacing(swimrun).legs[1].startSec).toBeCloseTo(445);
  });

  it('covers no distance during a transition', () => {
    expect(getKmAtElapsedSec(planPacing(swimrun).legs, 430)).toBeCloseTo(0.35);
  });

  it('ignores the elevations of a swim', () => {
    const { segments } = planLeg(createSlope(2, 3), { sport: 'swim', effortValue: 1200 });
    expect(segments[0]).toMatchObject({ gradePct: 0, timeSec: 240 });
  });

  it('includes transitions in a target finish', () => {
    expect(planPacing({ ...swimrun, targetFinishSec: 20_000 }).finishSec).toBeCloseTo(20_000);
  });

  it("shares a sport's target time among its legs", () => {
    const effort = { effortType: 'time', effortValue: 4500 };
    const legs = [createLeg({ totalKm: 10 }, effort), createLeg({ totalKm: 5 }, effort)];
    expect(
      planPacing({ legs, transitionSec: [], targetTimeScope: 'sport' }).legs[0].endSec,
    ).toBeCloseTo(3000);
  });
});

describe('allowances', () => {
  const courseWithStop = { totalKm: 10, checkpoints: [{ name: 'Aid', km: 4.5, stopSec: 120 }] };

  it.each([
    [-30, 1.45],
    [-20, 1.15],
    [5, 1.165],
    [10, 1.52],
    [20, 2.37],
    [30, 3.36],
  ])('multiplies a trail of %d%% by %d', (gradePct, expected) => {
    expect(planLeg(createSlope(5, gradePct), { terrain: 'trail' }).finishSec / 1500).toBeCloseTo(
      expected,
      2,
    );
  });

  it('treats a trail over 45% as 45%', () => {
    expect(computeTrailGradeFactor(70)).toBe(computeTrailGradeFactor(45));
  });

  it('gives a road leg none', () => {
    expect(planLeg(HILL).allowanceSec).toEqual({ steepGround: 0, fade: 0, stops: 0 });
  });

  it('gives a trail its road time when steep ground is off', () => {
    expect(planLeg(HILL, { terrain: 'trail' }, { steepGroundPct: 0 }).finishSec).toBeCloseTo(
      planLeg(HILL).finishSec,
    );
  });

  it('lists costs that add up to the difference from the road time', () => {
    const course = { ...HILL, checkpoints: courseWithStop.checkpoints };
    const { finishSec, allowanceSec } = planLeg(course, { terrain: 'trail' }, { fadePct: 12 });
    expect(finishSec - sum(Object.values(allowanceSec))).toBeCloseTo(planLeg(HILL).finishSec);
  });

  it('fades evenly from start to finish', () => {
    const { segments } = planLeg({ totalKm: 5 }, {}, { fadePct: 10 });
    expect(segments.map(({ timeSec }) => Math.round(timeSec))).toEqual([303, 309, 315, 321, 327]);
  });

  it('adds a stop to the time of its segment, not to its pace', () => {
    expect(planLeg(courseWithStop).segments[4]).toMatchObject({ timeSec: 420, paceSecPerKm: 300 });
  });

  it('arrives at a checkpoint before stopping there', () => {
    expect(getElapsedSecAtKm(planLeg(courseWithStop).legs, 4.5)).toBe(1350);
  });

  it.each([0, 10])('counts a stop at km %d of 10', (km) => {
    expect(
      planLeg({ totalKm: 10, checkpoints: [{ name: 'Aid', km, stopSec: 60 }] }).finishSec,
    ).toBe(3060);
  });

  it('leaves stops out when they are off', () => {
    expect(planLeg(courseWithStop, {}, { includesStops: false }).finishSec).toBe(3000);
  });
});

describe('a target time', () => {
  it('is met on any course, with every allowance', () => {
    const property = fc.property(
      fc.array(fc.integer({ min: 0, max: 200 }), { minLength: 3, maxLength: 40 }),
      fc.constantFrom('run', 'bike', 'swim', 'other'),
      fc.integer({ min: 150, max: 1500 }),
      (elevations, sport, secPerPoint) => {
        const course = {
          ...createCourse(...elevations.map((eleM, index) => [index * 0.9, eleM])),
          checkpoints: [{ name: 'Aid', km: 1, stopSec: 90 }],
        };
        const effortValue = secPerPoint * elevations.length;
        const { finishSec } = planLeg(
          course,
          { sport, terrain: 'trail', effortType: 'time', effortValue },
          { fadePct: 8 },
        );
        expect(finishSec).toBeCloseTo(effortValue, 1);
      },
    );
    fc.assert(property, { seed: 3, numRuns: 200 });
  });

  it('is solved for the power that gives it', () => {
    const { finishSec } = planLeg(HILL, createRide(230));
    expect(planLeg(HILL, createRide(finishSec, 'time')).legs[0].powerW).toBeCloseTo(230);
  });

  it('gets a warning when it needs more than the top speed', () => {
    expect(planLeg({ totalKm: 100 }, createRide(3600, 'time')).warnings).toEqual([
      { code: 'targetUnreachable' },
    ]);
  });

  it('gets a warning when the stops alone exceed it', () => {
    const course = { totalKm: 10, checkpoints: [{ name: 'Sleep', km: 5, stopSec: 7200 }] };
    expect(planLeg(course, { effortType: 'time', effortValue: 3600 }).warnings).toEqual([
      { code: 'targetUnreachable' },
    ]);
  });
});
