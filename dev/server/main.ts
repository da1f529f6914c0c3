import { mkdirSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { parseList } from '../../backend/src/core/settings';
import { METRO_PORT, runBrowserBundlers, runPhoneBundler } from './bundlers';
import { DEMO_LOGINS } from './demo/demoLogins';
import { createDatabaseIfMissing, getLocalDatabaseUrl, SetupError } from './localDatabase';
import { startDevServer } from './startDevServer';

const BROWSER_APP_URL = `http://localhost:${METRO_PORT}`;

function findNetworkAddress(): string {
  const entry = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  const address = process.env.NETWORK_ADDRESS ?? entry?.address;
  if (address) return address;
  throw new SetupError("No local network found. Join the phone's Wi-Fi, or set NETWORK_ADDRESS.");
}

function listAppOrigins(networkAddress: string | undefined): string[] {
  // Expo Go opens the app through its own scheme instead of `taperline://`.
  const expoGoOrigins = networkAddress ? [`exp://${networkAddress}:${METRO_PORT}/--`] : [];
  return [
    BROWSER_APP_URL,
    `http://127.0.0.1:${METRO_PORT}`,
    ...expoGoOrigins,
    ...parseList(process.env.APP_ORIGINS),
  ];
}

function printSummary(apiUrl: string, hasBrowserApp: boolean): void {
  const lines = [
    '',
    ...(hasBrowserApp ? [`  App  ${BROWSER_APP_URL}`, `Admin  ${apiUrl}/admin/`] : []),
    `  API  ${apiUrl}`,
    `Inbox  http://localhost:${new URL(apiUrl).port}/dev/inbox`,
    '',
    'Sign in with any address. The code appears here and in the inbox. Demo logins:',
    ...Object.values(DEMO_LOGINS).map(({ email, label }) => `  ${email.padEnd(20)}${label}`),
    '',
  ];
  console.log(lines.join('\n'));
}

async function runDevEnvironment(): Promise<void> {
  const { values: flags } = parseArgs({
    options: {
      browser: { type: 'boolean', default: false },
      phone: { type: 'boolean', default: false },
    },
  });
  const databaseUrl = getLocalDatabaseUrl();
  const networkAddress = flags.phone ? findNetworkAddress() : undefined;
  const adminDirectory = resolve('admin/dist');
  mkdirSync(adminDirectory, { recursive: true });
  await createDatabaseIfMissing(databaseUrl);

  const server = await startDevServer({
    databaseUrl,
    port: Number(process.env.PORT ?? 4000),
    appOrigins: listAppOrigins(networkAddress),
    networkAddress,
    adminDirectory,
    hasDemoAccounts: true,
    onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close());
  printSummary(server.url, flags.browser);

  if (flags.browser || flags.phone) {
    await (flags.browser ? runBrowserBundlers(server.url) : runPhoneBundler(server.url));
    await server.close();
  }
}

function describeFailure(error: NodeJS.ErrnoException): unknown {
  if (error.code === 'EADDRINUSE') return `${error.message}\nStop its process, or set PORT.`;
  return error instanceof SetupError ? error.message : error;
}

runDevEnvironment().catch((error: NodeJS.ErrnoException) => {
  console.error(describeFailure(error));
  process.exit(1);
});
