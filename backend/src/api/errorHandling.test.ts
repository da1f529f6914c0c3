import { MAX_PUSH_BYTES, MAX_PUSH_CHANGE_COUNT } from '@taperline/domain/sync';
import { afterAll, describe, expect, it } from 'vitest';
import { runMaintenanceStatement } from '../../../dev/server/localDatabase';
import { findTablesContaining } from '../../../test/server/tableSearch';
import { startTestServer } from '../../../test/server/testServer';
import { createLogger } from '../core/logger';

const logLines = [];
const logger = createLogger('info', { write: (line) => logLines.push(line) });
const server = await startTestServer({ logger, hasWorker: true });
const user = await server.createUser();
afterAll(() => server.close());

function postSync(payload, contentType = 'application/json') {
  const headers = { authorization: `Bearer ${user.token}`, 'content-type': contentType };
  return server.app.inject({ method: 'POST', url: '/sync', payload, headers });
}

it.each([
  ['malformed JSON', 400, 'invalid_request', () => postSync('{"changes":')],
  [
    'too many changes',
    400,
    'invalid_request',
    () => postSync({ changes: Array(MAX_PUSH_CHANGE_COUNT + 1).fill({}) }),
  ],
  ['an oversize body', 413, 'payload_too_large', () => postSync(' '.repeat(MAX_PUSH_BYTES + 1))],
  ['an unknown media type', 415, 'unsupported_media_type', () => postSync('<a/>', 'text/xml')],
  ['an unknown path', 404, 'not_found', () => server.app.inject('/missing')],
  ['a malformed path', 400, 'invalid_request', () => server.app.inject('/%zz')],
  ['a missing token', 401, 'unauthenticated', () => server.app.inject('/sync')],
])('answers %s with %i %s', async (_, statusCode, code, sendRequest) => {
  const response = await sendRequest();
  expect(response.statusCode).toBe(statusCode);
  expect(response.json()).toMatchObject({ code, message: expect.any(String) });
});

it('names the field in a validation error', async () => {
  expect((await postSync({})).json()).toMatchObject({
    field: 'changes',
    message: 'changes is required',
  });
});

it('logs neither query strings nor tokens', async () => {
  await user.request('GET', '/me?private=query-value');
  const log = logLines.join('');
  expect(log).toContain('"path":"/me"');
  expect(log).not.toContain('query-value');
  expect(log).not.toContain(user.token);
});

describe('when PostgreSQL drops its connections', () => {
  const { databaseUrl } = server.context.settings;
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const runStatement = (statement) => runMaintenanceStatement(databaseUrl, statement);
  const getStatusCode = async () => (await user.request('GET', '/me')).statusCode;

  async function runDuringOutage(operation) {
    await runStatement(`alter database ${databaseName} allow_connections false`);
    await runStatement(`select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = '${databaseName}' and backend_type = 'client backend'`);
    const result = await operation();
    await runStatement(`alter database ${databaseName} allow_connections true`);
    return result;
  }

  it('answers 503 instead of 401, and recovers', async () => {
    expect(await runDuringOutage(getStatusCode)).toBe(503);
    expect(await getStatusCode()).toBe(200);
  });

  it('resumes running jobs', async () => {
    await runDuringOutage(getStatusCode);
    const deletedUser = await server.createUser();
    await deletedUser.request('DELETE', '/me');
    await expect
      .poll(() => findTablesContaining(server.context.pool, deletedUser.id), { timeout: 30_000 })
      .toEqual([]);
  });
});
