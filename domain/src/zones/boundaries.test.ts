import { expect, it } from 'vitest';
import { buildZoneRanges, findUnorderedBoundary, listZoneBoundaries } from '.';

it.each([
  ['hr', [100, 120, 140, 160, 175, 190]],
  ['pace', [420, 360, 320, 300, 280, 240]],
])('converts %s boundaries to zones and back', (metric, boundaries) => {
  expect(listZoneBoundaries(buildZoneRanges(boundaries), metric)).toEqual(boundaries);
});

it.each([
  ['hr', [100, 120, 140], -1],
  ['hr', [100, 140, 120], 2],
  ['hr', [100, 100, 120], 1],
  ['pace', [420, 360, 320], -1],
  ['pace', [360, 420, 320], 1],
])('finds the unordered %s boundary of %j at %d', (metric, boundaries, expected) => {
  expect(findUnorderedBoundary(boundaries, metric)).toBe(expected);
});
