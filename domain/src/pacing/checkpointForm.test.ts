import { expect, it } from 'vitest';
import { getFormCutoffMin, planPacing } from '.';

const race = { date: '2027-08-27', startTime: '17:45', timeZone: 'Europe/Paris', cutoffMin: 2790 };
const prediction = planPacing({
  legs: [{ sport: 'run', course: { totalKm: 174 }, effortType: 'time', effortValue: 24 * 3600 }],
  transitionSec: [],
});

function convertTimeOfDay(km, cutoffTime) {
  const values = { legIndex: 0, km, cutoffType: 'timeOfDay', cutoffTime };
  return getFormCutoffMin(race, prediction, values);
}

it.each([
  [21, '21:45', 4],
  [82, '13:15', 19.5],
  [155, '11:15', 41.5],
])('reads a cutoff at %d km and %s as %d hours into the race', (km, cutoffTime, expectedHours) => {
  expect(convertTimeOfDay(km, cutoffTime)).toBe(expectedHours * 60);
});

it.each([null, '25:9'])('reads the time of day %j as no cutoff', (cutoffTime) => {
  expect(convertTimeOfDay(21, cutoffTime)).toBeNull();
});
