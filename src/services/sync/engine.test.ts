import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { updateSyncState } from '@/db/syncState';
import { createMemorySyncServer } from '../../../test/support/memorySyncServer';
import { SAMPLE_WORKOUT } from '../../../test/support/sampleFields';
import { createTestPhone } from '../../../test/support/testPhone';

let server;
let phone;

beforeEach(async () => {
  server = createMemorySyncServer({ pageSize: 2 });
  phone = await createTestPhone({ transport: server });
});

function buildWorkouts(count, fields = SAMPLE_WORKOUT) {
  return Array.from({ length: count }, () => ({ kind: 'workout', id: randomUUID(), fields }));
}

describe('a pull of several pages', () => {
  beforeEach(() => {
    for (const workout of buildWorkouts(5))
      server.writeRecord({ ...workout, updatedAt: new Date().toISOString() });
  });

  async function failAfterFirstPage() {
    vi.spyOn(phone.transport, 'pullRecords')
      .mockImplementationOnce(server.pullRecords)
      .mockRejectedValueOnce(new Error('Offline'));
    await expect(phone.runSync()).rejects.toThrow('Offline');
  }

  it('reports its progress after each page', async () => {
    await phone.runSync();

    expect(phone.pullProgress).toEqual([
      { pulledCount: 2, remainingCount: 3 },
      { pulledCount: 4, remainingCount: 1 },
      { pulledCount: 5, remainingCount: 0 },
    ]);
  });

  it('is not complete before its last page', async () => {
    await failAfterFirstPage();

    expect((await phone.replica.readState()).hasCompletedPull).toBe(false);
  });

  it('resumes after the last stored page when the app restarts', async () => {
    await failAfterFirstPage();
    const restartedPhone = await createTestPhone({ transport: server, database: phone.database });

    await restartedPhone.runSync();

    expect(restartedPhone.pullProgress.at(-1).pulledCount).toBe(3);
    expect(await restartedPhone.listRecords('workout')).toHaveLength(5);
  });

  it('runs again from the start after a local migration', async () => {
    await phone.runSync();
    await phone.database.transact(async (connection) => {
      await connection.execAsync("UPDATE workouts SET title = ''");
      await updateSyncState({ connection, ownerId: phone.ownerId }, { schemaVersion: 0 });
    });

    await phone.runSync();

    expect(
      await phone.listRecords('workout', { where: { title: SAMPLE_WORKOUT.title } }),
    ).toHaveLength(5);
  });
});

describe('a push', () => {
  it.each([
    ['count', buildWorkouts(501)],
    ['size', buildWorkouts(130, { ...SAMPLE_WORKOUT, note: 'x'.repeat(4000) })],
  ])('is split into batches by %s', async (_limit, workouts) => {
    const pushChanges = vi.spyOn(phone.transport, 'pushChanges');
    await phone.writeRecords(workouts.map((workout) => ({ ...workout, action: 'create' })));

    await phone.runSync();

    expect(pushChanges).toHaveBeenCalledTimes(2);
    expect(server.listRecords()).toHaveLength(workouts.length);
  });

  it('leaves no outbox entry or server copy after the pull', async () => {
    const id = await phone.createRecord('workout', SAMPLE_WORKOUT);
    await phone.runSync();
    await phone.updateRecord('workout', id, { title: 'Tempo' });

    await phone.runSync();

    const rows = await phone.database.read((connection) =>
      connection.getAllAsync(
        'SELECT record_key FROM outbox UNION SELECT record_key FROM server_copies',
        [],
      ),
    );
    expect(rows).toEqual([]);
  });

  it('fails instead of looping when corrected stamps are refused again', async () => {
    const id = await phone.createRecord('workout', SAMPLE_WORKOUT);
    vi.spyOn(phone.transport, 'pushChanges').mockResolvedValue({
      results: [{ id, status: 'refused', code: 'clock_ahead' }],
      serverTime: new Date().toISOString(),
    });

    await expect(phone.runSync()).rejects.toThrow('after correction');
  });
});

it('resends only the rename of an imported activity after a server restore', async () => {
  const id = randomUUID();
  const startTime = new Date().toISOString();
  const fields = {
    provider: 'strava',
    externalId: '1',
    startTime,
    sport: 'run',
    durationSec: 60,
    distanceM: 200,
    load: 1,
  };
  server.writeRecord({ kind: 'activity', id, updatedAt: startTime, fields });
  const restoreBackup = server.createBackup();
  await phone.createRecord('workout', SAMPLE_WORKOUT);
  await phone.runSync();
  await phone.updateRecord('activity', id, { title: 'Renamed' });
  const pushChanges = vi.spyOn(phone.transport, 'pushChanges');

  restoreBackup();
  await phone.runSync();

  const resentChanges = pushChanges.mock.lastCall[0].filter((change) => change.id === id);
  expect(resentChanges.map((change) => change.fields)).toEqual([{ title: 'Renamed' }]);
});
