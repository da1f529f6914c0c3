import { expect, it } from 'vitest';
import { buildNextEdition } from './nextEdition';

const race = { name: 'Harbour Marathon 2027', date: '2027-04-19', isDateConfirmed: true };

it.each([
  ['the third Monday', '2027-04-19', '2028-04-17'],
  ['the first Saturday', '2027-05-01', '2028-05-06'],
  ['a fifth Sunday, as the last', '2027-05-30', '2028-05-28'],
  ['a leap day', '2028-02-29', '2029-02-27'],
])('carries over %s', (_description, date, expected) => {
  expect(buildNextEdition({ ...race, date }).date).toBe(expected);
});

it('advances the year in the name', () => {
  expect(buildNextEdition(race).name).toBe('Harbour Marathon 2028');
});

it('marks the new date as unconfirmed', () => {
  expect(buildNextEdition(race).isDateConfirmed).toBe(false);
});
