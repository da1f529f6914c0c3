import { describe, expect, it } from 'vitest';
import { findRecordedResult } from './recordedResult';

const MARATHON = {
  date: '2027-04-19',
  startTime: null,
  sport: 'run',
  distanceKm: 42.195,
  disciplines: [],
  legsAreTotals: false,
  status: 'planned',
  resultTimeSec: null,
};
const TRIATHLON = { ...MARATHON, sport: 'tri', distanceKm: 51.5 };

/** `offsetSec` counts from 08:00 UTC on race day. */
function createActivity(sport: string, offsetSec: number, durationSec: number, km: number) {
  return {
    id: `${sport} at ${offsetSec}`,
    sport,
    startTime: new Date(Date.parse('2027-04-19T08:00Z') + offsetSec * 1000).toISOString(),
    localDate: '2027-04-19',
    utcOffsetMin: 0,
    durationSec,
    elapsedSec: null,
    distanceM: km * 1000,
    duplicateOfId: null,
  };
}

describe('a marathon', () => {
  const run = createActivity('run', 0, 12_000, 41);

  it('is finished at the elapsed time of a run that covers 97%', () => {
    expect(findRecordedResult(MARATHON, [{ ...run, elapsedSec: 12_100 }])).toMatchObject({
      isFinish: true,
      timeSec: 12_100,
    });
  });

  it('needs confirmation after 38 km', () => {
    expect(findRecordedResult(MARATHON, [{ ...run, distanceM: 38_000 }]).isFinish).toBe(false);
  });

  it.each([
    { distanceM: 3000 },
    { sport: 'bike' },
    { localDate: '2027-04-18' },
    { duplicateOfId: 'copy' },
  ])('has no result from an activity with %o', (fields) => {
    expect(findRecordedResult(MARATHON, [{ ...run, ...fields }])).toBeNull();
  });

  it.each([
    { status: 'cancelled' },
    { status: 'dnf' },
    { resultTimeSec: 11_000 },
    { startTime: '14:00' },
  ])('with %o has no recorded result', (fields) => {
    expect(findRecordedResult({ ...MARATHON, ...fields }, [run])).toBeNull();
  });
});

describe('a triathlon', () => {
  const swim = createActivity('swim', 0, 1800, 1.5);
  const ride = createActivity('bike', 1920, 4200, 40);
  const run = createActivity('run', 6180, 3000, 10);

  it('counts its legs and transitions, without the warm-up and cool-down', () => {
    const jogs = [createActivity('run', -1200, 600, 2), createActivity('run', 9300, 600, 2)];

    expect(findRecordedResult(TRIATHLON, [...jogs, swim, ride, run])).toMatchObject({
      isFinish: true,
      timeSec: 9180,
    });
  });

  it('has no result from the swim alone', () => {
    expect(findRecordedResult(TRIATHLON, [swim])).toBeNull();
  });

  it('has no result without the swim', () => {
    expect(findRecordedResult(TRIATHLON, [ride, run])).toBeNull();
  });

  it('has no result when the run is hours after the ride', () => {
    expect(
      findRecordedResult(TRIATHLON, [swim, ride, createActivity('run', 30_000, 3000, 10)]),
    ).toBeNull();
  });

  it('needs confirmation when the run was cut short', () => {
    expect(findRecordedResult(TRIATHLON, [swim, ride, { ...run, distanceM: 8600 }]).isFinish).toBe(
      false,
    );
  });
});

it('counts every leg of a swimrun that states only totals', () => {
  const disciplines = [
    { sport: 'swim', km: 2 },
    { sport: 'run', km: 10 },
  ];
  const legs = [4.9, 1, 5, 1, 0.1].map((km, index) =>
    createActivity(index % 2 ? 'swim' : 'run', index * 1000, 1000, km),
  );

  const result = findRecordedResult(
    { ...MARATHON, sport: 'swimrun', disciplines, legsAreTotals: true },
    legs,
  );

  expect(result).toMatchObject({ isFinish: true, timeSec: 5000 });
});
