import { expect, it } from 'vitest';
import * as yup from 'yup';
import { applyFieldDefaults, deriveRecordId, plannedRaceFields, workoutFields } from '.';

const race = { name: 'Spring 10K', date: '2027-04-19', sport: 'run', distanceKm: 10 };
const step = { type: 'interval', durationSec: 180, target: { zone: 4 } };

it('completes a minimal planned race into a valid record', () => {
  const fields = applyFieldDefaults('plannedRace', race);
  expect(yup.object(plannedRaceFields).isValidSync(fields, { strict: true })).toBe(true);
});

it('drops properties that are not fields of the kind', () => {
  expect(applyFieldDefaults('plannedRace', { ...race, isPro: true })).not.toHaveProperty('isPro');
});

it.each([
  ['an endurance step', step],
  ['a repeat group', { repeats: 6, steps: [step] }],
  ['a strength set', { exercise: 'Squat', sets: 3, reps: 8, loadKg: 60 }],
])('accepts %s in steps', (_, value) => {
  expect(workoutFields.steps.isValidSync([value])).toBe(true);
});

it('rejects a step whose zone is out of range', () => {
  expect(workoutFields.steps.isValidSync([{ ...step, target: { zone: 6 } }])).toBe(false);
});

it('derives different ids for different keys', () => {
  expect(deriveRecordId('course', 'race', 0)).not.toBe(deriveRecordId('course', 'race', 1));
});
