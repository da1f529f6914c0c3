import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { RECORD_KINDS } from '@taperline/domain/records';
import { initializeDatabase } from '@/db';
import { createHttpClient } from '@/services/http';
import { createSyncTransport } from '@/services/sync/transport';
import { openSqlJsDriver } from '../support/sqlJsDriver';
import { createTestPhone, type TestPhone } from '../support/testPhone';

const RELEASES_DIRECTORY = 'test/releases';

type FileName = 'server.sql' | 'phone.db' | 'expected.json';

export function listReleaseVersions() {
  const entries = readdirSync(RELEASES_DIRECTORY, { withFileTypes: true });
  return entries.filter((entry) => entry.isDirectory()).map((entry) => entry.name);
}

export function readReleaseFile(version: string, name: FileName) {
  return gunzipSync(readFileSync(path.join(RELEASES_DIRECTORY, version, `${name}.gz`)));
}

/** Fails if the file exists: a released database must never be replaced. */
export function writeReleaseFile(version: string, name: FileName, content: string | Uint8Array) {
  const directory = path.join(RELEASES_DIRECTORY, version);
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, `${name}.gz`), gzipSync(content), { flag: 'wx' });
}

export async function openReleasePhone(
  baseUrl: string,
  user: { id: string; token: string },
  fileBytes?: Uint8Array,
) {
  const driver = await openSqlJsDriver(fileBytes);
  const transport = createSyncTransport(createHttpClient({ baseUrl, getToken: () => user.token }));
  const phone = await createTestPhone({
    database: await initializeDatabase(driver),
    ownerId: user.id,
    transport,
  });
  return { ...phone, serializeDatabase: driver.serializeAsync };
}

export async function listRecordsByKind(phone: TestPhone) {
  const entries = RECORD_KINDS.map(async (kind) => [
    kind,
    await phone.listRecords(kind, { orderBy: 'id' }),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
