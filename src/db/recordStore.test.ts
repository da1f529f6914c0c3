import { OLDEST_STAMP } from '@taperline/domain/sync';
import { beforeEach, describe, expect, it } from 'vitest';
import { SAMPLE_FUEL_PRODUCT, SAMPLE_RACE, SAMPLE_WORKOUT } from '../../test/support/sampleFields';
import { createTestPhone } from '../../test/support/testPhone';
import { deleteOwnerData } from './ownerData';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

async function getLastChange() {
  return (await phone.replica.listChanges(['pending'])).at(-1);
}

describe('writing', () => {
  it('reads a new record back with its defaults', async () => {
    const id = await phone.createRecord('workout', SAMPLE_WORKOUT);

    expect(await phone.getRecord('workout', id)).toMatchObject({
      ...SAMPLE_WORKOUT,
      id,
      planId: null,
      status: 'planned',
      isEdited: false,
      deletedAt: null,
    });
  });

  it('stores text with quotes and SQL as it is', async () => {
    const title = `'); DROP TABLE workouts; -- "🏃" ?`;
    await phone.createRecord('workout', { ...SAMPLE_WORKOUT, title });

    expect(await phone.listRecords('workout', { where: { title } })).toMatchObject([{ title }]);
  });

  it('queues only the fields that changed', async () => {
    const id = await phone.createRecord('workout', SAMPLE_WORKOUT);

    await phone.updateRecord('workout', id, { ...SAMPLE_WORKOUT, title: 'Tempo' });

    expect((await getLastChange()).fields).toEqual({ title: 'Tempo' });
  });

  it('queues the whole group of a changed field', async () => {
    const id = await phone.createRecord('plannedRace', SAMPLE_RACE);

    await phone.updateRecord('plannedRace', id, { status: 'dnf' });

    expect((await getLastChange()).fields).toEqual({ status: 'dnf', resultTimeSec: null });
  });

  it('queues nothing for an update that changes nothing', async () => {
    const id = await phone.createRecord('workout', SAMPLE_WORKOUT);

    await phone.updateRecord('workout', id, SAMPLE_WORKOUT);

    expect(await phone.replica.listChanges(['pending'])).toHaveLength(1);
  });

  it('queues new estimates of a workout without its steps', async () => {
    const id = await phone.createRecord('workout', SAMPLE_WORKOUT);

    await phone.updateRecord('workout', id, { estLoad: 68 });

    expect((await getLastChange()).fields).toEqual({ estDurationMin: 60, estLoad: 68 });
  });

  it('counts the records of one write as one pending change', async () => {
    await phone.writeRecords(
      ['a', 'b'].map((id) => ({ action: 'create', kind: 'workout', id, fields: SAMPLE_WORKOUT })),
    );

    expect((await phone.replica.countChanges()).pendingCount).toBe(1);
  });

  it('gives a default record the oldest stamp', async () => {
    await phone.writeRecords([{ action: 'createDefault', kind: 'profile', id: 'a', fields: {} }]);

    expect((await getLastChange()).updatedAt).toBe(OLDEST_STAMP);
  });

  it('does not revive a deleted record with a default', async () => {
    const id = await phone.createRecord('workout', SAMPLE_WORKOUT);
    await phone.deleteRecord('workout', id);

    await phone.writeRecords([
      { action: 'createDefault', kind: 'workout', id, fields: SAMPLE_WORKOUT },
    ]);

    expect(await phone.getRecord('workout', id)).toBeNull();
  });

  it('applies none of the edits when one fails', async () => {
    const write = phone.writeRecords([
      { action: 'create', kind: 'workout', id: 'a', fields: SAMPLE_WORKOUT },
      { action: 'create', kind: 'plannedRace', id: 'b', fields: { name: 'No date' } },
    ]);

    await expect(write).rejects.toThrow('NOT NULL');
    expect(await phone.listRecords('workout')).toEqual([]);
  });

  it('writes more records than fit in one statement', async () => {
    const ids = Array.from({ length: 1201 }, (_, index) => String(index));

    await phone.writeRecords(
      ids.map((id) => ({ action: 'create', kind: 'workout', id, fields: SAMPLE_WORKOUT })),
    );

    expect(await phone.listRecords('workout')).toHaveLength(ids.length);
  });

  it('rejects an update of an absent record', async () => {
    await expect(phone.updateRecord('workout', 'a', {})).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('rejects a kind that only the server writes', async () => {
    await expect(phone.createRecord('readiness', { date: '2030-01-07' })).rejects.toMatchObject({
      code: 'not_writable',
    });
  });
});

describe('without Pro', () => {
  let productId;

  beforeEach(async () => {
    productId = await phone.createRecord('fuelProduct', SAMPLE_FUEL_PRODUCT);
    phone.settings.isPro = false;
  });

  it('rejects a change to a Pro record', async () => {
    await expect(phone.updateRecord('fuelProduct', productId, { carbG: 40 })).rejects.toMatchObject(
      { code: 'pro_required' },
    );
  });

  it('deletes a Pro record', async () => {
    await phone.deleteRecord('fuelProduct', productId);

    expect(await phone.listRecords('fuelProduct')).toEqual([]);
  });

  it('marks a workout of a plan as done', async () => {
    const id = await phone.createRecord('workout', { ...SAMPLE_WORKOUT, planId: 'plan' });

    await phone.updateRecord('workout', id, { status: 'done' });

    expect((await phone.getRecord('workout', id)).status).toBe('done');
  });
});

describe('reading', () => {
  it.each([
    [{ where: { date: { from: '2030-01-02', to: '2030-01-03' } } }, ['b', 'c']],
    [{ where: { date: ['2030-01-01', '2030-01-03'] } }, ['a', 'c']],
    [{ where: { date: [] } }, []],
    [{ where: { planId: null } }, ['a', 'c']],
    [{ where: { isEdited: true } }, ['c']],
    [{ descending: true, limit: 2 }, ['c', 'b']],
  ])('answers the query %j', async (query, expectedIds) => {
    await phone.createRecord(
      'workout',
      { ...SAMPLE_WORKOUT, date: '2030-01-03', isEdited: true },
      'c',
    );
    await phone.createRecord('workout', { ...SAMPLE_WORKOUT, date: '2030-01-01' }, 'a');
    await phone.createRecord(
      'workout',
      { ...SAMPLE_WORKOUT, date: '2030-01-02', planId: 'plan' },
      'b',
    );

    const workouts = await phone.listRecords('workout', { ...query, orderBy: 'date' });

    expect(workouts.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('hides the children of a race for as long as it is deleted', async () => {
    const raceId = await phone.createRecord('plannedRace', SAMPLE_RACE);
    await phone.createRecord('checklistItem', { plannedRaceId: raceId, text: 'Bib' });

    await phone.deleteRecord('plannedRace', raceId);
    expect(await phone.listRecords('checklistItem')).toEqual([]);

    await phone.writeRecords([{ action: 'restore', kind: 'plannedRace', id: raceId }]);
    expect(await phone.listRecords('checklistItem')).toHaveLength(1);
  });
});

describe('two accounts on one phone', () => {
  let otherAccount;

  beforeEach(async () => {
    otherAccount = await createTestPhone({ database: phone.database, ownerId: 'other' });
    await phone.createRecord('workout', SAMPLE_WORKOUT);
  });

  it('share no records', async () => {
    expect(await otherAccount.listRecords('workout')).toEqual([]);
  });

  it('share no unsent changes', async () => {
    expect(await otherAccount.replica.listNextBatch()).toEqual([]);
  });

  it('are cleared separately', async () => {
    await otherAccount.createRecord('workout', SAMPLE_WORKOUT);

    await deleteOwnerData(phone.database, 'other');

    expect(await otherAccount.listRecords('workout')).toEqual([]);
    expect(await phone.listRecords('workout')).toHaveLength(1);
  });
});
