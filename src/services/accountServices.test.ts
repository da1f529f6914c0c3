import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { useSession } from '@/stores/session';
import { useSyncStatus } from '@/stores/syncStatus';
import { updateUser } from '../../backend/src/db/users';
import { createChange, pullPage, pushChanges } from '../../test/server/syncRequests';
import { startTestServer } from '../../test/server/testServer';
import { SAMPLE_FUEL_PRODUCT, SAMPLE_WORKOUT } from '../../test/support/sampleFields';
import { openTestDatabase } from '../../test/support/testPhone';
import { createAccountServices } from './accountServices';
import { createSessionManager } from './sessionManager';

let server;
let apiUrl;
let database;
let storedToken;
let sessionManager;

const tokenStorage = {
  readToken: async () => storedToken,
  async deleteToken() {
    storedToken = null;
  },
};

beforeAll(async () => {
  server = await startTestServer();
  apiUrl = await server.listen();
});

beforeEach(async () => {
  database = await openTestDatabase();
  vi.spyOn(console, 'warn').mockReturnValue();
});

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

afterAll(() => server.close());

async function startApp({ token }) {
  storedToken = token;
  sessionManager = createSessionManager({ apiUrl, database, tokenStorage, onClearData: vi.fn() });
  await sessionManager.restoreSession();
  const { session } = useSession.getState();
  return createAccountServices({ database, sessionManager, session, onRecordsChange: vi.fn() });
}

function disconnectNetwork() {
  return vi.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
}

function createRecord({ store }, kind = 'workout', fields = SAMPLE_WORKOUT) {
  return store.writeRecords([{ action: 'create', kind, id: randomUUID(), fields }]);
}

async function createRecordOffline(app, kind?, fields?) {
  const fetchMock = disconnectNetwork();
  await createRecord(app, kind, fields);
  await expect(app.sync.synchronize()).rejects.toMatchObject({ code: 'offline' });
  fetchMock.mockRestore();
}

it('syncs after a write', async () => {
  const user = await server.createUser();

  await createRecord(await startApp(user));

  await vi.waitUntil(() => useSyncStatus.getState().lastSyncedAt, { timeout: 30_000 });
  expect((await pullPage(user)).records).toHaveLength(1);
});

it('starts offline and counts the waiting changes', async () => {
  const user = await server.createUser();
  await createRecordOffline(await startApp(user));
  disconnectNetwork();

  const restartedApp = await startApp(user);

  await expect(restartedApp.sync.synchronize()).rejects.toThrow();
  expect(useSyncStatus.getState()).toMatchObject({ isOnline: false, pendingCount: 1 });
});

it('keeps the session through a 503', async () => {
  const app = await startApp(await server.createUser());
  vi.spyOn(globalThis, 'fetch').mockResolvedValue(
    Response.json({ code: 'unavailable' }, { status: 503 }),
  );

  await expect(app.sync.synchronize()).rejects.toMatchObject({ status: 503 });

  expect(useSession.getState().session).not.toBeNull();
});

it('stores nothing from a pull that was in flight when the data was cleared', async () => {
  const user = await server.createUser();
  await pushChanges(user, createChange('workout'));
  const app = await startApp(user);
  const realFetch = globalThis.fetch;
  vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    if (init.method === 'GET')
      await sessionManager.endSession(app.session, { reason: 'deleted', clearsData: true });
    return realFetch(url, init);
  });

  await expect(app.sync.synchronize()).rejects.toMatchObject({ code: 'cancelled' });

  expect(await app.store.listRecords('workout')).toEqual([]);
});

describe('after a 401', () => {
  let user;
  let app;

  beforeEach(async () => {
    user = await server.createUser();
    app = await startApp(user);
    await createRecordOffline(app);
  });

  async function invalidateToken(path) {
    await user.request('DELETE', path);
    await expect(app.sync.synchronize()).rejects.toMatchObject({ status: 401 });
  }

  it('drops the token', async () => {
    await invalidateToken('/auth/session');

    expect(storedToken).toBeNull();
    expect(useSession.getState()).toEqual({ session: null, endReason: 'expired' });
  });

  it('sends the unsent changes when the same account signs in', async () => {
    await invalidateToken('/auth/session');
    const sameUser = await server.createUser({ email: user.email });

    await (await startApp(sameUser)).sync.synchronize();

    expect((await pullPage(sameUser)).records).toHaveLength(1);
  });

  it('does not send them to the next account', async () => {
    await invalidateToken('/auth/session');
    const otherUser = await server.createUser();

    await (await startApp(otherUser)).sync.synchronize();

    expect((await pullPage(otherUser)).records).toEqual([]);
  });

  it('clears the phone if the account was deleted', async () => {
    await invalidateToken('/me');

    expect(await app.store.listRecords('workout')).toEqual([]);
    expect(await app.replica.listNextBatch()).toEqual([]);
  });
});

describe('Pro', () => {
  it('ends offline at the stored expiry', async () => {
    const app = await startApp(await server.createUser({ pro: true }));
    disconnectNetwork();

    vi.setSystemTime(app.session.account.proExpiresAt);

    await expect(createRecord(app, 'fuelProduct', SAMPLE_FUEL_PRODUCT)).rejects.toMatchObject({
      code: 'pro_required',
    });
  });

  it('resends the refused changes once it is renewed', async () => {
    const user = await server.createUser({ pro: true });
    const app = await startApp(user);
    await createRecordOffline(app, 'fuelProduct', SAMPLE_FUEL_PRODUCT);
    await updateUser(server.context.database, user.id, { grantedProExpiresAt: null });
    await app.sync.synchronize();
    expect(useSyncStatus.getState().refusedCount).toBe(1);

    await server.createUser({ email: user.email, pro: true });
    await app.sync.synchronize();
    await app.sync.synchronize();

    expect((await pullPage(user)).records).toHaveLength(1);
  });
});
