import {
  ActivityFileError,
  readXmlActivities,
  type ActivityFileErrorCode,
  type Recording,
} from '@taperline/domain/analysis';
import { getUtcOffsetMin } from '@taperline/domain/dates';
import type { ZoneSettings } from '@taperline/domain/zones';
import { createHash } from 'node:crypto';
import { readFit } from '../providers/fit/readFit';
import { prepareActivity, type PreparedActivity } from './activityPreparation';

export interface ActivityFileTask {
  bytes: Uint8Array;
  settings: ZoneSettings;
  /** Gives the local day of a recording that has no UTC offset. */
  timeZone: string | undefined;
  /** Applies when `timeZone` is absent too. */
  defaultUtcOffsetMin: number | null;
}

/** A refusal is a value, because an error loses its class when it crosses threads. */
export type ActivityFileOutcome =
  { candidates: PreparedActivity[] } | { code: ActivityFileErrorCode; message: string };

const MAX_RECORDING_COUNT = 500;
const FIT_SIGNATURE_OFFSET = 8;
const ARCHIVE_SIGNATURES = ['PK\x03\x04', '\x1f\x8b'];

/** The content decides the format, and its hash is the `externalId`, whatever the file's name. */
async function readRecordings(bytes: Uint8Array): Promise<Recording[]> {
  const header = String.fromCharCode(...bytes.subarray(0, 12));
  if (ARCHIVE_SIGNATURES.some((signature) => header.startsWith(signature))) {
    throw new ActivityFileError('compressed_file', 'The file is a ZIP or gzip archive');
  }
  const externalId = createHash('sha256').update(bytes).digest('base64url');
  const isFit = header.startsWith('.FIT', FIT_SIGNATURE_OFFSET);
  return isFit ? readFit(bytes, externalId) : readXmlActivities(bytes, externalId);
}

function resolveUtcOffsetMin(recording: Recording, task: ActivityFileTask): number | null {
  if (recording.utcOffsetMin !== null) return recording.utcOffsetMin;
  if (task.timeZone === undefined) return task.defaultUtcOffsetMin;
  return getUtcOffsetMin(new Date(recording.startTime), task.timeZone);
}

/** Reads and scores the activities of a FIT, TCX or GPX file. It runs in a worker thread. */
export async function prepareActivityFile(task: ActivityFileTask): Promise<ActivityFileOutcome> {
  try {
    const recordings = await readRecordings(task.bytes);
    if (recordings.length > MAX_RECORDING_COUNT) {
      return {
        code: 'file_too_large',
        message: `The file has over ${MAX_RECORDING_COUNT} activities`,
      };
    }
    const candidates = recordings.map((recording) => {
      const utcOffsetMin = resolveUtcOffsetMin(recording, task);
      return prepareActivity('file', { ...recording, utcOffsetMin }, task.settings);
    });
    return { candidates: await Promise.all(candidates) };
  } catch (error) {
    if (!(error instanceof ActivityFileError)) throw error;
    return { code: error.code, message: error.message };
  }
}
