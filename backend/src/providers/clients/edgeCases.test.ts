import { describe, expect, it, vi } from 'vitest';
import { getStravaActivityId } from '../../../../dev/server/providers/strava';
import { buildSession, startProviderHarness } from '../../../../test/server/providerHarness';
import { convertOuraDays, convertOuraWorkout } from './ouraDocuments';
import { convertStravaActivity } from './stravaActivity';

const { connectProvider, standIns } = await startProviderHarness();

async function getStatusAfterResponse(provider, response) {
  const connection = await connectProvider(provider, []);
  connection.standIn.interceptRequest = () => response;
  await connection.syncNow();
  return connection.getStatus();
}

it.each([
  [
    'strava',
    401,
    { errors: [{ field: 'activity:read_permission', code: 'missing' }] },
    'missing_scope',
  ],
  ['strava', 403, { errors: [{ resource: 'Application', code: 'Inactive' }] }, 'app_rejected'],
  ['suunto', 401, 'Access denied. (SubscriptionKeyInvalid)', 'app_rejected'],
  ['suunto', 401, 'Slow down. (RateLimitExceeded)', 'rate_limited'],
  ['suunto', 403, 'Out of call volume quota.', 'rate_limited'],
  ['oura', 401, { detail: 'Missing workout scope' }, 'missing_scope'],
  ['oura', 403, { detail: 'Subscription expired' }, 'membership_lapsed'],
  ['wahoo', 422, '', 'app_rejected'],
])('does not mistake %s %i %j for an expired token', async (provider, status, body, errorCode) => {
  expect(await getStatusAfterResponse(provider, { status, body })).toMatchObject({ errorCode });
});

it.each([
  ['suunto', { 'retry-after': '7200' }, () => Date.now() + 7_200_000],
  ['oura', { 'retry-after': '7200' }, () => Date.now() + 7_200_000],
  ['wahoo', { 'x-ratelimit-reset': '7200' }, () => Date.now() + 7_200_000],
  [
    'strava',
    { 'x-readratelimit-limit': '100,1000', 'x-readratelimit-usage': '3,1000' },
    () => new Date().setUTCHours(24, 0, 0, 0),
  ],
])('waits as long as the headers of %s require', async (provider, headers, getEarliestMs) => {
  const earliestMs = getEarliestMs();
  const { backoffUntil } = await getStatusAfterResponse(provider, {
    status: 429,
    body: '',
    headers,
  });
  expect(Date.parse(backoffUntil)).toBeGreaterThanOrEqual(earliestMs);
});

describe('Strava', () => {
  it('keeps an id above 2^53 exact', async () => {
    const session = buildSession(1);
    const connection = await connectProvider('strava', [session]);
    expect(await connection.listRecords('activity')).toMatchObject([
      { externalId: getStravaActivityId(session) },
    ]);
  });

  it('ignores estimated power', () => {
    const activity = {
      id: '1',
      sport_type: 'Ride',
      start_date: '2026-05-01T08:00:00Z',
      moving_time: 60,
      elapsed_time: 60,
      average_watts: 150,
      device_watts: false,
    };
    const recording = convertStravaActivity(activity, {
      time: { data: [0] },
      watts: { data: [150] },
    });
    expect(recording).toMatchObject({ avgPowerW: null, samples: [{ power: null }] });
  });

  it('stops reading a list that never ends', async () => {
    const status = await getStatusAfterResponse('strava', { status: 200, body: [{ id: 1 }] });
    expect(status.errorCode).toBe('invalid_response');
  });
});

describe('Suunto', () => {
  it('recovers by itself from a false invalid_grant', async () => {
    const connection = await connectProvider('suunto', []);
    connection.athlete.expireAccessTokens();
    connection.standIn.interceptRequest = (url) =>
      url === '/oauth/token' ? { status: 400, body: { error: 'invalid_grant' } } : undefined;
    await connection.syncNow();
    expect((await connection.getStatus()).status).toBe('expired');
    connection.standIn.interceptRequest = undefined;
    await connection.advanceSchedule(25 * 60);
    expect((await connection.getStatus()).status).toBe('connected');
  });
});

describe('Oura', () => {
  const workout = {
    id: 'a',
    activity: 'trail_running',
    start_datetime: '2026-05-01T23:00:00.000-07:00',
    end_datetime: '2026-05-01T23:45:00.000-07:00',
    intensity: 'hard',
    source: 'autodetected',
  };

  it('takes the duration and the UTC offset from the timestamps', () => {
    expect(convertOuraWorkout(workout).recording).toMatchObject({
      sport: 'run',
      durationSec: 2700,
      utcOffsetMin: -420,
      effort: 'hard',
    });
  });

  it('skips detected everyday movement', () => {
    expect(convertOuraWorkout({ ...workout, activity: 'houseWork' })).toBeUndefined();
  });

  it('sums the sleep of a day without its deleted periods', () => {
    const day = '2026-05-01';
    const periods = [
      ['long_sleep', 25_000],
      ['late_nap', 1200],
      ['deleted', 900],
    ].map(([type, durationSec]) => ({ day, type, total_sleep_duration: durationSec }));
    expect(convertOuraDays([{ day, score: 64 }], [{ day, score: null }], periods)).toEqual([
      { date: day, readinessScore: 64, sleepScore: null, sleepSec: 26_200 },
    ]);
  });

  it('does not rewrite unchanged days', async () => {
    const connection = await connectProvider('oura', []);
    const days = await connection.listRecords('readiness');
    await connection.syncNow();
    expect(days.length).toBeGreaterThanOrEqual(90);
    expect(await connection.listRecords('readiness')).toEqual(expect.arrayContaining(days));
  });

  it('imports readiness when only that was granted', async () => {
    const connection = await connectProvider('oura', [], { scope: 'daily' });
    expect(await connection.listRecords('readiness')).not.toEqual([]);
  });
});

describe('Wahoo', () => {
  it('does not follow a file redirect to an unlisted origin', async () => {
    const otherServer = standIns.suunto;
    otherServer.interceptRequest = vi.fn();
    standIns.wahoo.interceptRequest = (url) =>
      url.startsWith('/files/')
        ? { status: 302, body: '', headers: { location: otherServer.url } }
        : undefined;
    const connection = await connectProvider('wahoo', [buildSession(1)]);
    expect((await connection.getStatus()).failedActivityCount).toBe(1);
    expect(otherServer.interceptRequest).not.toHaveBeenCalled();
  });
});
