import { PROFILE_ID } from '@taperline/domain/records';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  importFile,
  listStoredRecords,
  storeRecording,
} from '../../../test/server/activityRequests';
import {
  createChange,
  createStamp,
  createUpdate,
  pushChanges,
} from '../../../test/server/syncRequests';
import { startTestServer, type TestUser } from '../../../test/server/testServer';
import { buildActivityGpx } from '../../../test/support/activityFiles';
import { buildRawSamples, START_TIME } from '../../../test/support/recordings';

const MANUAL_RUN = {
  provider: 'manual',
  externalId: '',
  startTime: START_TIME,
  localDate: '2027-01-05',
  sport: 'run',
  durationSec: 3500,
  distanceM: 10_000,
  load: 48,
};
const UNTYPED_GPX = buildActivityGpx([buildRawSamples({ durationSec: 3600, speed: 3 })], {
  type: '',
});

const server = await startTestServer();
let user: TestUser;
beforeEach(async () => {
  user = await server.createUser();
});
afterAll(() => server.close());

const listActivities = () => listStoredRecords(server, user, 'activity');

function updateActivity(id: string, fields: object) {
  return pushChanges(user, createUpdate({ kind: 'activity', id }, fields, createStamp(1)));
}

async function updateThresholds(fields: object, offsetSec = 0) {
  await pushChanges(
    user,
    createUpdate({ kind: 'profile', id: PROFILE_ID }, fields, createStamp(offsetSec)),
  );
  await server.runJobs();
}

describe('a phone', () => {
  it.each(['strava', 'file'])('cannot create a %s activity', async (provider) => {
    expect(await pushChanges(user, createChange('activity', { ...MANUAL_RUN, provider }))).toEqual([
      'not_writable',
    ]);
  });

  it('may omit the local date of a manual activity', async () => {
    await pushChanges(user, createChange('activity', { ...MANUAL_RUN, localDate: undefined }));
    expect(await listActivities()).toMatchObject([{ localDate: '2027-01-05' }]);
  });

  it('cannot give its manual activity to a provider', async () => {
    const change = createChange('activity', MANUAL_RUN);

    expect(await pushChanges(user, change, createUpdate(change, { provider: 'strava' }))).toEqual([
      'applied',
      'not_writable',
    ]);
  });

  it.each([
    [{ title: 'Renamed' }, 'applied'],
    [{ load: 999 }, 'not_writable'],
    [{ sport: 'bike' }, 'not_writable'],
    [{ provider: 'manual' }, 'not_writable'],
  ])('that writes %o to a provider’s activity gets %s', async (fields, expected) => {
    const { addedIds } = await storeRecording(server, user, 'strava');

    expect(await updateActivity(addedIds[0], fields)).toEqual([expected]);
  });
});

describe('a manual activity', () => {
  it('becomes a copy of the session that a provider delivered meanwhile', async () => {
    const { addedIds } = await storeRecording(server, user, 'strava');

    await pushChanges(user, createChange('activity', MANUAL_RUN));

    expect(await listActivities()).toContainEqual(
      expect.objectContaining({ provider: 'manual', duplicateOfId: addedIds[0] }),
    );
  });

  it('finishes a race', async () => {
    await pushChanges(
      user,
      createChange('plannedRace', { date: MANUAL_RUN.localDate }),
      createChange('activity', MANUAL_RUN),
    );

    expect(await listStoredRecords(server, user, 'plannedRace')).toMatchObject([
      { resultTimeSec: 3500 },
    ]);
  });
});

describe('an activity from a file', () => {
  it('is scored and matched again when its sport is corrected', async () => {
    await updateThresholds({ thresholdPaceSecPerKm: 300 });
    await pushChanges(user, createChange('workout', { date: '2027-01-05' }));
    const { addedIds } = (await importFile(user, UNTYPED_GPX)).json();

    await updateActivity(addedIds[0], { sport: 'run' });

    expect(await listActivities()).toMatchObject([
      { loadSource: 'pace', load: expect.closeTo(81) },
    ]);
    expect(await listStoredRecords(server, user, 'workout')).toMatchObject([{ status: 'done' }]);
  });

  it('yields to a later copy that names the sport, which is then matched', async () => {
    await pushChanges(user, createChange('workout', { date: '2027-01-05' }));
    await importFile(user, UNTYPED_GPX);

    await storeRecording(server, user, 'strava');

    expect(await listActivities()).toContainEqual(
      expect.objectContaining({ sport: 'run', duplicateOfId: null }),
    );
    expect(await listStoredRecords(server, user, 'workout')).toMatchObject([{ status: 'done' }]);
  });

  it('returns when it is imported after its deletion', async () => {
    const { addedIds } = (await importFile(user, UNTYPED_GPX)).json();
    await updateActivity(addedIds[0], { deletedAt: createStamp() });

    await importFile(user, UNTYPED_GPX);

    expect(await listActivities()).toHaveLength(1);
  });
});

describe('a threshold', () => {
  beforeEach(async () => {
    await storeRecording(server, user, 'strava');
    await updateThresholds({ thresholdHr: 170 });
  });

  it('rescores what was scored without one', async () => {
    expect(await listActivities()).toMatchObject([{ loadSource: 'hr', load: expect.closeTo(81) }]);
  });

  it('does not rewrite history when it changes or another is added', async () => {
    await updateThresholds({ thresholdHr: 180, thresholdPaceSecPerKm: 240 }, 1);

    expect(await listActivities()).toMatchObject([{ loadSource: 'hr', load: expect.closeTo(81) }]);
  });
});
