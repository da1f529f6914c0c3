import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createKeyValueCache, initializeDatabase } from '@/db';
import { importRaces } from '../../backend/src/services/catalogueImport';
import { startTestServer, type TestServer } from '../../test/server/testServer';
import { buildLegCourse, buildRaceFields } from '../../test/support/catalogue';
import { openSqlJsDriver } from '../../test/support/sqlJsDriver';
import { loadCatalogueRace, prefetchUpcomingRaces, searchCatalogue } from './catalogue';
import { createHttpClient, RequestError, type HttpClient } from './http';

const FIRST_DATE = '2040-01-01';
const RACES = [
  { name: 'Harbour Marathon', date: '2040-04-01', courses: [buildLegCourse()] },
  { name: 'ÖTILLÖ Swimrun', date: '2040-05-01', sport: 'swimrun', city: 'Utö' },
  { name: 'Midnight Sun Marathon', date: '2040-06-01', city: 'Tromsø', country: 'NO' },
  { name: '100% Trail', date: '2040-07-01', city: 'Łódź', country: 'PL' },
].map((fields) => ({ id: randomUUID(), fields: buildRaceFields(fields) }));

const offlineHttp = {
  requestJson: () => Promise.reject(new RequestError('offline', 'No connection')),
};

let server: TestServer;
let http: HttpClient;

beforeAll(async () => {
  server = await startTestServer();
  await importRaces(server.context.database, RACES);
  const { token } = await server.createUser();
  http = createHttpClient({ baseUrl: await server.listen(), getToken: () => token });
});
afterAll(() => server.close());

/** Returns one phone's services, with and without a connection. */
async function createPhone() {
  const database = await initializeDatabase(await openSqlJsDriver());
  const storage = { store: { database }, cache: createKeyValueCache(database, 'athlete') };
  return { online: { ...storage, http }, offline: { ...storage, http: offlineHttp } };
}

async function searchNames(services, search) {
  const { races } = await searchCatalogue(services, { from: FIRST_DATE, ...search });
  return races.map((race) => race.name);
}

describe.each(['online', 'offline'])('a search %s', (connectivity) => {
  let services;

  beforeAll(async () => {
    const phone = await createPhone();
    await prefetchUpcomingRaces(phone.online, FIRST_DATE);
    services = phone[connectivity];
  });

  it.each([
    [{ q: 'otillo' }, ['ÖTILLÖ Swimrun']],
    [{ q: 'MARATHON  midnight' }, ['Midnight Sun Marathon']],
    [{ q: 'tromso' }, ['Midnight Sun Marathon']],
    [{ q: 'lodz' }, ['100% Trail']],
    [{ q: 'marathon, Sweden' }, ['Harbour Marathon']],
    [{ q: '%' }, ['100% Trail']],
    [{ q: 'harb_ur' }, []],
    [{ q: '\\' }, []],
    [{ sport: 'swimrun' }, ['ÖTILLÖ Swimrun']],
    [{ country: 'NO' }, ['Midnight Sun Marathon']],
    [{ country: 'poland' }, ['100% Trail']],
    [{ country: 'Atlantis' }, []],
    [{ from: '2040-05-01', to: '2040-06-01' }, ['ÖTILLÖ Swimrun', 'Midnight Sun Marathon']],
  ])('for %j finds %j', async (search, expected) => {
    expect(await searchNames(services, search)).toEqual(expected);
  });

  it('continues from the cursor to a last page', async () => {
    const { nextCursor } = await searchCatalogue(services, { from: FIRST_DATE, limit: 2 });
    expect(
      await searchCatalogue(services, { from: FIRST_DATE, limit: 2, cursor: nextCursor }),
    ).toMatchObject({
      races: [{ name: 'Midnight Sun Marathon' }, { name: '100% Trail' }],
      nextCursor: null,
    });
  });

  it('reports whether the cache answered', async () => {
    const { isFromCache } = await searchCatalogue(services, { from: FIRST_DATE });
    expect(isFromCache).toBe(connectivity === 'offline');
  });
});

it('drops a cached race that the server no longer lists', async () => {
  const phone = await createPhone();
  const search = { from: '2030-01-01', to: '2030-12-31' };
  const id = randomUUID();
  await importRaces(server.context.database, [
    { id, fields: buildRaceFields({ date: '2030-05-01' }) },
  ]);
  await searchCatalogue(phone.online, search);
  await importRaces(server.context.database, [
    { id, fields: buildRaceFields({ date: '2031-05-01' }) },
  ]);

  await searchCatalogue(phone.online, search);

  expect(await searchNames(phone.offline, search)).toEqual([]);
});

describe('loadCatalogueRace', () => {
  it('returns the course of an opened race offline', async () => {
    const phone = await createPhone();
    const { race } = await loadCatalogueRace(phone.online, RACES[0].id);
    expect(await loadCatalogueRace(phone.offline, race.id)).toMatchObject({
      race: { courses: [{ totalKm: 42.195 }] },
      isFromCache: true,
    });
  });

  it('rejects offline for a race that was never opened', async () => {
    const phone = await createPhone();
    await expect(loadCatalogueRace(phone.offline, RACES[0].id)).rejects.toMatchObject({
      code: 'offline',
    });
  });

  it('returns null for a race that the server lacks', async () => {
    const phone = await createPhone();
    expect((await loadCatalogueRace(phone.online, randomUUID())).race).toBeNull();
  });
});
