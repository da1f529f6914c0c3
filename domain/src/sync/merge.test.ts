import fc from 'fast-check';
import { expect, it } from 'vitest';
import { serializeCanonically } from './equality';
import { mergeChange } from './merge';

const createChange = (epochMs, fields) => ({ updatedAt: new Date(epochMs).toISOString(), fields });
const mergeAll = (changes) => changes.reduce(mergeChange, { fields: {}, stamps: {} });

it('keeps concurrent changes to different fields', () => {
  const merged = mergeAll([
    createChange(2, { title: 'Tempo' }),
    createChange(1, { date: '2027-01-12' }),
  ]);
  expect(merged.fields).toEqual({ title: 'Tempo', date: '2027-01-12' });
});

it('keeps the later write to one field', () => {
  const merged = mergeAll([
    createChange(2, { title: 'Later' }),
    createChange(1, { title: 'Earlier' }),
  ]);
  expect(merged.fields.title).toBe('Later');
});

it('returns the same object for a replayed change', () => {
  const change = createChange(1, { title: 'Tempo' });
  const merged = mergeAll([change]);
  expect(mergeChange(merged, change)).toBe(merged);
});

it('gives the same record for any arrival order', () => {
  const fields = fc.dictionary(
    fc.constantFrom('a', 'b'),
    fc.oneof(fc.boolean(), fc.nat(3), fc.constant(null)),
  );
  const change = fc
    .tuple(fc.nat(2), fields)
    .map(([epochMs, values]) => createChange(epochMs, values));
  fc.assert(
    fc.property(fc.array(change), (changes) => {
      expect(mergeAll(changes.toReversed())).toEqual(mergeAll(changes));
    }),
    { seed: 1 },
  );
});

it('serializes objects independently of key order', () => {
  expect(serializeCanonically([{ b: 1, a: 2 }])).toBe(serializeCanonically([{ a: 2, b: 1 }]));
});
