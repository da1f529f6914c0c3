import { max, sum } from 'd3-array';
import { createTextReader, decodeEntities, listElements, parseDecimal } from '../../courses/xml';
import { ActivityFileError } from '../activityFileError';
import type { FileRecording, RawLap, RawSample } from '../recording';
import { recognizeSport } from './sportNames';
import { parseXmlTime, type XmlTime } from './xmlTime';

const SPORT_PATTERN = /^[^>]*?\sSport\s*=\s*["']([^"']*)/i;
const START_TIME_PATTERN = /\sStartTime\s*=\s*["']([^"']*)/;

const readId = createTextReader('Id');
const readName = createTextReader('Name');
const readTime = createTextReader('Time');
const readTotalTime = createTextReader('TotalTimeSeconds');
const readDistance = createTextReader('DistanceMeters');
const readAltitude = createTextReader('AltitudeMeters');
const readLatitude = createTextReader('LatitudeDegrees');
const readLongitude = createTextReader('LongitudeDegrees');
/** Only heart rates are wrapped in a `Value` element. */
const readHeartRate = createTextReader('Value');
const readSpeed = createTextReader('Speed');
const readPower = createTextReader('Watts');
const readAveragePower = createTextReader('AvgWatts');

function readSamples(xml: string, startMs: number): RawSample[] {
  const samples: RawSample[] = [];
  for (const element of listElements(xml, 'Trackpoint')) {
    const time = parseXmlTime(readTime(element));
    if (!time) continue;
    samples.push({
      t: (time.epochMs - startMs) / 1000,
      hr: parseDecimal(readHeartRate(element)),
      speed: parseDecimal(readSpeed(element)),
      power: parseDecimal(readPower(element)),
      eleM: parseDecimal(readAltitude(element)),
      distanceM: parseDecimal(readDistance(element)),
      lat: parseDecimal(readLatitude(element)),
      lon: parseDecimal(readLongitude(element)),
    });
  }
  return samples;
}

function measureTrackSec(track: string): number {
  const samples = readSamples(track, 0);
  return (samples.at(-1)?.t ?? 0) - (samples[0]?.t ?? 0);
}

function readLap(lap: string): RawLap {
  // A trackpoint has a `DistanceMeters` too, so the totals are read from outside the tracks.
  const pieces = lap.split(/<\/?Track[\s>]/);
  const totals = `${pieces[0]}${pieces.at(-1)}`;
  return {
    durationSec:
      parseDecimal(readTotalTime(totals)) || sum(listElements(lap, 'Track'), measureTrackSec),
    distanceM: parseDecimal(readDistance(totals)) || 0,
    avgHr: parseDecimal(readHeartRate(listElements(totals, 'AverageHeartRateBpm')[0] ?? '')),
    avgPowerW: parseDecimal(readAveragePower(totals)),
  };
}

function readStart(activity: string): XmlTime {
  const start =
    parseXmlTime(START_TIME_PATTERN.exec(activity)?.[1]) ??
    parseXmlTime(readId(activity)) ??
    parseXmlTime(readTime(activity));
  if (start) return start;
  throw new ActivityFileError('missing_start_time', 'An <Activity> has no valid time');
}

function readActivity(activity: string): FileRecording {
  const start = readStart(activity);
  const laps = listElements(activity, 'Lap').map(readLap);
  const samples = readSamples(activity, start.epochMs);
  return {
    sport: recognizeSport(SPORT_PATTERN.exec(activity)?.[1]) ?? 'other',
    startTime: new Date(start.epochMs).toISOString(),
    utcOffsetMin: start.utcOffsetMin,
    durationSec: sum(laps, (lap) => lap.durationSec),
    elapsedSec: max(samples, (sample) => sample.t),
    distanceM: sum(laps, (lap) => lap.distanceM) || null,
    deviceName: decodeEntities(readName(listElements(activity, 'Creator')[0] ?? '') ?? ''),
    samples,
    laps,
  };
}

/** Returns one recording for each activity, the legs of a multisport session included. */
export function readTcx(xml: string): FileRecording[] {
  const activities = listElements(xml, 'Activity');
  if (activities.length === 0 && xml.includes('<Course')) {
    throw new ActivityFileError('course_file', 'The TCX file holds a course, not an activity');
  }
  return activities.map(readActivity);
}
