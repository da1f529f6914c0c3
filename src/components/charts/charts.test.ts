import { describe, expect, test } from 'vitest';
import { buildSpanAxis, buildValueAxis } from './axes';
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

test('buildSpanAxis omits the tick that would overlap the end label', () => {
  const axis = buildSpanAxis(42.2, String, '42.2 km');
  expect(listLabels(axis)).toEqual(['0', '10', '20', '30', '42.2 km']);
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
