import type { RawSample } from '@taperline/domain/analysis';
import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';
import { START_TIME } from './recordings';

export type FitMessage = [globalNumber: number, fields: FitEncoderField[]];

const START_TIMESTAMP = FitEncoder.toFitTimestamp(new Date(START_TIME));
const BASE_TYPES_BY_SIZE = { 1: FitBaseType.Uint8, 2: FitBaseType.Uint16, 4: FitBaseType.Uint32 };
const SPORT_NUMBERS = { run: 1, bike: 2, transition: 3, swim: 5 };

/** Builds unsigned fields, without those whose value is NaN. */
function buildFields(...entries: [number: number, size: 1 | 2 | 4, value: number][]) {
  return entries
    .filter(([, , value]) => Number.isFinite(value))
    .map(([number, size, value]) => ({
      number,
      size,
      baseType: BASE_TYPES_BY_SIZE[size],
      value: Math.round(value),
    }));
}

export function buildRecordMessage({
  t,
  hr,
  distanceM,
  speed,
  power,
  eleM,
}: RawSample): FitMessage {
  return [
    20,
    buildFields(
      [253, 4, START_TIMESTAMP + t],
      [2, 2, ((eleM ?? NaN) + 500) * 5],
      [3, 1, hr ?? NaN],
      [5, 4, (distanceM ?? NaN) * 100],
      [6, 2, (speed ?? NaN) * 1000],
      [7, 2, power ?? NaN],
    ),
  ];
}

/** The session has an elapsed time and no timer time. */
export function buildSessionMessage(
  sport: keyof typeof SPORT_NUMBERS,
  startSec: number,
  elapsedSec: number,
  distanceM?: number,
): FitMessage {
  return [
    18,
    buildFields(
      [2, 4, START_TIMESTAMP + startSec],
      [5, 1, SPORT_NUMBERS[sport]],
      [7, 4, elapsedSec * 1000],
      [9, 4, (distanceM ?? NaN) * 100],
    ),
  ];
}

export function buildTimerMessage(eventType: 'start' | 'stop', offsetSec: number): FitMessage {
  return [
    21,
    buildFields(
      [253, 4, START_TIMESTAMP + offsetSec],
      [0, 1, 0],
      [1, 1, eventType === 'start' ? 0 : 4],
    ),
  ];
}

/** A length without `speedMps` is a rest. */
export function buildLengthMessage(startSec: number, speedMps = NaN): FitMessage {
  return [
    101,
    buildFields(
      [2, 4, START_TIMESTAMP + startSec],
      [6, 2, speedMps * 1000],
      [12, 1, speedMps ? 1 : 0],
    ),
  ];
}

export function buildActivityMessage(utcOffsetMin: number): FitMessage {
  return [34, buildFields([253, 4, START_TIMESTAMP], [5, 4, START_TIMESTAMP + utcOffsetMin * 60])];
}

/** The beat at 0 s ties the strap's counter to the clock. */
export function buildHeartBeatMessage(offsetSec: number, hr: number): FitMessage {
  return [
    132,
    buildFields(
      [253, 4, offsetSec === 0 ? START_TIMESTAMP : NaN],
      [6, 1, hr],
      [9, 4, (5000 + offsetSec) * 1024],
    ),
  ];
}

export function encodeFit(messages: FitMessage[]) {
  const encoder = new FitEncoder();
  for (const [globalNumber, fields] of messages) encoder.writeMessage(globalNumber, fields);
  return Buffer.from(encoder.close());
}
