import { expect } from 'vitest';
import { it } from './twoPhones';

it('reports no change when a pull returns the phone’s own edit', async ({ phone, workoutId }) => {
  await phone.updateRecord('workout', workoutId, { status: 'done' });

  await phone.runSync();

  expect(phone.kindsChangedBySync).toEqual([]);
});

it('reports another phone’s edit that arrives with its own', async ({
  phone,
  otherPhone,
  workoutId,
}) => {
  await otherPhone.updateRecord('workout', workoutId, { title: 'Tempo' });
  await otherPhone.runSync();
  await phone.updateRecord('workout', workoutId, { status: 'done' });

  await phone.runSync();

  expect(phone.kindsChangedBySync).toEqual(['workout']);
});
