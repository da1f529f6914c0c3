import { describe, expect, it } from 'vitest';
import { formatClockTime } from '../units';
import {
  computeSwimThresholdPace,
  computeThresholdPace,
  computeVdot,
  computeVdotFromThresholdPace,
  predictTimeByRiegel,
  predictTimeFromVdot,
} from './performance';

function parseClockTime(text) {
  return text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

function expectWithinTolerance(actual, expected) {
  expect(Math.abs(actual / expected - 1)).toBeLessThan(0.0025);
}

describe.each([
  [30, '30:40', '63:46', '2:21:04', '4:49:17', '6:24'],
  [40, '24:08', '50:03', '1:50:59', '3:49:45', '5:06'],
  [50, '19:57', '41:21', '1:31:35', '3:10:49', '4:15'],
  [60, '17:03', '35:22', '1:18:09', '2:43:25', '3:40'],
])('VDOT %i', (vdot, time5km, time10km, halfTime, marathonTime, thresholdPace) => {
  it.each([
    [5, time5km],
    [10, time10km],
    [21.0975, halfTime],
    [42.195, marathonTime],
  ])('predicts %f km in %s', (distanceKm, expected) => {
    expectWithinTolerance(predictTimeFromVdot(vdot, distanceKm), parseClockTime(expected));
  });

  it(`has a threshold pace of ${thresholdPace}`, () => {
    expectWithinTolerance(computeThresholdPace(vdot), parseClockTime(thresholdPace));
  });

  it('is computed from its 10 km time', () => {
    expectWithinTolerance(computeVdot({ distanceKm: 10, timeSec: parseClockTime(time10km) }), vdot);
  });

  it('is computed from its threshold pace', () => {
    expect(computeVdotFromThresholdPace(computeThresholdPace(vdot))).toBeCloseTo(vdot);
  });
});

it.each([
  [21.0975, '1:50:19'],
  [42.195, '3:50:01'],
])('scales 50:00 for 10 km to %f km in %s by Riegel', (distanceKm, expected) => {
  const timeSec = predictTimeByRiegel({ distanceKm: 10, timeSec: 3000 }, distanceKm);
  expect(formatClockTime(timeSec)).toBe(expected);
});

it('computes a swim threshold of 1:35 per 100 m from 6:00 and 2:50', () => {
  expect(computeSwimThresholdPace(360, 170)).toBe(950);
});
