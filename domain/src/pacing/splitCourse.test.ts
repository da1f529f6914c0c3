import { expect, it } from 'vitest';
import { buildCourse, scaleCourse } from '../courses';
import { isWholeRaceLength, listCourseLegs, splitCourseAcrossLegs } from '.';

const legs = listCourseLegs(
  {
    disciplines: [
      { sport: 'run', km: 6 },
      { sport: 'swim', km: 1 },
      { sport: 'run', km: 3 },
    ],
  },
  [],
);
const course = {
  ...scaleCourse(
    buildCourse([
      [
        { lat: 46, lon: 7, eleM: 100 },
        { lat: 46.1, lon: 7, eleM: 200 },
      ],
    ]),
    11,
  ),
  checkpoints: [
    { name: 'Aid', km: 9 },
    { name: 'Finish', km: 11 },
  ],
};
const parts = splitCourseAcrossLegs(course, legs);

it('shares the measured length in proportion to the legs', () => {
  expect(parts.map(({ totalKm }) => totalKm.toFixed(1))).toEqual(['6.6', '1.1', '3.3']);
});

it('gives each leg its own ascent', () => {
  expect(parts.map(({ ascentM }) => ascentM)).toEqual([60, 10, 30]);
});

it('starts a leg where the one before it ends', () => {
  expect(parts[1].points[0]).toEqual({ ...parts[0].points.at(-1), km: 0 });
});

it('measures a checkpoint from the start of its leg', () => {
  expect(parts.map(({ checkpoints }) => checkpoints.map(({ km }) => km.toFixed(1)))).toEqual([
    [],
    [],
    ['1.3', '3.3'],
  ]);
});

it.each([
  [10.4, true],
  [6.2, false],
  [2, false],
])('takes %d km for the whole race: %s', (totalKm, expected) => {
  expect(isWholeRaceLength(totalKm, legs[0], legs)).toBe(expected);
});
