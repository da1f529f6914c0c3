import { deriveCatalogueRaceId } from '@taperline/domain/records';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../../test/server/testServer';
import { getLiveRace } from './catalogue';
import { loadStarterCatalogue } from './starterCatalogue';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  await loadStarterCatalogue(server.context.database);
});
afterAll(() => server.close());

async function listAllRaces() {
  const athlete = await server.createUser();
  return (await athlete.request('GET', '/races?from=2027-01-01&limit=200')).json().races;
}

it('loads 92 races, each with an unconfirmed date', async () => {
  expect((await listAllRaces()).map((race) => race.isDateConfirmed)).toEqual(Array(92).fill(false));
});

it('credits each of the 13 courses', async () => {
  const credits = (await listAllRaces())
    .filter((race) => race.outline)
    .map((race) => race.outlineCredit);
  expect(credits).toEqual(Array(13).fill('© OpenStreetMap contributors'));
});

it('loads the Boston Marathon with its published facts and elevation credit', async () => {
  const race = await getLiveRace(
    server.context.database,
    deriveCatalogueRaceId('boston-marathon-2027'),
  );
  expect(race).toMatchObject({
    date: '2027-04-19',
    ascentM: 248,
    courses: [{ totalKm: 42.195, credit: expect.stringContaining('U.S. Geological Survey') }],
  });
});

it('keeps an unknown ascent null', async () => {
  expect(
    (await listAllRaces()).find((race) => race.name === 'Cape Town Marathon').ascentM,
  ).toBeNull();
});

it('changes nothing on a second load', async () => {
  expect(await loadStarterCatalogue(server.context.database)).toEqual({
    added: 0,
    updated: 0,
    unchanged: 92,
    skipped: 0,
  });
});
