import { expect, it } from 'vitest';
import { extendToFullWeeks, getMonthRange, getWeekRange } from '.';

it('ends a week on Sunday', () => {
  expect(getWeekRange('2027-01-03')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
});

it('finds a short month from the last day of a long one', () => {
  expect(getMonthRange('2028-01-31', 1)).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

it('finds the previous month across a year boundary', () => {
  expect(getMonthRange('2027-01-15', -1)).toEqual({ from: '2026-12-01', to: '2026-12-31' });
});

it('extends a month to full weeks', () => {
  expect(extendToFullWeeks(getMonthRange('2027-05-10'))).toEqual({
    from: '2027-04-26',
    to: '2027-06-06',
  });
});
