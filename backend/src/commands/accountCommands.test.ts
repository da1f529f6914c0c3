import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../../test/server/testServer';
import { ACCOUNT_COMMANDS } from './accountCommands';

const server = await startTestServer();
afterAll(() => server.close());

const runCommand = (name, ...args) => ACCOUNT_COMMANDS[name].run(server.context.database, args);
const getAccount = async (user) => (await user.request('GET', '/me')).json();

it('grants Pro until the end of the given day', async () => {
  const user = await server.createUser();
  await runCommand('grant-pro', user.email.toUpperCase(), '2099-12-31');
  expect(await getAccount(user)).toMatchObject({
    isPro: true,
    proExpiresAt: '2099-12-31T23:59:59.999Z',
  });
});

it('refuses an ambiguous date', async () => {
  await expect(runCommand('grant-pro', 'a@example.com', '01/02/2099')).rejects.toThrow(
    'YYYY-MM-DD',
  );
});

it('revokes the editor role from an open session', async () => {
  const user = await server.createUser({ editor: true });
  await runCommand('revoke-editor', user.email);
  expect((await getAccount(user)).isEditor).toBe(false);
});

it('fails to revoke from an address that has no account', async () => {
  await expect(runCommand('revoke-editor', 'typo@example.com')).rejects.toThrow('No account');
});
