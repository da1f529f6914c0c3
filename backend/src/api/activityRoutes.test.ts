import { gunzipSync, gzipSync } from 'node:zlib';
import { decodeSamples, MAX_ACTIVITY_FILE_BYTES } from '@taperline/domain/analysis';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { importFile, listStoredRecords } from '../../../test/server/activityRequests';
import { createChange, pushChanges } from '../../../test/server/syncRequests';
import { startTestServer, type TestUser } from '../../../test/server/testServer';
import { buildTcx } from '../../../test/support/activityFiles';
import { buildSessionMessage, encodeFit } from '../../../test/support/fitFiles';
import { buildRawSamples } from '../../../test/support/recordings';
import { listSampledActivityIds } from '../db/activitySamples';

const SAMPLES = buildRawSamples({ durationSec: 3600, speed: 3, hr: 150 }).filter(
  ({ t }) => t % 30 === 0,
);
const RUN_TCX = buildTcx([SAMPLES]);

const server = await startTestServer();
let user: TestUser;
beforeEach(async () => {
  user = await server.createUser();
});
afterAll(() => server.close());

async function importRun(): Promise<string> {
  return (await importFile(user, RUN_TCX)).json().addedIds[0];
}

describe('POST /activities/import', () => {
  it('stores a file once when it is sent twice at the same time', async () => {
    const responses = await Promise.all([importFile(user, RUN_TCX), importFile(user, RUN_TCX)]);

    expect(responses.map((response) => response.json().knownCount).sort()).toEqual([0, 1]);
    expect(await listStoredRecords(server, user, 'activity')).toHaveLength(1);
  });

  it('matches an evening run in Denver to the workout of its local day', async () => {
    await pushChanges(user, createChange('workout', { date: '2027-01-12' }));
    const tcx = buildTcx([SAMPLES], { startTime: '2027-01-13T02:30:00Z' });

    const { addedIds } = (await importFile(user, tcx, '?timeZone=America/Denver')).json();

    expect(await listStoredRecords(server, user, 'workout')).toMatchObject([
      { status: 'done', activityId: addedIds[0] },
    ]);
  });

  it('stores the load of a matched workout from the current threshold', async () => {
    await pushChanges(user, createChange('workout', { date: '2027-01-12' }));
    await pushChanges(user, createChange('profile', { thresholdPaceSecPerKm: 300 }));

    await importFile(user, buildTcx([SAMPLES], { startTime: '2027-01-12T08:00:00Z' }));

    expect(await listStoredRecords(server, user, 'workout')).toMatchObject([
      { status: 'done', estLoad: expect.closeTo(68.39) },
    ]);
  });

  it('finishes a triathlon with the three legs of one file', async () => {
    await pushChanges(
      user,
      createChange('plannedRace', { date: '2027-01-05', sport: 'tri', distanceKm: 51.5 }),
    );
    const fit = encodeFit([
      buildSessionMessage('swim', 0, 1800, 1500),
      buildSessionMessage('transition', 1800, 120),
      buildSessionMessage('bike', 1920, 4200, 40_000),
      buildSessionMessage('transition', 6120, 60),
      buildSessionMessage('run', 6180, 3000, 10_000),
    ]);

    const { addedIds } = (await importFile(user, fit)).json();

    expect(addedIds).toHaveLength(3);
    expect(await listStoredRecords(server, user, 'plannedRace')).toMatchObject([
      { status: 'finished', resultTimeSec: 9180 },
    ]);
  });

  it.each([
    ['damaged_file', 400, RUN_TCX.slice(0, -50)],
    ['compressed_file', 400, gzipSync(RUN_TCX)],
    [
      'implausible_values',
      400,
      encodeFit([buildSessionMessage('run', 0, 60, 200), buildSessionMessage('bike', 60, 60, 2e7)]),
    ],
    ['file_too_large', 413, Buffer.alloc(MAX_ACTIVITY_FILE_BYTES + 1)],
  ])('answers %s with %i and stores nothing', async (code, statusCode, content) => {
    const response = await importFile(user, content);

    expect([response.statusCode, response.json().code]).toEqual([statusCode, code]);
    expect(await listStoredRecords(server, user, 'activity')).toEqual([]);
  });
});

describe('GET /activities/:id/samples', () => {
  it('returns delta columns', async () => {
    const response = await user.request('GET', `/activities/${await importRun()}/samples`);

    expect(decodeSamples(response.json()).distanceM).toEqual(
      SAMPLES.map(({ distanceM }) => distanceM),
    );
  });

  it('returns the stored gzip to a client that accepts it', async () => {
    const response = await server.app.inject({
      url: `/activities/${await importRun()}/samples`,
      headers: { authorization: `Bearer ${user.token}`, 'accept-encoding': 'gzip, br' },
    });

    expect(response.headers['content-encoding']).toBe('gzip');
    expect(JSON.parse(String(gunzipSync(response.rawPayload))).t).toHaveLength(SAMPLES.length);
  });

  it('answers 404 to another athlete', async () => {
    const otherUser = await server.createUser();

    const response = await otherUser.request('GET', `/activities/${await importRun()}/samples`);

    expect(response.statusCode).toBe(404);
  });
});

it('exports the samples with the account', async () => {
  const activityId = await importRun();

  const [entry] = (await user.request('GET', '/me/export')).json().activitySamples;

  expect(entry.activityId).toBe(activityId);
  expect(entry.samples[1]).toEqual({ t: 30, hr: 150, speed: 3, distanceM: 90 });
});

it('deletes the samples with the account', async () => {
  await importRun();

  await user.request('DELETE', '/me');
  await server.runJobs();

  expect(await listSampledActivityIds(server.context.database, user.id)).toEqual([]);
});
