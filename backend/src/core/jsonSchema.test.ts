import {
  defineEnum,
  defineInteger,
  defineList,
  defineName,
  defineTimeZone,
  workoutFields,
} from '@taperline/domain/records';
import { expect, it } from 'vitest';
import * as yup from 'yup';
import { toJsonSchema } from './jsonSchema';
import { jsonAjv } from './validation';

const validate = (schema, value) => jsonAjv.validate(toJsonSchema(schema), value);

const VALUES = [
  null,
  true,
  0,
  1,
  2.5,
  6,
  '',
  ' ',
  'run',
  'RUN',
  'Europe/Oslo',
  'x'.repeat(201),
  [],
  [1],
  [1, 2, 3],
  {},
];

it.each([
  ['an integer range', defineInteger(1, 5)],
  ['an exclusive bound', yup.number().moreThan(0).lessThan(6)],
  ['a name', defineName()],
  ['a required string', yup.string().required()],
  ['a case-insensitive pattern', yup.string().matches(/^run$/i)],
  ['a nullable enum', defineEnum(['run', 'bike']).nullable()],
  ['a time zone', defineTimeZone()],
  ['a bounded list', defineList(defineInteger(1, 5), 2).min(1)],
])('accepts the same values as yup for %s', (_, schema) => {
  expect(VALUES.filter((value) => validate(schema, value))).toEqual(
    VALUES.filter((value) => schema.isValidSync(value, { strict: true })),
  );
});

it('applies defaults and strips unknown properties', () => {
  const value = { unknown: 1 };
  validate(yup.object({ count: defineInteger(0, 9).default(3) }), value);
  expect(value).toEqual({ count: 3 });
});

it('leaves every variant of a union unchanged', () => {
  const step = {
    type: 'interval',
    distanceM: 400,
    repeats: 2,
    target: { metric: 'hr', lower: 150, upper: 160 },
  };
  const steps = [
    step,
    { repeats: 6, steps: [step] },
    { exercise: 'Squat', sets: 3, reps: 8, loadKg: 60 },
  ];
  const validatedSteps = structuredClone(steps);
  expect(validate(workoutFields.steps, validatedSteps)).toBe(true);
  expect(validatedSteps).toEqual(steps);
});
