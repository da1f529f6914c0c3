const UPHILL_COST_PER_PCT = 0.033;
const DOWNHILL_GAIN_PER_PCT = 0.018;
export const MIN_ROAD_FACTOR = 0.85;

const STEEP_UPHILL_PCT = 5;
const STEEP_DOWNHILL_PCT = -10;
const BRAKING_COST_PER_PCT = 0.03;
/** The steepest slope that Minetti measured. */
const MAX_MEASURED_SLOPE = 0.45;

/** Returns the multiplier of flat running pace on a road of `gradePct`. */
export function computeRunGradeFactor(gradePct: number): number {
  if (gradePct > 0) return 1 + UPHILL_COST_PER_PCT * gradePct;
  return Math.max(MIN_ROAD_FACTOR, 1 + DOWNHILL_GAIN_PER_PCT * gradePct);
}

/** Returns the energy cost of running in J/kg/m (Minetti et al., 2002), in Horner form. */
function computeRunningCost(gradePct: number): number {
  const slope = Math.min(gradePct / 100, MAX_MEASURED_SLOPE);
  return ((((155.4 * slope - 30.4) * slope - 43.3) * slope + 46.3) * slope + 19.5) * slope + 3.6;
}

const FLAT_COST = computeRunningCost(0);
const STEEP_UPHILL_COST = computeRunningCost(STEEP_UPHILL_PCT);

/** Returns the multiplier of flat running pace on a trail. From -10% to +5% it is the road's. */
export function computeTrailGradeFactor(gradePct: number): number {
  if (gradePct > STEEP_UPHILL_PCT) {
    const extraCost = computeRunningCost(gradePct) - STEEP_UPHILL_COST;
    return computeRunGradeFactor(STEEP_UPHILL_PCT) + extraCost / FLAT_COST;
  }
  if (gradePct < STEEP_DOWNHILL_PCT) {
    return MIN_ROAD_FACTOR + BRAKING_COST_PER_PCT * (STEEP_DOWNHILL_PCT - gradePct);
  }
  return computeRunGradeFactor(gradePct);
}
