import { MAX_DISTANCE_KM, MAX_HEART_RATE, MAX_POWER_W } from '../records';

/** A reading outside its range is a sensor fault. Devices write a heart rate of 0 for "none". */
const VALID_RANGES = {
  hr: { min: 20, max: MAX_HEART_RATE },
  speed: { min: 0, max: 50 },
  power: { min: 0, max: MAX_POWER_W },
  eleM: { min: -499, max: 9000 },
  distanceM: { min: 0, max: MAX_DISTANCE_KM * 1000 },
};

export function validateReading(
  channel: keyof typeof VALID_RANGES,
  value?: number | null,
): number | null {
  const { min, max } = VALID_RANGES[channel];
  return value != null && value >= min && value <= max ? value : null;
}
