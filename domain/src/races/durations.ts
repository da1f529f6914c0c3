import type { NumberSchema } from 'yup';
import { defineInteger, MAX_DURATION_SEC } from '../records';
import { sumLegDistances } from './legs';

const FASTEST_SEC_PER_KM = 45;
const SLOWEST_SEC_PER_KM = 3600;
const MIN_UPPER_BOUND_SEC = 6 * 3600;

/**
 * Returns a duration field whose range contains any real time over `distanceKm`. The range decides
 * whether a typed `3:30` means hours or minutes.
 */
export function defineRaceDuration(distanceKm: number, unit: 'sec' | 'min'): NumberSchema<number> {
  const secPerUnit = unit === 'min' ? 60 : 1;
  const minSec = Math.max(distanceKm * FASTEST_SEC_PER_KM, 1);
  const maxSec = Math.min(
    Math.max(distanceKm * SLOWEST_SEC_PER_KM, MIN_UPPER_BOUND_SEC),
    MAX_DURATION_SEC,
  );
  return defineInteger(Math.ceil(minSec / secPerUnit), Math.floor(maxSec / secPerUnit));
}

/** Returns an optional `defineRaceDuration` for the legs in the sibling field `disciplines`. */
export function defineDurationForLegs(unit: 'sec' | 'min'): NumberSchema<number | null> {
  return defineInteger(1, MAX_DURATION_SEC)
    .nullable()
    .when('disciplines', ([legs], schema) => {
      const distanceKm = sumLegDistances(legs ?? []);
      return distanceKm > 0 ? defineRaceDuration(distanceKm, unit).nullable() : schema;
    });
}
