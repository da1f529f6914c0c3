import { describe, expect, it } from 'vitest';
import { sumMinutes } from '../../../../test/plans/planFacts';
import {
  buildPlanRequest,
  buildRun,
  buildTriathlon,
  getPlanDate,
  TODAY,
} from '../../../../test/plans/requests';
import { filterByDateRange } from '../../dates';
import { generatePlan } from '../generatePlan';

function buildPlan(overrides) {
  return generatePlan(buildPlanRequest(overrides));
}

function listWorkoutsBetween(plan, fromDay, toDay) {
  return filterByDateRange(plan.workouts, { from: getPlanDate(fromDay), to: getPlanDate(toDay) });
}

function listPurposesBetween(plan, fromDay, toDay) {
  return [...new Set(listWorkoutsBetween(plan, fromDay, toDay).map(({ purpose }) => purpose))];
}

function buildBreak(reason, fromDay, toDay) {
  return { reason, from: getPlanDate(fromDay), to: getPlanDate(toDay) };
}

describe('another race on day 56', () => {
  it.each([
    ['10 km', buildRun(10, 8), 3],
    ['half marathon', buildRun(21.1, 8), 5],
    ['half triathlon', buildTriathlon(0.5, 8), 7],
    ['marathon', buildRun(42.2, 8), 14],
  ])('has only easy days after a %s', (_, race, dayCount) => {
    const plan = buildPlan({ otherRaces: [{ ...race, priority: 'B' }] });
    expect(listPurposesBetween(plan, 57, 56 + dayCount)).toEqual(['easy']);
  });

  it.each([
    ['A', 5],
    ['B', 4],
    ['C', 3],
  ])('of priority %s has %i light days before it', (priority, dayCount) => {
    const plan = buildPlan({ otherRaces: [{ ...buildRun(10, 8), priority }] });
    const durations = listWorkoutsBetween(plan, 56 - dayCount, 55).map(
      (workout) => workout.estDurationMin,
    );
    expect(Math.max(...durations)).toBe(50);
  });

  it('has no workout on its day', () => {
    const plan = buildPlan({ otherRaces: [{ ...buildRun(10, 8), priority: 'C' }] });
    expect(listWorkoutsBetween(plan, 56, 56)).toEqual([]);
  });

  it('delays the plan until after its recovery when it has its own', () => {
    const plan = buildPlan({
      otherRaces: [{ ...buildRun(21.1, 8), priority: 'A', hasPlan: true }],
    });
    expect(plan.blocks[0].startDate).toBe(getPlanDate(64));
  });
});

describe('a break', () => {
  it('drops its workouts without adding to the other days', () => {
    const plan = buildPlan({ breaks: [buildBreak('travel', 9, 11)] });
    expect(sumMinutes(listWorkoutsBetween(plan, 8, 14))).toBe(
      sumMinutes(listWorkoutsBetween(buildPlan(), 12, 14)),
    );
  });

  it.each([7, 8, 9, 10, 11, 12, 13])(
    'of %i days restarts at no more than 70 percent',
    (dayCount) => {
      const plan = buildPlan({ breaks: [buildBreak('missed', 1, dayCount)] });
      const restartMin = sumMinutes(listWorkoutsBetween(plan, dayCount + 1, dayCount + 7));
      expect(restartMin).toBeGreaterThan(0.6 * 360);
      expect(restartMin).toBeLessThanOrEqual(0.7 * 360);
    },
  );

  it.each([
    [21, 0.6],
    [35, 0.5],
    [70, 0.35],
  ])('of the last %i days restarts at nearly %f of the volume', (dayCount, fraction) => {
    const plan = buildPlan({ breaks: [buildBreak('missed', 1 - dayCount, 0)] });
    const restartMin = sumMinutes(listWorkoutsBetween(plan, 1, 7));
    expect(restartMin).toBeGreaterThan((fraction - 0.1) * 360);
    expect(restartMin).toBeLessThanOrEqual(fraction * 360);
  });

  it('of the last 35 days restarts at no less than an hour a week', () => {
    const plan = buildPlan({ recent: { weeklyHours: 1 }, breaks: [buildBreak('missed', -34, 0)] });
    expect(sumMinutes(listWorkoutsBetween(plan, 1, 7))).toBe(60);
  });

  it('of the next 35 days restarts at half of the volume', () => {
    const plan = buildPlan({ breaks: [buildBreak('travel', 1, 35)] });
    expect(sumMinutes(listWorkoutsBetween(plan, 36, 42))).toBe(180);
  });

  it('of 35 days is followed by growth of at most 20 minutes a week', () => {
    const plan = buildPlan({ breaks: [buildBreak('missed', -34, 0)] });
    expect(sumMinutes(listWorkoutsBetween(plan, 8, 14))).toBe(180 + 20);
  });

  it('for illness is followed by as many easy days', () => {
    const plan = buildPlan({ breaks: [buildBreak('illness', 34, 38)] });
    expect(listPurposesBetween(plan, 39, 43)).toEqual(['easy']);
  });
});

describe('a plan continued on day 38', () => {
  const continuation = { today: getPlanDate(38), firstPlannedOn: TODAY };

  it('keeps its phases', () => {
    expect(buildPlan(continuation).blocks).toEqual(buildPlan().blocks);
  });

  it('starts on that day', () => {
    expect(buildPlan(continuation).workouts[0].date).toBe(getPlanDate(38));
  });

  it('adds no second long run to a week whose long run the athlete moved', () => {
    const keptWorkouts = [
      { date: getPlanDate(48), sport: 'run', purpose: 'long', estDurationMin: 120 },
    ];
    expect(listPurposesBetween(buildPlan({ ...continuation, keptWorkouts }), 43, 49)).not.toContain(
      'long',
    );
  });
});
