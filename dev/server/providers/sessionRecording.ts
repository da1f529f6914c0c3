import type { WorkoutSport } from '@taperline/domain/records';
import { mean, pairs, sum } from 'd3-array';
import { getDurationSec, type TrainingSession } from './trainingLog';

export interface SensorSample {
  offsetSec: number;
  distanceM: number;
  speedMps: number;
  heartRate: number;
  altitudeM?: number;
  powerW?: number;
}

export interface RecordingTotals {
  offsetSec: number;
  durationSec: number;
  distanceM: number;
  ascentM: number;
  meanHeartRate?: number;
  meanPowerW?: number;
}

export interface SessionRecording extends RecordingTotals {
  samples: SensorSample[];
  laps: RecordingTotals[];
}

const SAMPLE_INTERVAL_SEC = 3;
const FTP_W = 245;
const RESTING_HEART_RATE = 55;
const THRESHOLD_HEART_RATE = 170;
/** An easy effort is a larger fraction of threshold speed than of threshold power. */
const HEART_RATE_EXPONENTS = { swim: 2.8, bike: 1.2, run: 2.1, strength: 1.3 };
const HEART_RATE_LAG_SEC = 35;
const HEART_RATE_DRIFT_PER_HOUR = 3;

function computeSpeedMps(sport: WorkoutSport, intensity: number, grade: number): number {
  switch (sport) {
    case 'run':
      return (3.92 * intensity) / (1 + 2.6 * grade);
    case 'bike':
      return 9.6 * Math.cbrt(intensity) * Math.exp(-11 * grade);
    case 'swim':
      return 0.95 * intensity;
    case 'strength':
      return 0;
  }
}

/** Hashes `index` and `seed` to a value from -1 to 1. */
function hashToUnitRange(index: number, seed: number): number {
  const fraction = Math.abs(Math.sin(index * 12.9898 + seed) * 43_758.5453) % 1;
  return 2 * fraction - 1;
}

/** Value noise: a smooth, repeatable value from -1 to 1 that changes about once per unit of `position`. */
function computeNoise(position: number, seed: number): number {
  const index = Math.floor(position);
  const weight = (1 - Math.cos(Math.PI * (position - index))) / 2;
  return (1 - weight) * hashToUnitRange(index, seed) + weight * hashToUnitRange(index + 1, seed);
}

function computeAltitudeM({ id, sport }: TrainingSession, distanceM: number): number {
  const scale = sport === 'bike' ? 4 : 1;
  return (
    120 +
    scale *
      (12 * computeNoise(distanceM / (1800 * scale), id) +
        computeNoise(distanceM / (400 * scale), id))
  );
}

function computeNextSample(
  session: TrainingSession,
  previous: SensorSample,
  targetIntensity: number,
): SensorSample {
  const { id, sport } = session;
  const offsetSec = previous.offsetSec + SAMPLE_INTERVAL_SEC;
  const noise = computeNoise(offsetSec / 25, id) + computeNoise(offsetSec / 420, id);
  const variation = (sport === 'bike' ? 0.09 : 0.012) * noise;
  const intensity = targetIntensity * (1 + variation);
  const altitudeM = computeAltitudeM(session, previous.distanceM);
  const grade = computeAltitudeM(session, previous.distanceM + 1) - altitudeM;
  const speedMps = computeSpeedMps(sport, intensity, grade);
  const steadyHeartRate =
    RESTING_HEART_RATE +
    (THRESHOLD_HEART_RATE - RESTING_HEART_RATE) * intensity ** HEART_RATE_EXPONENTS[sport] +
    (HEART_RATE_DRIFT_PER_HOUR * offsetSec) / 3600;
  return {
    offsetSec,
    speedMps,
    distanceM: previous.distanceM + speedMps * SAMPLE_INTERVAL_SEC,
    heartRate:
      previous.heartRate +
      ((steadyHeartRate - previous.heartRate) * SAMPLE_INTERVAL_SEC) / HEART_RATE_LAG_SEC,
    altitudeM: sport === 'run' || sport === 'bike' ? altitudeM : undefined,
    powerW: sport === 'bike' ? FTP_W * intensity : undefined,
  };
}

function computeTotals(
  samples: SensorSample[],
  offsetSec: number,
  durationSec: number,
): RecordingTotals {
  return {
    offsetSec,
    durationSec,
    distanceM: sum(samples, (sample) => sample.speedMps * SAMPLE_INTERVAL_SEC),
    ascentM: sum(pairs(samples), ([a, b]) => Math.max(0, (b.altitudeM ?? 0) - (a.altitudeM ?? 0))),
    meanHeartRate: mean(samples, (sample) => sample.heartRate),
    meanPowerW: mean(samples, (sample) => sample.powerW),
  };
}

/** Simulates what a watch records during `session`, with one lap per block. */
export function recordSession(session: TrainingSession): SessionRecording {
  const samples: SensorSample[] = [];
  const laps: RecordingTotals[] = [];
  let latest: SensorSample = { offsetSec: 0, distanceM: 0, speedMps: 0, heartRate: 90 };
  for (const { durationSec, intensity } of session.blocks) {
    const lapOffsetSec = sum(laps, (lap) => lap.durationSec);
    const lapStartIndex = samples.length;
    while (latest.offsetSec < lapOffsetSec + durationSec) {
      latest = computeNextSample(session, latest, intensity);
      samples.push(latest);
    }
    laps.push(computeTotals(samples.slice(lapStartIndex), lapOffsetSec, durationSec));
  }
  const startSample = { ...(samples[0] ?? latest), offsetSec: 0, distanceM: 0 };
  return {
    ...computeTotals(samples, 0, getDurationSec(session)),
    samples: [startSample, ...samples],
    laps,
  };
}
