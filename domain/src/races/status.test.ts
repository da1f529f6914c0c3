import { describe, expect, it } from 'vitest';
import { getRaceEndDate, getRaceStart, getRaceStatus } from './status';

const marathon = {
  date: '2027-03-07',
  startTime: '09:10',
  timeZone: 'Asia/Tokyo',
  cutoffMin: 420,
  status: 'planned',
};

describe('getRaceStatus', () => {
  it.each([
    ['2027-03-06T23:59+09:00', 'planned'],
    ['2027-03-07T00:00+09:00', 'racing'],
    ['2027-03-07T23:59+09:00', 'racing'],
    ['2027-03-08T00:00+09:00', 'awaitingResult'],
  ])('follows race day in the time zone of the race: %s is %s', (instant, expected) => {
    expect(getRaceStatus(marathon, new Date(instant))).toBe(expected);
  });

  it.each([
    ['2027-03-09T07:09+09:00', 'racing'],
    ['2027-03-09T07:10+09:00', 'awaitingResult'],
  ])('extends to a 46-hour cutoff: %s is %s', (instant, expected) => {
    expect(getRaceStatus({ ...marathon, cutoffMin: 46 * 60 }, new Date(instant))).toBe(expected);
  });

  it.each(['cancelled', 'dnf', 'finished'])('keeps %s on race day', (status) => {
    expect(getRaceStatus({ ...marathon, status }, new Date('2027-03-07T10:00+09:00'))).toBe(status);
  });

  it('uses the local day when the race has no time zone', () => {
    const localMidnight = new Date(2027, 2, 7);
    expect(getRaceStatus({ ...marathon, timeZone: null }, localMidnight)).toBe('racing');
  });
});

describe('getRaceStart', () => {
  it('converts the local start time to an instant', () => {
    expect(getRaceStart(marathon)).toEqual(new Date('2027-03-07T00:10Z'));
  });

  it('returns null without a start time', () => {
    expect(getRaceStart({ ...marathon, startTime: null })).toBeNull();
  });
});

describe('getRaceEndDate', () => {
  it.each([
    ['a 7-hour cutoff', {}, '2027-03-07'],
    ['a cutoff at 00:10', { cutoffMin: 15 * 60 }, '2027-03-07'],
    ['a 46-hour cutoff', { cutoffMin: 46 * 60 }, '2027-03-09'],
    ['a 30-hour goal', { cutoffMin: null, goalType: 'time', goalTimeSec: 30 * 3600 }, '2027-03-08'],
    ['a 30-hour result', { status: 'finished', resultTimeSec: 30 * 3600 }, '2027-03-08'],
    ['a DNF', { status: 'dnf', cutoffMin: 46 * 60 }, '2027-03-07'],
  ])('follows %s', (_, fields, expectedDate) => {
    expect(getRaceEndDate({ ...marathon, ...fields })).toBe(expectedDate);
  });
});
