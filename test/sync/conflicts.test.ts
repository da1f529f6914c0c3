import { deriveRecordId } from '@taperline/domain/records';
import { describe, expect } from 'vitest';
import { listVisibleWorkouts } from '@/db/trainingQueries';
import { MINIMAL_FIELDS } from '../server/syncRequests';
import { SAMPLE_RACE, SAMPLE_WORKOUT } from '../support/sampleFields';
import { advanceTime, it, syncPhones } from './twoPhones';

const HOUR_MS = 3_600_000;

async function readTitles(workoutId, ...phones) {
  const workouts = await Promise.all(phones.map((phone) => phone.getRecord('workout', workoutId)));
  return workouts.map(({ title }) => title);
}

describe('concurrent edits', () => {
  it('of different fields both survive', async ({ phone, otherPhone, workoutId }) => {
    await phone.updateRecord('workout', workoutId, { ...SAMPLE_WORKOUT, title: 'Tempo' });
    await otherPhone.updateRecord('workout', workoutId, { ...SAMPLE_WORKOUT, date: '2030-02-02' });

    await syncPhones(phone, otherPhone);

    expect(await phone.getRecord('workout', workoutId)).toMatchObject({
      title: 'Tempo',
      date: '2030-02-02',
    });
  });

  it('of dependent fields are never mixed', async ({ phone, otherPhone, workoutId }) => {
    await phone.updateRecord('workout', workoutId, { estDurationMin: 90, estLoad: 70 });
    advanceTime(1);
    await otherPhone.updateRecord('workout', workoutId, { estLoad: 94 });

    await syncPhones(phone, otherPhone);

    expect(await phone.getRecord('workout', workoutId)).toMatchObject({
      estDurationMin: 60,
      estLoad: 94,
    });
  });

  it('do not let a late template untick an item', async ({ phone, otherPhone }) => {
    const id = deriveRecordId('checklistItem', 'bib');
    const template = [
      { action: 'createDefault', kind: 'checklistItem', id, fields: MINIMAL_FIELDS.checklistItem },
    ];
    await phone.writeRecords(template);
    await phone.updateRecord('checklistItem', id, { done: true });
    advanceTime(60);
    await otherPhone.writeRecords(template);

    await syncPhones(phone, otherPhone);

    expect(await otherPhone.listRecords('checklistItem')).toMatchObject([{ done: true }]);
  });

  it('that each generate a plan show only the later plan', async ({ phone, otherPhone }) => {
    const plannedRaceId = await phone.createRecord('plannedRace', SAMPLE_RACE);
    await syncPhones(phone, otherPhone);
    for (const [title, device] of Object.entries({ Earlier: phone, Later: otherPhone })) {
      advanceTime(60);
      const planId = await device.createRecord('trainingPlan', {
        ...MINIMAL_FIELDS.trainingPlan,
        plannedRaceId,
      });
      await device.createRecord('workout', { ...SAMPLE_WORKOUT, planId, title });
      await device.updateRecord('plannedRace', plannedRaceId, { activePlanId: planId });
    }

    await syncPhones(phone, otherPhone);

    const range = { from: SAMPLE_WORKOUT.date, to: SAMPLE_WORKOUT.date };
    expect(await listVisibleWorkouts(phone, range)).toMatchObject([{ title: 'Later' }]);
  });

  it('keep offline work on a race that another phone deleted', async ({ phone, otherPhone }) => {
    const plannedRaceId = await phone.createRecord('plannedRace', SAMPLE_RACE);
    await syncPhones(phone, otherPhone);
    await phone.deleteRecord('plannedRace', plannedRaceId);
    await otherPhone.createRecord('checklistItem', { plannedRaceId, text: 'Bib' });
    await syncPhones(phone, otherPhone);

    await phone.writeRecords([{ action: 'restore', kind: 'plannedRace', id: plannedRaceId }]);

    expect(await phone.listRecords('checklistItem')).toMatchObject([{ text: 'Bib' }]);
  });
});

describe('a fast clock', () => {
  it('still gets its edits through, in order', async ({ phone, otherPhone }) => {
    phone.settings.clockSkewMs = HOUR_MS;
    const id = await phone.createRecord('workout', { ...SAMPLE_WORKOUT, title: 'Z, first' });
    await phone.updateRecord('workout', id, { title: 'A, second' });

    await syncPhones(phone, otherPhone);

    expect(await readTitles(id, phone, otherPhone)).toEqual(['A, second', 'A, second']);
  });

  it('loses to a later edit that arrived first', async ({ phone, otherPhone, workoutId }) => {
    phone.settings.clockSkewMs = HOUR_MS;
    await phone.updateRecord('workout', workoutId, { title: 'Earlier' });
    advanceTime(10);
    await otherPhone.updateRecord('workout', workoutId, { title: 'Later' });
    advanceTime(10);

    await syncPhones(otherPhone, phone);

    expect(await readTitles(workoutId, phone, otherPhone)).toEqual(['Later', 'Later']);
  });

  it('is corrected even within the lead that the server accepts', async ({ phone, otherPhone }) => {
    phone.settings.clockSkewMs = 45_000;
    const id = await otherPhone.createRecord('workout', SAMPLE_WORKOUT);
    advanceTime(60);
    await syncPhones(otherPhone, phone);
    await phone.updateRecord('workout', id, { title: 'Earlier' });
    advanceTime(10);
    await otherPhone.updateRecord('workout', id, { title: 'Later' });

    await syncPhones(phone, otherPhone);

    expect(await readTitles(id, phone, otherPhone)).toEqual(['Later', 'Later']);
  });
});

describe('a slow clock', () => {
  it("does not lose the athlete's own edit", async ({ phone, otherPhone, workoutId }) => {
    phone.settings.clockSkewMs = -HOUR_MS;
    await phone.updateRecord('workout', workoutId, { title: 'Aerobic' });

    await syncPhones(phone, otherPhone);

    expect(await readTitles(workoutId, phone, otherPhone)).toEqual(['Aerobic', 'Aerobic']);
  });

  it('on both phones gives a tie that they break alike', async ({
    phone,
    otherPhone,
    workoutId,
  }) => {
    phone.settings.clockSkewMs = -HOUR_MS;
    otherPhone.settings.clockSkewMs = -HOUR_MS;
    await phone.updateRecord('workout', workoutId, { title: 'B' });
    await otherPhone.updateRecord('workout', workoutId, { title: 'A' });

    await syncPhones(phone, otherPhone);

    expect(await readTitles(workoutId, phone, otherPhone)).toEqual(['B', 'B']);
  });
});
