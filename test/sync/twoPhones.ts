import { afterAll, afterEach, beforeAll, test as baseTest, vi } from 'vitest';
import { SAMPLE_WORKOUT } from '../support/sampleFields';
import { createTestPhone, type TestPhone } from '../support/testPhone';
import { startRealBackend, type SyncAccount, type SyncBackend } from './syncBackends';

interface Fixtures {
  account: SyncAccount;
  phone: TestPhone;
  otherPhone: TestPhone;
  /** A workout that both phones have synced. */
  workoutId: string;
}

let backend: SyncBackend;

beforeAll(async () => {
  backend = await startRealBackend();
});
afterEach(() => vi.useRealTimers());
afterAll(() => backend.close());

/** Sets the time of the server and of every phone, and stops it there. */
export function advanceTime(durationSec: number) {
  vi.setSystemTime(Date.now() + durationSec * 1000);
}

/** Syncs `phones` in order, twice, so that each has the changes of all the others. */
export async function syncPhones(...phones: TestPhone[]) {
  for (const phone of [...phones, ...phones]) await phone.runSync();
}

/** Two phones of one Pro account on the real API. */
export const it = baseTest.extend<Fixtures>({
  account: async ({ task: _task }, provide) =>
    provide(await backend.createAccount({ isPro: true })),
  phone: async ({ account }, provide) => provide(await createTestPhone({ transport: account })),
  otherPhone: async ({ account }, provide) =>
    provide(await createTestPhone({ transport: account })),
  workoutId: async ({ phone, otherPhone }, provide) => {
    const id = await phone.createRecord('workout', SAMPLE_WORKOUT);
    await syncPhones(phone, otherPhone);
    advanceTime(60);
    await provide(id);
  },
});
