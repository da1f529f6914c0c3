import { least, range } from 'd3-array';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import * as yup from 'yup';
import { addCalendarDays, getLocalTime, getTimeInZone } from '../dates';
import { getInstantAtRace, getRaceStart, getRaceTimeRange, type RaceSchedule } from '../races';
import {
  defineEnum,
  defineInteger,
  defineNumber,
  defineText,
  defineTimeOfDay,
  MAX_DISTANCE_KM,
  MAX_DURATION_MIN,
  MAX_LEG_COUNT,
  MAX_NAME_LENGTH,
  stopSecField,
} from '../records';
import { getArrivalSec } from './timeline';
import type { PacedLeg, PacingResult } from './types';

export const CUTOFF_TYPES = ['timeOfDay', 'raceTime'] as const;

const MINUTES_PER_DAY = 24 * 60;

const kmField = defineNumber(0, MAX_DISTANCE_KM);
const cutoffField = defineNumber(0, MAX_DURATION_MIN).nullable();
const timeOfDayField = defineTimeOfDay();
const hiddenField = yup.mixed().nullable();
const baseSchema = yup.object({
  legIndex: defineInteger(0, MAX_LEG_COUNT - 1),
  name: defineText(MAX_NAME_LENGTH).trim(),
  km: kmField,
  aid: yup.boolean().defined(),
  /** Selects which of `cutoffTime` and `cutoffMin` the form shows and uses. */
  cutoffType: defineEnum(CUTOFF_TYPES),
  cutoffTime: timeOfDayField
    .nullable()
    .when('cutoffType', ([cutoffType], schema) =>
      cutoffType === 'timeOfDay' ? schema : hiddenField,
    ),
  cutoffMin: cutoffField,
  stopSec: stopSecField.nullable(),
});

/** Returns the least time in which anyone could reach `km` of the leg at `legIndex`. */
function getMinCutoffMin(legs: readonly PacedLeg[], legIndex: number, km: number): number {
  const coveredLegs = legs.slice(0, legIndex + 1).map((leg) => ({
    sport: leg.sport,
    km: leg.legIndex === legIndex ? Math.min(km, leg.distanceKm) : leg.distanceKm,
  }));
  return Math.ceil(getRaceTimeRange(coveredLegs).minSec / 60);
}

/** A checkpoint lies on its leg. Its cutoff's lower bound decides whether `3:30` can mean minutes. */
export function defineCheckpointForm(legs: readonly PacedLeg[]): typeof baseSchema {
  return baseSchema.shape({
    km: kmField.when('legIndex', ([legIndex], schema) =>
      schema.max(legs[legIndex]?.distanceKm ?? 0),
    ),
    cutoffMin: cutoffField.when(
      ['cutoffType', 'legIndex', 'km'],
      ([cutoffType, legIndex, km], schema) =>
        cutoffType === 'raceTime'
          ? schema.min(getMinCutoffMin(legs, legIndex, km || 0))
          : hiddenField,
    ),
  });
}

/** Returns `cutoffMin` as `HH:mm` on the clock at the race, or null with no start time or cutoff. */
export function getCutoffTime(race: RaceSchedule, cutoffMin: number | null): string | null {
  const start = getRaceStart(race);
  if (!start || cutoffMin === null) return null;
  const instant = addMinutes(start, cutoffMin);
  return race.timeZone ? getTimeInZone(instant, race.timeZone) : getLocalTime(instant);
}

type CutoffValues = Pick<
  yup.InferType<typeof baseSchema>,
  'cutoffType' | 'cutoffTime' | 'cutoffMin'
> & {
  legIndex: number | null;
  km: number | null;
};

/**
 * Returns the form's cutoff in minutes since the start, or null when it has none. A `cutoffTime` is
 * on the day nearest to the arrival of an athlete who finishes exactly at the race's cutoff.
 */
export function getFormCutoffMin(
  race: RaceSchedule,
  { legs, finishSec }: PacingResult,
  { legIndex, km, cutoffType, cutoffTime, cutoffMin }: CutoffValues,
): number | null {
  if (cutoffType === 'raceTime') return cutoffMin;
  const start = getRaceStart(race);
  const leg = legs[legIndex ?? 0];
  if (!start || !leg || !timeOfDayField.isValidSync(cutoffTime)) return null;

  const expectedMin =
    (getArrivalSec(leg, km || 0) / finishSec) * (race.cutoffMin ?? finishSec / 60);
  const candidates = range(Math.ceil(expectedMin / MINUTES_PER_DAY) + 2)
    .map((dayOffset) => getInstantAtRace(race, addCalendarDays(race.date, dayOffset), cutoffTime))
    .map((instant) => differenceInMinutes(instant, start))
    .filter((minute) => minute > 0);
  return least(candidates, (minute) => Math.abs(minute - expectedMin)) ?? null;
}
