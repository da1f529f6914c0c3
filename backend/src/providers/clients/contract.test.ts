import { PROVIDERS } from '@taperline/domain/records';
import { describe, expect, it, vi } from 'vitest';
import { buildSession, startProviderHarness } from '../../../../test/server/providerHarness';

const { connectProvider } = await startProviderHarness();

describe.each(PROVIDERS)('%s', (provider) => {
  it('imports the last 90 days after connecting', async () => {
    const session = buildSession(85);
    const connection = await connectProvider(provider, [buildSession(95), session]);
    expect(await connection.listRecords('activity')).toMatchObject([
      { provider, sport: 'run', startTime: session.startTime.toISOString(), durationSec: 600 },
    ]);
    expect(await connection.getStatus()).toMatchObject({
      status: 'connected',
      isSyncing: false,
      lastSyncAt: expect.any(String),
    });
  });

  it('reads every page', async () => {
    const sessions = Array.from({ length: 35 }, (_, index) =>
      buildSession(35 - index, { isManual: true }),
    );
    const connection = await connectProvider(provider, sessions);
    expect((await connection.getStatus()).activityCount).toBe(35);
  });

  it('adds nothing on a second sync', async () => {
    const connection = await connectProvider(provider, [buildSession(1)]);
    await connection.syncNow();
    expect((await connection.getStatus()).activityCount).toBe(1);
  });

  it('finds a late upload on the schedule', async () => {
    const connection = await connectProvider(provider, [buildSession(1)]);
    connection.athlete.sessions.unshift(buildSession(10, { uploadedAt: new Date() }));
    await connection.advanceSchedule(12 * 60);
    expect((await connection.getStatus()).activityCount).toBe(2);
  });

  it('keeps the new token pair across two refreshes', async () => {
    const connection = await connectProvider(provider, []);
    for (const daysAgo of [2, 1]) {
      connection.athlete.sessions.push(buildSession(daysAgo));
      connection.athlete.expireAccessTokens();
      await connection.syncNow();
    }
    expect(await connection.getStatus()).toMatchObject({ status: 'connected', activityCount: 2 });
  });

  it('expires on a rejected refresh token and keeps the activities', async () => {
    const connection = await connectProvider(provider, [buildSession(1)]);
    connection.athlete.tokenPairs = [];
    await connection.syncNow();
    expect(await connection.getStatus()).toMatchObject({ status: 'expired', activityCount: 1 });
  });

  it('works again after a reconnect', async () => {
    const connection = await connectProvider(provider, [buildSession(2)]);
    connection.athlete.tokenPairs = [];
    await connection.syncNow();
    await connection.reconnect();
    connection.athlete.sessions = [buildSession(1)];
    await connection.syncNow();
    expect(await connection.getStatus()).toMatchObject({ status: 'connected', activityCount: 2 });
  });

  describe('after a 429', () => {
    async function connectAndHitRateLimit() {
      const connection = await connectProvider(provider, []);
      Object.assign(connection.athlete, { isRateLimited: true, sessions: [buildSession(1)] });
      await connection.syncNow();
      connection.athlete.isRateLimited = false;
      return connection;
    }

    it('sends no request for 15 minutes, even on "Sync now"', async () => {
      const connection = await connectAndHitRateLimit();
      connection.standIn.interceptRequest = vi.fn();
      await connection.advanceSchedule(13);
      await connection.syncNow();
      expect(connection.standIn.interceptRequest).not.toHaveBeenCalled();
    });

    it('resumes by itself', async () => {
      const connection = await connectAndHitRateLimit();
      await connection.advanceSchedule(15);
      expect(await connection.getStatus()).toMatchObject({ errorCode: null, activityCount: 1 });
    });
  });

  it.each([
    ['HTML', { status: 200, body: '<html>' }, 'invalid_response'],
    ['the wrong shape', { status: 200, body: { message: 'ok' } }, 'invalid_response'],
    ['a 503', { status: 503, body: '' }, 'unavailable'],
  ])('reports an answer of %s', async (_, response, errorCode) => {
    const connection = await connectProvider(provider, []);
    connection.standIn.interceptRequest = () => response;
    await connection.syncNow();
    expect(await connection.getStatus()).toMatchObject({ status: 'error', errorCode });
  });

  it('revokes access on disconnect, also with an expired access token', async () => {
    const connection = await connectProvider(provider, []);
    connection.athlete.expireAccessTokens();
    await connection.disconnect();
    expect(connection.athlete.tokenPairs).toEqual([]);
    expect((await connection.getStatus()).status).toBe('disconnected');
  });
});

it.each(['strava', 'suunto', 'wahoo'])('imports samples and laps from %s', async (provider) => {
  const connection = await connectProvider(provider, [
    buildSession(1, { sport: 'bike', name: 'Hills' }),
  ]);
  expect(await connection.listRecords('activity')).toMatchObject([
    {
      sport: 'bike',
      title: 'Hills',
      hasSamples: true,
      weightedPowerW: expect.any(Number),
      laps: [{ durationSec: 360 }, { durationSec: 240 }],
    },
  ]);
});
