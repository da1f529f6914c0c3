import { Client } from 'pg';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createTestDatabase } from '../server/testDatabase';
import { startTestServer } from '../server/testServer';
import {
  listRecordsByKind,
  listReleaseVersions,
  openReleasePhone,
  readReleaseFile,
} from './releaseFiles';

async function restoreDatabase(version) {
  const database = await createTestDatabase();
  const client = new Client(database.url);
  await client.connect();
  await client.query(readReleaseFile(version, 'server.sql').toString());
  await client.end();
  return database;
}

describe.each(listReleaseVersions())('the databases of version %s', (version) => {
  const expected = JSON.parse(readReleaseFile(version, 'expected.json').toString());
  let database, server, user, phone;

  beforeEach(async () => {
    database = await restoreDatabase(version);
    server = await startTestServer({ settings: { databaseUrl: database.url } });
    user = await server.createUser({ email: expected.email });
    phone = await openReleasePhone(
      await server.listen(),
      user,
      readReleaseFile(version, 'phone.db'),
    );
  });

  afterEach(async () => {
    await server.close();
    await database.drop();
  });

  async function exportAccount() {
    return (await user.request('GET', '/me/export')).json();
  }

  it('keep every record and sample on the server', async () => {
    expect(await exportAccount()).toMatchObject(expected.serverExport);
  });

  it('keep the catalogue searchable', async () => {
    const { plannedRace } = expected.serverExport.records;
    const { catalogueRaceId } = plannedRace.find((race) => race.catalogueRaceId);

    const { races } = (await user.request('GET', '/races?from=2000-01-01')).json();

    expect(races).toContainEqual(expect.objectContaining({ id: catalogueRaceId }));
  });

  it('keep every record on the phone', async () => {
    expect(await listRecordsByKind(phone)).toMatchObject(expected.phoneRecords);
  });

  it('sync the change that was unsent', async () => {
    await phone.runSync();

    const { records } = await exportAccount();
    expect(records.workout).toContainEqual(expect.objectContaining(expected.unsentWorkout));
  });
});
