import { describe, expect, it } from 'vitest';
import { getTrailingRange, listCalendarDates } from '../dates';
import { computePercentages } from '../math';
import {
  computeDailyFitness,
  computeDailyLoads,
  computeIntensitySplit,
  listCompletedSessions,
  sumCompletedLoad,
  summarizeLoad,
} from '.';

const TODAY = '2027-01-07';
const WEEK = { from: '2027-01-04', to: '2027-01-10' };

const createWorkout = (fields = {}) => ({
  date: '2027-01-05',
  sport: 'run',
  status: 'done',
  activityId: null,
  steps: [{ type: 'interval', durationSec: 3600, target: { zone: 2 } }],
  estDurationMin: 60,
  estLoad: 49,
  ...fields,
});

const createActivity = (fields = {}) => ({
  id: 'original',
  startTime: '2027-01-05T08:00:00Z',
  localDate: '2027-01-05',
  sport: 'run',
  durationSec: 3000,
  load: 55,
  zoneSec: [],
  duplicateOfId: null,
  ...fields,
});

function computeWeekLoad({ workouts = [], activities = [] }) {
  return sumCompletedLoad(computeDailyLoads({ workouts, activities }, WEEK, TODAY), WEEK);
}

describe('completed load', () => {
  it('counts a done workout with no activity at its estimate', () => {
    expect(computeWeekLoad({ workouts: [createWorkout()] })).toBe(49);
  });

  it.each(['planned', 'skipped'])('ignores a %s workout', (status) => {
    expect(computeWeekLoad({ workouts: [createWorkout({ status })] })).toBe(0);
  });

  it('counts a matched workout through its activity, even on another date', () => {
    const workouts = [createWorkout({ activityId: 'original', date: '2027-01-06' })];
    expect(computeWeekLoad({ workouts, activities: [createActivity()] })).toBe(55);
  });

  it('counts a done workout and an unmatched activity of the same date and sport once', () => {
    expect(computeWeekLoad({ workouts: [createWorkout()], activities: [createActivity()] })).toBe(
      55,
    );
  });

  it('counts a done workout beside an activity of another sport', () => {
    const activities = [createActivity({ sport: 'bike' })];
    expect(computeWeekLoad({ workouts: [createWorkout()], activities })).toBe(104);
  });

  it('counts a second done workout when the only activity is matched to the first', () => {
    const workouts = [createWorkout({ estLoad: 20 }), createWorkout({ activityId: 'original' })];
    expect(computeWeekLoad({ workouts, activities: [createActivity()] })).toBe(75);
  });

  it('counts a workout that is matched to a duplicate activity once', () => {
    const activities = [
      createActivity(),
      createActivity({ id: 'copy', duplicateOfId: 'original' }),
    ];
    const workouts = [createWorkout({ activityId: 'copy', date: '2027-01-06' })];
    expect(computeWeekLoad({ workouts, activities })).toBe(55);
  });

  it('uses the estimate after the matched activity is deleted', () => {
    expect(computeWeekLoad({ workouts: [createWorkout({ activityId: 'deleted' })] })).toBe(49);
  });

  it('counts an activity on its local date', () => {
    const activity = createActivity({ startTime: '2027-01-03T23:30:00Z', localDate: '2027-01-04' });
    const [monday] = computeDailyLoads({ workouts: [], activities: [activity] }, WEEK, TODAY);
    expect(monday).toMatchObject({ date: '2027-01-04', completedLoad: 55 });
  });
});

it('counts planned load from today on', () => {
  const workouts = listCalendarDates(WEEK.from, 7).map((date) =>
    createWorkout({ date, status: 'planned' }),
  );
  const dailyLoads = computeDailyLoads({ workouts, activities: [] }, WEEK, TODAY);
  expect(dailyLoads.map((day) => day.plannedLoad)).toEqual([0, 0, 0, 49, 49, 49, 49]);
});

it('includes the end date in a trailing range', () => {
  expect(getTrailingRange(TODAY, 7)).toEqual({ from: '2027-01-01', to: TODAY });
});

describe('a load of 100 a day from zero', () => {
  const days = computeDailyFitness(
    listCalendarDates(TODAY, 42).map((date) => ({ date, completedLoad: 100, plannedLoad: 0 })),
  );

  it('gives fitness 15.35 and fatigue 63.21 on day 7', () => {
    expect(days[6].fitness).toBeCloseTo(15.35);
    expect(days[6].fatigue).toBeCloseTo(63.21);
  });

  it('gives fitness 63.21 on day 42', () => {
    expect(days[41].fitness).toBeCloseTo(63.21);
  });

  it('takes form from the previous day', () => {
    expect(days[7].form).toBeCloseTo(15.35 - 63.21);
  });
});

describe('intensity split', () => {
  function computePercents({ workouts = [], activities = [] }) {
    const sessions = listCompletedSessions({ workouts, activities });
    return computeIntensitySplit(sessions, {}).map((share) => share.percent);
  }

  it('groups zones 1–2, 3 and 4–5', () => {
    const activities = [createActivity({ zoneSec: [300, 400, 200, 60, 40] })];
    expect(computePercents({ activities })).toEqual([70, 20, 10]);
  });

  it('uses the steps of a done workout with no activity', () => {
    expect(computePercents({ workouts: [createWorkout()] })).toEqual([100, 0, 0]);
  });

  it('is zero when no time has a zone', () => {
    expect(computePercents({ activities: [createActivity()] })).toEqual([0, 0, 0]);
  });

  it('rounds percentages to a sum of 100', () => {
    expect(computePercentages([1, 1, 1])).toEqual([34, 33, 33]);
  });
});

it('totals the 7 and 28 days that end today', () => {
  const dailyLoads = listCalendarDates('2026-12-01', 60).map((date) => ({
    date,
    completedLoad: 10,
    plannedLoad: 5,
  }));
  expect(summarizeLoad(dailyLoads, TODAY)).toEqual({
    sevenDayLoad: 70,
    previousSevenDayLoad: 70,
    twentyEightDayLoad: 280,
    meanWeeklyLoad: 70,
    plannedTodayLoad: 5,
  });
});
