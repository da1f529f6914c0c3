import { describe, expect, it } from 'vitest';
import { isSameSession, resolveDuplicates } from './duplicates';
import { matchWorkouts } from './matching';

function createActivity(provider: string, time: string, durationSec: number, fields = {}) {
  return {
    id: provider,
    provider,
    externalId: '1',
    sport: 'run',
    startTime: `2027-01-12T${time}Z`,
    localDate: '2027-01-12',
    durationSec,
    elapsedSec: null,
    hasSamples: true,
    ...fields,
  };
}

function createWorkout(id: string, estDurationMin: number, fields = {}) {
  return {
    id,
    date: '2027-01-12',
    sport: 'run',
    estDurationMin,
    status: 'planned',
    activityId: null,
    ...fields,
  };
}

const SUUNTO_RUN = createActivity('suunto', '08:00:00', 3600);

describe('isSameSession', () => {
  it.each([
    ['the same run from Strava', true, createActivity('strava', '08:00:02', 3598)],
    [
      'a copy with less moving time',
      true,
      createActivity('strava', '08:00:00', 2000, { elapsedSec: 3600 }),
    ],
    ['a copy without a sport', true, createActivity('file', '08:00:00', 3600, { sport: 'other' })],
    ['a run an hour later', false, createActivity('strava', '09:00:00', 3600)],
    ['another sport', false, createActivity('strava', '08:00:00', 3600, { sport: 'bike' })],
  ])('for %s is %s', (_, expected, activity) => {
    expect(isSameSession(SUUNTO_RUN, activity)).toBe(expected);
  });

  it('separates a paused ride from a gym session in its pause', () => {
    const ride = createActivity('wahoo', '09:00:00', 7200, { sport: 'bike', elapsedSec: 10_800 });
    const gym = createActivity('strava', '10:00:00', 3600, { sport: 'other' });

    expect(isSameSession(ride, gym)).toBe(false);
  });

  it('separates two short runs that follow each other', () => {
    expect(
      isSameSession(
        createActivity('file', '08:00:00', 300),
        createActivity('strava', '08:06:00', 300),
      ),
    ).toBe(false);
  });
});

it('resolveDuplicates counts the copy that has samples', () => {
  const copies = [{ ...SUUNTO_RUN, hasSamples: false }, createActivity('strava', '08:00:02', 3598)];

  expect(Object.fromEntries(resolveDuplicates(copies))).toEqual({
    suunto: 'strava',
    strava: 'strava',
  });
});

describe('matchWorkouts', () => {
  it('pairs the closest lengths', () => {
    const activities = [createActivity('file', '06:00:00', 2100), SUUNTO_RUN];
    const longWorkout = createWorkout('long', 60);
    const shortWorkout = createWorkout('short', 30);

    expect(matchWorkouts(activities, [longWorkout, shortWorkout])).toEqual([
      { workout: longWorkout, activityId: 'suunto' },
      { workout: shortWorkout, activityId: 'file' },
    ]);
  });

  it('gives an activity to a workout that was ticked off', () => {
    expect(
      matchWorkouts([SUUNTO_RUN], [createWorkout('done', 60, { status: 'done' })]),
    ).toHaveLength(1);
  });

  it.each([
    { date: '2027-01-13' },
    { sport: 'bike' },
    { estDurationMin: 150 },
    { status: 'skipped' },
    { status: 'done', activityId: 'other' },
  ])('ignores a workout with %o', (fields) => {
    expect(matchWorkouts([SUUNTO_RUN], [createWorkout('workout', 60, fields)])).toEqual([]);
  });
});
