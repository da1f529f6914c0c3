import type { LegSport } from '../records';

export const DEFAULT_WEIGHT_KG = 75;

const BIKE_WEIGHT_KG = 9;
const GRAVITY = 9.81;
const ROLLING_RESISTANCE = 0.004;
const AIR_DENSITY = 1.225;
const DRAG_AREA_M2 = 0.32;
const DRAG_FACTOR = (AIR_DENSITY * DRAG_AREA_M2) / 2;
const RUN_W_PER_KG_PER_MPS = 1.04;

const MAX_SPEED_MPS = 128;
const BISECTION_STEP_COUNT = 32;

/** Returns gravity plus rolling resistance in newtons; negative where the bike rolls by itself. */
function computeSlopeForce(gradePct: number, weightKg: number): number {
  const angle = Math.atan(gradePct / 100);
  return (
    (weightKg + BIKE_WEIGHT_KG) * GRAVITY * (Math.sin(angle) + ROLLING_RESISTANCE * Math.cos(angle))
  );
}

/** Returns the steady speed in m/s. Bisects, as Newton's method finds negative roots downhill. */
export function computeBikeSpeed(powerW: number, gradePct: number, weightKg: number): number {
  const slopeForce = computeSlopeForce(gradePct, weightKg);
  let lower = 0;
  let upper = MAX_SPEED_MPS;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const speed = (lower + upper) / 2;
    if ((slopeForce + DRAG_FACTOR * speed * speed) * speed < powerW) lower = speed;
    else upper = speed;
  }
  return (lower + upper) / 2;
}

export function supportsPower(sport: LegSport): boolean {
  return sport === 'bike' || sport === 'run';
}

/** Returns the pace in s/km that `powerW` gives on flat ground. */
export function convertPowerToPace(sport: LegSport, powerW: number, weightKg: number): number {
  if (sport === 'bike') return 1000 / computeBikeSpeed(powerW, 0, weightKg);
  return (1000 * RUN_W_PER_KG_PER_MPS * weightKg) / powerW;
}

/** Returns the power in W that `paceSecPerKm` takes on flat ground. */
export function convertPaceToPower(
  sport: LegSport,
  paceSecPerKm: number,
  weightKg: number,
): number {
  const speed = 1000 / paceSecPerKm;
  if (sport === 'bike') return (computeSlopeForce(0, weightKg) + DRAG_FACTOR * speed ** 2) * speed;
  return RUN_W_PER_KG_PER_MPS * weightKg * speed;
}
