import { describe, expect, it } from 'vitest';
import { buildLegCourse, buildRaceFields } from '../../../test/support/catalogue';
import {
  convertToRaceFields,
  convertToRaceValues,
  mergeRaceValues,
  removeLegCourse,
} from './raceValues';

const base = convertToRaceValues(buildRaceFields());

it('converts a race to form values and back unchanged', () => {
  const fields = buildRaceFields({ courses: [buildLegCourse()] });
  expect(convertToRaceFields(convertToRaceValues(fields))).toEqual(fields);
});

it('keeps later courses with their legs when a leg is removed', () => {
  const courses = [
    { legIndex: 0, totalKm: 1.9 },
    { legIndex: 1, totalKm: 90 },
    { legIndex: 2, totalKm: 21.1 },
  ];
  expect(removeLegCourse(courses, 1)).toEqual([
    { legIndex: 0, totalKm: 1.9 },
    { legIndex: 1, totalKm: 21.1 },
  ]);
});

describe('mergeRaceValues', () => {
  it('combines changes to different values', () => {
    const merged = mergeRaceValues(base, { ...base, city: 'Lund' }, { ...base, info: 'Flat' });
    expect(merged).toEqual({ ...base, city: 'Lund', info: 'Flat' });
  });

  it('prefers mine when both changed a value', () => {
    expect(mergeRaceValues(base, { ...base, city: 'Lund' }, { ...base, city: 'Ystad' }).city).toBe(
      'Lund',
    );
  });

  it('does not combine my legs with their course', () => {
    const mine = { ...base, disciplines: [{ sport: 'run', km: 10 }] };
    expect(mergeRaceValues(base, mine, { ...base, courses: [buildLegCourse()] })).toEqual(mine);
  });
});
