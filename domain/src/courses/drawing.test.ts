import { expect, it } from 'vitest';
import { buildDrawnCourse, interpolateElevations } from '.';

const drawLine = (...elevations) =>
  elevations.map((eleM, index) => ({ lat: 46 + index * 0.001, lon: 7, eleM }));
const listElevations = (points) => points.map(({ eleM }) => Math.round(eleM));

it('has no course with one point', () => {
  expect(buildDrawnCourse(drawLine(null))).toBeNull();
});

it('ignores a point that was tapped twice', () => {
  const [first, second] = drawLine(null, null);
  expect(buildDrawnCourse([first, first, second]).points).toHaveLength(2);
});

it('puts a point at 0 unless its elevation is typed', () => {
  expect(listElevations(buildDrawnCourse(drawLine(null, 800, null)).points)).toEqual([0, 800, 0]);
});

it('interpolates between typed elevations on request', () => {
  expect(listElevations(interpolateElevations(drawLine(null, 800, null, 820)))).toEqual([
    800, 800, 810, 820,
  ]);
});
