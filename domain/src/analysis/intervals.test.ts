import { describe, expect, it } from 'vitest';
import {
  addNoise,
  analyzeRecording,
  buildRawSamples,
  buildTempoSamples,
} from '../../../test/support/recordings';
import { findIntervals } from './intervals';
import type { Recording } from './recording';
import { computeSplits, computeWholeSplits, getSplitLengthM } from './splits';

function analyzeIntervals(recording: Partial<Recording>) {
  const { fields, samples } = analyzeRecording(recording);
  return findIntervals(fields, samples);
}

function listWorkMinutes(recording: Partial<Recording>) {
  const efforts = analyzeIntervals(recording).intervals.filter(({ isWork }) => isWork);
  return efforts.map(({ durationSec }) => Math.round(durationSec / 60));
}

describe('intervals', () => {
  it('are detected in noisy pace', () => {
    expect(listWorkMinutes({ samples: addNoise(buildTempoSamples()) })).toEqual([10, 10, 10]);
  });

  it('are detected when the warm-up lies between the efforts and the recoveries', () => {
    const repeat = [
      { durationSec: 180, speed: 4.4 },
      { durationSec: 240, speed: 1.4 },
    ];
    const jog = { durationSec: 900, speed: 2.7 };

    const samples = buildRawSamples(jog, ...repeat, ...repeat, ...repeat, ...repeat, jog);

    expect(listWorkMinutes({ samples })).toEqual([3, 3, 3, 3]);
  });

  it('are not detected in a steady run with two stops', () => {
    const leg = [
      { durationSec: 900, speed: 3 },
      { durationSec: 45, speed: 0 },
    ];

    expect(analyzeIntervals({ samples: buildRawSamples(...leg, ...leg, leg[0]) })).toBeNull();
  });

  it('come from the athlete’s laps when there are some', () => {
    const laps = [
      [600, 1600],
      [240, 1000],
      [120, 250],
      [300, 1250],
    ].map(([durationSec, distanceM]) => ({ durationSec, distanceM }));

    expect(listWorkMinutes({ laps, samples: buildTempoSamples() })).toEqual([4, 5]);
  });

  it('are detected despite automatic kilometre laps', () => {
    const laps = [1000, 1000, 1000, 170].map((distanceM) => ({ durationSec: 330, distanceM }));

    expect(analyzeIntervals({ laps, samples: buildTempoSamples() }).source).toBe('detected');
  });
});

describe('splits', () => {
  const { samples } = analyzeRecording({
    samples: buildRawSamples(
      { durationSec: 500, speed: 4, hr: 150 },
      { durationSec: 100, speed: 5, hr: 170 },
    ),
  });

  it('end with what is left', () => {
    expect(computeSplits(samples, 1000)).toMatchObject([
      { distanceM: 1000, durationSec: 250, avgHr: 150 },
      { distanceM: 1000, durationSec: 250, avgHr: 150 },
      { distanceM: 500, durationSec: 100, avgHr: 170 },
    ]);
  });

  it('interpolate a mile between two samples', () => {
    const [firstMile] = computeSplits(samples, getSplitLengthM('run', 'imperial'));

    expect(firstMile.durationSec).toBeCloseTo(402.336);
  });

  it('grow by a round factor to stay within a count', () => {
    expect(computeWholeSplits(samples, 100, 6).map(({ distanceM }) => distanceM)).toEqual([
      500, 500, 500, 500, 500,
    ]);
  });
});
