import { summarizeRecording, type RawSample, type Recording } from '@taperline/domain/analysis';
import type { ActivitySource } from '@taperline/domain/records';
import type { ZoneSettings } from '@taperline/domain/zones';

export const START_TIME = '2027-01-05T08:00:00.000Z';

/** A stretch with constant readings. */
export interface Block extends Omit<RawSample, 't'> {
  durationSec: number;
  gradePct?: number;
}

/** Returns one sample per second, from 0 to the end of the last block. */
export function buildRawSamples(...blocks: Block[]): RawSample[] {
  const samples: RawSample[] = [];
  let distanceM = 0;
  let eleM = 100;
  for (const { durationSec, gradePct, ...readings } of blocks) {
    const buildSample = () => ({
      t: samples.length,
      distanceM,
      eleM: gradePct === undefined ? null : eleM,
      ...readings,
    });
    if (samples.length === 0) samples.push(buildSample());
    for (let second = 0; second < durationSec; second++) {
      distanceM += readings.speed ?? 0;
      eleM += ((readings.speed ?? 0) * (gradePct ?? 0)) / 100;
      samples.push(buildSample());
    }
  }
  return samples;
}

/** A one-hour run, unless `fields` or the length of their samples says otherwise. */
export function buildRecording(fields: Partial<Recording> = {}): Recording {
  return {
    externalId: '1',
    sport: 'run',
    startTime: START_TIME,
    utcOffsetMin: 0,
    durationSec: fields.samples?.at(-1)?.t ?? 3600,
    distanceM: null,
    samples: [],
    laps: [],
    ...fields,
  };
}

export function analyzeRecording(
  fields: Partial<Recording>,
  settings: ZoneSettings = {},
  provider: ActivitySource = 'file',
) {
  return summarizeRecording(provider, buildRecording(fields), settings);
}

/** 56 minutes: 12 at 6:00/km, 3 × 10 at 5:00/km with 2 at 8:00/km between, and 10 at 6:00/km. */
export function buildTempoSamples(): RawSample[] {
  const work = { durationSec: 600, speed: 1000 / 300, hr: 158 };
  const recovery = { durationSec: 120, speed: 1000 / 480, hr: 130 };
  const easy = { speed: 1000 / 360, hr: 138 };
  return buildRawSamples({ durationSec: 720, ...easy }, work, recovery, work, recovery, work, {
    durationSec: 600,
    ...easy,
  });
}

/** Adds repeatable sensor noise, a heart rate that lags and gently rolling ground. */
export function addNoise(samples: RawSample[]): RawSample[] {
  let hr = 105;
  return samples.map((sample) => {
    const noise = Math.sin(sample.t * 0.21) * Math.sin(sample.t * 0.047) + Math.sin(sample.t * 1.7);
    hr += (sample.hr! - hr) / 45;
    return {
      ...sample,
      hr: Math.round(hr + noise),
      speed: sample.speed! * (1 + 0.03 * noise),
      power: sample.power && Math.round(sample.power * (1 + 0.1 * noise)),
      eleM: 100 + 6 * Math.sin(sample.distanceM! / 700),
    };
  });
}
