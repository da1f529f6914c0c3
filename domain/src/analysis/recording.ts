import type { ActivityEffort, ActivitySport } from '../records';
import { ActivityFileError } from './activityFileError';

/** One reading as a device or a provider gives it. Several may share a second. */
export interface RawSample {
  /** Seconds since the start, pauses included. */
  t: number;
  hr?: number | null;
  /** In m/s. */
  speed?: number | null;
  power?: number | null;
  eleM?: number | null;
  /** Cumulative. */
  distanceM?: number | null;
  /** Positions measure the distance when `distanceM` is absent. They are never stored. */
  lat?: number | null;
  lon?: number | null;
}

export interface RawLap {
  /** Timer time. */
  durationSec: number;
  distanceM: number;
  avgHr?: number | null;
  avgPowerW?: number | null;
}

/** A span with the timer stopped, in seconds since the start. */
export interface Pause {
  startSec: number;
  endSec: number;
}

/** One activity in one sport, as read from a file or a provider. */
export interface Recording {
  externalId: string;
  /** Distinguishes the recordings that share an `externalId`. Absent means 0. */
  legIndex?: number;
  sport: ActivitySport;
  title?: string | null;
  startTime: string;
  utcOffsetMin: number | null;
  /** Timer time. */
  durationSec: number;
  elapsedSec?: number | null;
  /** When null, it is measured from `samples`. */
  distanceM: number | null;
  ascentM?: number | null;
  avgHr?: number | null;
  avgPowerW?: number | null;
  effort?: ActivityEffort | null;
  deviceName?: string | null;
  samples: RawSample[];
  laps: RawLap[];
  /** In ascending order. When absent, they are inferred from the gaps between samples. */
  pauses?: Pause[];
}

export type FileRecording = Omit<Recording, 'externalId' | 'legIndex'>;

/** Numbers the recordings of one file that have a duration. Throws if there is none. */
export function identifyRecordings(
  recordings: readonly FileRecording[],
  externalId: string,
): Recording[] {
  const timedRecordings = recordings.filter((recording) => recording.durationSec > 0);
  if (timedRecordings.length === 0) {
    throw new ActivityFileError('no_activity', 'The file has no activity with a duration');
  }
  return timedRecordings.map((recording, legIndex) => ({ ...recording, externalId, legIndex }));
}
