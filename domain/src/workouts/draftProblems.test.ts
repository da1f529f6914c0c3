import { expect, it } from 'vitest';
import { listLibrarySessions } from '../plans';
import { findDraftProblem } from '.';

const STEP = { type: 'interval', durationSec: 3600, target: { zone: 2 } };
const SPRINT = { ...STEP, repeats: 2, target: { metric: 'power', lower: 2500, upper: 2500 } };

it.each([
  ['noSteps', 'run', []],
  ['noExercises', 'strength', []],
  ['tooManySteps', 'run', new Array(101).fill(STEP)],
  ['tooManySteps', 'run', [{ repeats: 1, steps: new Array(21).fill(STEP) }]],
  ['tooLong', 'run', [{ ...STEP, repeats: 49 }]],
  ['tooHard', 'bike', [SPRINT]],
])('reports %s', (expectedProblem, sport, steps) => {
  expect(findDraftProblem({ sport, steps }, { ftpW: 30 })).toBe(expectedProblem);
});

it('accepts every session of the library', () => {
  expect(listLibrarySessions({}).filter((session) => findDraftProblem(session, {}))).toEqual([]);
});
