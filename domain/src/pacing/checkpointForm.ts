import * as yup from 'yup';
import {
  defineInteger,
  defineNumber,
  defineText,
  MAX_DISTANCE_KM,
  MAX_DURATION_MIN,
  MAX_LEG_COUNT,
  MAX_NAME_LENGTH,
  stopSecField,
} from '../records';
import { getTimeRange } from './efforts';
import type { PacedLeg } from './types';

const kmField = defineNumber(0, MAX_DISTANCE_KM);
const cutoffField = defineNumber(0, MAX_DURATION_MIN).nullable();
const baseSchema = yup.object({
  legIndex: defineInteger(0, MAX_LEG_COUNT - 1),
  name: defineText(MAX_NAME_LENGTH).trim(),
  km: kmField,
  aid: yup.boolean().defined(),
  cutoffMin: cutoffField,
  stopSec: stopSecField.nullable(),
});

/** Returns the least time in which anyone could reach `km` of the leg at `legIndex`. */
function getMinCutoffMin(legs: readonly PacedLeg[], legIndex: number, km: number): number {
  const coveredLegs = legs
    .slice(0, legIndex + 1)
    .map((leg) =>
      leg.legIndex === legIndex ? { ...leg, distanceKm: Math.min(km, leg.distanceKm) } : leg,
    );
  return Math.max(1, Math.floor(getTimeRange(coveredLegs).min / 60));
}

/** A checkpoint lies on its leg. Its cutoff's lower bound decides whether `3:30` can mean minutes. */
export function defineCheckpointForm(legs: readonly PacedLeg[]): typeof baseSchema {
  return baseSchema.shape({
    km: kmField.when('legIndex', ([legIndex], schema) =>
      schema.max(legs[legIndex]?.distanceKm ?? 0),
    ),
    cutoffMin: cutoffField.when(['legIndex', 'km'], ([legIndex, km], schema) =>
      schema.min(getMinCutoffMin(legs, legIndex, km || 0)),
    ),
  });
}
