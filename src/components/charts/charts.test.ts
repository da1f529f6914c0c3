import { describe, expect, test } from 'vitest';
import { buildSpanAxis, buildValueAxis, omitOverlappingTicks } from './axes';
import { downsampleSeries } from './downsample';
import { fitProjection } from './projection';

const listLabels = (axis) => axis.ticks.map(({ label }) => label);

describe('buildValueAxis', () => {
  test('covers the values with three round ticks', () => {
    expect(listLabels(buildValueAxis([3, null, 143], String))).toEqual(['0', '80', '160']);
  });

  test('has a descending domain when inverted', () => {
    const axis = buildValueAxis([301, 415], String, { isInverted: true, step: 30 });
    expect(axis.domain).toEqual([420, 300]);
  });

  test('has distinct ticks for an empty series', () => {
    expect(listLabels(buildValueAxis([], String))).toEqual(['0', '1', '2']);
  });
});

test('buildSpanAxis gives a round end the end label', () => {
  const axis = buildSpanAxis(40, String, '40 km');
  expect(listLabels(axis)).toEqual(['0', '10', '20', '30', '40 km']);
});

describe('omitOverlappingTicks', () => {
  /** Every label is 10 long and centred on its value. */
  function listKeptValues(values, emphasizedValue?) {
    const ticks = values.map((value) => ({ value, isEmphasized: value === emphasizedValue }));
    const keptTicks = omitOverlappingTicks({ domain: [0, 100], ticks }, ({ value }) => [
      value - 5,
      value + 5,
    ]);
    return keptTicks.map(({ value }) => value);
  }

  test('keeps the earlier of two overlapping ticks', () => {
    expect(listKeptValues([0, 8, 16, 100])).toEqual([0, 16, 100]);
  });

  test('prefers the last tick to its neighbour', () => {
    expect(listKeptValues([0, 95, 100])).toEqual([0, 100]);
  });

  test('prefers an emphasized tick to the last', () => {
    expect(listKeptValues([0, 95, 100], 95)).toEqual([0, 95]);
  });

  test('keeps one of several ticks with the same value', () => {
    expect(listKeptValues([50, 50, 50], 50)).toEqual([50]);
  });
});

describe('downsampleSeries', () => {
  const buildSeries = (getY) => Array.from({ length: 10_000 }, (_, x) => ({ x, y: getY(x) }));

  test('returns at most maxCount points', () => {
    expect(downsampleSeries(buildSeries(Math.sin), 100).length).toBeLessThanOrEqual(100);
  });

  test('keeps a peak of one sample', () => {
    const series = buildSeries((x) => (x === 4321 ? 900 : 200));
    expect(downsampleSeries(series, 100)).toContainEqual({ x: 4321, y: 900 });
  });

  test('keeps a gap that spans a bucket', () => {
    const series = buildSeries((x) => (x > 3000 && x < 4000 ? null : 140));
    expect(downsampleSeries(series, 100).map(({ y }) => y)).toContain(null);
  });
});

describe('fitProjection', () => {
  const viewport = { width: 100, height: 100, padding: 10 };

  test('draws north at the top', () => {
    const positions = [
      { lat: 46, lon: 7 },
      { lat: 47, lon: 7 },
    ];
    expect(positions.map(fitProjection(positions, viewport))).toEqual([
      [50, 90],
      [50, 10],
    ]);
  });

  test('keeps an eastward route eastward across the antimeridian', () => {
    const positions = [
      { lat: 0, lon: 179 },
      { lat: 0, lon: -179 },
    ];
    expect(positions.map(fitProjection(positions, viewport))).toEqual([
      [10, 50],
      [90, 50],
    ]);
  });
});
