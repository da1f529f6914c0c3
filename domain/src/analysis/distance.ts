import { computeDistanceKm } from '../courses';
import type { Position } from '../records';
import { validateReading } from './readings';
import type { RawSample } from './recording';

export function hasPosition(sample: RawSample): sample is RawSample & Position {
  const { lat, lon } = sample;
  return Number.isFinite(lat) && Number.isFinite(lon) && (lat !== 0 || lon !== 0);
}

/**
 * Sums the increases of the device's odometer, which may continue from an earlier leg, restart at a
 * lap or drop to 0. Its first reading is capped so that the sum stays within `totalM`.
 */
function accumulateOdometer(samples: readonly RawSample[], totalM: number | null): RawSample[] {
  const readings = samples.map((sample) => validateReading('distanceM', sample.distanceM));
  const firstReadingM = readings.find((readingM) => readingM !== null) ?? 0;
  let previousReadingM = firstReadingM;
  let coveredM = 0;
  const distances = readings.map((readingM) => {
    if (!readingM) return readingM === 0 && coveredM === 0 ? 0 : null;
    coveredM += Math.max(0, readingM - previousReadingM);
    previousReadingM = readingM;
    return coveredM;
  });
  const offsetM = Math.max(0, Math.min(firstReadingM, (totalM ?? 0) - coveredM));
  return samples.map((sample, index) => {
    const distanceM = distances[index];
    return { ...sample, distanceM: distanceM == null ? null : distanceM + offsetM };
  });
}

function accumulatePositions(segments: readonly RawSample[][]): RawSample[] {
  let distanceM = 0;
  return segments.flatMap((segment) => {
    let previous: Position | undefined;
    return segment.map((sample) => {
      if (!hasPosition(sample)) return { ...sample, distanceM: null };
      if (previous) distanceM += computeDistanceKm(previous, sample) * 1000;
      previous = sample;
      return { ...sample, distanceM };
    });
  });
}

function accumulateSpeeds(samples: readonly RawSample[]): RawSample[] {
  let distanceM = 0;
  let previousSec = 0;
  return samples.map((sample) => {
    const speed = validateReading('speed', sample.speed);
    if (speed === null) return { ...sample, distanceM: null };
    distanceM += speed * (sample.t - previousSec);
    previousSec = sample.t;
    return { ...sample, distanceM };
  });
}

/**
 * Joins `segments` and sets `distanceM` to the distance since the start: from the odometer, else
 * the positions, else the speeds. Movement between segments is not measured.
 */
export function measureSegments(
  segments: readonly RawSample[][],
  totalM: number | null,
): RawSample[] {
  const samples = segments.flat();
  if (samples.some((sample) => sample.distanceM)) return accumulateOdometer(samples, totalM);
  if (samples.some(hasPosition)) return accumulatePositions(segments);
  return accumulateSpeeds(samples);
}
