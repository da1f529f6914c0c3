import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { MAX_GPX_BYTES } from '@taperline/domain/courses';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from '../../../test/server/testServer';
import { buildLegCourse, buildRaceFields, buildRaceGpx } from '../../../test/support/catalogue';
import { buildCreateChange, buildRecord } from '../../../test/support/records';
import { importRaces } from '../services/catalogueImport';

const FILE_PART_HEADER = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

let server: TestServer;
let editor: TestUser;
let athlete: TestUser;

beforeAll(async () => {
  server = await startTestServer();
  editor = await server.createUser({ editor: true });
  athlete = await server.createUser({ pro: true });
});
afterAll(() => server.close());

async function postRace(overrides = {}) {
  return (await editor.request('POST', '/races', { ...buildRaceFields(), ...overrides })).json();
}

function putRace(race, overrides = {}) {
  return editor.request('PUT', `/races/${race.id}`, { ...race, ...overrides });
}

async function getRace(id: string) {
  return (await athlete.request('GET', `/races/${id}`)).json();
}

function uploadGpx(content: string | Uint8Array) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'course.gpx');
  return editor.request('POST', '/races/gpx', form);
}

function postMultipartBody(payload, contentType = 'multipart/form-data; boundary=x') {
  const headers = { authorization: `Bearer ${editor.token}`, 'content-type': contentType };
  return server.app.inject({ method: 'POST', url: '/races/gpx', headers, payload });
}

it.each([
  ['POST', '/races'],
  ['PUT', `/races/${randomUUID()}`],
  ['DELETE', `/races/${randomUUID()}`],
  ['POST', '/races/gpx'],
])('%s %s requires the editor role', async (method, url) => {
  expect((await athlete.request(method, url, {})).json().code).toBe('editor_required');
});

describe('POST /races', () => {
  it('makes the race searchable', async () => {
    const { id } = await postRace({ name: 'Zürich Lakeside Run' });
    const response = await athlete.request('GET', '/races?q=lakeside+zurich');
    expect(response.json().races).toMatchObject([{ id }]);
  });

  it.each(['ch', 'Switzerland'])('stores the country %s as its code', async (country) => {
    expect((await postRace({ country })).country).toBe('CH');
  });

  it('builds a course from coursePoints', async () => {
    const coursePoints = [
      { lat: 55, lon: 13, eleM: 10 },
      { lat: 55.38, lon: 13, eleM: 60 },
    ];
    expect((await postRace({ coursePoints })).courses).toMatchObject([
      { totalKm: 42.195, ascentM: 50 },
    ]);
  });

  it.each([
    ['name', { name: '  ' }],
    ['date', { date: '2027-02-30' }],
    ['country', { country: 'XX' }],
    ['timeZone', { timeZone: 'Europe/Atlantis' }],
    ['website', { website: 'ftp://example.com' }],
    ['distanceKm', { distanceKm: 10 }],
    ['courses.0.legIndex', { courses: [buildLegCourse(1)] }],
    ['courses.1.legIndex', { courses: [buildLegCourse(), buildLegCourse()] }],
    ['courses.0.totalKm', { courses: [{ ...buildLegCourse(), totalKm: 0 }] }],
  ])('names an invalid %s', async (field, overrides) => {
    expect(await postRace(overrides)).toMatchObject({ code: 'invalid_request', field });
  });
});

describe('PUT /races/:id', () => {
  it('records only the changed aspect in the next version', async () => {
    const race = await postRace({ courses: [buildLegCourse()] });
    await putRace(race, { date: '2040-05-06' });
    expect(await getRace(race.id)).toMatchObject({
      date: '2040-05-06',
      version: 2,
      revisions: [{ aspect: 'date', version: 2 }],
    });
  });

  it('accepts only one of two simultaneous saves of the same version', async () => {
    const race = await postRace();
    const responses = await Promise.all([
      putRace(race, { city: 'Lund' }),
      putRace(race, { city: 'Ystad' }),
    ]);
    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
  });

  it('replaces the race unconditionally without a version', async () => {
    const response = await putRace(await postRace(), { version: undefined, city: 'Lund' });
    expect(response.json()).toMatchObject({ city: 'Lund', version: 2 });
  });
});

describe('DELETE /races/:id', () => {
  it('removes the race from the search', async () => {
    const { id } = await postRace({ name: 'Discontinued Run' });
    await editor.request('DELETE', `/races/${id}`);
    expect((await athlete.request('GET', '/races?q=discontinued')).json().races).toEqual([]);
  });

  it('refuses an outdated version', async () => {
    const race = await postRace();
    await putRace(race, { city: 'Lund' });
    expect((await editor.request('DELETE', `/races/${race.id}?version=1`)).statusCode).toBe(409);
  });

  it("leaves an athlete's copy whole", async () => {
    const race = await postRace();
    const copy = buildRecord('plannedRace', { ...race, catalogueRaceId: race.id });
    await athlete.request('POST', '/sync', { changes: [buildCreateChange(copy)] });

    await editor.request('DELETE', `/races/${race.id}`);

    const { records } = (await athlete.request('GET', '/sync')).json();
    expect(records).toMatchObject([{ fields: { ...copy.fields, deletedAt: null } }]);
  });
});

describe('POST /races/gpx', () => {
  it('returns the distance, ascent and checkpoints', async () => {
    expect((await uploadGpx(buildRaceGpx())).json()).toMatchObject({
      totalKm: expect.closeTo(10, 1),
      ascentM: expect.closeTo(180, -1),
      checkpoints: [{ name: 'Summit Hut', km: expect.closeTo(5, 1) }],
    });
  });

  it('names the fault of a file that is not GPX', async () => {
    const response = await uploadGpx('Start at the harbour');
    expect([response.statusCode, response.json().code]).toEqual([400, 'notXml']);
  });

  it('refuses a file over the size limit', async () => {
    expect((await uploadGpx(new Uint8Array(MAX_GPX_BYTES + 1))).statusCode).toBe(413);
  });

  it('refuses a file that exceeds the size limit between two chunks', async () => {
    async function* generateChunks() {
      yield FILE_PART_HEADER + 'a'.repeat(MAX_GPX_BYTES);
      await setImmediate();
      yield 'a\r\n--x--\r\n';
    }
    expect((await postMultipartBody(Readable.from(generateChunks()))).statusCode).toBe(413);
  });

  it('refuses a truncated multipart body', async () => {
    expect((await postMultipartBody(`${FILE_PART_HEADER}<gpx>`)).statusCode).toBe(400);
  });

  it('refuses a multipart body without a boundary', async () => {
    expect((await postMultipartBody('<gpx/>', 'multipart/form-data')).statusCode).toBe(400);
  });

  it('refuses a request without a file', async () => {
    expect((await editor.request('POST', '/races/gpx', {})).json().field).toBe('file');
  });
});

describe('importing a race again', () => {
  async function importRace(id: string, overrides = {}) {
    await importRaces(server.context.database, [{ id, fields: buildRaceFields(overrides) }]);
    return getRace(id);
  }

  it('updates it if no editor has changed it', async () => {
    const { id } = await importRace(randomUUID());
    expect(await importRace(id, { city: 'Lund' })).toMatchObject({ city: 'Lund', version: 2 });
  });

  it("keeps an editor's change", async () => {
    const race = await importRace(randomUUID());
    await putRace(race, { isDateConfirmed: true });
    expect((await importRace(race.id)).isDateConfirmed).toBe(true);
  });

  it('does not restore it after a deletion', async () => {
    const { id } = await importRace(randomUUID());
    await editor.request('DELETE', `/races/${id}`);
    expect((await importRace(id)).code).toBe('race_not_found');
  });
});
