import { sum } from 'd3-array';
import type { PacedLeg } from './types';

export interface LegTotals {
  distanceKm: number;
  /** Includes stops, but no transition. */
  timeSec: number;
  /** Excludes stops. */
  paceSecPerKm: number;
}

export function sumPacedLegs(legs: readonly PacedLeg[]): LegTotals {
  const distanceKm = sum(legs, (leg) => leg.distanceKm);
  const timeSec = sum(legs, (leg) => leg.endSec - leg.startSec);
  const stopSec = sum(legs, (leg) => leg.allowanceSec.stops);
  return { distanceKm, timeSec, paceSecPerKm: (timeSec - stopSec) / distanceKm };
}
