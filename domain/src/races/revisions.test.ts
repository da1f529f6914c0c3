import { describe, expect, it } from 'vitest';
import * as yup from 'yup';
import { raceEventFields } from '../records';
import { catalogueRaceFields } from './catalogueRace';
import { createFirstVersion, listPendingAspects, pickEventFields, reviseRace } from './revisions';

const fields = yup.object(catalogueRaceFields).cast({
  name: 'Harbour Marathon',
  date: '2027-05-02',
  sport: 'run',
  distanceKm: 42.195,
  country: 'SE',
  startTime: '09:00',
});
const original = createFirstVersion('race-id', fields);
const copy = { ...pickEventFields(original), catalogueVersion: 1 };
const rescheduled = reviseRace(original, { ...fields, date: '2027-05-09' });

it('assigns every event field to an aspect', () => {
  expect(Object.keys(pickEventFields(original)).sort()).toEqual(
    Object.keys(raceEventFields).sort(),
  );
});

describe('reviseRace', () => {
  it('keeps the version when nothing changed', () => {
    expect(reviseRace(original, { ...fields })).toBe(original);
  });

  it('records the version in which each aspect last changed', () => {
    const renamed = reviseRace(rescheduled, { ...fields, date: '2027-05-09', name: 'Bay Run' });
    expect(renamed.revisions).toEqual([
      { aspect: 'date', version: 2 },
      { aspect: 'name', version: 3 },
    ]);
  });
});

describe('listPendingAspects', () => {
  it('lists a change that is newer than the copy', () => {
    expect(listPendingAspects(copy, rescheduled)).toEqual(['date']);
  });

  it('lists the confirmation of an estimated date', () => {
    const confirmed = reviseRace(original, { ...fields, isDateConfirmed: true });
    expect(listPendingAspects(copy, confirmed)).toEqual(['date']);
  });

  it('omits an aspect that only the athlete changed', () => {
    expect(listPendingAspects({ ...copy, startTime: '09:40' }, rescheduled)).toEqual(['date']);
  });

  it('omits a change that the athlete already made', () => {
    expect(listPendingAspects({ ...copy, date: '2027-05-09' }, rescheduled)).toEqual([]);
  });

  it('omits a change that the athlete declined', () => {
    expect(listPendingAspects({ ...copy, catalogueVersion: 2 }, rescheduled)).toEqual([]);
  });

  it('omits a change to a field that is not copied', () => {
    expect(listPendingAspects(copy, reviseRace(original, { ...fields, info: 'Flat' }))).toEqual([]);
  });

  it('omits legs that were only spelled out', () => {
    const disciplines = [{ sport: 'run', km: 42.195, terrain: 'road' }];
    expect(listPendingAspects(copy, reviseRace(original, { ...fields, disciplines }))).toEqual([]);
  });

  it('lists a new course', () => {
    const revised = reviseRace(original, { ...fields, courses: [{ legIndex: 0, points: [] }] });
    expect(listPendingAspects(copy, revised)).toEqual(['course']);
  });
});
