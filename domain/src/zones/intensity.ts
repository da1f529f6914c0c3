import type { ZoneMetric } from '../records';

const ZONE_INTENSITY_FACTORS = [0.55, 0.7, 0.85, 0.97, 1.1];
const STRENGTH_LOAD_PER_MIN = 0.6;

/** Returns the intensity factor that `zoneIndex` (1 to 5) has without a threshold. */
export function getZoneIntensityFactor(zoneIndex: number): number {
  const factor = ZONE_INTENSITY_FACTORS[zoneIndex - 1];
  if (factor === undefined) throw new RangeError(`zoneIndex must be 1 to 5, got ${zoneIndex}`);
  return factor;
}

/** For pace the factor is the ratio of speeds, so that a slower pace is easier. */
export function computeIntensityFactor(
  metric: ZoneMetric,
  value: number,
  threshold: number,
): number {
  return metric === 'pace' ? threshold / value : value / threshold;
}

export function computeEnduranceLoad(durationSec: number, intensityFactor: number): number {
  return (durationSec / 3600) * intensityFactor ** 2 * 100;
}

export function computeStrengthLoad(durationSec: number): number {
  return (durationSec / 60) * STRENGTH_LOAD_PER_MIN;
}
