import {
  encodeSamples,
  summarizeRecording,
  type IdentifiedActivity,
  type Recording,
} from '@taperline/domain/analysis';
import { deriveRecordId, type ActivitySource } from '@taperline/domain/records';
import type { ZoneSettings } from '@taperline/domain/zones';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

/** A scored activity that is ready to store. */
export interface PreparedActivity {
  activity: IdentifiedActivity;
  compressedColumns: Uint8Array | null;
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
