import { describe, expect, it } from 'vitest';
import { buildActivityGpx, buildTcx } from '../../../../test/support/activityFiles';
import { analyzeRecording, buildRawSamples, START_TIME } from '../../../../test/support/recordings';
import { readXmlActivities } from './readXmlActivities';

/** 10 km with the timer on for 0–1000, 1200–2200 and 2600–3600 s. */
const SEGMENTS = [0, 1200, 2600].map((startSec, index) =>
  buildRawSamples({ durationSec: 1000, speed: 10 / 3, hr: 150 })
    .filter(({ t }) => t % 10 === 0)
    .map((sample) => ({
      ...sample,
      t: startSec + sample.t,
      distanceM: sample.distanceM + (index * 10_000) / 3,
    })),
);
const GPX = buildActivityGpx(SEGMENTS);
const TCX = buildTcx(SEGMENTS);

function readActivity(content: string | Uint8Array) {
  const [recording] = readXmlActivities(Buffer.from(content), 'id');
  return analyzeRecording(recording).fields;
}

describe.each([
  ['GPX', GPX],
  ['GPX in one segment', buildActivityGpx([SEGMENTS.flat()])],
  ['TCX', TCX],
])('%s', (_, xml) => {
  it('gives the timer time of a run with pauses', () => {
    expect(readActivity(xml)).toMatchObject({
      sport: 'run',
      startTime: START_TIME,
      durationSec: 3000,
      elapsedSec: 3600,
      distanceM: expect.closeTo(10_000, 1),
      avgHr: 150,
    });
  });

  it.each([
    ['UTF-16', Buffer.from(`\ufeff${xml}`, 'utf16le')],
    ['a blank first line', `\r\n${xml}`],
    ['single quotes', xml.replaceAll('"', "'")],
    ['prefixed tags', xml.replace(/<(\/?)(\w+[ >])/g, '<$1x:$2')],
    ['decimal commas', xml.replace(/(\d)\.(\d)/g, '$1,$2')],
    ['indented values', xml.replaceAll('>', '>\n  ')],
    ['times without a zone', xml.replaceAll('.000Z', '')],
  ])('reads the same with %s', (_variant, content) => {
    expect(readActivity(content)).toEqual(readActivity(xml));
  });

  it('keeps the UTC offset of its times', () => {
    expect(readActivity(xml.replaceAll('.000Z', '+10:00'))).toMatchObject({
      startTime: '2027-01-04T22:00:00.000Z',
      localDate: '2027-01-05',
    });
  });
});

it('measures a TCX file whose laps have no totals', () => {
  const xml = TCX.replace(/<TotalTimeSeconds>.*?<Track>/g, '<Track>');

  expect(readActivity(xml)).toMatchObject({ durationSec: 3000, distanceM: expect.closeTo(10_000) });
});

it.each([
  [{ type: 'trail_running' }, 'run'],
  [{ type: '1' }, 'bike'],
  [{ type: '', name: 'Lunch Swim' }, 'swim'],
  [{ type: 'hiking', name: 'Bull Run trail' }, 'other'],
])('reads the GPX track %o as %s', (options, expected) => {
  expect(readActivity(buildActivityGpx(SEGMENTS, options)).sport).toBe(expected);
});

it.each([
  ['an empty file', 'empty_file', ''],
  ['plain text', 'unknown_format', 'Ran 10 km'],
  ['HTML', 'unknown_format', '<html></html>'],
  ['a truncated TCX file', 'damaged_file', TCX.slice(0, 9000)],
  ['a truncated GPX file with gpxtpx extensions', 'damaged_file', GPX.slice(0, 9000)],
  ['an unclosed comment', 'damaged_file', '<gpx><!-- </gpx>'],
  ['a track without times', 'course_file', GPX.replace(/<time>.*?<\/time>/g, '')],
  ['a TCX course', 'course_file', '<TrainingCenterDatabase><Courses/></TrainingCenterDatabase>'],
  ['waypoints only', 'no_activity', '<gpx><wpt lat="1" lon="1"/></gpx>'],
  ['invalid dates', 'missing_start_time', TCX.replaceAll('2027-01-05', '05/01/2027')],
])('refuses %s as %s', (_, code, content) => {
  expect(() => readActivity(content)).toThrow(expect.objectContaining({ code }));
});
