import { createHash } from 'node:crypto';
import {
  ActivityFileError,
  readXmlActivities,
  type ActivityFileErrorCode,
  type Recording,
} from '@taperline/domain/analysis';
import type { ActivitySource } from '@taperline/domain/records';
import { readFit } from '../providers/fit/readFit';
import { readFitWorkout } from '../providers/fit/readFitWorkout';
import {
  prepareActivities,
  type ImportSettings,
  type PreparedActivity,
} from './activityPreparation';

export interface ActivityFileTask {
  provider: ActivitySource;
  bytes: Uint8Array;
  /** The provider's description of the FIT file in `bytes`. Absent for an upload. */
  summary?: Recording;
  settings: ImportSettings;
}

/** A refusal is a value, because an error loses its class when it crosses threads. */
export type ActivityFileOutcome =
  { candidates: PreparedActivity[] } | { code: ActivityFileErrorCode; message: string };

const MAX_RECORDING_COUNT = 500;
const FIT_SIGNATURE_OFFSET = 8;
const ARCHIVE_SIGNATURES = ['PK\x03\x04', '\x1f\x8b'];

/** The content decides the format, and its hash is the `externalId`, regardless of the file name. */
async function readUpload(bytes: Uint8Array): Promise<Recording[]> {
  const header = String.fromCharCode(...bytes.subarray(0, 12));
  if (ARCHIVE_SIGNATURES.some((signature) => header.startsWith(signature))) {
    throw new ActivityFileError('compressed_file', 'The file is a ZIP or gzip archive');
  }
  const externalId = createHash('sha256').update(bytes).digest('base64url');
  const isFit = header.startsWith('.FIT', FIT_SIGNATURE_OFFSET);
  return isFit ? readFit(bytes, externalId) : readXmlActivities(bytes, externalId);
}

/** Reads and scores the activities of a FIT, TCX or GPX file. It runs in a worker thread. */
export async function prepareActivityFile(task: ActivityFileTask): Promise<ActivityFileOutcome> {
  const { provider, bytes, summary, settings } = task;
  try {
    const recordings = await (summary ? readFitWorkout(bytes, summary) : readUpload(bytes));
    if (recordings.length > MAX_RECORDING_COUNT) {
      return {
        code: 'file_too_large',
        message: `The file has over ${MAX_RECORDING_COUNT} activities`,
      };
    }
    return { candidates: await prepareActivities(provider, recordings, settings) };
  } catch (error) {
    if (!(error instanceof ActivityFileError)) throw error;
    return { code: error.code, message: error.message };
  }
}
