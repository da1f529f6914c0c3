import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';
import { recordSession, type RecordingTotals, type SensorSample } from './sessionRecording';
import type { TrainingSession } from './trainingLog';

const MESSAGE_NUMBERS = { fileId: 0, session: 18, lap: 19, record: 20 };
const FIT_SPORTS = { run: 1, bike: 2, swim: 5, strength: 10 };
const ACTIVITY_FILE_TYPE = 4;

const ENUM = { baseType: FitBaseType.Enum, size: 1 };
const UINT8 = { baseType: FitBaseType.Uint8, size: 1 };
const UINT16 = { baseType: FitBaseType.Uint16, size: 2 };
const UINT32 = { baseType: FitBaseType.Uint32, size: 4 };

const FIELDS = {
  fileType: { number: 0, ...ENUM },
  timestamp: { number: 253, ...UINT32 },
  altitude: { number: 2, ...UINT16 },
  heartRate: { number: 3, ...UINT8 },
  distanceCm: { number: 5, ...UINT32 },
  speedMmPerSec: { number: 6, ...UINT16 },
  powerW: { number: 7, ...UINT16 },
  startTime: { number: 2, ...UINT32 },
  sport: { number: 5, ...ENUM },
  totalElapsedMs: { number: 7, ...UINT32 },
  totalTimerMs: { number: 8, ...UINT32 },
  totalDistanceCm: { number: 9, ...UINT32 },
  lapHeartRate: { number: 15, ...UINT8 },
  lapPowerW: { number: 19, ...UINT16 },
};

type FieldValues = Partial<Record<keyof typeof FIELDS, number>>;

function toEncoderFields(values: FieldValues): FitEncoderField[] {
  return Object.entries(FIELDS).flatMap(([name, definition]) => {
    const value = values[name as keyof FieldValues];
    return value === undefined ? [] : { ...definition, value: Math.round(value) };
  });
}

function describeSample(startTimestamp: number, sample: SensorSample): FieldValues {
  return {
    timestamp: startTimestamp + sample.offsetSec,
    altitude: sample.altitudeM === undefined ? undefined : (sample.altitudeM + 500) * 5,
    heartRate: sample.heartRate,
    distanceCm: sample.distanceM * 100,
    speedMmPerSec: sample.speedMps * 1000,
    powerW: sample.powerW,
  };
}

function describeTotals(startTimestamp: number, totals: RecordingTotals): FieldValues {
  return {
    timestamp: startTimestamp + totals.offsetSec + totals.durationSec,
    startTime: startTimestamp + totals.offsetSec,
    totalElapsedMs: totals.durationSec * 1000,
    totalTimerMs: totals.durationSec * 1000,
    totalDistanceCm: totals.distanceM * 100,
  };
}

export function encodeSessionFit(session: TrainingSession): Buffer {
  const recording = recordSession(session);
  const startTimestamp = FitEncoder.toFitTimestamp(session.startTime);
  const encoder = new FitEncoder();
  function writeMessage(name: keyof typeof MESSAGE_NUMBERS, values: FieldValues): void {
    encoder.writeMessage(MESSAGE_NUMBERS[name], toEncoderFields(values));
  }

  writeMessage('fileId', { fileType: ACTIVITY_FILE_TYPE });
  for (const sample of recording.samples) {
    writeMessage('record', describeSample(startTimestamp, sample));
  }
  for (const lap of recording.laps) {
    writeMessage('lap', {
      ...describeTotals(startTimestamp, lap),
      lapHeartRate: lap.meanHeartRate,
      lapPowerW: lap.meanPowerW,
    });
  }
  writeMessage('session', {
    ...describeTotals(startTimestamp, recording),
    sport: FIT_SPORTS[session.sport],
  });
  return Buffer.from(encoder.close());
}
