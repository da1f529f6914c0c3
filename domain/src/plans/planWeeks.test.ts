import { expect, it } from 'vitest';
import { findPlanWeek, listPlanWeeks } from './planWeeks';

const BLOCKS = [
  { phase: 'base', startDate: '2027-03-23', weeks: 1 },
  { phase: 'peak', startDate: '2027-03-30', weeks: 2 },
  { phase: 'taper', startDate: '2027-04-13', weeks: 1 },
];

it('finds the phase and week of a date', () => {
  expect(findPlanWeek(BLOCKS, '2027-04-12')).toEqual({
    index: 2,
    phase: 'peak',
    indexInPhase: 1,
    phaseWeekCount: 2,
    startDate: '2027-04-06',
    endDate: '2027-04-12',
  });
});

it.each(['2027-03-22', '2027-04-20'])('finds no week for %s, outside the plan', (date) => {
  expect(findPlanWeek(BLOCKS, date)).toBeNull();
});

it('shortens the first week of a fractional block', () => {
  const weeks = listPlanWeeks([{ phase: 'taper', startDate: '2027-04-10', weeks: 10 / 7 }]);
  expect(weeks.map((week) => [week.startDate, week.endDate])).toEqual([
    ['2027-04-10', '2027-04-12'],
    ['2027-04-13', '2027-04-19'],
  ]);
});
