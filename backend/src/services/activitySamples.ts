import { decodeSamples, listSampleRows, type Samples } from '@taperline/domain/analysis';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { findCompressedSamples, listSampledActivityIds } from '../db/activitySamples';
import type { Database } from '../db/database';

export const decompressColumns = promisify(gunzip);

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
