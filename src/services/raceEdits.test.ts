import { fitCoursesToLegs, reviseRace } from '@taperline/domain/races';
import { deriveRecordId } from '@taperline/domain/records';
import { describe, expect, it } from 'vitest';
import { buildCatalogueRace, buildLegCourse } from '../../test/support/catalogue';
import { createTestPhone } from '../../test/support/testPhone';
import { buildAcceptEdits, buildAddRaceEdits, getRaceCopyId } from './raceEdits';

const original = buildCatalogueRace({ startTime: '09:00', courses: [buildLegCourse()] });
const raceId = getRaceCopyId(original);
const courseId = deriveRecordId('course', raceId, 0);
const hillyCourse = { ...buildLegCourse(), ascentM: 900, checkpoints: [{ name: 'Bridge', km: 0 }] };

async function createStoreWithRace() {
  const store = await createTestPhone();
  await store.writeRecords(buildAddRaceEdits(original));
  return store;
}

async function acceptChanges(store, changes) {
  const revised = reviseRace(original, fitCoursesToLegs({ ...original, ...changes }));
  const race = await store.getRecord('plannedRace', raceId);
  await store.writeRecords(buildAcceptEdits(race, await store.listRecords('course'), revised));
}

describe('adding a catalogue race', () => {
  it('on a second phone before it has synced keeps one race, with its goal', async () => {
    const firstPhone = await createStoreWithRace();
    await firstPhone.updateRecord('plannedRace', raceId, { goalType: 'time', goalTimeSec: 12_600 });
    await firstPhone.runSync();
    const secondPhone = await createTestPhone({ transport: firstPhone.transport });

    await secondPhone.writeRecords(buildAddRaceEdits(original));
    await secondPhone.runSync();

    expect(await secondPhone.listRecords('plannedRace')).toMatchObject([{ goalTimeSec: 12_600 }]);
  });

  it('that was cancelled and removed lists it as planned', async () => {
    const store = await createStoreWithRace();
    await store.updateRecord('plannedRace', raceId, { status: 'cancelled' });
    await store.deleteRecord('plannedRace', raceId);

    await store.writeRecords(buildAddRaceEdits(original));

    expect(await store.listRecords('plannedRace')).toMatchObject([{ status: 'planned' }]);
  });
});

describe('accepting a catalogue change', () => {
  it("keeps the athlete's edit of another aspect", async () => {
    const store = await createStoreWithRace();
    await store.updateRecord('plannedRace', raceId, { startTime: '09:40' });
    await acceptChanges(store, { date: '2040-05-06' });
    expect(await store.getRecord('plannedRace', raceId)).toMatchObject({
      date: '2040-05-06',
      startTime: '09:40',
      catalogueVersion: 2,
    });
  });

  it('replaces the catalogue course', async () => {
    const store = await createStoreWithRace();
    await acceptChanges(store, { courses: [hillyCourse] });
    expect(await store.listRecords('course')).toMatchObject([{ ascentM: 900 }]);
  });

  it("keeps the athlete's checkpoints and stops on the new course", async () => {
    const store = await createStoreWithRace();
    const checkpoints = [
      { name: 'Bridge', km: 5, stopSec: 30 },
      { name: 'Family', km: 30 },
    ];
    await store.updateRecord('course', courseId, { checkpoints });
    await acceptChanges(store, { courses: [hillyCourse] });
    expect((await store.getRecord('course', courseId)).checkpoints).toEqual([
      { name: 'Bridge', km: 0, stopSec: 30 },
      { name: 'Family', km: 30 },
    ]);
  });

  async function acceptCheckpoints(ownCheckpoints, checkpoints) {
    const store = await createStoreWithRace();
    await store.updateRecord('course', courseId, { checkpoints: ownCheckpoints });
    await acceptChanges(store, { courses: [{ ...hillyCourse, checkpoints }] });
    return (await store.getRecord('course', courseId)).checkpoints;
  }

  it('keeps a separate cutoff for each pass of one checkpoint', async () => {
    const outbound = { name: 'Hut', km: 10 };
    const inbound = { name: 'Hut', km: 32 };
    const checkpoints = await acceptCheckpoints(
      [
        { ...outbound, cutoffMin: 90 },
        { ...inbound, cutoffMin: 300 },
      ],
      [outbound, inbound],
    );
    expect(checkpoints).toMatchObject([{ cutoffMin: 90 }, { cutoffMin: 300 }]);
  });

  it('keeps the stop of a renamed checkpoint', async () => {
    const checkpoints = await acceptCheckpoints(
      [{ name: 'Outward Bo', km: 10, stopSec: 60 }],
      [{ name: 'Outward Bound', km: 10 }],
    );
    expect(checkpoints).toMatchObject([{ name: 'Outward Bound', stopSec: 60 }]);
  });

  it('keeps a course that the athlete imported', async () => {
    const store = await createStoreWithRace();
    await store.updateRecord('course', courseId, { source: 'gpx' });
    await acceptChanges(store, { courses: [hillyCourse] });
    expect(await store.listRecords('course')).toMatchObject([{ source: 'gpx', ascentM: 100 }]);
  });

  it('deletes a course that the catalogue no longer has', async () => {
    const store = await createStoreWithRace();
    await acceptChanges(store, { courses: [] });
    expect(await store.listRecords('course')).toEqual([]);
  });

  it('copies no course onto a leg whose distance the athlete changed', async () => {
    const store = await createStoreWithRace();
    await store.updateRecord('plannedRace', raceId, { distanceKm: 10, disciplines: [] });
    await acceptChanges(store, { courses: [hillyCourse] });
    expect(await store.listRecords('course')).toEqual([]);
  });
});
