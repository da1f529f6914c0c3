import type { Recording } from '@taperline/domain/analysis';
import type { Provider, RecordKind } from '@taperline/domain/records';
import { listRecords } from '../../backend/src/db/records';
import { prepareActivities } from '../../backend/src/services/activityPreparation';
import { saveActivities } from '../../backend/src/services/activityStorage';
import { loadImportSettings } from '../../backend/src/services/athleteSettings';
import { runRecordTransaction } from '../../backend/src/services/recordTransaction';
import { buildRawSamples, buildRecording } from '../support/recordings';
import type { TestServer, TestUser } from './testServer';

export function importFile(user: TestUser, content: string | Uint8Array<ArrayBuffer>, query = '') {
  const form = new FormData();
  form.append('file', new Blob([content]), 'activity');
  return user.request('POST', `/activities/import${query}`, form);
}

export function listStoredRecords<Kind extends RecordKind>(
  server: TestServer,
  user: TestUser,
  kind: Kind,
) {
  return listRecords(server.context.database, user.id, kind);
}

/** Stores a one-hour run with samples, as a provider's import does. Returns the result. */
export async function storeRecording(
  server: TestServer,
  user: TestUser,
  provider: Provider,
  fields: Partial<Recording> = {},
) {
  const { database } = server.context;
  const samples = buildRawSamples({ durationSec: 3600, speed: 3, hr: 153 });
  const candidates = await prepareActivities(
    provider,
    [buildRecording({ samples, ...fields })],
    await loadImportSettings(database, user.id),
  );
  return runRecordTransaction(database, user.id, (transaction) =>
    saveActivities(transaction, candidates),
  );
}
