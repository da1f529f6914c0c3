import { measureSegments } from './distance';
import { validateReading } from './readings';
import type { RawSample, Recording } from './recording';
import { SENSOR_CHANNELS, type Samples, type Series } from './samples';
import { computeCoveredSec, getSampleDuration, interpolateColumn } from './series';
import { computeMinGapSec, inferPauses, splitAtPauses } from './timerTime';

/** A channel describes an activity only if it has readings for this share of the time. */
export const MIN_CHANNEL_COVERAGE = 0.5;

const MIN_DROPOUT_SEC = 60;

/** Merges the samples of each second into one, which has the last valid reading of each channel. */
function mergeBySecond(samples: readonly RawSample[]): RawSample[] {
  const rows: RawSample[] = [];
  for (const sample of samples) {
    if (rows.at(-1)?.t !== sample.t) rows.push({ t: sample.t });
    const row = rows.at(-1)!;
    row.distanceM = sample.distanceM ?? row.distanceM;
    for (const channel of SENSOR_CHANNELS) {
      row[channel] = validateReading(channel, sample[channel]) ?? row[channel];
    }
  }
  return rows;
}

/** Ends each dropout with an empty row, so that the reading after it does not stand for all of it. */
function markDropouts(rows: readonly RawSample[]): RawSample[] {
  const maxIntervalSec = Math.max(MIN_DROPOUT_SEC, computeMinGapSec(rows));
  return rows.flatMap((row, index) => {
    const intervalSec = row.t - (rows[index - 1] ?? row).t;
    return intervalSec > maxIntervalSec ? [{ t: row.t - 1 }, row] : row;
  });
}

function buildDistanceColumn(rows: readonly RawSample[]): number[] {
  const measuredRows = [{ t: 0, distanceM: 0 }, ...rows.filter((row) => row.distanceM != null)];
  const times = measuredRows.map((row) => row.t);
  const distances = measuredRows.map((row) => row.distanceM ?? 0);
  return rows.map((row) => row.distanceM ?? interpolateColumn(times, distances, row.t));
}

function deriveSpeeds(times: readonly number[], distances: readonly number[]): Series {
  return times.map((_, index) => {
    const endIndex = Math.max(1, index);
    const stepM = distances[endIndex]! - distances[endIndex - 1]!;
    return validateReading('speed', stepM / getSampleDuration(times, index));
  });
}

function hasUsableSpeeds({ t, speed }: Samples): boolean {
  return speed !== undefined && computeCoveredSec(t, speed) >= t.at(-1)! * MIN_CHANNEL_COVERAGE;
}

/** Turns raw readings into columns on timer time. Returns null when they hold nothing to draw. */
export function buildSamples(
  recording: Pick<Recording, 'samples' | 'pauses' | 'durationSec' | 'distanceM'>,
): Samples | null {
  const orderedSamples = recording.samples.filter(({ t }) => t >= 0).sort((a, b) => a.t - b.t);
  const pauses = recording.pauses ?? inferPauses(orderedSamples, recording.durationSec);
  const segments = splitAtPauses(orderedSamples, pauses);
  const rows = markDropouts(mergeBySecond(measureSegments(segments, recording.distanceM)));
  const channels = SENSOR_CHANNELS.filter((channel) => rows.some((row) => row[channel]));
  const hasDistance = rows.some((row) => row.distanceM);
  if (rows.length < 2 || (channels.length === 0 && !hasDistance)) return null;

  const samples: Samples = { t: rows.map((row) => row.t) };
  for (const channel of channels) samples[channel] = rows.map((row) => row[channel] ?? null);
  if (hasDistance) {
    samples.distanceM = buildDistanceColumn(rows);
    if (!hasUsableSpeeds(samples)) samples.speed = deriveSpeeds(samples.t, samples.distanceM);
  }
  return samples;
}
