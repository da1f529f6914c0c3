import { getLocalDate } from '@taperline/domain/dates';
import { findPlanChange } from '@taperline/domain/plans';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { listStoredConnections } from '../../../backend/src/db/connections';
import { listRecords } from '../../../backend/src/db/records';
import { findOrCreateUser } from '../../../backend/src/db/users';
import { createTestDatabase } from '../../../test/server/testDatabase';
import { startDevServer, type DevServer } from '../startDevServer';
import { DEMO_LOGINS } from './demoLogins';

const IMPORT_TIMEOUT_MS = 120_000;
const today = getLocalDate(new Date());
const database = await createTestDatabase();
let server: DevServer;

async function getUserId(login) {
  return (await findOrCreateUser(server.context.database, DEMO_LOGINS[login].email)).id;
}

async function listAccountRecords(login, kind) {
  return listRecords(server.context.database, await getUserId(login), kind);
}

async function startServerAndAwaitImports() {
  const startedAt = new Date();
  const options = { databaseUrl: database.url, port: 0, appOrigins: [], hasDemoAccounts: true };
  server = await startDevServer(options);
  async function hasFinishedImports() {
    const connections = await listStoredConnections(
      server.context.database,
      await getUserId('pro'),
    );
    return connections.every(({ lastSyncAt }) => lastSyncAt >= startedAt);
  }
  await vi.waitUntil(hasFinishedImports, { timeout: IMPORT_TIMEOUT_MS, interval: 250 });
}

beforeAll(startServerAndAwaitImports, IMPORT_TIMEOUT_MS);
afterAll(async () => {
  await server.close();
  await database.drop();
});

it('matches every past workout of the triathlete to an activity, except a skipped one', async () => {
  const workouts = await listAccountRecords('pro', 'workout');
  const unmatched = workouts.filter(({ date, activityId }) => date < today && !activityId);
  expect(unmatched).toMatchObject([{ status: 'skipped' }]);
});

it('counts a session that both providers report once', async () => {
  const activities = await listAccountRecords('pro', 'activity');
  const originals = activities.filter(({ duplicateOfId }) => duplicateOfId === null);
  expect(new Set(originals.map(({ startTime }) => startTime)).size).toBe(originals.length);
});

it('gives the triathlete a plan that needs no adjustment', async () => {
  const [plan] = await listAccountRecords('pro', 'trainingPlan');
  const races = await listAccountRecords('pro', 'plannedRace');
  const race = races.find(({ id }) => id === plan.plannedRaceId);
  expect(findPlanChange(plan.request, race, races, today)).toBeNull();
});

it('matches every past run of the runner to an activity', async () => {
  const workouts = await listAccountRecords('free', 'workout');
  const pastRuns = workouts.filter(({ date, sport }) => date < today && sport === 'run');
  expect(new Set(pastRuns.map(({ status }) => status))).toEqual(new Set(['done']));
});

it('duplicates nothing on a second start', { timeout: IMPORT_TIMEOUT_MS }, async () => {
  const countRecords = () =>
    Promise.all(
      ['plannedRace', 'workout', 'activity'].map(
        async (kind) => (await listAccountRecords('pro', kind)).length,
      ),
    );
  const expectedCounts = await countRecords();
  await server.close();
  await startServerAndAwaitImports();
  expect(await countRecords()).toEqual(expectedCounts);
});
