import fc from 'fast-check';

const PHONE_COUNT = 3;
const STEP_COUNT = 50;
const RECORD_COUNT = 4;

// Skews on both sides of the 60 s lead that the server accepts.
const clockSkewMs = fc.constantFrom(-86_400_000, -90_000, 0, 0, 30_000, 61_000, 3_600_000);

const edit = fc.record({
  recordIndex: fc.nat(RECORD_COUNT - 1),
  operation: fc.constantFrom('title', 'title', 'note', 'note', 'estLoad', 'delete', 'create'),
});

const fault = fc.constantFrom(
  'lostRequest',
  'lostResponse',
  'serverError',
  'unauthorized',
  'restart',
);

/** What happens to the request with the same index in one sync run. */
const requestPlan = fc.record({
  fault: fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, fault),
  editInFlight: fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, edit),
});

const action = fc.oneof(
  { weight: 20, arbitrary: fc.record({ type: fc.constant('edit'), edit }) },
  {
    weight: 15,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      requestPlans: fc.array(requestPlan, { minLength: 4, maxLength: 4 }),
    }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('setClock'), clockSkewMs }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('createBackup') }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('restoreBackup') }) },
);

const step = fc.record({
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  delayMs: fc.constantFrom(0, 1, 2000, 45_000, 600_000),
  action,
});

const history = fc.record({
  initialClockSkewsMs: fc.array(clockSkewMs, { minLength: PHONE_COUNT, maxLength: PHONE_COUNT }),
  steps: fc.array(step, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
});

export function generateHistory(seed: number) {
  return fc.sample(history, { seed, numRuns: 1, unbiased: true })[0];
}
