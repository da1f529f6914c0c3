import { encodeSamples, type Recording } from '@taperline/domain/analysis';
import type { ActivitySource, NewFieldsOf } from '@taperline/domain/records';
import { analyzeRecording } from './recordings';
import { buildRecord, getRelativeDate } from './records';
import { buildWorkout } from './trainingRecords';

export const THRESHOLDS = { thresholdPaceSecPerKm: 270, thresholdHr: 170, ftpW: 250 };

/** The workout that `buildTempoSamples` records. */
export function buildTempoWorkout(date: string) {
  const work = { type: 'interval', durationSec: 600, target: { zone: 3 } } as const;
  const recovery = { type: 'recovery', durationSec: 120, target: { zone: 1 } } as const;
  return buildWorkout({
    date,
    title: 'Tempo 3 × 10 min',
    purpose: 'hard',
    steps: [
      { type: 'warmup', durationSec: 720, target: { zone: 1 } },
      { repeats: 3, steps: [work, recovery] },
      { type: 'cooldown', durationSec: 480, target: { zone: 1 } },
    ],
  });
}

/** A manual one-hour run at 08:00 UTC, `daysAgo` days before today. */
export function buildLoggedActivity(
  daysAgo: number,
  fields: Partial<NewFieldsOf<'activity'>> = {},
) {
  const localDate = getRelativeDate(-daysAgo);
  return buildRecord('activity', {
    provider: 'manual',
    externalId: '',
    startTime: `${localDate}T08:00:00.000Z`,
    localDate,
    utcOffsetMin: 0,
    sport: 'run',
    durationSec: 3600,
    distanceM: 10_000,
    load: 49,
    ...fields,
  });
}

/** An imported activity at 08:00 UTC, with the body that the API returns for its samples. */
export function buildImportedActivity(
  provider: ActivitySource,
  daysAgo: number,
  recording: Partial<Recording>,
) {
  const startTime = `${getRelativeDate(-daysAgo)}T08:00:00.000Z`;
  const { fields, samples } = analyzeRecording({ startTime, ...recording }, THRESHOLDS, provider);
  return {
    record: buildRecord('activity', fields),
    encodedSamples: samples && encodeSamples(samples),
  };
}
