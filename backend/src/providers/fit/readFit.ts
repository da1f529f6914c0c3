import {
  ActivityFileError,
  identifyRecordings,
  MAX_FIT_FILE_BYTES,
  sumPauses,
  type FileRecording,
  type RawLap,
  type Recording,
} from '@taperline/domain/analysis';
import { MAX_UTC_OFFSET_MIN, type ActivitySport } from '@taperline/domain/records';
import { sort } from 'd3-array';
import FitParser, { getFitGarminProductDisplayName, type ParsedFit } from 'fit-file-parser';
import { readHeartBeats, type HeartBeat } from './heartRateMessages';
import { isInWindow, readPauses, readSamples, type SessionWindow } from './sessionSamples';

type Session = NonNullable<ParsedFit['sessions']>[number];

/** A timestamp below 0x10000000 counts seconds since the device was switched on. */
const MIN_CLOCK_TIME_MS = Date.UTC(1989, 11, 31) + 0x10000000 * 1000;

const SPORTS_BY_FIT_NAME: Record<string, ActivitySport> = {
  running: 'run',
  cycling: 'bike',
  e_biking: 'bike',
  swimming: 'swim',
};

async function parseParts(bytes: Uint8Array): Promise<ParsedFit[]> {
  if (bytes.byteLength > MAX_FIT_FILE_BYTES) {
    throw new ActivityFileError(
      'file_too_large',
      `The FIT file exceeds ${MAX_FIT_FILE_BYTES} bytes`,
    );
  }
  try {
    return await new FitParser({ force: false }).parseFilesAsync(Buffer.from(bytes));
  } catch (error) {
    throw new ActivityFileError('damaged_file', `The FIT file cannot be decoded: ${String(error)}`);
  }
}

function readSport({ sport, sub_sport: subSport }: Session): ActivitySport {
  if (subSport === 'strength_training') return 'strength';
  if (subSport === 'indoor_cycling') return 'bike';
  if (subSport === 'treadmill' && sport !== 'walking') return 'run';
  return SPORTS_BY_FIT_NAME[String(sport)] ?? 'other';
}

function readUtcOffsetMin({ activity }: ParsedFit): number | null {
  if (!activity?.timestamp || !activity.local_timestamp) return null;
  const offsetMs = activity.local_timestamp.getTime() - activity.timestamp.getTime();
  const offsetMin = Math.round(offsetMs / 60_000);
  return Math.abs(offsetMin) <= MAX_UTC_OFFSET_MIN ? offsetMin : null;
}

function readDeviceName(part: ParsedFit): string | undefined {
  const { manufacturer, product, product_name: productName } = part.file_ids?.[0] ?? {};
  if (manufacturer !== 'garmin') return productName;
  return `Garmin ${getFitGarminProductDisplayName(product) ?? ''}`;
}

function readLaps(part: ParsedFit, window: SessionWindow): RawLap[] {
  return (part.laps ?? [])
    .filter((lap) => isInWindow(lap.start_time, window))
    .map((lap) => ({
      durationSec: lap.total_timer_time ?? lap.total_elapsed_time ?? 0,
      distanceM: lap.total_distance ?? 0,
      avgHr: lap.avg_heart_rate,
      avgPowerW: lap.avg_power,
    }));
}

/** A device that lost power leaves records and no session. They then form one session. */
function listSessions(part: ParsedFit): Session[] {
  if (part.sessions?.length) return sort(part.sessions, (session) => session.start_time);
  const { sport, sub_sport } = part.sports?.[0] ?? {};
  return part.records?.length ? [{ sport, sub_sport }] : [];
}

function readStartMs(part: ParsedFit, session: Session): number {
  const startMs = (session.start_time ?? part.records?.[0]?.timestamp)?.getTime() ?? 0;
  if (startMs >= MIN_CLOCK_TIME_MS) return startMs;
  throw new ActivityFileError('missing_start_time', 'start_time is absent or not a calendar time');
}

function readSession(
  part: ParsedFit,
  session: Session,
  window: SessionWindow,
  beats: readonly HeartBeat[],
): FileRecording {
  const samples = readSamples(part, beats, window);
  const pauses = readPauses(part, window);
  const elapsedSec = session.total_elapsed_time ?? samples.at(-1)?.t ?? 0;
  return {
    sport: readSport(session),
    startTime: new Date(window.startMs).toISOString(),
    utcOffsetMin: readUtcOffsetMin(part),
    durationSec: session.total_timer_time ?? elapsedSec - sumPauses(pauses),
    elapsedSec,
    distanceM: session.total_distance ?? null,
    ascentM: session.total_ascent,
    avgHr: session.avg_heart_rate,
    avgPowerW: session.avg_power,
    deviceName: readDeviceName(part),
    samples,
    laps: readLaps(part, window),
    pauses: pauses.length > 0 ? pauses : undefined,
  };
}

function readPart(part: ParsedFit, beats: readonly HeartBeat[]): FileRecording[] {
  const sessions = listSessions(part);
  return sessions.flatMap((session, index) => {
    if (session.sport === 'transition') return [];
    const endMs = sessions[index + 1]?.start_time?.getTime() ?? Infinity;
    return readSession(part, session, { startMs: readStartMs(part, session), endMs }, beats);
  });
}

/** Returns one recording per leg, without transitions. Rejects with an `ActivityFileError`. */
export async function readFit(bytes: Uint8Array, externalId: string): Promise<Recording[]> {
  const parts = await parseParts(bytes);
  if (parts[0]?.file_ids?.[0]?.type === 'course') {
    throw new ActivityFileError('course_file', 'The FIT file holds a course, not an activity');
  }
  const beats = readHeartBeats(parts);
  const recordings = parts.flatMap((part) => readPart(part, beats));
  return identifyRecordings(recordings, externalId);
}
