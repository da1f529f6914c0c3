import type { Provider } from '@taperline/domain/records';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { listStoredRecords, storeRecording } from '../../../test/server/activityRequests';
import {
  createChange,
  createStamp,
  createUpdate,
  pullPage,
  pushChanges,
} from '../../../test/server/syncRequests';
import { startTestServer, type TestUser } from '../../../test/server/testServer';
import { listSampledActivityIds } from '../db/activitySamples';
import { removeActivities } from './activityRemoval';
import { runRecordTransaction } from './recordTransaction';

const DATE = '2027-01-05';
const STRAVA_COPY = { startTime: `${DATE}T08:00:02.000Z`, durationSec: 3598 };

const server = await startTestServer();
const { database } = server.context;
let user: TestUser;
beforeEach(async () => {
  user = await server.createUser();
});
afterAll(() => server.close());

async function listCountedActivities() {
  const activities = await listStoredRecords(server, user, 'activity');
  return activities.filter(({ duplicateOfId }) => duplicateOfId === null);
}

function removeProvider(provider: Provider) {
  return runRecordTransaction(database, user.id, (transaction) =>
    removeActivities(transaction, { provider }),
  );
}

describe('storing', () => {
  it('ignores a known provider and id', async () => {
    await storeRecording(server, user, 'strava');

    expect(await storeRecording(server, user, 'strava')).toEqual({
      addedIds: [],
      duplicateCount: 0,
      knownCount: 1,
    });
  });

  it('counts a run from two sources once, and moves its match to the better copy', async () => {
    await pushChanges(
      user,
      createChange('workout', { date: DATE }),
      createChange('workout', { date: DATE }),
    );
    await storeRecording(server, user, 'strava', STRAVA_COPY);

    await storeRecording(server, user, 'suunto');

    const activities = await listCountedActivities();
    const workouts = await listStoredRecords(server, user, 'workout');
    expect(activities).toMatchObject([{ provider: 'suunto' }]);
    expect(workouts.filter(({ status }) => status === 'done')).toMatchObject([
      { activityId: activities[0].id },
    ]);
  });

  it('takes a missing UTC offset from the latest activity', async () => {
    await storeRecording(server, user, 'strava', { utcOffsetMin: 60 });

    await storeRecording(server, user, 'wahoo', {
      startTime: '2027-01-03T23:30:00.000Z',
      utcOffsetMin: null,
    });

    expect(await listCountedActivities()).toContainEqual(
      expect.objectContaining({ provider: 'wahoo', localDate: '2027-01-04' }),
    );
  });

  it('does not bring back an activity that the athlete deleted', async () => {
    const { addedIds } = await storeRecording(server, user, 'strava');
    await pushChanges(
      user,
      createUpdate(
        { kind: 'activity', id: addedIds[0] },
        { deletedAt: createStamp() },
        createStamp(1),
      ),
    );

    await storeRecording(server, user, 'strava');

    expect(await listCountedActivities()).toEqual([]);
  });

  it('yields to a result that was typed offline before the import', async () => {
    const race = createChange('plannedRace', { date: DATE });
    await pushChanges(user, race);
    await storeRecording(server, user, 'strava');

    await pushChanges(
      user,
      createUpdate(race, { status: 'finished', resultTimeSec: 3333 }, createStamp(-600)),
    );

    expect(await listStoredRecords(server, user, 'plannedRace')).toMatchObject([
      { resultTimeSec: 3333 },
    ]);
  });
});

describe('removing a provider’s activities', () => {
  beforeEach(async () => {
    await pushChanges(
      user,
      createChange('workout', { date: DATE }),
      createChange('plannedRace', { date: DATE }),
    );
    await storeRecording(server, user, 'wahoo', { title: 'Harbour loop' });
  });

  it('erases their figures and samples', async () => {
    await removeProvider('wahoo');

    const { records } = await pullPage(user);
    expect(records.find(({ kind }) => kind === 'activity').fields).toMatchObject({
      title: '',
      externalId: '',
      localDate: null,
      distanceM: 0,
      avgHr: null,
      load: 0,
    });
    expect(await listSampledActivityIds(database, user.id)).toEqual([]);
  });

  it('keeps the done workout and the race result', async () => {
    await removeProvider('wahoo');

    expect(await listStoredRecords(server, user, 'workout')).toMatchObject([
      { status: 'done', activityId: null },
    ]);
    expect(await listStoredRecords(server, user, 'plannedRace')).toMatchObject([
      { status: 'finished', resultTimeSec: 3600 },
    ]);
  });

  it('lets the best remaining copy take over', async () => {
    await storeRecording(server, user, 'oura', { samples: [], durationSec: 3500 });
    await storeRecording(server, user, 'strava', STRAVA_COPY);

    await removeProvider('wahoo');

    const activities = await listCountedActivities();
    expect(activities).toMatchObject([{ provider: 'strava' }]);
    expect(await listStoredRecords(server, user, 'workout')).toMatchObject([
      { activityId: activities[0].id },
    ]);
  });

  it('lets a later import store and match them again', async () => {
    await removeProvider('wahoo');

    const { addedIds } = await storeRecording(server, user, 'wahoo');

    expect(await listStoredRecords(server, user, 'workout')).toMatchObject([
      { activityId: addedIds[0] },
    ]);
  });
});
