import { describe, expect, it } from 'vitest';
import { buildCopyFields, buildMoveFields, findAdjacentHardWorkout } from '.';

const INTERVALS = {
  id: 'intervals',
  planId: 'plan',
  date: '2027-01-05',
  purpose: 'hard',
  status: 'planned',
};
const TEMPO = { ...INTERVALS, id: 'tempo', date: '2027-01-08' };

describe('findAdjacentHardWorkout', () => {
  it.each(['2027-01-07', '2027-01-08', '2027-01-09'])('finds a hard workout next to %s', (date) => {
    expect(findAdjacentHardWorkout(INTERVALS, date, [TEMPO])).toBe(TEMPO);
  });

  it('ignores a hard workout two days away', () => {
    expect(findAdjacentHardWorkout(INTERVALS, '2027-01-06', [TEMPO])).toBeUndefined();
  });

  it('ignores the moved workout itself', () => {
    expect(findAdjacentHardWorkout(INTERVALS, '2027-01-06', [INTERVALS])).toBeUndefined();
  });

  it('ignores a skipped workout', () => {
    expect(
      findAdjacentHardWorkout(INTERVALS, '2027-01-07', [{ ...TEMPO, status: 'skipped' }]),
    ).toBeUndefined();
  });

  it('finds nothing for an easy workout', () => {
    expect(
      findAdjacentHardWorkout({ ...INTERVALS, purpose: 'easy' }, '2027-01-07', [TEMPO]),
    ).toBeUndefined();
  });
});

it('marks a generated workout as edited when it moves', () => {
  expect(buildMoveFields(INTERVALS, '2027-01-06')).toEqual({ date: '2027-01-06', isEdited: true });
});

it('detaches a copy from the plan and the activity', () => {
  const copy = buildCopyFields({ ...INTERVALS, status: 'done', activityId: 'activity' });
  expect(copy).toMatchObject({
    date: '2027-01-05',
    planId: null,
    status: 'planned',
    activityId: null,
  });
});
