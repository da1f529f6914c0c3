import { createUnitFormatter } from '@taperline/domain/units';
import { formatSegmentPaces, formatSegmentTimes } from './segmentFigures';

const units = createUnitFormatter('metric', 'de-DE');

it.each([
  ['run', [300, 330], ['5:00', '5:30']],
  ['run', [300, 349.5], ['5:00.0', '5:49.5']],
  ['bike', [120, 125], ['30,0', '28,8']],
])('lines up the %s paces %j as %j', (sport, paces, expected) => {
  const segments = paces.map((paceSecPerKm) => ({ paceSecPerKm }));
  expect(formatSegmentPaces(sport, segments, units)).toEqual(expected);
});

it('omits the tenth of a time over an hour', () => {
  const segments = [{ timeSec: 349.5 }, { timeSec: 5493.9 }];
  expect(formatSegmentTimes(segments, units)).toEqual(['5:49.5', '1:31:34']);
});
