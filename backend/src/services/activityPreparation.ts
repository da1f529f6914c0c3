import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import {
  encodeSamples,
  summarizeRecording,
  type IdentifiedActivity,
  type Recording,
} from '@taperline/domain/analysis';
import { getUtcOffsetMin } from '@taperline/domain/dates';
import { deriveRecordId, type ActivitySource } from '@taperline/domain/records';
import type { ZoneSettings } from '@taperline/domain/zones';

/** A scored activity that is ready to store. */
export interface PreparedActivity {
  activity: IdentifiedActivity;
  compressedColumns: Uint8Array | null;
}

export interface ImportSettings {
  zoneSettings: ZoneSettings;
  /** Gives the local day of a recording that has no UTC offset. */
  timeZone?: string;
  /** Applies when `timeZone` is absent too. */
  defaultUtcOffsetMin: number | null;
}

const compress = promisify(gzip);

export async function prepareActivity(
  provider: ActivitySource,
  recording: Recording,
  settings: ZoneSettings,
): Promise<PreparedActivity> {
  const id = deriveRecordId('activity', provider, recording.externalId, recording.legIndex ?? 0);
  const { fields, samples } = summarizeRecording(provider, recording, settings);
  return {
    activity: { id, ...fields },
    compressedColumns: samples && (await compress(JSON.stringify(encodeSamples(samples)))),
  };
}

function resolveUtcOffsetMin(recording: Recording, settings: ImportSettings): number | null {
  if (recording.utcOffsetMin !== null) return recording.utcOffsetMin;
  if (settings.timeZone === undefined) return settings.defaultUtcOffsetMin;
  return getUtcOffsetMin(new Date(recording.startTime), settings.timeZone);
}

export function prepareActivities(
  provider: ActivitySource,
  recordings: readonly Recording[],
  settings: ImportSettings,
): Promise<PreparedActivity[]> {
  return Promise.all(
    recordings.map((recording) => {
      const utcOffsetMin = resolveUtcOffsetMin(recording, settings);
      return prepareActivity(provider, { ...recording, utcOffsetMin }, settings.zoneSettings);
    }),
  );
}
