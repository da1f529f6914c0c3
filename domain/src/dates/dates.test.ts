import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  countDaysBetween,
  getDateInZone,
  getInstantInZone,
  getLocalDate,
  getLocalMidnight,
  getTimeInZone,
  getWeekStart,
  isCalendarDate,
  listCalendarDates,
} from '.';

describe.each(['Europe/London', 'America/Denver', 'Pacific/Auckland'])('with TZ=%s', (timeZone) => {
  beforeEach(() => vi.stubEnv('TZ', timeZone));
  afterEach(() => vi.unstubAllEnvs());

  it('lists consecutive days across a clock change', () => {
    expect(listCalendarDates('2027-03-27', 4)).toEqual([
      '2027-03-27',
      '2027-03-28',
      '2027-03-29',
      '2027-03-30',
    ]);
  });

  it('counts whole days across a clock change', () => {
    expect(countDaysBetween('2027-01-07', '2027-04-19')).toBe(102);
  });

  it('starts the week of a Sunday on the previous Monday', () => {
    expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
  });

  it('round-trips a date through local midnight', () => {
    expect(getLocalDate(getLocalMidnight('2027-03-28'))).toBe('2027-03-28');
  });

  it.each([
    ['2027-01-03T23:30Z', 'Europe/Paris', '2027-01-04'],
    ['2027-01-13T02:30Z', 'America/Denver', '2027-01-12'],
  ])('maps %s in %s to %s', (instant, zone, expected) => {
    expect(getDateInZone(new Date(instant), zone)).toBe(expected);
  });

  it('resolves a start time on the morning of a clock change', () => {
    const instant = getInstantInZone('2027-03-14', '06:00', 'America/Denver');
    expect(instant.toISOString()).toBe('2027-03-14T12:00:00.000Z');
  });

  it('formats midnight as 00:00', () => {
    expect(getTimeInZone(new Date('2027-01-03T23:00Z'), 'Europe/Paris')).toBe('00:00');
  });
});

it.each(['2027-02-30', '2027-1-5', '19 April 2027', ''])(
  'rejects %j as a calendar date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);
