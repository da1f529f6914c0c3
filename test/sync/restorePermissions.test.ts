import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createHttpClient } from '@/services/http';
import { createSyncTransport } from '@/services/sync/transport';
import { updateUser } from '../../backend/src/db/users';
import { listStoredRecords, storeRecording } from '../server/activityRequests';
import { startTestServer } from '../server/testServer';
import { SAMPLE_FUEL_PRODUCT } from '../support/sampleFields';
import { createTestPhone } from '../support/testPhone';
import { createUserBackup } from './syncBackends';

const server = await startTestServer();
const baseUrl = await server.listen();
afterAll(() => server.close());

let user;
let phone;
beforeEach(async () => {
  user = await server.createUser({ pro: true });
  const transport = createSyncTransport(createHttpClient({ baseUrl, getToken: () => user.token }));
  phone = await createTestPhone({ transport });
});

function setProExpiry(date: string) {
  return updateUser(server.context.database, user.id, { grantedProExpiresAt: new Date(date) });
}

/** Syncs what `writeChanges` writes, then restores the server to the state before it. */
async function writeThenRestore(writeChanges) {
  await phone.runSync();
  const restoreBackup = await createUserBackup(server, user.id);
  await writeChanges();
  await phone.runSync();
  await restoreBackup();
}

describe('Pro records that a restore lost after Pro expired', () => {
  beforeEach(async () => {
    const id = await phone.createRecord('fuelProduct', SAMPLE_FUEL_PRODUCT);
    await writeThenRestore(async () => {
      await phone.updateRecord('fuelProduct', id, { name: 'Edited' });
      await phone.createRecord('fuelProduct', { ...SAMPLE_FUEL_PRODUCT, name: 'Created' });
    });
    await setProExpiry('2020-01-01');
    await phone.runSync();
  });

  it('stay on the phone', async () => {
    expect(await phone.listRecords('fuelProduct', { orderBy: 'name' })).toMatchObject([
      { ...SAMPLE_FUEL_PRODUCT, name: 'Created' },
      { ...SAMPLE_FUEL_PRODUCT, name: 'Edited' },
    ]);
  });

  it('reach the server once Pro is renewed', async () => {
    await setProExpiry('2100-01-01');
    await phone.replica.retryRefusedChanges();
    await phone.runSync();

    const products = await listStoredRecords(server, user, 'fuelProduct');
    expect(products.map(({ name }) => name).sort()).toEqual(['Created', 'Edited']);
  });
});

describe('an imported activity', () => {
  async function importActivity() {
    const { addedIds } = await storeRecording(server, user, 'strava');
    await phone.runSync();
    return addedIds[0];
  }

  it('stays deleted when a restore lost its deletion', async () => {
    const id = await importActivity();
    await writeThenRestore(() => phone.deleteRecord('activity', id));
    await phone.runSync();

    expect(await listStoredRecords(server, user, 'activity')).toEqual([]);
  });

  it('stays whole on the phone when a restore lost its import', async () => {
    let id;
    await writeThenRestore(async () => {
      id = await importActivity();
      await phone.updateRecord('activity', id, { title: 'Parkrun' });
    });
    await phone.runSync();
    await phone.replica.discardRefusedChanges({ kind: 'activity', id });

    expect(await phone.listRecords('activity')).toMatchObject([
      { title: 'Parkrun', durationSec: 3600 },
    ]);
  });
});
