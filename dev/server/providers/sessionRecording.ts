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

/** A smooth, repeatable value from -1 to 1. */
function computeNoise(position: number, seed: number): number {
  return (
    0.6 * Math.sin(position + seed) +
    0.3 * Math.sin(2.7 * position + 2 * seed) +
    0.1 * Math.sin(7.3 * position)
  );
}

function computeAltitudeM({ id, sport }: TrainingSession, distanceM: number): number {
  const scale = sport === 'bike' ? 4 : 1;
  return 120 + 18 * scale * computeNoise(distanceM / (1100 * scale), id);
}

function computeNextSample(
  session: TrainingSession,
  previous: SensorSample,
  targetIntensity: number,
): SensorSample {
  const { id, sport } = session;
  const offsetSec = previous.offsetSec + SAMPLE_INTERVAL_SEC;
  const variation = (sport === 'bike' ? 0.09 : 0.025) * computeNoise(offsetSec / 41, id);
  const intensity = targetIntensity * (1 + variation);
  const altitudeM = computeAltitudeM(session, previous.distanceM);
  const grade = computeAltitudeM(session, previous.distanceM + 1) - altitudeM;
  const speedMps = computeSpeedMps(sport, intensity, grade);
  const steadyHeartRate =
    RESTING_HEART_RATE +
    (THRESHOLD_HEART_RATE - RESTING_HEART_RATE) * intensity ** 1.3 +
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
