import { OLDEST_STAMP } from '@taperline/domain/sync';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createChange,
  createStamp,
  createUpdate,
  MINIMAL_FIELDS,
  pullFirstRecord,
  pullPage,
  pushChanges,
} from '../../../test/server/syncRequests';
import { startTestServer } from '../../../test/server/testServer';
import { updateUser } from '../db/users';

const DAY_SEC = 86_400;

const server = await startTestServer();
afterAll(() => server.close());

let user;
beforeEach(async () => {
  user = await server.createUser({ pro: true });
});

function expirePro(offsetSec) {
  const grantedProExpiresAt = new Date(createStamp(offsetSec));
  return updateUser(server.context.database, user.id, { grantedProExpiresAt });
}

describe('storing', () => {
  it.each(Object.keys(MINIMAL_FIELDS))('returns a minimal %s as it was pushed', async (kind) => {
    const change = createChange(kind);
    expect(await pushChanges(user, change)).toEqual(['applied']);
    expect(await pullFirstRecord(user)).toMatchObject(change);
  });

  it('keeps quotes, backslashes and emoji as text', async () => {
    const text = `Robert'); "$1" \\u0000 <b> 🏃`;
    await pushChanges(user, createChange('checklistItem', { text }));
    expect((await pullFirstRecord(user)).fields.text).toBe(text);
  });

  it('returns an instant in UTC', async () => {
    await pushChanges(user, createChange('checklistItem', { dueAt: '2031-04-18T10:00:00+02:00' }));
    expect((await pullFirstRecord(user)).fields.dueAt).toBe('2031-04-18T08:00:00.000Z');
  });

  it('keeps the children of a deleted parent', async () => {
    const race = createChange('plannedRace');
    await pushChanges(user, createChange('checklistItem', { plannedRaceId: race.id }), race);
    await pushChanges(user, createUpdate(race, { deletedAt: createStamp() }));
    const liveRecords = (await pullPage(user)).records.filter(({ fields }) => !fields.deletedAt);
    expect(liveRecords).toMatchObject([{ kind: 'checklistItem' }]);
  });

  it("does not touch another user's record with the same id", async () => {
    const item = createChange('checklistItem');
    await pushChanges(user, item);
    const foreignFields = { ...item.fields, text: 'Foreign', userId: user.id };
    await pushChanges(await server.createUser(), createUpdate(item, foreignFields));
    expect((await pullPage(user)).records).toMatchObject([item]);
  });
});

describe('merging', () => {
  it('keeps concurrent edits of different fields', async () => {
    const workout = createChange('workout', { note: 'Relax' });
    await pushChanges(user, workout, createUpdate(workout, { title: 'Tempo' }));
    await pushChanges(user, createUpdate(workout, { date: '2026-02-01' }, createStamp(-60)));
    expect((await pullFirstRecord(user)).fields).toMatchObject({
      title: 'Tempo',
      date: '2026-02-01',
      note: 'Relax',
    });
  });

  it('merges changes whose ids differ only in letter case', async () => {
    const workout = createChange('workout');
    const upperCaseUpdate = {
      ...createUpdate(workout, { title: 'Tempo' }),
      id: workout.id.toUpperCase(),
    };
    await pushChanges(user, workout, upperCaseUpdate);
    expect((await pullPage(user)).records).toMatchObject([
      { id: workout.id, fields: { title: 'Tempo' } },
    ]);
  });

  it('does not let a late template untick an item', async () => {
    const template = createChange('checklistItem', { done: false }, OLDEST_STAMP);
    await pushChanges(user, template, createUpdate(template, { done: true }));
    await pushChanges(user, template);
    expect((await pullFirstRecord(user)).fields.done).toBe(true);
  });

  it.each([
    ['A', 'B'],
    ['B', 'A'],
  ])('breaks a tie by value for %s then %s', async (first, second) => {
    const item = createChange('checklistItem', { text: first });
    await pushChanges(user, item);
    await pushChanges(user, createUpdate(item, { text: second }, item.updatedAt));
    expect((await pullFirstRecord(user)).fields.text).toBe('B');
  });

  it('writes nothing for a replayed change', async () => {
    const workout = createChange('workout');
    await pushChanges(user, workout);
    const { cursor } = await pullPage(user);
    await pushChanges(user, workout);
    expect(await pullPage(user, cursor)).toMatchObject({ records: [], cursor });
  });
});

describe('refusing', () => {
  it.each([
    ['a stamp over 60 s ahead', 'clock_ahead', createChange('workout', {}, createStamp(3600))],
    ['a NUL', 'invalid_change', createChange('workout', { title: 'a\0b' })],
    ['half an emoji', 'invalid_change', createChange('workout', { title: 'a\ud83c' })],
    [
      'a NUL in a list',
      'invalid_change',
      createChange('workout', { steps: [{ exercise: 'a\0', sets: 1, reps: 1, loadKg: 0 }] }),
    ],
    ['a nonexistent date', 'invalid_change', createChange('workout', { date: '2027-02-30' })],
    ['a null number', 'invalid_change', createChange('workout', { estLoad: null })],
    ['a malformed id', 'invalid_change', { ...createChange('workout'), id: '1' }],
    ['an unknown kind', 'invalid_change', createChange('user')],
    ['a non-object', 'invalid_change', null],
    ['an unlisted field', 'not_writable', createChange('profile', { isPro: true })],
    ['a server-written kind', 'not_writable', createChange('readiness', { date: '2026-01-01' })],
    [
      'an update of no record',
      'incomplete_record',
      createUpdate(createChange('workout'), { title: 'A' }),
    ],
  ])('answers %s with %s and applies the rest', async (_, code, change) => {
    const outcomes = await pushChanges(user, createChange('zone'), change, createChange('zone'));
    expect(outcomes).toEqual(['applied', code, 'applied']);
    expect((await pullPage(user)).records).toHaveLength(2);
  });

  it('names the invalid field', async () => {
    const steps = [{ type: 'interval', durationSec: 60, target: { zone: 9 } }];
    const response = await user.request('POST', '/sync', {
      changes: [createChange('workout', { steps })],
    });
    expect(response.json().results[0].message).toBe('steps.0.target.zone must be <= 5');
  });
});

describe('Pro kinds', () => {
  it.each(['trainingPlan', 'pacingPlan', 'nutritionPlan'])(
    "refuses a free user's %s",
    async (kind) => {
      expect(await pushChanges(await server.createUser(), createChange(kind))).toEqual([
        'pro_required',
      ]);
    },
  );

  it('refuses an edit made after the expiry', async () => {
    const plan = createChange('pacingPlan');
    await pushChanges(user, plan);
    await expirePro(-60);
    expect(await pushChanges(user, createUpdate(plan, { effortValue: 280 }))).toEqual([
      'pro_required',
    ]);
  });

  it('accepts a deletion after the expiry', async () => {
    const plan = createChange('pacingPlan');
    await pushChanges(user, plan);
    await expirePro(-60);
    expect(await pushChanges(user, createUpdate(plan, { deletedAt: createStamp() }))).toEqual([
      'applied',
    ]);
  });

  it('accepts a resent record whose stored defaults have no stamp', async () => {
    const plan = createChange('pacingPlan');
    await pushChanges(user, plan);
    await expirePro(-31 * DAY_SEC);
    const { fields } = await pullFirstRecord(user);
    expect(await pushChanges(user, createUpdate(plan, fields, OLDEST_STAMP))).toEqual(['applied']);
  });

  it('accepts an edit made offline before the expiry', async () => {
    await expirePro(-60);
    expect(await pushChanges(user, createChange('pacingPlan', {}, createStamp(-120)))).toEqual([
      'applied',
    ]);
  });

  it('refuses such an edit more than 30 days after the expiry', async () => {
    await expirePro(-31 * DAY_SEC);
    const plan = createChange('pacingPlan', {}, createStamp(-32 * DAY_SEC));
    expect(await pushChanges(user, plan)).toEqual(['pro_required']);
  });
});
