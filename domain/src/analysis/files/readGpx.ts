import { median, pairs } from 'd3-array';
import { computeDistanceKm } from '../../courses';
import { parseName, parsePointElement } from '../../courses/gpxPoints';
import { createTextReader, listElements, parseDecimal } from '../../courses/xml';
import { ActivityFileError } from '../activityFileError';
import { hasPosition } from '../distance';
import type { FileRecording, Pause, RawSample } from '../recording';
import { sumPauses } from '../timerTime';
import { recognizeSport } from './sportNames';
import { parseXmlTime, type XmlTime } from './xmlTime';

/** GPX has no timer. Inside a segment, a pause is a gap this long at a fraction of the usual speed. */
const MIN_PAUSE_SEC = 15;
const MAX_PAUSE_SPEED_RATIO = 0.25;

const readTime = createTextReader('time');
const readType = createTextReader('type');
const readHeartRate = createTextReader('hr', 'heartrate');
const readPower = createTextReader('power', 'PowerInWatts', 'watts');

interface TimedPoint extends Omit<RawSample, 't'> {
  time: XmlTime;
  segmentIndex: number;
}

function readPoints(track: string): TimedPoint[] {
  return listElements(track, 'trkseg').flatMap((segment, segmentIndex) =>
    listElements(segment, 'trkpt').flatMap((element) => {
      const time = parseXmlTime(readTime(element));
      if (!time) return [];
      const hr = parseDecimal(readHeartRate(element));
      const power = parseDecimal(readPower(element));
      return { time, segmentIndex, hr, power, ...parsePointElement(element) };
    }),
  );
}

function findPauses(samples: readonly (TimedPoint & RawSample)[]): Pause[] {
  const steps = pairs(samples, (from, to) => ({
    startSec: from.t,
    endSec: to.t,
    isSegmentBreak: from.segmentIndex !== to.segmentIndex,
    speed:
      hasPosition(from) && hasPosition(to) ? computeDistanceKm(from, to) / (to.t - from.t) : NaN,
  })).filter((step) => step.endSec > step.startSec);
  const maxPauseSpeed = (median(steps, (step) => step.speed) ?? 0) * MAX_PAUSE_SPEED_RATIO;
  return steps.filter(
    ({ startSec, endSec, isSegmentBreak, speed }) =>
      isSegmentBreak || (endSec - startSec >= MIN_PAUSE_SEC && speed < maxPauseSpeed),
  );
}

function readTrack(track: string): FileRecording | null {
  const points = readPoints(track).sort((a, b) => a.time.epochMs - b.time.epochMs);
  const start = points[0]?.time;
  if (!start) return null;
  const samples = points.map((point) => ({
    ...point,
    t: (point.time.epochMs - start.epochMs) / 1000,
  }));
  const elapsedSec = samples.at(-1)!.t;
  if (elapsedSec === 0) return null;

  const pauses = findPauses(samples);
  const header = track.slice(0, track.indexOf('<trkseg'));
  const title = parseName(header);
  return {
    sport: recognizeSport(readType(header) || title) ?? 'other',
    title,
    startTime: new Date(start.epochMs).toISOString(),
    utcOffsetMin: start.utcOffsetMin,
    durationSec: elapsedSec - sumPauses(pauses),
    elapsedSec,
    distanceM: null,
    samples,
    laps: [],
    pauses,
  };
}

/** Returns one recording for each track that has times. */
export function readGpx(xml: string): FileRecording[] {
  const recordings = listElements(xml, 'trk').flatMap((track) => readTrack(track) ?? []);
  if (recordings.length === 0 && /<(trkpt|rtept)/.test(xml)) {
    throw new ActivityFileError('course_file', 'No <trk> has points with different times');
  }
  return recordings;
}
