import type { ActivitySport } from '../records';

type SpeedQuantity = 'pace' | 'swimPace' | 'speed';

/** Returns the quantity in which athletes of `sport` state how fast they went. */
export function getSpeedQuantity(sport: ActivitySport): SpeedQuantity {
  if (sport === 'run') return 'pace';
  return sport === 'swim' ? 'swimPace' : 'speed';
}

/** Converts m/s to the stored unit of `getSpeedQuantity(sport)`. */
export function convertSpeed(sport: ActivitySport, speedMps: number): number {
  return getSpeedQuantity(sport) === 'speed' ? speedMps : 1000 / speedMps;
}

/** Converts s/km to the stored unit of `getSpeedQuantity(sport)`. It is its own inverse. */
export function convertSportPace(sport: ActivitySport, value: number): number {
  return getSpeedQuantity(sport) === 'speed' ? 1000 / value : value;
}
