import { describe, expect, it, onTestFinished } from 'vitest';
import {
  APP_REDIRECT_URI,
  buildSession,
  startProviderHarness,
} from '../../../test/server/providerHarness';
import { findTablesContaining } from '../../../test/server/tableSearch';
import { enqueueJob } from '../db/jobs';

const { server, standIns, logLines, submitConsent, obtainTicket, connectProvider, runDelayedJobs } =
  await startProviderHarness();
const { database, pool, providerClients } = server.context;

const OUTAGE_RESPONSE = { status: 503, body: '' };

const redeemTicket = async (user, ticket, provider = 'strava') =>
  (await user.request('POST', `/connections/${provider}/redeem`, { ticket })).statusCode;
const getStravaStatus = async (user) =>
  (await user.request('GET', '/connections')).json().connections[0];

describe('connecting', () => {
  it('links nothing at the callback', async () => {
    const user = await server.createUser();
    await obtainTicket(user, 'strava');
    expect((await getStravaStatus(user)).status).toBe('disconnected');
  });

  it('refuses the ticket of an attempt that another user started', async () => {
    const ticket = await obtainTicket(await server.createUser(), 'strava');
    expect(await redeemTicket(await server.createUser(), ticket)).toBe(400);
  });

  it('redeems a ticket once', async () => {
    const user = await server.createUser();
    const ticket = await obtainTicket(user, 'strava');
    expect([await redeemTicket(user, ticket), await redeemTicket(user, ticket)]).toEqual([
      204, 400,
    ]);
  });

  it('refuses an expired ticket', async () => {
    const user = await server.createUser();
    const ticket = await obtainTicket(user, 'strava');
    await pool.query(
      "update connection_attempts set expires_at = expires_at - interval '20 minutes'",
    );
    expect(await redeemTicket(user, ticket)).toBe(400);
  });

  it('issues no second ticket for a repeated callback', async () => {
    const callbackRequest = await submitConsent(await server.createUser(), 'strava');
    await server.app.inject(callbackRequest);
    expect((await server.app.inject(callbackRequest)).statusCode).toBe(400);
  });

  it('returns to the app with an error when consent is denied', async () => {
    const callbackRequest = await submitConsent(await server.createUser(), 'strava', {
      decision: 'deny',
    });
    const { headers } = await server.app.inject(callbackRequest);
    expect(headers.location).toBe(`${APP_REDIRECT_URI}?error=access_denied`);
  });

  it.each([[['state']], [[]]])('works when Wahoo echoes %j', async (redirectParameters) => {
    standIns.wahoo.behaviour.redirectParameters = redirectParameters;
    const user = await server.createUser();
    expect(await redeemTicket(user, await obtainTicket(user, 'wahoo'), 'wahoo')).toBe(204);
  });

  it('refuses an unlisted redirect', async () => {
    const user = await server.createUser();
    const response = await user.request('POST', '/connections/strava/start', {
      redirectUri: 'other://connections',
    });
    expect(response.json().code).toBe('invalid_redirect');
  });

  it('shows a provider without keys as unavailable', async () => {
    const { strava } = providerClients;
    onTestFinished(() => void Object.assign(providerClients, { strava }));
    providerClients.strava = undefined;
    expect((await getStravaStatus(await server.createUser())).isAvailable).toBe(false);
  });
});

it('keeps provider tokens out of the tables, the export and the log', async () => {
  const connection = await connectProvider('strava', []);
  connection.standIn.interceptRequest = () => OUTAGE_RESPONSE;
  await connection.syncNow();
  const exportText = (await connection.user.request('GET', '/me/export')).body;
  const [{ accessToken, refreshToken }] = connection.athlete.tokenPairs;
  for (const token of [accessToken, refreshToken]) {
    expect(await findTablesContaining(pool, token)).toEqual([]);
    expect(await findTablesContaining(pool, Buffer.from(token).toString('hex'))).toEqual([]);
    expect(exportText + logLines.join('')).not.toContain(token);
  }
});

describe('disconnecting', () => {
  it.each([
    ['strava', 0],
    ['wahoo', 0],
    ['suunto', 1],
    ['oura', 1],
  ])('%s leaves %i of 1 activities', async (provider, expectedCount) => {
    const connection = await connectProvider(provider, [buildSession(1)]);
    await connection.disconnect();
    expect(await connection.listRecords('activity')).toHaveLength(expectedCount);
  });

  it('lets the copy from another source take over', async () => {
    const wahoo = await connectProvider('wahoo', [buildSession(1)]);
    await connectProvider('oura', [buildSession(1)], { user: wahoo.user });
    await wahoo.disconnect();
    expect(await wahoo.listRecords('activity')).toMatchObject([
      { provider: 'oura', duplicateOfId: null },
    ]);
  });

  it('imports as far back as what was removed on the next connect', async () => {
    const connection = await connectProvider('strava', [buildSession(400), buildSession(200)]);
    await pool.query("update connections set import_from = now() - interval '300 days'");
    await connection.syncNow();
    await connection.disconnect();
    await connection.reconnect();
    expect((await connection.getStatus()).activityCount).toBe(1);
  });

  it('stores nothing from an import that is under way', async () => {
    const connection = await connectProvider('strava', []);
    connection.athlete.sessions = [buildSession(1)];
    connection.standIn.interceptRequest = async (url) => {
      if (url.includes('/streams')) await connection.user.request('DELETE', '/connections/strava');
    };
    await connection.syncNow();
    expect(await connection.getStatus()).toMatchObject({
      status: 'disconnected',
      activityCount: 0,
    });
  });

  it('does not let a delayed revocation end a newer connection', async () => {
    const connection = await connectProvider('suunto', []);
    connection.standIn.interceptRequest = () => OUTAGE_RESPONSE;
    await connection.disconnect();
    connection.standIn.interceptRequest = undefined;
    await connection.reconnect();
    await runDelayedJobs();
    await connection.syncNow();
    expect((await connection.getStatus()).status).toBe('connected');
  });
});

describe('deleting the account during a provider outage', () => {
  async function deleteAccountDuringOutage() {
    const connection = await connectProvider('suunto', [buildSession(1)]);
    connection.standIn.interceptRequest = () => OUTAGE_RESPONSE;
    await connection.user.request('DELETE', '/me');
    await server.runJobs();
    return connection;
  }

  it("removes the user's rows without waiting", async () => {
    const { user } = await deleteAccountDuringOutage();
    expect(await findTablesContaining(pool, user.id)).toEqual([]);
  });

  it('revokes access once the provider answers', async () => {
    const { athlete, standIn } = await deleteAccountDuringOutage();
    standIn.interceptRequest = undefined;
    await runDelayedJobs();
    expect(athlete.tokenPairs).toEqual([]);
  });

  it('deletes the tokens within 30 days if it never answers', async () => {
    const { athlete } = await deleteAccountDuringOutage();
    await pool.query("update provider_grants set released_at = released_at - interval '29 days'");
    await enqueueJob(database, 'deleteExpiredRows', {});
    await server.runJobs();
    const { rows } = await pool.query('select from provider_grants where external_user_id = $1', [
      athlete.id,
    ]);
    expect(rows).toEqual([]);
  });
});
