import type { EncodedSamples } from '@taperline/domain/analysis';
import type { CalendarDate } from '@taperline/domain/dates';
import type { RecordStore } from './recordStore';

export async function readStoredSamples(
  { database, ownerId }: RecordStore,
  activityId: string,
): Promise<EncodedSamples | null> {
  const [row] = await database.read((connection) =>
    connection.getAllAsync<{ encoded_columns: string }>(
      'SELECT encoded_columns FROM activity_samples WHERE owner_id = ? AND activity_id = ?',
      [ownerId, activityId],
    ),
  );
  return row ? JSON.parse(row.encoded_columns) : null;
}

/** Stores nothing if the activity or its account was removed during the download. */
export async function storeSamples(
  { database, ownerId }: RecordStore,
  activityId: string,
  samples: EncodedSamples,
): Promise<void> {
  await database.transact((connection) =>
    connection.runAsync(
      `INSERT OR REPLACE INTO activity_samples (owner_id, activity_id, encoded_columns)
       SELECT owner_id, id, ? FROM activities WHERE owner_id = ? AND id = ? AND deleted_at IS NULL`,
      [JSON.stringify(samples), ownerId, activityId],
    ),
  );
}

/** Lists the counted activities since `fromDate` whose samples are not stored, newest first. */
export async function listActivitiesMissingSamples(
  { database, ownerId }: RecordStore,
  fromDate: CalendarDate,
): Promise<string[]> {
  const rows = await database.read((connection) =>
    connection.getAllAsync<{ id: string }>(
      `SELECT id FROM activities
       WHERE owner_id = ? AND local_date >= ? AND has_samples
         AND deleted_at IS NULL AND duplicate_of_id IS NULL
         AND NOT EXISTS (
           SELECT 1 FROM activity_samples
           WHERE owner_id = activities.owner_id AND activity_id = activities.id)
       ORDER BY local_date DESC`,
      [ownerId, fromDate],
    ),
  );
  return rows.map((row) => row.id);
}

export async function deleteOrphanedSamples({ database, ownerId }: RecordStore): Promise<void> {
  await database.transact((connection) =>
    connection.runAsync(
      `DELETE FROM activity_samples
       WHERE owner_id = ? AND NOT EXISTS (
         SELECT 1 FROM activities
         WHERE owner_id = activity_samples.owner_id AND id = activity_id AND deleted_at IS NULL)`,
      [ownerId],
    ),
  );
}
