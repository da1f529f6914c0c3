import { randomBytes } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildSession, startProviderHarness } from '../../../../test/server/providerHarness';
import { findStoredConnection } from '../../db/connections';
import { importConnection } from './connectionImport';

const { server, standIns, connectProvider } = await startProviderHarness();
const { context } = server;

/** Answers the first request whose URL contains `urlPart` with `response`. */
function interceptOnce(standIn, urlPart, response) {
  standIn.interceptRequest = (url) => {
    if (!url.includes(urlPart)) return undefined;
    standIn.interceptRequest = undefined;
    return response;
  };
}

function recordRequestUrls(standIn) {
  const urls = [];
  standIn.interceptRequest = (url) => void urls.push(url);
  return urls;
}

it('counts a workout from two providers once', async () => {
  const sessions = [buildSession(1)];
  const strava = await connectProvider('strava', sessions);
  await connectProvider('suunto', sessions, { user: strava.user });
  const activities = await strava.listRecords('activity');
  expect(activities.map(({ duplicateOfId }) => duplicateOfId === null).sort()).toEqual([
    false,
    true,
  ]);
});

it('completes an interrupted first import beyond the overlap', async () => {
  interceptOnce(standIns.strava, '/streams', { status: 429, body: '' });
  const connection = await connectProvider('strava', [buildSession(80), buildSession(70)]);
  await connection.advanceSchedule(15);
  expect((await connection.getStatus()).activityCount).toBe(2);
});

it('does not download a known activity again', async () => {
  const connection = await connectProvider('suunto', [buildSession(1)]);
  const urls = recordRequestUrls(connection.standIn);
  await connection.syncNow();
  expect(urls.filter((url) => url.endsWith('/fit'))).toEqual([]);
});

describe('a damaged file', () => {
  function connectWithDamagedFile() {
    interceptOnce(standIns.suunto, '/fit', { status: 200, body: Buffer.from('truncated') });
    return connectProvider('suunto', [buildSession(60), buildSession(1)]);
  }

  it('does not stop the other activities', async () => {
    const connection = await connectWithDamagedFile();
    expect(await connection.getStatus()).toMatchObject({
      status: 'connected',
      activityCount: 1,
      failedActivityCount: 1,
    });
  });

  it('is downloaded again by the next import', async () => {
    const connection = await connectWithDamagedFile();
    await connection.syncNow();
    expect(await connection.getStatus()).toMatchObject({
      activityCount: 2,
      failedActivityCount: 0,
    });
  });

  it('is abandoned after a week of failures', async () => {
    const connection = await connectWithDamagedFile();
    connection.standIn.interceptRequest = (url) =>
      url.endsWith('/fit') ? { status: 500, body: '' } : undefined;
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 8 * 86_400_000 });
    onTestFinished(() => void vi.useRealTimers());
    await connection.syncNow();
    await connection.syncNow();
    expect(await connection.getStatus()).toMatchObject({
      activityCount: 1,
      failedActivityCount: 0,
    });
  });
});

describe('refreshing', () => {
  it('happens once for concurrent imports', async () => {
    const connection = await connectProvider('oura', []);
    const { grantId } = await findStoredConnection(context.database, {
      userId: connection.user.id,
      provider: 'oura',
    });
    connection.athlete.expireAccessTokens();
    const urls = recordRequestUrls(connection.standIn);
    const { signal } = new AbortController();
    await Promise.all([1, 2, 3].map(() => importConnection(context, grantId, signal)));
    expect(urls.filter((url) => url.endsWith('oauth-token'))).toHaveLength(1);
  });

  it('asks for a reconnect after SECRET_KEY changes', async () => {
    const connection = await connectProvider('strava', []);
    context.settings.secretKey = randomBytes(32);
    await connection.syncNow();
    expect((await connection.getStatus()).status).toBe('expired');
  });
});
