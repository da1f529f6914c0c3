import fc from 'fast-check';
import { expect, it } from 'vitest';
import { duplicateStep, moveStep, removeStep, setStep } from '.';

const createStep = (note) => ({ type: 'interval', durationSec: 60, target: { zone: 2 }, note });
const createGroup = (...notes) => ({ repeats: 2, steps: notes.map(createStep) });
const listNotes = (steps) => steps.map((step) => step.note ?? listNotes(step.steps));

const STEPS = [createStep('a'), createGroup('b', 'c'), createStep('d'), createGroup('e')];

it('replaces a step inside a group', () => {
  const steps = setStep(STEPS, { index: 1, childIndex: 1 }, createStep('x'));
  expect(listNotes(steps)).toEqual(['a', ['b', 'x'], 'd', ['e']]);
});

it('appends a step at a path past the end', () => {
  expect(listNotes(setStep(STEPS, { index: 4 }, createStep('x')))).toEqual([
    'a',
    ['b', 'c'],
    'd',
    ['e'],
    'x',
  ]);
});

it('duplicates a group', () => {
  expect(listNotes(duplicateStep(STEPS, { index: 3 }))).toEqual([
    'a',
    ['b', 'c'],
    'd',
    ['e'],
    ['e'],
  ]);
});

it('removes a group with its last step', () => {
  expect(listNotes(removeStep(STEPS, { index: 3, childIndex: 0 }))).toEqual(['a', ['b', 'c'], 'd']);
});

it.each([
  ['a step down', { index: 0 }, { index: 2 }, [['b', 'c'], 'd', 'a', ['e']]],
  ['a step up', { index: 2 }, { index: 0 }, ['d', 'a', ['b', 'c'], ['e']]],
  [
    'a step into a later group',
    { index: 0 },
    { index: 1, childIndex: 1 },
    [['b', 'a', 'c'], 'd', ['e']],
  ],
  [
    'the last step out of a group',
    { index: 3, childIndex: 0 },
    { index: 0 },
    ['e', 'a', ['b', 'c'], 'd'],
  ],
  [
    'a group onto a nested step',
    { index: 3 },
    { index: 1, childIndex: 1 },
    ['a', ['e'], ['b', 'c'], 'd'],
  ],
])('moves %s', (_name, source, target, expectedNotes) => {
  expect(listNotes(moveStep(STEPS, source, target))).toEqual(expectedNotes);
});

it('keeps every step in any move', () => {
  const paths = STEPS.flatMap((step, index) => [
    { index },
    ...(step.steps ?? []).map((_, childIndex) => ({ index, childIndex })),
  ]);
  fc.assert(
    fc.property(fc.constantFrom(...paths), fc.constantFrom(...paths), (source, target) => {
      expect(
        listNotes(moveStep(STEPS, source, target))
          .flat()
          .sort(),
      ).toEqual(['a', 'b', 'c', 'd', 'e']);
    }),
    { seed: 1, numRuns: 300 },
  );
});
