import { group } from 'd3-array';
import { countProducts, type FuelPlan, type FuelStop, type ProductCount } from '../nutrition';
import { getElapsedSecAtKm, type RacePrediction } from '../pacing';
import type { UnitSystem } from '../records';
import { convertToStored } from '../units';
import { listWaypoints, type Waypoint } from './waypoints';

export interface RaceCardRow extends Waypoint {
  /** What to take after the previous row, up to and including this one. */
  fuel: ProductCount[];
}

export interface RaceCard {
  preStartFuel: ProductCount[];
  rows: RaceCardRow[];
}

interface RaceCardOptions {
  fuelPlan?: FuelPlan | null;
  system?: UnitSystem;
  raceCutoffMin?: number | null;
}

/** A fuel stop this soon after a waypoint is listed with that waypoint. */
const STOP_TOLERANCE_SEC = 60;

/** The fuel plan can have another duration than `prediction`, so a stop is matched by distance. */
function predictStopSec(
  { minute, position }: FuelStop,
  fuelPlan: FuelPlan,
  prediction: RacePrediction,
): number {
  const leg = position && prediction.legs[position.legIndex];
  if (!position || !leg) return (minute / fuelPlan.fields.durationMin) * prediction.finishSec;
  return getElapsedSecAtKm(prediction.legs, leg.startKm + position.km);
}

/** Groups the stops by the index of the next waypoint. Those before the start have index -1. */
function groupStops(
  fuelPlan: FuelPlan,
  prediction: RacePrediction,
  waypoints: readonly Waypoint[],
): Map<number, FuelStop[]> {
  return group(fuelPlan.stops, (stop) => {
    if (stop.minute < 0) return -1;
    const stopSec = predictStopSec(stop, fuelPlan, prediction);
    const stopLegIndex = stop.position?.legIndex ?? 0;
    return waypoints.findIndex(
      ({ kind, legIndex, elapsedSec }) =>
        kind === 'finish' ||
        (legIndex >= stopLegIndex && elapsedSec >= stopSec - STOP_TOLERANCE_SEC),
    );
  });
}

export function buildRaceCard(
  prediction: RacePrediction,
  { fuelPlan = null, system = 'metric', raceCutoffMin = null }: RaceCardOptions = {},
): RaceCard {
  const waypoints = listWaypoints(
    prediction,
    convertToStored('distance', 1, system),
    raceCutoffMin,
  );
  const stopsByRowIndex = fuelPlan && groupStops(fuelPlan, prediction, waypoints);
  const countFuel = (rowIndex: number): ProductCount[] =>
    countProducts(stopsByRowIndex?.get(rowIndex)?.flatMap(({ entries }) => entries) ?? []);

  return {
    preStartFuel: countFuel(-1),
    rows: waypoints.map((waypoint, rowIndex) => ({
      ...waypoint,
      fuel: countFuel(rowIndex),
    })),
  };
}
