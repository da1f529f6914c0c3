import { expect, it } from 'vitest';
import { findZoneIndex, getPrimaryMetric, getZoneRanges } from '.';

it('cuts power zones at 55, 75, 90 and 105% of FTP', () => {
  const ranges = getZoneRanges({ ftpW: 200 }, 'bike', 'power');
  expect(ranges.slice(1).map((range) => range.lower)).toEqual([110, 150, 180, 210]);
});

it.each([
  [600, 1],
  [360, 2],
  [300, 4],
  [150, 5],
])('puts %d s/km in zone %d at a threshold of 300', (pace, expected) => {
  const ranges = getZoneRanges({ thresholdPaceSecPerKm: 300 }, 'run', 'pace');
  expect(findZoneIndex(ranges, 'pace', pace)).toBe(expected);
});

it('has no zones without a threshold', () => {
  expect(getZoneRanges({ ftpW: 200 }, 'run', 'pace')).toBeNull();
});

it('prefers edited zones to those from the threshold', () => {
  const customZones = [1, 2, 3, 4, 5].map((index) => ({
    sport: 'bike',
    metric: 'power',
    index,
    lower: index * 50,
    upper: index * 50 + 50,
  }));
  expect(getZoneRanges({ ftpW: 200, customZones }, 'bike', 'power')).toEqual(customZones);
});

it('uses heart rate when the sport has no other threshold', () => {
  expect(getPrimaryMetric({ thresholdHr: 170, ftpW: 200 }, 'run')).toBe('hr');
});
