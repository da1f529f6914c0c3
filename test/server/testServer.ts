import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { addYears } from 'date-fns/addYears';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { runOnce } from 'graphile-worker';
import { createLogger } from '../../backend/src/core/logger';
import type { Settings } from '../../backend/src/core/settings';
import { createServer, type Server } from '../../backend/src/createServer';
import { createJobLogger } from '../../backend/src/db/jobs';
import { findOrCreateUser, updateUser } from '../../backend/src/db/users';
import type { MailMessage } from '../../backend/src/providers/mailer';
import type { ServerContext, ServerDependencies } from '../../backend/src/services/context';
import { createSession } from '../../backend/src/services/sessions';
import { createTaskList } from '../../backend/src/tasks/worker';
import { SOURCE_WORKER_PATH } from '../../dev/server/sourceWorkerPath';
import { createTestDatabase } from './testDatabase';

export interface TestUser {
  id: string;
  email: string;
  token: string;
  /** Sends a request with the user's token, without a socket. */
  request(
    method: InjectOptions['method'],
    url: string,
    payload?: InjectOptions['payload'],
  ): Promise<LightMyRequestResponse>;
}

export interface TestServer extends Server {
  sentMail: MailMessage[];
  createUser(options?: { email?: string; pro?: boolean; editor?: boolean }): Promise<TestUser>;
  /** Listens on an ephemeral loopback port and returns the server's URL. */
  listen(): Promise<string>;
  /** Runs the jobs that are due, until none is left. */
  runJobs(): Promise<void>;
  close(): Promise<void>;
}

type TestServerOptions = Partial<Omit<ServerDependencies, 'settings'>> & {
  settings?: Partial<Settings>;
  /** By default, jobs run only in `runJobs`. */
  hasWorker?: boolean;
};

async function runDueJobs(context: ServerContext): Promise<void> {
  const { pool, logger } = context;
  await runOnce({
    pgPool: pool,
    noHandleSignals: true,
    logger: createJobLogger(logger),
    taskList: createTaskList(context),
  });
  // `runOnce` does not wait for the statements that delete or reschedule the finished jobs.
  const lockedJobsSql = 'select from graphile_worker.jobs where locked_at is not null';
  while ((await pool.query(lockedJobsSql)).rowCount) await sleep(5);
}

/** Starts the real server. Without `settings.databaseUrl` it has its own database until `close`. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const ownDatabase = options.settings?.databaseUrl ? undefined : await createTestDatabase();
  const sentMail: MailMessage[] = [];
  const { app, context } = await createServer(
    {
      logger: createLogger(process.env.LOG_LEVEL ?? 'error'),
      mailer: {
        async sendMail(message) {
          sentMail.push(message);
        },
      },
      providerClients: {},
      activityFileWorkerPath: SOURCE_WORKER_PATH,
      ...options,
      settings: {
        databaseUrl: ownDatabase?.url ?? '',
        publicUrl: 'http://127.0.0.1',
        secretKey: randomBytes(32),
        appOrigins: [],
        trustedProxies: [],
        requestsPerMinute: Infinity,
        ...options.settings,
      },
    },
    { hasWorker: options.hasWorker ?? false },
  );

  return {
    app,
    context,
    sentMail,
    async createUser({ email = `${randomUUID()}@example.com`, pro = false, editor = false } = {}) {
      const { id } = await findOrCreateUser(context.database, email);
      const user = await updateUser(context.database, id, {
        isEditor: editor,
        grantedProExpiresAt: pro ? addYears(new Date(), 1) : null,
      });
      const { token } = await createSession(context, user);
      const headers = { authorization: `Bearer ${token}` };
      return {
        id,
        email,
        token,
        request: (method, url, payload) => app.inject({ method, url, payload, headers }),
      };
    },
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    runJobs: () => runDueJobs(context),
    async close() {
      await app.close();
      await ownDatabase?.drop();
    },
  };
}
