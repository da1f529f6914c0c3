import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createChange,
  createUpdate,
  pullPage,
  pushChanges,
} from '../../../test/server/syncRequests';
import { createTestDatabase } from '../../../test/server/testDatabase';
import { startTestServer } from '../../../test/server/testServer';
import { runRecordTransaction } from '../services/recordTransaction';

const server = await startTestServer();
afterAll(() => server.close());

const createChanges = (count, kind, fields = {}) =>
  Array.from({ length: count }, () => createChange(kind, fields));

it('returns only the records changed since the cursor', async () => {
  const user = await server.createUser();
  const workouts = createChanges(3, 'workout');
  await pushChanges(user, ...workouts);
  const { cursor } = await pullPage(user);
  await pushChanges(user, createUpdate(workouts[1], { title: 'Tempo' }));
  expect((await pullPage(user, cursor)).records).toMatchObject([{ id: workouts[1].id }]);
});

it('runs one query when nothing is new', async () => {
  const user = await server.createUser();
  await pushChanges(user, createChange('workout'));
  const { cursor } = await pullPage(user);
  const onAcquire = vi.fn();
  server.context.pool.on('acquire', onAcquire);
  await pullPage(user, cursor);
  server.context.pool.off('acquire', onAcquire);
  expect(onAcquire).toHaveBeenCalledTimes(1);
});

it('bounds a page by record count, across kinds', async () => {
  const user = await server.createUser();
  await pushChanges(user, ...createChanges(700, 'workout'), ...createChanges(700, 'checklistItem'));
  const firstPage = await pullPage(user);
  const lastPage = await pullPage(user, firstPage.cursor);
  expect(firstPage).toMatchObject({ hasMore: true, remainingCount: 400 });
  expect(lastPage).toMatchObject({ hasMore: false, remainingCount: 0 });
  expect(new Set([...firstPage.records, ...lastPage.records].map(({ id }) => id)).size).toBe(1400);
});

it('bounds a page by size', async () => {
  const user = await server.createUser();
  // About 350 KB per course.
  const points = Array(6000).fill({ lat: 42.123456, lon: -71.123456, eleM: 123.4, km: 12.345 });
  await pushChanges(user, ...createChanges(6, 'course', { points }));
  expect(await pullPage(user)).toMatchObject({ hasMore: true, remainingCount: 3 });
});

it('misses no record while phones and an import write concurrently', async () => {
  const user = await server.createUser();
  const pushWorkout = () => pushChanges(user, createChange('workout'));
  const importWorkout = () =>
    runRecordTransaction(server.context.database, user.id, (transaction) =>
      transaction.writeRecords([createChange('workout')]),
    );
  let isWriting = true;
  const writers = Promise.all(
    [pushWorkout, pushWorkout, pushWorkout, importWorkout].map(async (write) => {
      for (let index = 0; index < 40; index += 1) await write();
    }),
  ).finally(() => (isWriting = false));

  const pulledIds = [];
  let cursor = '';
  async function pullNextPage() {
    const page = await pullPage(user, cursor);
    pulledIds.push(...page.records.map(({ id }) => id));
    cursor = page.cursor;
  }
  while (isWriting) await pullNextPage();
  await writers;
  await pullNextPage();
  expect(new Set(pulledIds).size).toBe(160);
});

it('refuses a malformed cursor', async () => {
  expect(await pullPage(await server.createUser(), 'yesterday')).toMatchObject({
    code: 'invalid_request',
    field: 'since',
  });
});

describe('after a backup is restored', () => {
  const email = 'restored@example.com';

  async function runOnDatabase(database, operation) {
    const temporaryServer = await startTestServer({ settings: { databaseUrl: database.url } });
    const result = await operation(await temporaryServer.createUser({ email }));
    await temporaryServer.close();
    return result;
  }

  async function pushAndPull(user) {
    await pushChanges(user, createChange('workout'));
    return (await pullPage(user)).cursor;
  }

  /** Pushes once before a backup and once after it. */
  async function createStaleBackup() {
    const original = await createTestDatabase();
    const keptCursor = await runOnDatabase(original, pushAndPull);
    const backup = await createTestDatabase(original);
    const lostCursor = await runOnDatabase(original, pushAndPull);
    await original.drop();
    onTestFinished(() => backup.drop());
    return { backup, keptCursor, lostCursor };
  }

  it('refuses a lost cursor even when another phone has pushed past it', async () => {
    const { backup, lostCursor } = await createStaleBackup();
    const response = await runOnDatabase(backup, async (user) => {
      await pushAndPull(user);
      await pushAndPull(user);
      return user.request('GET', `/sync?since=${lostCursor}`);
    });
    expect([response.statusCode, response.json().code]).toEqual([409, 'cursor_invalid']);
  });

  it('accepts a cursor from before the backup', async () => {
    const { backup, keptCursor } = await createStaleBackup();
    const page = await runOnDatabase(backup, async (user) => {
      await pushAndPull(user);
      return pullPage(user, keptCursor);
    });
    expect(page.records).toHaveLength(1);
  });
});
