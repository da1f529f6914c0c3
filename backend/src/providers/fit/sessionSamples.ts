import type { Pause, RawSample } from '@taperline/domain/analysis';
import { bisector } from 'd3-array';
import type { ParsedFit } from 'fit-file-parser';
import type { HeartBeat } from './heartRateMessages';

/** From a session's start up to, and excluding, the start of the next. */
export interface SessionWindow {
  startMs: number;
  endMs: number;
}

type PoolLength = NonNullable<ParsedFit['lengths']>[number];

const MAX_BEAT_DISTANCE_MS = 5000;
const beatBisector = bisector((beat: HeartBeat) => beat.epochMs);
const lengthBisector = bisector((length: PoolLength) => length.start_time);

export function isInWindow(time: Date | undefined, window: SessionWindow): time is Date {
  return time !== undefined && time.getTime() >= window.startMs && time.getTime() < window.endMs;
}

function findHeartRate(beats: readonly HeartBeat[], epochMs: number): number | undefined {
  const beat = beats[beatBisector.left(beats, epochMs)];
  return beat && beat.epochMs - epochMs <= MAX_BEAT_DISTANCE_MS ? beat.hr : undefined;
}

/** Pool records lag their lengths by a varying time, so only a length has the true speed. */
function findPoolSpeed(lengths: readonly PoolLength[], time: Date): number | undefined {
  const length = lengths[lengthBisector.right(lengths, time) - 1];
  return length?.length_type === 'idle' ? 0 : length?.avg_speed;
}

export function readSamples(
  part: ParsedFit,
  beats: readonly HeartBeat[],
  window: SessionWindow,
): RawSample[] {
  const lengths = (part.lengths ?? []).filter((length) => isInWindow(length.start_time, window));
  return (part.records ?? []).flatMap((record) => {
    if (!isInWindow(record.timestamp, window)) return [];
    const epochMs = record.timestamp.getTime();
    return {
      t: (epochMs - window.startMs) / 1000,
      hr: findHeartRate(beats, epochMs) ?? record.heart_rate,
      speed: findPoolSpeed(lengths, record.timestamp) ?? record.enhanced_speed ?? record.speed,
      power: record.power,
      eleM: record.enhanced_altitude ?? record.altitude,
      distanceM: record.distance,
      lat: record.position_lat,
      lon: record.position_long,
    };
  });
}

export function readPauses(part: ParsedFit, window: SessionWindow): Pause[] {
  const pauses: Pause[] = [];
  let stopSec: number | null = null;
  for (const { event, event_type: eventType, timestamp } of part.events ?? []) {
    if (event !== 'timer' || !isInWindow(timestamp, window)) continue;
    const eventSec = (timestamp.getTime() - window.startMs) / 1000;
    if (String(eventType).startsWith('stop')) stopSec ??= eventSec;
    if (eventType !== 'start') continue;
    if (stopSec !== null && eventSec > stopSec) {
      pauses.push({ startSec: stopSec, endSec: eventSec });
    }
    stopSec = null;
  }
  return pauses;
}
