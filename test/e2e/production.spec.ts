import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';
import { startMailInbox } from '../../dev/server/mailInbox';
import { createSignInFlow } from '../server/signInFlow';
import { createTestDatabase } from '../server/testDatabase';
import { buildCreateChange, buildRecord } from '../support/records';
import { buildMarathonSeason } from '../support/trainingRecords';

// These tests run the output of `npm run build`, configured by environment variables alone.
test.describe.configure({ mode: 'default' });

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let inbox: Awaited<ReturnType<typeof startMailInbox>>;
let server: Awaited<ReturnType<typeof startServer>>;

function buildEnvironment() {
  return {
    ...process.env,
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    SECRET_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Taperline <sign-in@example.com>',
    LOG_LEVEL: 'info',
  };
}

async function startServer() {
  const child = spawn('npm', ['start', '--silent'], {
    env: buildEnvironment(),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  const logEntries: { msg: string; pid: number }[] = [];
  createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));
  const findListeningEntry = () => logEntries.find(({ msg }) => msg.startsWith('Server listening'));
  await expect.poll(findListeningEntry, { timeout: 60_000 }).toBeDefined();
  const { msg, pid } = findListeningEntry()!;

  return {
    url: msg.split(' ').at(-1)!,
    /** Sends SIGTERM and resolves to the exit code. */
    async stop() {
      process.kill(pid, 'SIGTERM');
      const [exitCode] = await exitPromise;
      return exitCode;
    },
  };
}

function runScript(args: string[], overrides = {}) {
  return promisify(execFile)('npm', ['run', '--silent', ...args], {
    env: { ...buildEnvironment(), ...overrides },
  });
}

async function signInBySmtp() {
  const { token, user } = await createSignInFlow(
    server.url,
    () => inbox.messages[0].code!,
  ).signIn();
  const sendRequest = (method: string, path: string, body?: object) =>
    fetch(server.url + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
  const getJson = async (path: string) => (await sendRequest('GET', path)).json();
  return { email: user.email, sendRequest, getJson };
}

test.beforeAll(async () => {
  database = await createTestDatabase();
  inbox = await startMailInbox();
  server = await startServer();
});

test.afterAll(async () => {
  await server.stop();
  await Promise.all([inbox.close(), database.drop()]);
});

test('the production server answers /health', async () => {
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test('the production server signs in with a code sent by SMTP', async () => {
  const { email, getJson } = await signInBySmtp();
  expect(await getJson('/me')).toMatchObject({ email, isPro: false, isEditor: false });
});

test('the production server serves the admin screen', async ({ page }) => {
  await page.goto(`${server.url}/admin`);
  await expect(page.getByRole('heading', { name: 'Edit the race catalogue' })).toBeVisible();
});

test('the production server has no dev route', async () => {
  const { email, sendRequest, getJson } = await signInBySmtp();
  const paths = Object.keys((await getJson('/openapi.json')).paths);

  expect(paths).toContain('/races');
  expect(paths.filter((path) => path.startsWith('/dev'))).toEqual([]);
  expect((await sendRequest('POST', '/dev/session', { email, pro: true })).status).toBe(404);
  expect((await sendRequest('PUT', '/dev/entitlement', { isPro: true })).status).toBe(404);
});

test('the production server does not take a client’s word for Pro', async () => {
  const { sendRequest, getJson } = await signInBySmtp();
  const claim = { isPro: true, proExpiresAt: '2100-01-01T00:00:00.000Z' };
  const change = buildCreateChange(buildRecord('profile', {}));

  await sendRequest('POST', '/me/entitlement', claim);
  await sendRequest('POST', '/sync', {
    changes: [{ ...change, fields: { ...change.fields, ...claim } }],
  });

  expect((await getJson('/me')).isPro).toBe(false);
});

test('the production server refuses Pro features to a free account', async () => {
  const { sendRequest } = await signInBySmtp();

  const pushResponse = await sendRequest('POST', '/sync', {
    changes: [buildCreateChange(buildMarathonSeason().plan)],
  });

  expect((await pushResponse.json()).results).toMatchObject([
    { status: 'refused', code: 'pro_required' },
  ]);
  expect((await sendRequest('POST', '/plans', {})).status).toBe(403);
});

test('the built operator command loads the starter catalogue', async () => {
  const { getJson } = await signInBySmtp();
  await runScript(['operator', 'load-catalogue']);
  expect((await getJson('/races?q=boston&from=2027-01-01')).races).toMatchObject([
    { name: 'Boston Marathon' },
  ]);
});

test('the built operator command grants the editor role', async () => {
  const { email, getJson } = await signInBySmtp();
  await runScript(['operator', 'grant-editor', email]);
  expect((await getJson('/me')).isEditor).toBe(true);
});

test('the production server names a missing setting instead of starting', async () => {
  await expect(runScript(['start'], { SECRET_KEY: '' })).rejects.toThrow('SECRET_KEY is not set');
});

test('the production server exits with code 0 on SIGTERM', async () => {
  const secondServer = await startServer();
  expect(await secondServer.stop()).toBe(0);
});
