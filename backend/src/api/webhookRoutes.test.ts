import { createHmac } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { STAND_IN_CREDENTIALS } from '../../../dev/server/providers/standInServer';
import { getStravaActivityId } from '../../../dev/server/providers/strava';
import { buildSession, startProviderHarness } from '../../../test/server/providerHarness';

const { server, logLines, connectProvider, runDelayedJobs } = await startProviderHarness();
const { webhookSecret } = STAND_IN_CREDENTIALS;

async function deliverEvent(url, payload, headers = {}) {
  const response = await server.app.inject({
    method: 'POST',
    url,
    payload,
    headers: { 'content-type': 'application/json', ...headers },
  });
  await server.runJobs();
  return response.statusCode;
}

describe('Strava', () => {
  const path = `/webhooks/strava/${webhookSecret}`;

  function deliverActivityEvent({ athlete }, aspect, session) {
    const ids = `"object_id":${getStravaActivityId(session)},"owner_id":${athlete.id}`;
    return deliverEvent(path, `{"object_type":"activity","aspect_type":"${aspect}",${ids}}`);
  }

  function deliverRevocation({ athlete: { id } }) {
    return deliverEvent(path, {
      object_type: 'athlete',
      object_id: id,
      owner_id: id,
      updates: { authorized: 'false' },
    });
  }

  it('echoes the subscription challenge', async () => {
    const response = await server.app.inject(`${path}?hub.mode=subscribe&hub.challenge=abc`);
    expect(response.json()).toEqual({ 'hub.challenge': 'abc' });
  });

  it.each(['/webhooks/strava', '/webhooks/strava/wrong-secret'])('refuses %s', async (url) => {
    expect(await deliverEvent(url, {})).toBe(403);
  });

  it('answers a malformed event with 400', async () => {
    expect(await deliverEvent(path, '{')).toBe(400);
  });

  it('does not log the secret', async () => {
    await deliverEvent(path, {});
    expect(logLines.join('')).not.toContain(webhookSecret);
  });

  it('imports an upload that is older than the overlap', async () => {
    const connection = await connectProvider('strava', []);
    connection.athlete.sessions = [buildSession(60)];
    await deliverActivityEvent(connection, 'create', buildSession(60));
    expect((await connection.getStatus()).activityCount).toBe(1);
  });

  it('removes an activity that was deleted', async () => {
    const connection = await connectProvider('strava', [buildSession(2), buildSession(1)]);
    await deliverActivityEvent(connection, 'delete', connection.athlete.sessions.pop());
    expect((await connection.getStatus()).activityCount).toBe(1);
  });

  it('ignores a deletion that the API does not confirm', async () => {
    const connection = await connectProvider('strava', [buildSession(1)]);
    await deliverActivityEvent(connection, 'delete', buildSession(1));
    expect((await connection.getStatus()).activityCount).toBe(1);
  });

  it('handles an event that met a 429 after the back-off', async () => {
    const connection = await connectProvider('strava', [buildSession(1)]);
    connection.athlete.isRateLimited = true;
    await deliverActivityEvent(connection, 'delete', connection.athlete.sessions.pop());
    connection.athlete.isRateLimited = false;
    await connection.advanceSchedule(15);
    await runDelayedJobs();
    expect((await connection.getStatus()).activityCount).toBe(0);
  });

  it('disconnects and removes the data when access is revoked', async () => {
    const connection = await connectProvider('strava', [buildSession(1)]);
    connection.athlete.tokenPairs = [];
    await deliverRevocation(connection);
    expect(await connection.getStatus()).toMatchObject({
      status: 'disconnected',
      activityCount: 0,
    });
  });

  it('ignores a revocation that the API does not confirm', async () => {
    const connection = await connectProvider('strava', []);
    await deliverRevocation(connection);
    expect((await connection.getStatus()).status).toBe('connected');
  });
});

describe('Suunto', () => {
  it.each([
    ['imports on a signed event', webhookSecret, 200, 1],
    ['refuses a wrong signature', 'wrong-secret', 403, 0],
  ])('%s', async (_, secret, expectedStatusCode, expectedCount) => {
    const connection = await connectProvider('suunto', []);
    connection.athlete.sessions = [buildSession(60, { uploadedAt: new Date() })];
    const payload = `{ "type": "WORKOUT_CREATED", "username": "${connection.athlete.id}" }`;
    const headers = {
      'x-hmac-sha256-signature': createHmac('sha256', secret).update(payload).digest('hex'),
    };
    expect(await deliverEvent('/webhooks/suunto', payload, headers)).toBe(expectedStatusCode);
    expect((await connection.getStatus()).activityCount).toBe(expectedCount);
  });
});
