import { expect, it } from 'vitest';
import { listCalendarDates } from '../dates';
import { computeFitnessHistory, projectFitness } from '.';

const DATES = listCalendarDates('2027-01-01', 70);
const TODAY = DATES[7];

/** A load of 100 on each of the first 42 days: completed for a week, and planned from today. */
const DAILY_LOADS = DATES.map((date, index) => ({
  date,
  completedLoad: index < 7 ? 100 : 0,
  plannedLoad: index >= 7 && index < 42 ? 100 : 0,
}));

it('leaves the load planned for today out of the history', () => {
  const [today] = computeFitnessHistory(DAILY_LOADS, { from: TODAY, to: TODAY });
  expect(today.fitness).toBeCloseTo(15.35 * Math.exp(-1 / 42));
});

it('continues completed load with planned load to race day', () => {
  const raceDay = projectFitness(DAILY_LOADS, TODAY, DATES[41]).at(-1);
  expect(raceDay).toMatchObject({ date: DATES[41], fitness: expect.closeTo(63.21) });
});

it('projects positive form after a week of rest', () => {
  expect(projectFitness(DAILY_LOADS, TODAY, DATES[49]).at(-1).form).toBeGreaterThan(0);
});

it('projects nothing when the planned workouts end weeks before the race', () => {
  expect(projectFitness(DAILY_LOADS, TODAY, DATES[69])).toEqual([]);
});
