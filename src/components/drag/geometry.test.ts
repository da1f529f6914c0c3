import { expect, it } from 'vitest';
import { findTargetAt, getAutoScrollStep } from './geometry';

const ROWS = [0, 66].map((y) => ({ x: 0, y, width: 300, height: 58 }));
const VIEWPORT = { x: 0, y: 100, width: 300, height: 500 };

it('assigns the gap between two targets to the nearer one', () => {
  expect(findTargetAt(ROWS, { x: 10, y: 64 })).toBe(ROWS[1]);
});

it('finds no target for a distant point', () => {
  expect(findTargetAt(ROWS, { x: 10, y: 200 })).toBeUndefined();
});

it.each([
  ['up at the top edge', 300, 110, -1],
  ['down at the bottom edge', 300, 590, 1],
  ['nowhere in the middle', 200, 400, 0],
  ['nowhere when the drag starts at an edge', 590, 585, 0],
])('scrolls %s', (_name, startY, y, expectedSign) => {
  expect(Math.sign(getAutoScrollStep(VIEWPORT, { x: 0, y: startY }, { x: 0, y }))).toBe(
    expectedSign,
  );
});
