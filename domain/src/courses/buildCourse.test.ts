import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildCourse, computeDistanceKm, getPointAtKm, measurePoints, scaleCourse } from '.';

const createLine = (elevations, stepDeg = 0.001, startLat = 46) =>
  elevations.map((eleM, index) => ({ lat: startLat + index * stepDeg, lon: 7, eleM }));
const createSeries = (length, getValue) => Array.from({ length }, (_, index) => getValue(index));

describe('distance', () => {
  it('measures 0.001° of latitude as 111.195 m', () => {
    expect(computeDistanceKm({ lat: 46, lon: 7 }, { lat: 46.001, lon: 7 })).toBeCloseTo(
      0.111195,
      6,
    );
  });

  it('measures a 36 m step as half of a 72 m one with the same midpoint', () => {
    const measureDiagonalKm = (offset) =>
      computeDistanceKm(
        { lat: 60 - offset, lon: 7 - offset },
        { lat: 60 + offset, lon: 7 + offset },
      );
    expect(measureDiagonalKm(0.000145) * 2).toBeCloseTo(measureDiagonalKm(0.00029), 9);
  });

  it('drops a 0,0 position', () => {
    const points = [
      { lat: 46, lon: 7 },
      { lat: 0, lon: 0 },
      { lat: 46.001, lon: 7 },
    ];
    expect(buildCourse([points]).totalKm).toBeCloseTo(0.1112, 4);
  });

  it('keeps points on the prime meridian', () => {
    const points = [
      { lat: 51.477, lon: 0 },
      { lat: 51.478, lon: 0 },
    ];
    expect(buildCourse([points]).points).toHaveLength(2);
  });

  it('rejects a course of no length', () => {
    expect(() => buildCourse([createLine([1, 2], 0)])).toThrow(
      expect.objectContaining({ code: 'zeroLength' }),
    );
  });

  it('measures points that have no km', () => {
    expect(measurePoints(createLine([0, 0, 0]))[2].km).toBeCloseTo(0.22239, 5);
  });

  it('scales every point to an official distance', () => {
    const { points } = scaleCourse(buildCourse([createLine([1, 2, 3])]), 10);
    expect(points.map((point) => point.km)).toEqual([0, expect.closeTo(5), 10]);
  });

  it('interpolates across the antimeridian', () => {
    const { points, totalKm } = buildCourse([
      [
        { lat: -16, lon: 179.99 },
        { lat: -16, lon: -179.97 },
      ],
    ]);
    expect(getPointAtKm(points, totalKm / 2).lon).toBeCloseTo(-179.99, 6);
  });
});

describe('ascent', () => {
  it.each([
    ['a missing elevation', [1000, null, 1010], 10],
    ['zero dropouts', [0, 800, 805, 0, 815], 15],
    ['a run of zero dropouts', [50, 0, 0, 0, 54], 4],
    ['real zeros at the seaside', [0, 0, 5, 10], 10],
    ['a steep climb from sea level', [0, 40, 80], 80],
    ['a lone spike', [1500, 1505, 60, 1515, 1520], 20],
    ['a spike at the first point', [60, 1505, 1510, 1515], 10],
    ['a sentinel for unknown', [-9999, -9999, 100, 110], 10],
  ])('handles %s', (_name, elevations, expected) => {
    expect(buildCourse([createLine(elevations)]).ascentM).toBe(expected);
  });

  it('smooths away 1 m of jitter', () => {
    const elevations = createSeries(101, (index) => 100 + (index % 2));
    expect(buildCourse([createLine(elevations, 0.0001)]).ascentM).toBeLessThanOrEqual(6);
  });

  it('discounts noisy heights on a flat marathon', () => {
    const elevations = fc.sample(fc.noBias(fc.integer({ min: 10, max: 12 })), {
      seed: 1,
      numRuns: 760,
    });
    expect(buildCourse([createLine(elevations, 0.0005)]).ascentM).toBeLessThan(30);
  });

  it('keeps 40 rolling hills of 8 m', () => {
    const elevations = createSeries(801, (index) => 20 - 4 * Math.cos((index * Math.PI) / 10));
    expect(buildCourse([createLine(elevations, 0.0005)]).ascentM).toBeGreaterThan(305);
  });

  it('keeps the hills of a sparse course', () => {
    const points = createLine([100, 200, 100, 200, 100], 0.01);
    expect(buildCourse([points]).ascentM).toBeGreaterThanOrEqual(190);
  });

  it.each([[[null, null]], [[250, 250]]])('warns that elevations %j are flat', (elevations) => {
    expect(buildCourse([createLine(elevations)])).toMatchObject({
      ascentM: 0,
      warnings: [{ code: 'noElevation' }],
    });
  });
});

describe('a gap between segments', () => {
  const course = buildCourse([createLine([100, 100]), createLine([900, 900], 0.001, 47)]);

  it('adds no distance', () => expect(course.totalKm).toBeCloseTo(0.2224, 4));
  it('adds no ascent', () => expect(course.ascentM).toBe(0));
  it('gets a warning', () => expect(course.warnings).toMatchObject([{ code: 'segmentGap' }]));
});

describe('a course of 20,000 points', () => {
  const zigzag = createSeries(20_000, (index) => ({
    lat: 46 + index * 0.00001,
    lon: 7 + (index % 2) * 0.00002,
    eleM: 500 + index / 100,
  }));
  const course = buildCourse([zigzag]);

  it('stores at most 5,000', () => expect(course.points.length).toBeLessThanOrEqual(5000));

  it('keeps the distance measured on every point', () => {
    expect(course.points.at(-1).km).toBe(measurePoints(zigzag).at(-1).km);
  });
});
