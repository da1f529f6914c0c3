import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { decodeSamples, listSampleRows, type Samples } from '@taperline/domain/analysis';
import { HttpError } from '../core/errors';
import { findCompressedSamples, listSampledActivityIds } from '../db/activitySamples';
import type { Database } from '../db/database';
import type { ServerContext } from './context';

export const decompressColumns = promisify(gunzip);

/** Returns the gzipped columns as they are stored, or throws a 404. */
export async function getCompressedSamples(
  { database }: ServerContext,
  userId: string,
  activityId: string,
): Promise<Uint8Array> {
  const compressedColumns = await findCompressedSamples(database, userId, activityId);
  if (!compressedColumns) throw new HttpError(404, 'not_found', 'The activity has no samples.');
  return compressedColumns;
}

export async function loadSamples(
  database: Database,
  userId: string,
  activityId: string,
): Promise<Samples | null> {
  const compressedColumns = await findCompressedSamples(database, userId, activityId);
  if (!compressedColumns) return null;
  return decodeSamples(JSON.parse(String(await decompressColumns(compressedColumns))));
}

/** Yields the samples of one activity per page, as rows. */
export async function* iterateSamplePages(
  database: Database,
  userId: string,
): AsyncIterable<{ activityId: string; samples: object[] }[]> {
  for (const activityId of await listSampledActivityIds(database, userId)) {
    const samples = await loadSamples(database, userId, activityId);
    if (samples) yield [{ activityId, samples: listSampleRows(samples) }];
  }
}
