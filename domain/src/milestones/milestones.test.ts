import { expect, it } from 'vitest';
import { getMilestoneId, listMilestones } from '.';

const TODAY = '2027-03-10';
const race = { id: 'race', date: '2027-04-19', status: 'planned', activePlanId: 'plan' };
const plan = {
  id: 'plan',
  plannedRaceId: 'race',
  blocks: [
    { phase: 'base', startDate: '2027-02-15', weeks: 2 },
    { phase: 'build', startDate: '2027-03-01', weeks: 2 },
  ],
};

function buildRun(localDate, durationSec, fields = {}) {
  return { id: localDate, sport: 'run', localDate, durationSec, distanceM: 10_000, ...fields };
}

function buildWorkout(date, status) {
  return { date, status, sport: 'run', estDurationMin: 30, activityId: null };
}

function listByKind(kind, sources) {
  const milestones = listMilestones(
    { races: [], plans: [], workouts: [], activities: [], ...sources },
    TODAY,
  );
  return milestones.filter((milestone) => milestone.kind === kind);
}

it('counts the days to a planned race', () => {
  expect(listByKind('daysToGo', { races: [race] })).toMatchObject([{ value: 40, raceId: 'race' }]);
});

it('has no countdown for a cancelled race', () => {
  expect(listByKind('daysToGo', { races: [{ ...race, status: 'cancelled' }] })).toEqual([]);
});

it('finds the longest session of each sport', () => {
  const activities = [
    buildRun('2027-03-01', 3000),
    buildRun('2027-03-02', 7200),
    buildRun('2027-03-03', 4000, { sport: 'bike' }),
  ];
  expect(listByKind('longestSession', { activities })).toMatchObject([
    { sport: 'bike', value: 4000 },
    { sport: 'run', value: 7200, date: '2027-03-02' },
  ]);
});

it('adds activities and done workouts into the biggest week', () => {
  const activities = [buildRun('2027-02-23', 4000), buildRun('2027-03-02', 3000)];
  const workouts = [buildWorkout('2027-03-07', 'done')];
  expect(listByKind('biggestWeek', { activities, workouts })).toMatchObject([
    { date: '2027-03-01', value: 4800 },
  ]);
});

it('counts a duplicate activity once in the total distance', () => {
  const activities = [
    buildRun('2027-03-01', 3000),
    buildRun('2027-03-01', 3000, { id: 'copy', duplicateOfId: '2027-03-01' }),
  ];
  expect(listByKind('totalDistance', { activities })).toMatchObject([{ value: 10 }]);
});

it('counts a streak back to the first week without training', () => {
  const activities = ['2027-02-08', '2027-02-22', '2027-03-07'].map((date) => buildRun(date, 3000));
  expect(listByKind('streak', { activities })).toMatchObject([{ value: 2 }]);
});

it('completes only the blocks that have ended', () => {
  const workouts = [buildWorkout('2027-02-16', 'done'), buildWorkout('2027-03-02', 'done')];
  expect(listByKind('blockCompleted', { races: [race], plans: [plan], workouts })).toMatchObject([
    { phase: 'base', date: '2027-02-28' },
  ]);
});

it('does not complete a block whose workouts were skipped', () => {
  const workouts = [buildWorkout('2027-02-16', 'skipped')];
  expect(listByKind('blockCompleted', { races: [race], plans: [plan], workouts })).toEqual([]);
});

it('gives the countdowns of two races different ids', () => {
  const ids = listByKind('daysToGo', { races: [race, { ...race, id: 'other' }] }).map(
    getMilestoneId,
  );
  expect(new Set(ids).size).toBe(2);
});
