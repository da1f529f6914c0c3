import { expect, it } from 'vitest';
import { listDarkPeriods } from './darkness';

const CHAMONIX = { lat: 45.92, lon: 6.87 };
const EVENING_START = new Date('2027-08-27T18:00:00+02:00');

function listDarkHours(durationHours) {
  return listDarkPeriods(EVENING_START, durationHours * 3600, CHAMONIX).map(
    ({ startSec, endSec }) => [Math.round(startSec / 3600), Math.round(endSec / 3600)],
  );
}

it('lists both nights of a 40-hour race', () => {
  expect(listDarkHours(40)).toEqual([
    [3, 12],
    [27, 36],
  ]);
});

it('ends a period at the finish', () => {
  expect(listDarkHours(8)).toEqual([[3, 8]]);
});

it('lists nothing for a race in daylight', () => {
  expect(listDarkHours(2)).toEqual([]);
});
