import type { Provider } from '@taperline/domain/records';
import { startOfHour } from 'date-fns/startOfHour';
import { subDays } from 'date-fns/subDays';
import { afterAll, afterEach } from 'vitest';
import { createLogger } from '../../backend/src/core/logger';
import { enqueueJob } from '../../backend/src/db/jobs';
import { listRecords } from '../../backend/src/db/records';
import { createProviderClients } from '../../backend/src/providers/clients';
import { startProviderStandIns } from '../../dev/server/providers/startProviderStandIns';
import type { TrainingSession } from '../../dev/server/providers/trainingLog';
import { startTestServer, type TestUser } from './testServer';

export const APP_REDIRECT_URI = 'taperline://connections';

/** Returns a 10-minute run of two laps. */
export function buildSession(
  daysAgo: number,
  overrides: Partial<TrainingSession> = {},
): TrainingSession {
  const startTime = startOfHour(subDays(new Date(), daysAgo));
  return {
    // Odd, so that the Strava id is not representable as a double.
    id: 1001 + 2 * daysAgo,
    name: 'Morning run',
    sport: 'run',
    startTime,
    uploadedAt: startTime,
    blocks: [
      { durationSec: 360, intensity: 0.7 },
      { durationSec: 240, intensity: 1 },
    ],
    isManual: false,
    ...overrides,
  };
}

/** Starts the server with its real provider clients pointed at the stand-ins, for one test file. */
export async function startProviderHarness() {
  const standIns = await startProviderStandIns();
  const logLines: string[] = [];
  const server = await startTestServer({
    providerClients: createProviderClients(standIns.settings),
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
  });
  const { database, pool } = server.context;

  afterEach(() => {
    for (const standIn of Object.values(standIns.servers)) {
      standIn.interceptRequest = undefined;
      // An import that a test leaves queued would download months of training during a later test.
      for (const athlete of standIn.athletes) athlete.sessions = [];
    }
  });
  afterAll(() => Promise.all([server.close(), standIns.close()]));

  /** Acts as the browser up to the provider's redirect, and returns the callback request. */
  async function submitConsent(user: TestUser, provider: Provider, form = {}) {
    const start = await user.request('POST', `/connections/${provider}/start`, {
      redirectUri: APP_REDIRECT_URI,
    });
    const redirect = await server.app.inject(start.json().authorizationUrl);
    const consent = await fetch(redirect.headers.location, {
      method: 'POST',
      body: new URLSearchParams({ decision: 'allow', ...form }),
      redirect: 'manual',
    });
    const cookies = Object.fromEntries(redirect.cookies.map(({ name, value }) => [name, value]));
    return { url: consent.headers.get('location'), cookies };
  }

  async function obtainTicket(user: TestUser, provider: Provider, form = {}) {
    const callback = await server.app.inject(await submitConsent(user, provider, form));
    return new URL(callback.headers.location).searchParams.get('ticket');
  }

  /** Connects an account that holds `sessions`, and runs the first import. */
  async function connectProvider(
    provider: Provider,
    sessions: TrainingSession[],
    options: { user?: TestUser; scope?: string } = {},
  ) {
    const { user = await server.createUser(), ...consentForm } = options;
    const path = `/connections/${provider}`;
    const standIn = standIns.servers[provider];
    const ticket = await obtainTicket(user, provider, consentForm);
    const athlete = standIn.athletes.at(-1);
    athlete.sessions = sessions;

    async function requestAndRunJobs(method, url, body?) {
      await user.request(method, url, body);
      await server.runJobs();
    }
    await requestAndRunJobs('POST', `${path}/redeem`, { ticket });

    return {
      user,
      athlete,
      standIn,
      syncNow: () => requestAndRunJobs('POST', `${path}/sync`),
      disconnect: () => requestAndRunJobs('DELETE', path),
      async reconnect() {
        const ticket = await obtainTicket(user, provider, { athleteId: athlete.id });
        await requestAndRunJobs('POST', `${path}/redeem`, { ticket });
      },
      async getStatus() {
        const { connections } = (await user.request('GET', '/connections')).json();
        return connections.find((connection) => connection.provider === provider);
      },
      listRecords: (kind) => listRecords(database, user.id, kind),
      /** Moves the connection's deadlines back by `minuteCount`, then runs the scheduler. */
      async advanceSchedule(minuteCount: number) {
        await pool.query(
          `update connections
           set next_sync_at = next_sync_at - $2::interval, backoff_until = backoff_until - $2::interval
           where user_id = $1`,
          [user.id, `${minuteCount} minutes`],
        );
        await enqueueJob(database, 'requestDueImports', {});
        await server.runJobs();
      },
    };
  }

  async function runDelayedJobs() {
    await pool.query(`
      select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`);
    await server.runJobs();
  }

  return {
    server,
    standIns: standIns.servers,
    logLines,
    submitConsent,
    obtainTicket,
    connectProvider,
    runDelayedJobs,
  };
}
