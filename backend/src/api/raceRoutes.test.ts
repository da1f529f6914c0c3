import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from '../../../test/server/testServer';
import { buildLegCourse, buildRaceFields } from '../../../test/support/catalogue';
import { getRelativeDate } from '../../../test/support/records';
import { importRaces } from '../services/catalogueImport';

const upcomingRace = { id: randomUUID(), fields: buildRaceFields({ courses: [buildLegCourse()] }) };
const pastRace = { id: randomUUID(), fields: buildRaceFields({ date: getRelativeDate(-10) }) };

let server: TestServer;
let athlete: TestUser;

beforeAll(async () => {
  server = await startTestServer();
  athlete = await server.createUser();
  await importRaces(server.context.database, [upcomingRace, pastRace]);
});
afterAll(() => server.close());

async function getJson(url: string) {
  return (await athlete.request('GET', url)).json();
}

describe('GET /races', () => {
  it('lists upcoming races by default', async () => {
    expect((await getJson('/races')).races).toMatchObject([{ id: upcomingRace.id }]);
  });

  it('lists past races for a range that ends in the past', async () => {
    expect((await getJson(`/races?to=${getRelativeDate(-5)}`)).races).toMatchObject([
      { id: pastRace.id },
    ]);
  });

  it('ignores empty parameters', async () => {
    expect((await getJson('/races?q=&sport=&from=&to=&country=')).races).toHaveLength(1);
  });

  it('gives a row an outline and its credit instead of the course', async () => {
    const [race] = (await getJson('/races')).races;
    expect(race).toMatchObject({
      outline: expect.stringMatching(/^55.0000,13.0000 /),
      outlineCredit: '© Test surveyors',
    });
    expect(race).not.toHaveProperty('courses');
  });

  it.each([
    ['sport', 'chess'],
    ['from', '2027-02-30'],
    ['limit', '5000'],
    ['cursor', `2027-13-01_${randomUUID()}`],
  ])('names an invalid %s', async (field, value) => {
    expect(await getJson(`/races?${field}=${value}`)).toMatchObject({
      code: 'invalid_request',
      field,
    });
  });

  it('requires a token', async () => {
    expect((await server.app.inject('/races')).statusCode).toBe(401);
  });
});

describe('GET /races/:id', () => {
  it('returns the course scaled to the official distance', async () => {
    const { courses } = await getJson(`/races/${upcomingRace.id}`);
    expect(courses[0].points.at(-1).km).toBe(42.195);
  });

  it('returns the points of all legs as coursePoints', async () => {
    const { coursePoints } = await getJson(`/races/${upcomingRace.id}`);
    expect(coursePoints[0]).toEqual({ lat: 55, lon: 13, eleM: 10 });
  });

  it('answers 404 for an unknown id', async () => {
    expect((await athlete.request('GET', `/races/${randomUUID()}`)).statusCode).toBe(404);
  });
});

it('GET /races/versions omits unknown ids', async () => {
  expect(await getJson(`/races/versions?id=${upcomingRace.id}&id=${randomUUID()}`)).toEqual({
    versions: [{ id: upcomingRace.id, version: 1 }],
  });
});
