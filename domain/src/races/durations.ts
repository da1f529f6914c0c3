import { sum } from 'd3-array';
import type { NumberSchema } from 'yup';
import { clampValue } from '../math';
import { defineInteger, MAX_DURATION_SEC, type LegSport, type RaceLeg } from '../records';
import { sumLegDistances } from './legs';

/** Faster than any record, also downhill or with a current. */
const FASTEST_SEC_PER_KM: Record<LegSport, number> = { swim: 300, bike: 45, run: 90, other: 45 };
/** Allows for a very short race that is steep or has a generous cutoff. */
const MIN_UPPER_BOUND_SEC = 2 * 3600;

/**
 * Returns a range that contains any real time over `legs`. Except for a very short race, `maxSec` is
 * just under 60 times `minSec`, so a typed `3:30` is in range as hours or as minutes, never as both.
 */
export function getRaceTimeRange(legs: readonly RaceLeg[]): { minSec: number; maxSec: number } {
  const minSec = Math.max(
    Math.floor(sum(legs, (leg) => leg.km * FASTEST_SEC_PER_KM[leg.sport])),
    1,
  );
  return { minSec, maxSec: clampValue((minSec - 1) * 60, MIN_UPPER_BOUND_SEC, MAX_DURATION_SEC) };
}

export function defineRaceDuration(
  legs: readonly RaceLeg[],
  unit: 'sec' | 'min',
): NumberSchema<number> {
  const secPerUnit = unit === 'min' ? 60 : 1;
  const { minSec, maxSec } = getRaceTimeRange(legs);
  return defineInteger(Math.ceil(minSec / secPerUnit), Math.floor(maxSec / secPerUnit));
}

/** Returns an optional `defineRaceDuration` for the legs in the sibling field `disciplines`. */
export function defineDurationForLegs(unit: 'sec' | 'min'): NumberSchema<number | null> {
  return defineInteger(1, MAX_DURATION_SEC)
    .nullable()
    .when('disciplines', ([legs], schema) =>
      sumLegDistances(legs ?? []) > 0 ? defineRaceDuration(legs, unit).nullable() : schema,
    );
}
