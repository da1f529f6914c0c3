import { createHash } from 'node:crypto';
import { createLogger } from '../../backend/src/core/logger';
import type { Settings } from '../../backend/src/core/settings';
import { createServer, type Server } from '../../backend/src/createServer';
import { createProviderClients } from '../../backend/src/providers/clients';
import { createSmtpMailer } from '../../backend/src/providers/mailer';
import { seedCatalogue, seedDemoAccounts } from './demo/seedDemoData';
import { registerDevRoutes } from './devRoutes';
import { createEntitlementTable, readLocalEntitlement } from './localEntitlements';
import { startMailInbox, type InboxMessage } from './mailInbox';
import { startProviderStandIns } from './providers/startProviderStandIns';
import { SOURCE_WORKER_PATH } from './sourceWorkerPath';

export interface DevServerOptions {
  databaseUrl: string;
  /** 0 selects an ephemeral port. */
  port: number;
  appOrigins: string[];
  /** This computer's address on the local network. Without it the server listens on loopback. */
  networkAddress?: string;
  adminDirectory?: string;
  /** Seeds the accounts of `DEMO_LOGINS`. */
  hasDemoAccounts?: boolean;
  onMail?: (message: InboxMessage) => void;
}

export interface DevServer extends Server {
  url: string;
  close(): Promise<void>;
}

// Constant, so that what the dev database holds stays readable after a restart.
const DEV_SECRET_KEY = createHash('sha256').update('taperline development').digest();

/** Starts the real server with local stand-ins. Resolves once it is migrated, seeded and listening. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, port, appOrigins, networkAddress, adminDirectory, onMail } = options;
  const hostname = networkAddress ?? 'localhost';
  const settings: Settings = {
    databaseUrl,
    publicUrl: `http://${hostname}:${port}`,
    secretKey: DEV_SECRET_KEY,
    appOrigins,
    trustedProxies: [],
    // Tests and load generators drive one account far faster than a phone does.
    requestsPerMinute: Number(process.env.REQUESTS_PER_MINUTE || Infinity),
  };

  const inbox = await startMailInbox(onMail);
  const standIns = await startProviderStandIns(networkAddress);
  const { app, context }: Server = await createServer({
    activityFileWorkerPath: SOURCE_WORKER_PATH,
    settings,
    logger: createLogger(process.env.LOG_LEVEL ?? 'warn'),
    mailer: createSmtpMailer({ url: inbox.smtpUrl, from: 'Taperline <sign-in@example.com>' }),
    providerClients: createProviderClients(standIns.settings),
    entitlementSource: { getEntitlement: (userId) => readLocalEntitlement(context.pool, userId) },
    adminDirectory,
  });
  registerDevRoutes(app, context, inbox);
  await createEntitlementTable(context.pool);
  await seedCatalogue(context);
  if (options.hasDemoAccounts) await seedDemoAccounts(context, standIns);

  const address = await app.listen({ host: networkAddress ? '0.0.0.0' : 'localhost', port });
  // An ephemeral port is known only now.
  settings.publicUrl = `http://${hostname}:${new URL(address).port}`;
  return {
    app,
    context,
    url: settings.publicUrl,
    async close() {
      await app.close();
      await Promise.all([inbox.close(), standIns.close()]);
    },
  };
}
