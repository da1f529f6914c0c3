import { expect, it } from 'vitest';
import { buildManualActivity, reviseManualActivity, type ManualEntry } from './manualActivity';

const ENTRY: ManualEntry = {
  sport: 'run',
  title: '',
  date: '2027-01-04',
  time: '00:30',
  utcOffsetMin: 60,
  durationSec: 3600,
  distanceM: 10_000,
  avgHr: null,
  effort: 'easy',
};
const ACTIVITY = buildManualActivity(ENTRY, { thresholdPaceSecPerKm: 288 });
const LATER_SETTINGS = { thresholdPaceSecPerKm: 270 };

it('converts the local start to an instant', () => {
  expect(ACTIVITY).toMatchObject({
    startTime: '2027-01-03T23:30:00.000Z',
    localDate: '2027-01-04',
  });
});

it('keeps the load when only the title changes', () => {
  expect(
    reviseManualActivity(ACTIVITY, { ...ENTRY, title: 'Night run' }, LATER_SETTINGS),
  ).not.toHaveProperty('load');
});

it('scores again when the distance changes', () => {
  expect(
    reviseManualActivity(ACTIVITY, { ...ENTRY, distanceM: 12_000 }, LATER_SETTINGS).load,
  ).toBeCloseTo(81);
});
