import { listFuelMinutes } from './fuelMinutes';
import { findNextFuelMinute, listFuelWindows, type RaceTimeline } from './timeline';

const CAFFEINE_MG_PER_KG = 3;
const CAP_WITHOUT_WEIGHT_MG = 200;
const ABSOLUTE_CAP_MG = 400;
export const MAX_CAFFEINE_DOSE_MG = 200;
export const PRE_START_MINUTE = -45;

export function getCaffeineCapMg(weightKg: number | null | undefined): number {
  if (!weightKg) return CAP_WITHOUT_WEIGHT_MG;
  return Math.min(Math.floor(weightKg * CAFFEINE_MG_PER_KG), ABSOLUTE_CAP_MG);
}

/** Returns the minute of the second dose, or null when the final third is all in the water. */
export function findLateDoseMinute(timeline: RaceTimeline): number | null {
  const finalThirdStartMin = (timeline.durationMin * 2) / 3;
  return (
    listFuelMinutes(timeline).find((minute) => minute >= finalThirdStartMin) ??
    findNextFuelMinute(listFuelWindows(timeline), finalThirdStartMin)
  );
}
