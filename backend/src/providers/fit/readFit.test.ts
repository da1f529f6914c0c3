import { MAX_FIT_FILE_BYTES } from '@taperline/domain/analysis';
import { expect, it } from 'vitest';
import {
  buildActivityMessage,
  buildHeartBeatMessage,
  buildLengthMessage,
  buildRecordMessage,
  buildSessionMessage,
  buildTimerMessage,
  encodeFit,
} from '../../../../test/support/fitFiles';
import { buildRawSamples } from '../../../../test/support/recordings';
import { readFit } from './readFit';

const RUN_SESSION = buildSessionMessage('run', 0, 3600, 10_000);
const RECORDS = buildRawSamples({ durationSec: 2, speed: 1 }).map(buildRecordMessage);

it('takes the timer time from the timer events when the session has none', async () => {
  const events = [0, 1000, 1200, 2200, 2600, 3600].map((offsetSec, index) =>
    buildTimerMessage(index % 2 ? 'stop' : 'start', offsetSec),
  );

  const [recording] = await readFit(encodeFit([...events, RUN_SESSION]), 'id');

  expect(recording).toMatchObject({ durationSec: 3000, elapsedSec: 3600, distanceM: 10_000 });
});

it.each([
  [-420, -420],
  [15 * 60, null],
])('reads a local time %i minutes ahead as the offset %s', async (offsetMin, expected) => {
  const [recording] = await readFit(
    encodeFit([RUN_SESSION, buildActivityMessage(offsetMin)]),
    'id',
  );

  expect(recording.utcOffsetMin).toBe(expected);
});

it('reads heart rate from a later part of a chained file', async () => {
  const swim = encodeFit([...RECORDS, buildSessionMessage('swim', 0, 2)]);
  const beats = encodeFit(
    [120, 125, 130].map((hr, offsetSec) => buildHeartBeatMessage(offsetSec, hr)),
  );

  const [recording] = await readFit(Buffer.concat([swim, beats]), 'id');

  expect(recording.samples.map(({ hr }) => hr)).toEqual([120, 125, 130]);
});

it('takes a pool swim’s speed from its lengths', async () => {
  const lengths = [buildLengthMessage(0, 0.8), buildLengthMessage(2)];

  const [recording] = await readFit(encodeFit([...RECORDS, ...lengths]), 'id');

  expect(recording.samples.map(({ speed }) => speed)).toEqual([0.8, 0.8, 0]);
});

it('recovers a recording that has no session', async () => {
  expect(await readFit(encodeFit(RECORDS), 'id')).toMatchObject([
    { sport: 'other', durationSec: 2 },
  ]);
});

it.each([
  ['an oversize file', 'file_too_large', Buffer.alloc(MAX_FIT_FILE_BYTES + 1)],
  ['a truncated file', 'damaged_file', encodeFit([RUN_SESSION]).subarray(0, -5)],
  ['a wrong checksum', 'damaged_file', encodeFit([RUN_SESSION]).fill(7, 40, 41)],
  ['a file without a session or records', 'no_activity', encodeFit([buildActivityMessage(0)])],
  [
    'a start counted from power-on',
    'missing_start_time',
    encodeFit([buildSessionMessage('run', -1e9, 60)]),
  ],
])('refuses %s as %s', async (_, code, bytes) => {
  await expect(readFit(bytes, 'id')).rejects.toMatchObject({ code });
});
