import { expect, it, vi } from 'vitest';
import { readStoredSamples } from '@/db/activitySamples';
import { buildImportedActivity } from '../../test/support/activityRecords';
import { createMemorySyncServer } from '../../test/support/memorySyncServer';
import { buildRawSamples } from '../../test/support/recordings';
import { buildCreateChange, getRelativeDate } from '../../test/support/records';
import { createTestPhone } from '../../test/support/testPhone';
import { loadSamples, refreshStoredSamples } from './activitySamples';

const TODAY = getRelativeDate(0);

async function createPhoneWithActivity(daysAgo: number) {
  const samples = buildRawSamples({ durationSec: 2, hr: 150 });
  const { record, encodedSamples } = buildImportedActivity('strava', daysAgo, { samples });
  const transport = createMemorySyncServer();
  transport.writeRecord(buildCreateChange(record));
  const store = await createTestPhone({ transport });
  await store.runSync();
  const http = { requestJson: vi.fn(async () => encodedSamples) };
  return { store, http, activityId: record.id };
}

it.each([
  [42, 1],
  [43, 0],
])('prefetches an activity of %i days ago %i times', async (daysAgo, requestCount) => {
  const phone = await createPhoneWithActivity(daysAgo);

  await refreshStoredSamples(phone, TODAY);
  await refreshStoredSamples(phone, TODAY);

  expect(phone.http.requestJson).toHaveBeenCalledTimes(requestCount);
});

it('keeps the samples of an old activity once it was opened', async () => {
  const phone = await createPhoneWithActivity(400);
  await loadSamples(phone, phone.activityId);
  await refreshStoredSamples(phone, TODAY);

  const samples = await loadSamples(phone, phone.activityId);

  expect(samples.hr).toEqual([150, 150, 150]);
  expect(phone.http.requestJson).toHaveBeenCalledOnce();
});

it('deletes the samples of a removed activity', async () => {
  const phone = await createPhoneWithActivity(1);
  await loadSamples(phone, phone.activityId);
  await phone.store.deleteRecord('activity', phone.activityId);

  await refreshStoredSamples(phone, TODAY);

  expect(await readStoredSamples(phone.store, phone.activityId)).toBeNull();
});
