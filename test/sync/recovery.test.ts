import { describe, expect, vi } from 'vitest';
import { MINIMAL_FIELDS } from '../server/syncRequests';
import { SAMPLE_WORKOUT } from '../support/sampleFields';
import { advanceTime, it, syncPhones } from './twoPhones';

const INVALID_FIELDS = { title: 'Half an emoji \ud83c' };

/** Runs `action` after the server has answered the next call of `method`, before it resolves. */
function interceptResponse(phone, method, action) {
  const sendRequest = phone.transport[method];
  vi.spyOn(phone.transport, method).mockImplementationOnce(async (argument) => {
    const response = await sendRequest(argument);
    await action();
    return response;
  });
}

describe('an edit in flight', () => {
  it('is sent after the push that it overlapped', async ({ phone, otherPhone, workoutId }) => {
    await phone.updateRecord('workout', workoutId, { title: 'First' });
    vi.spyOn(phone.transport, 'pullRecords').mockRejectedValue(new Error('Offline'));
    interceptResponse(phone, 'pushChanges', () =>
      phone.updateRecord('workout', workoutId, { title: 'Second' }),
    );

    await expect(phone.runSync()).rejects.toThrow('Offline');
    await otherPhone.runSync();

    expect(await otherPhone.listRecords('workout')).toMatchObject([{ title: 'Second' }]);
  });

  it('stays on top of the pull that it overlapped', async ({ phone, otherPhone, workoutId }) => {
    await otherPhone.updateRecord('workout', workoutId, { note: 'Remote' });
    await otherPhone.runSync();
    interceptResponse(phone, 'pullRecords', () =>
      phone.updateRecord('workout', workoutId, { title: 'Local' }),
    );

    vi.spyOn(phone.transport, 'pushChanges').mockRejectedValue(new Error('Offline'));

    await expect(phone.runSync()).rejects.toThrow('Offline');

    expect(await phone.listRecords('workout')).toMatchObject([{ title: 'Local', note: 'Remote' }]);
  });

  it('whose response was lost does not overwrite a newer edit when retried', async ({
    phone,
    otherPhone,
    workoutId,
  }) => {
    await phone.updateRecord('workout', workoutId, { title: 'Older' });
    interceptResponse(phone, 'pushChanges', () => Promise.reject(new Error('Connection lost')));
    await expect(phone.runSync()).rejects.toThrow('Connection lost');
    advanceTime(10);
    await otherPhone.updateRecord('workout', workoutId, { title: 'Newer' });
    advanceTime(10);

    await syncPhones(otherPhone, phone);

    expect(await phone.listRecords('workout')).toMatchObject([{ title: 'Newer' }]);
  });
});

it('a value that the server normalizes leaves the outbox within one sync', async ({ phone }) => {
  await phone.createRecord('checklistItem', {
    ...MINIMAL_FIELDS.checklistItem,
    dueAt: '2030-01-07T12:00:00+02:00',
  });

  await phone.runSync();

  expect(await phone.listRecords('checklistItem')).toMatchObject([
    { dueAt: '2030-01-07T10:00:00.000Z' },
  ]);
  expect(await phone.replica.listChanges(['pending', 'acknowledged'])).toEqual([]);
});

describe('a refused change', () => {
  it('does not hold back the others', async ({ phone, otherPhone }) => {
    await phone.createRecord('workout', { ...SAMPLE_WORKOUT, ...INVALID_FIELDS });
    const validId = await phone.createRecord('workout', SAMPLE_WORKOUT);

    await syncPhones(phone, otherPhone);

    expect(await otherPhone.listRecords('workout')).toMatchObject([{ id: validId }]);
  });

  it('stays on the phone with its reason', async ({ phone }) => {
    const id = await phone.createRecord('workout', { ...SAMPLE_WORKOUT, ...INVALID_FIELDS });

    await syncPhones(phone);

    expect(await phone.listRecords('workout')).toMatchObject([{ id }]);
    expect(await phone.replica.listChanges(['refused'])).toMatchObject([
      { id, refusalCode: 'invalid_change' },
    ]);
  });

  it.for(['before', 'after'])(
    'arrives whole when corrected %s the refusal',
    async (timing, { phone, otherPhone }) => {
      const id = await phone.createRecord('workout', { ...SAMPLE_WORKOUT, ...INVALID_FIELDS });
      if (timing === 'after') await phone.runSync();

      await phone.updateRecord('workout', id, { title: 'Corrected' });
      await syncPhones(phone, otherPhone);

      expect(await otherPhone.listRecords('workout')).toMatchObject([
        { ...SAMPLE_WORKOUT, title: 'Corrected' },
      ]);
    },
  );

  it("reverts to the server's record when discarded", async ({ phone, workoutId }) => {
    await phone.updateRecord('workout', workoutId, INVALID_FIELDS);
    await phone.runSync();

    await phone.replica.discardRefusedChanges({ kind: 'workout', id: workoutId });

    expect(await phone.listRecords('workout')).toMatchObject([SAMPLE_WORKOUT]);
  });

  it('removes a new record and its later edits when discarded', async ({ phone }) => {
    const id = await phone.createRecord('workout', { ...SAMPLE_WORKOUT, ...INVALID_FIELDS });
    await phone.updateRecord('workout', id, { note: 'Later edit' });
    await phone.runSync();

    await phone.replica.discardRefusedChanges({ kind: 'workout', id });

    expect(await phone.listRecords('workout')).toEqual([]);
    expect(await phone.replica.countChanges()).toEqual({ pendingCount: 0, refusedCount: 0 });
  });
});

describe('after the server is restored from a backup', () => {
  it('a phone resends its records with the original stamp of each field', async ({
    account,
    phone,
  }) => {
    const restoreBackup = await account.createBackup();
    const id = await phone.createRecord('workout', SAMPLE_WORKOUT);
    advanceTime(60);
    await phone.updateRecord('workout', id, { title: 'Tempo' });
    await phone.runSync();
    const expectedRecords = (await account.pullRecords(null)).records;

    await restoreBackup();
    advanceTime(60);
    await phone.runSync();

    expect((await account.pullRecords(null)).records).toEqual(expectedRecords);
  });

  it('an unsent edit of a lost record still arrives', async ({ account, phone, otherPhone }) => {
    const restoreBackup = await account.createBackup();
    const id = await phone.createRecord('workout', SAMPLE_WORKOUT);
    await phone.runSync();
    await phone.updateRecord('workout', id, { title: 'Tempo' });

    await restoreBackup();
    await syncPhones(phone, otherPhone);

    expect(await otherPhone.listRecords('workout')).toMatchObject([{ title: 'Tempo' }]);
  });

  it('an edit that was refused because its record was missing is sent again', async ({
    account,
    phone,
    otherPhone,
  }) => {
    const restoreBackup = await account.createBackup();
    const id = await phone.createRecord('workout', SAMPLE_WORKOUT);
    interceptResponse(phone, 'pushChanges', async () => {
      await restoreBackup();
      await phone.updateRecord('workout', id, { title: 'Tempo' });
    });
    await phone.runSync();

    await syncPhones(phone, otherPhone);

    expect(await otherPhone.listRecords('workout')).toMatchObject([{ title: 'Tempo' }]);
  });

  it('the acknowledged winner of a tie is sent again', async ({
    account,
    phone,
    otherPhone,
    workoutId,
  }) => {
    phone.settings.clockSkewMs = -3_600_000;
    otherPhone.settings.clockSkewMs = -3_600_000;
    await phone.updateRecord('workout', workoutId, { title: 'B' });
    await otherPhone.updateRecord('workout', workoutId, { title: 'A' });
    await otherPhone.runSync();
    interceptResponse(phone, 'pushChanges', await account.createBackup());

    await syncPhones(phone, otherPhone);

    expect(await otherPhone.listRecords('workout')).toMatchObject([{ title: 'B' }]);
  });

  it('a change acknowledged just before it is sent again', async ({
    account,
    phone,
    otherPhone,
    workoutId,
  }) => {
    interceptResponse(phone, 'pushChanges', await account.createBackup());
    await phone.updateRecord('workout', workoutId, { title: 'Tempo' });

    await syncPhones(phone, otherPhone);

    expect(await otherPhone.listRecords('workout')).toMatchObject([{ title: 'Tempo' }]);
  });
});
