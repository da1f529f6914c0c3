import { RECORD_KINDS } from '@taperline/domain/records';
import { afterAll, describe, expect, it, vi } from 'vitest';
import {
  createChange,
  createStamp,
  MINIMAL_FIELDS,
  pullPage,
  pushChanges,
} from '../../../test/server/syncRequests';
import { findTablesContaining } from '../../../test/server/tableSearch';
import { startTestServer } from '../../../test/server/testServer';

const getEntitlement = vi.fn(async () => ({ isPro: false, proExpiresAt: null }));
const server = await startTestServer({ entitlementSource: { getEntitlement } });
const { pool } = server.context;
afterAll(() => server.close());

const getStatusCode = async (user) => (await user.request('GET', '/me')).statusCode;

function ageSessions(user, dayCount) {
  return pool.query(
    'update sessions set last_used_at = last_used_at - make_interval(days => $2) where user_id = $1',
    [user.id, dayCount],
  );
}

async function createUserWithRecords() {
  const user = await server.createUser({ pro: true });
  await pushChanges(user, ...Object.keys(MINIMAL_FIELDS).map((kind) => createChange(kind)));
  return user;
}

describe('a session', () => {
  it('stores no plain token', async () => {
    const { token } = await server.createUser();
    expect(await findTablesContaining(pool, token)).toEqual([]);
  });

  it('ends on sign-out, on that phone only', async () => {
    const phone = await server.createUser();
    const otherPhone = await server.createUser({ email: phone.email });
    await phone.request('DELETE', '/auth/session');
    expect([await getStatusCode(phone), await getStatusCode(otherPhone)]).toEqual([401, 200]);
  });

  it('ends after 90 idle days', async () => {
    const user = await server.createUser();
    await ageSessions(user, 91);
    expect(await getStatusCode(user)).toBe(401);
  });

  it('is extended by use', async () => {
    const user = await server.createUser();
    await ageSessions(user, 89);
    await getStatusCode(user);
    await ageSessions(user, 89);
    expect(await getStatusCode(user)).toBe(200);
  });
});

describe('POST /me/entitlement', () => {
  it('stores the purchase that the entitlement source reports', async () => {
    const user = await server.createUser();
    const purchase = { isPro: true, proExpiresAt: createStamp(86_400) };
    getEntitlement.mockResolvedValueOnce(purchase);
    await user.request('POST', '/me/entitlement');
    expect((await user.request('GET', '/me')).json()).toMatchObject(purchase);
  });

  it('ignores what the phone claims', async () => {
    const user = await server.createUser();
    const claim = { isPro: true, proExpiresAt: createStamp(86_400) };
    expect((await user.request('POST', '/me/entitlement', claim)).json().isPro).toBe(false);
  });

  it("keeps an operator's grant", async () => {
    const user = await server.createUser({ pro: true });
    expect((await user.request('POST', '/me/entitlement')).json().isPro).toBe(true);
  });
});

describe('GET /me/export', () => {
  it('holds the account and every record kind', async () => {
    const user = await createUserWithRecords();
    const { account, records } = (await user.request('GET', '/me/export')).json();
    expect(account.email).toBe(user.email);
    expect(Object.keys(records)).toEqual(RECORD_KINDS);
    expect(records.course).toMatchObject([MINIMAL_FIELDS.course]);
  });

  it("holds each of the user's records once across pages", async () => {
    const user = await server.createUser();
    const changes = Array.from({ length: 400 }, () => createChange('workout'));
    await pushChanges(user, ...changes);
    const { records } = (await user.request('GET', '/me/export')).json();
    expect(records.workout.map(({ id }) => id)).toEqual(changes.map(({ id }) => id).sort());
  });
});

describe('DELETE /me', () => {
  it("refuses another phone's token at once", async () => {
    const phone = await server.createUser();
    const otherPhone = await server.createUser({ email: phone.email });
    await phone.request('DELETE', '/me');
    const response = await otherPhone.request('GET', '/sync');
    expect([response.statusCode, response.json().code]).toEqual([401, 'account_deleted']);
  });

  it('still reports the deletion after the rows are removed', async () => {
    const user = await server.createUser();
    await user.request('DELETE', '/me');
    await server.runJobs();
    expect((await user.request('GET', '/me')).json().code).toBe('account_deleted');
  });

  it("leaves the user's id and address in no table", async () => {
    const user = await createUserWithRecords();
    await user.request('DELETE', '/me');
    expect(await findTablesContaining(pool, user.id)).toContain('workouts');
    await server.runJobs();
    expect(await findTablesContaining(pool, user.id)).toEqual([]);
    expect(await findTablesContaining(pool, user.email)).toEqual([]);
  });

  it('cascades to every table that has a user_id column', async () => {
    const { rows: tablesWithoutCascade } = await pool.query(`
      select attrelid::regclass::text as name
      from pg_attribute join pg_class on pg_class.oid = attrelid
      where attname = 'user_id' and relkind = 'r' and not exists (
        select from pg_constraint
        where conrelid = attrelid and attnum = any(conkey) and confdeltype = 'c'
      )`);
    expect(tablesWithoutCascade).toEqual([]);
  });

  it('lets the address start an empty account that the job does not remove', async () => {
    const deletedUser = await createUserWithRecords();
    await deletedUser.request('DELETE', '/me');
    const newUser = await server.createUser({ email: deletedUser.email });
    await server.runJobs();
    expect((await pullPage(newUser)).records).toEqual([]);
  });
});
