import { clampValue } from '../math';
import { getRaceTimeRange } from '../races';
import {
  MAX_DURATION_SEC,
  type EffortType,
  type LegSport,
  type SportEffort,
  type UnitSystem,
} from '../records';
import { convertSportPace, convertToStored, getSpeedQuantity } from '../units';
import { sumPacedLegs } from './legTotals';
import { supportsPower } from './power';
import type { PacedLeg, PacingResult } from './types';

export interface ValueRange {
  min: number;
  max: number;
}

const POWER_RANGE_W: ValueRange = { min: 30, max: 800 };
const PACE_RANGES: Record<LegSport, ValueRange> = {
  swim: { min: 450, max: 3600 },
  bike: { min: 60, max: 720 },
  run: { min: 120, max: 1800 },
  other: { min: 60, max: 3600 },
};

const POWER_STEP_W = 5;
const SPEED_STEP = 0.5;

export function listEffortTypes(sport: LegSport): EffortType[] {
  return supportsPower(sport) ? ['pace', 'power', 'time'] : ['pace', 'time'];
}

/** Returns `getRaceTimeRange`, extended for a prediction with long stops, such as a stage race's. */
export function getTargetTimeRange(legs: readonly PacedLeg[]): ValueRange {
  const { minSec, maxSec } = getRaceTimeRange(
    legs.map(({ sport, distanceKm }) => ({ sport, km: distanceKm })),
  );
  const predictedSec = (legs.at(-1)?.endSec ?? 0) - (legs[0]?.startSec ?? 0);
  return { min: minSec, max: clampValue(Math.ceil(2 * predictedSec), maxSec, MAX_DURATION_SEC) };
}

export function getEffortRange(
  { sport, effortType }: SportEffort,
  legs: readonly PacedLeg[],
): ValueRange {
  if (effortType === 'time') return getTargetTimeRange(legs.filter((leg) => leg.sport === sport));
  return effortType === 'power' ? POWER_RANGE_W : PACE_RANGES[sport];
}

/** Returns the effort of `effortType` that gives `sport` the times that it has in `result`. */
export function getEquivalentEffort(
  result: PacingResult,
  sport: LegSport,
  effortType: EffortType,
): SportEffort {
  const legs = result.legs.filter((leg) => leg.sport === sport);
  const values = {
    pace: legs[0]?.flatPaceSecPerKm,
    power: legs[0]?.powerW,
    time: legs.length === result.legs.length ? result.finishSec : sumPacedLegs(legs).timeSec,
  };
  const effortValue = values[effortType];
  if (!effortValue) throw new RangeError(`result has no ${effortType} for sport "${sport}"`);
  return { sport, effortType, effortValue };
}

/** Rounds `effort` to a value that the athlete would type, then moves it by `stepCount` steps. */
export function stepEffort(
  effort: SportEffort,
  stepCount: number,
  system: UnitSystem,
): SportEffort {
  const { sport, effortType, effortValue } = effort;
  const moveValue = (value: number, step: number): number =>
    (Math.round(value / step) + stepCount) * step;
  if (effortType === 'power')
    return { ...effort, effortValue: moveValue(effortValue, POWER_STEP_W) };
  if (effortType === 'time')
    return { ...effort, effortValue: moveValue(effortValue, effortValue < 3600 ? 10 : 60) };

  const quantity = getSpeedQuantity(sport);
  const step = convertToStored(quantity, quantity === 'speed' ? SPEED_STEP : 1, system);
  return {
    ...effort,
    effortValue: convertSportPace(sport, moveValue(convertSportPace(sport, effortValue), step)),
  };
}
