import { expect, it } from 'vitest';
import { listLibrarySessions } from './librarySessions';

it('lists each session under its own id', () => {
  const ids = listLibrarySessions({}).map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
});

it.each([
  ['Shakeout run', 20],
  ['Easy run', 45],
  ['Short race rehearsal', 60],
  ['Medium-long run', 75],
  ['Long ride', 180],
])('sizes "%s" at %i minutes', (title, estDurationMin) => {
  expect(listLibrarySessions({})).toContainEqual(
    expect.objectContaining({ title, estDurationMin }),
  );
});
