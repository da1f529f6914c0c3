import { afterAll, expect, it } from 'vitest';
import { createSignInFlow } from '../../test/server/signInFlow';
import { createTestDatabase } from '../../test/server/testDatabase';
import { startDevServer } from './startDevServer';

const database = await createTestDatabase();
const { app, url, close } = await startDevServer({
  databaseUrl: database.url,
  port: 0,
  appOrigins: [],
});
afterAll(async () => {
  await close();
  await database.drop();
});

it('signs an athlete in with the code that SMTP delivered', async () => {
  const readCode = async () =>
    (await app.inject('/dev/mail?to=mail@example.com')).json().messages[0].code;
  const { user } = await createSignInFlow(url, readCode).signIn('mail@example.com');
  expect(user).toMatchObject({ email: 'mail@example.com' });
});

it('unlocks Pro through the local entitlement source', async () => {
  const session = await app.inject({
    method: 'POST',
    url: '/dev/session',
    payload: { email: 'new@example.com' },
  });
  const headers = { authorization: `Bearer ${session.json().token}` };
  await app.inject({ method: 'PUT', url: '/dev/entitlement', payload: { isPro: true }, headers });
  const account = await app.inject({ method: 'POST', url: '/me/entitlement', headers });
  expect([session.json().user.isPro, account.json().isPro]).toEqual([false, true]);
});

it.each([
  ['POST', '/dev/session'],
  ['GET', '/dev/mail'],
  ['GET', '/dev/inbox'],
])('refuses %s %s from the local network', async (method, path) => {
  const response = await app.inject({ method, url: path, remoteAddress: '192.0.2.10' });
  expect(response.statusCode).toBe(403);
});
