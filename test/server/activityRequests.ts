import type { RecordKind } from '@taperline/domain/records';
import { listRecords } from '../../backend/src/db/records';
import type { TestServer, TestUser } from './testServer';

export function importFile(user: TestUser, content: string | Uint8Array, query = '') {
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
