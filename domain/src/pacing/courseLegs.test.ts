import { expect, it } from 'vitest';
import { findCatalogueCourse, getCourseAscentM } from '.';

it("finds the catalogue's course for a leg that was moved", () => {
  const race = {
    disciplines: [{ sport: 'swim' }, { sport: 'bike' }],
    courses: [{ legIndex: 0 }, { legIndex: 1 }],
  };
  expect(findCatalogueCourse(race, { sport: 'bike', legIndex: 0 })).toEqual({ legIndex: 1 });
});

it.each([
  ['catalogue', 248],
  ['gpx', 235],
])('gives a %s course an ascent of %d m', (source, expected) => {
  const race = { sport: 'run', disciplines: [], distanceKm: 42.195, ascentM: 248 };
  expect(getCourseAscentM(race, { source, totalKm: 42.195, ascentM: 235 })).toBe(expected);
});
