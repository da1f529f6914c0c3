import { ActivityFileError, type ImportResult } from '@taperline/domain/analysis';
import { saveActivities } from './activityStorage';
import { loadImportSettings } from './athleteSettings';
import type { ServerContext } from './context';
import { InvalidRecordError, runRecordTransaction } from './recordTransaction';

/** Stores every activity of an uploaded file or none. Rejects with an `ActivityFileError`. */
export async function importActivityFile(
  { database, activityFileReader }: ServerContext,
  userId: string,
  bytes: Uint8Array,
  timeZone?: string,
): Promise<ImportResult> {
  const settings = { ...(await loadImportSettings(database, userId)), timeZone };
  const candidates = await activityFileReader.readActivities({ provider: 'file', bytes, settings });
  try {
    return await runRecordTransaction(database, userId, (transaction) =>
      saveActivities(transaction, candidates),
    );
  } catch (error) {
    if (!(error instanceof InvalidRecordError)) throw error;
    throw new ActivityFileError('implausible_values', error.message);
  }
}
