import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { listChartSeries, MAX_CHART_POINT_COUNT } from './chartSeries';

it('keeps a one-second peak of 20 hours within the point limit', () => {
  const t = range(72_000);
  const power = t.map((second) => (second === 41_234 ? 1200 : 180 + (second % 7)));

  const [{ points }] = listChartSeries({ t, power }, 'bike');

  expect(points.length).toBeLessThanOrEqual(MAX_CHART_POINT_COUNT);
  expect(points).toContainEqual({ x: 41_234 / 60, y: 1200 });
});

it('leaves a gap in pace while the runner stands still', () => {
  const [{ values }] = listChartSeries({ t: [0, 10, 20], speed: [4, 0, 4] }, 'run');

  expect(values).toEqual([250, null, 250]);
});
