import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createChange, createStamp, createUpdate } from '../server/syncRequests';
import { SYNC_BACKENDS } from './syncBackends';

describe.each(SYNC_BACKENDS)('%s', (_name, startBackend) => {
  let backend;
  let account;

  beforeAll(async () => {
    backend = await startBackend();
  });

  beforeEach(async () => {
    account = await backend.createAccount({ isPro: false });
  });

  afterAll(() => backend.close());

  async function pushChanges(...changes) {
    const { results } = await account.pushChanges(changes);
    return results.map((result) => result.code ?? result.status);
  }

  async function pullOnlyRecord() {
    const { records } = await account.pullRecords(null);
    expect(records).toHaveLength(1);
    return records[0];
  }

  it('fills in defaults, and stamps only the pushed fields', async () => {
    const item = createChange('checklistItem');

    await pushChanges(item);

    const record = await pullOnlyRecord();
    expect(record).toMatchObject({
      ...item,
      fields: { ...item.fields, done: false, deletedAt: null },
    });
    expect(record.stamps).toEqual({ plannedRaceId: item.updatedAt, text: item.updatedAt });
  });

  it('keeps the latest write to each field, whatever the order of arrival', async () => {
    const workout = createChange('workout');

    await pushChanges(
      workout,
      createUpdate(workout, { title: 'Later' }, createStamp(-10)),
      createUpdate(workout, { title: 'Earlier', date: '2030-02-02' }, createStamp(-20)),
    );

    expect((await pullOnlyRecord()).fields).toMatchObject({ title: 'Later', date: '2030-02-02' });
  });

  it.each([
    ['A', 'B'],
    ['B', 'A'],
  ])('breaks the tie of %s and %s by value', async (firstTitle, secondTitle) => {
    const workout = createChange('workout', { title: firstTitle });

    await pushChanges(workout, createUpdate(workout, { title: secondTitle }, workout.updatedAt));

    expect((await pullOnlyRecord()).fields.title).toBe('B');
  });

  it('acknowledges a replay and changes nothing', async () => {
    const workout = createChange('workout');
    await pushChanges(workout);
    const { cursor } = await account.pullRecords(null);

    expect(await pushChanges(workout)).toEqual(['applied']);
    expect((await account.pullRecords(cursor)).records).toEqual([]);
  });

  it('returns a deletion made after the cursor, and nothing older', async () => {
    const workout = createChange('workout');
    await pushChanges(workout, createChange('workout'));
    const { cursor } = await account.pullRecords(null);
    const deletion = createUpdate(workout, { deletedAt: createStamp() });

    await pushChanges(deletion);

    expect((await account.pullRecords(cursor)).records).toMatchObject([deletion]);
  });

  it('returns pages of 1,000 records', async () => {
    await pushChanges(...Array.from({ length: 1002 }, () => createChange('checklistItem')));

    const firstPage = await account.pullRecords(null);
    const lastPage = await account.pullRecords(firstPage.cursor);

    expect([firstPage.records.length, firstPage.hasMore, firstPage.remainingCount]).toEqual([
      1000,
      true,
      2,
    ]);
    expect([lastPage.records.length, lastPage.hasMore]).toEqual([2, false]);
  });

  it('answers an empty push with its time', async () => {
    const startTimeMs = Date.now();

    const { serverTime } = await account.pushChanges([]);

    expect(Date.parse(serverTime)).toBeGreaterThanOrEqual(startTimeMs);
  });

  it.each([
    ['a NUL', 'invalid_change', createChange('workout', { title: 'a\0b' })],
    ['half an emoji', 'invalid_change', createChange('workout', { title: 'a\ud83c' })],
    ['a number out of range', 'invalid_change', createChange('profile', { weightKg: 5 })],
    ['a future stamp', 'clock_ahead', createChange('workout', {}, createStamp(86_400))],
    ['an unknown field', 'not_writable', createChange('profile', { isPro: true })],
    ['a server kind', 'not_writable', createChange('readiness', { date: '2030-01-07' })],
    ['a Pro kind', 'pro_required', createChange('trainingPlan')],
    [
      'an update of no record',
      'incomplete_record',
      createUpdate(createChange('workout'), { title: 'A' }),
    ],
  ])('refuses %s as %s, and applies the rest of the batch', async (_case, expectedCode, change) => {
    expect(await pushChanges(change, createChange('workout'))).toEqual([expectedCode, 'applied']);
  });

  it('rejects a cursor that a restore lost, even after newer pushes', async () => {
    const restoreBackup = await account.createBackup();
    await pushChanges(createChange('workout'));
    const { cursor } = await account.pullRecords(null);

    await restoreBackup();
    await pushChanges(createChange('workout'), createChange('workout'));

    await expect(account.pullRecords(cursor)).rejects.toMatchObject({
      status: 409,
      code: 'cursor_invalid',
    });
  });
});
