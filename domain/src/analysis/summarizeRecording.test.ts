import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { analyzeRecording, buildRawSamples } from '../../../test/support/recordings';
import { decodeSamples, encodeSamples } from './samples';

const HOUR = { durationSec: 3600 };

describe('the local day', () => {
  it.each([
    ['Paris', '2027-01-03T23:30:00.000Z', 60, '2027-01-04'],
    ['Denver', '2027-01-13T02:30:00.000Z', -420, '2027-01-12'],
  ])('is the one on which an activity in %s started', (_, startTime, utcOffsetMin, expected) => {
    expect(analyzeRecording({ startTime, utcOffsetMin }).fields.localDate).toBe(expected);
  });
});

describe('samples', () => {
  it('merge the partial records of one second', () => {
    const { fields, samples } = analyzeRecording({
      samples: [
        { t: 0, power: 200 },
        { t: 0, hr: 140 },
        { t: 1, power: 220 },
        { t: 1, hr: 142 },
      ],
    });

    expect(samples).toEqual({ t: [0, 1], hr: [140, 142], power: [200, 220] });
    expect(fields).toMatchObject({ avgPowerW: 210, avgHr: 141 });
  });

  it.each([null, 0, 255])('leave a gap for a heart rate of %s', (missing) => {
    const readings = [140, 142, missing, missing, 150, 152].map((hr, t) => ({ t, hr }));

    const { fields, samples } = analyzeRecording({ samples: readings });

    expect(fields.avgHr).toBe(146);
    expect(samples.hr).toEqual([140, 142, null, null, 150, 152]);
  });

  it('omit what was recorded during a pause', () => {
    const { fields, samples } = analyzeRecording({
      samples: buildRawSamples(
        { durationSec: 100, hr: 150 },
        { durationSec: 49, hr: 90 },
        { durationSec: 101, hr: 150 },
      ),
      pauses: [{ startSec: 100, endSec: 150 }],
      durationSec: 200,
    });

    expect(samples.t.at(-1)).toBe(200);
    expect(fields.avgHr).toBe(150);
  });

  it('lose the gaps by which they outlast the timer', () => {
    const readings = buildRawSamples({ ...HOUR, hr: 150 }).filter(
      ({ t }) => t <= 1000 || t >= 1600,
    );

    expect(analyzeRecording({ samples: readings, durationSec: 3000 }).samples.t.at(-1)).toBe(3000);
  });

  it('do not stretch the reading after a dropout over the dropout', () => {
    const readings = [...buildRawSamples({ durationSec: 98, power: 100 }), { t: 3000, power: 900 }];

    expect(analyzeRecording({ samples: readings }).fields.avgPowerW).toBe(108);
  });

  it('start at 0 m when the odometer continues from an earlier leg', () => {
    const readings = [41_000, 41_004, 41_008].map((distanceM, t) => ({ t, distanceM }));

    expect(analyzeRecording({ samples: readings, distanceM: 8 }).samples.distanceM).toEqual([
      0, 4, 8,
    ]);
  });

  it('survive encoding at the stored precision', () => {
    const speed = fc.option(fc.nat(5000).map((centimetres) => centimetres / 100));
    fc.assert(
      fc.property(fc.array(speed), (speeds) => {
        const samples = { t: speeds.map((_, index) => index), speed: speeds };
        expect(decodeSamples(encodeSamples(samples))).toEqual(samples);
      }),
      { seed: 1 },
    );
  });
});

describe('load', () => {
  const thresholds = {
    ftpW: 250,
    thresholdHr: 170,
    thresholdPaceSecPerKm: 250,
    swimThresholdPaceSecPerKm: 1000,
  };

  it.each([
    ['power', 64, 'bike', { power: 200, hr: 153 }],
    ['hr', 81, 'bike', { speed: 8, hr: 153 }],
    ['pace', 64, 'run', { speed: 3.2, hr: 153, power: 400 }],
    ['pace', 86.86, 'run', { speed: 3.2, gradePct: 5 }],
    ['hr', 81, 'run', { hr: 153 }],
    ['pace', 81, 'swim', { speed: 0.9 }],
    ['hr', 81, 'other', { speed: 3, hr: 153 }],
    ['default', 49, 'bike', { speed: 8 }],
  ] as const)(
    'comes from %s and is %s for an hour of %s at %o',
    (loadSource, load, sport, readings) => {
      const samples = buildRawSamples({ ...HOUR, ...readings });

      expect(analyzeRecording({ sport, samples }, thresholds).fields).toMatchObject({
        loadSource,
        load: expect.closeTo(load, 0),
      });
    },
  );

  it('weights uneven power by its fourth power', () => {
    const samples = buildRawSamples({ ...HOUR, power: 100 }, { ...HOUR, power: 300 });

    expect(analyzeRecording({ sport: 'bike', samples }).fields.weightedPowerW).toBeCloseTo(253, 0);
  });

  it('ignores power that covers under half of the time', () => {
    const samples = buildRawSamples(
      { durationSec: 600, power: 400, hr: 153 },
      { durationSec: 3000, hr: 153 },
    );

    expect(analyzeRecording({ sport: 'bike', samples }, thresholds).fields.loadSource).toBe('hr');
  });

  it('is 205 for 3 h at 11:30/mi with a threshold of 9:30/mi', () => {
    const recording = { durationSec: 10_800, distanceM: (10_800 / 690) * 1609.344 };

    const { fields } = analyzeRecording(recording, { thresholdPaceSecPerKm: 570 / 1.609344 });

    expect(fields.load).toBeCloseTo(205, 0);
  });

  it('comes from the effort without a threshold', () => {
    expect(analyzeRecording({ effort: 'hard', distanceM: 12_000 }).fields).toMatchObject({
      loadSource: 'effort',
      load: expect.closeTo(94.09),
      zoneSec: [0, 0, 0, 3600, 0],
    });
  });

  it('is 24 for 40 minutes of strength', () => {
    expect(
      analyzeRecording({ sport: 'strength', durationSec: 2400, avgHr: 150 }, thresholds).fields
        .load,
    ).toBe(24);
  });

  it('has its time in the zones of the metric that it comes from', () => {
    const samples = buildRawSamples(
      { durationSec: 2399, power: 150, hr: 150 },
      { durationSec: 1200, power: 250, hr: 150 },
    );

    const { fields } = analyzeRecording({ ...HOUR, sport: 'bike', samples }, thresholds);

    expect(fields.zoneSec).toEqual([0, 2400, 0, 1200, 0]);
  });

  it('is finite for any readings', () => {
    const reading = fc.option(fc.oneof(fc.double({ min: -10, max: 400 }), fc.constant(Infinity)));
    const sample = fc.record({
      t: fc.integer({ min: -5, max: 4000 }),
      hr: reading,
      speed: reading,
      power: reading,
      eleM: reading,
      distanceM: reading,
    });
    fc.assert(
      fc.property(fc.array(sample), fc.constantFrom('run', 'bike', 'swim'), (samples, sport) => {
        const { fields } = analyzeRecording({ ...HOUR, sport, samples }, thresholds);
        expect(
          [fields.load, fields.distanceM, fields.ascentM ?? 0, ...fields.zoneSec].every(
            Number.isFinite,
          ),
        ).toBe(true);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
