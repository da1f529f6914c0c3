import type { Nutrients } from '../records';
import { MAX_CAFFEINE_DOSE_MG } from './caffeine';
import { sumEntries, type FuelPlan } from './fuelPlan';
import { NUTRIENT_NAMES, type NutrientName } from './nutrients';

export type FuelWarning =
  | { code: 'caffeineOverCap'; totalMg: number; capMg: number }
  | { code: 'caffeineDoseTooHigh'; minute: number; doseMg: number }
  | { code: 'underTarget' | 'overTarget'; nutrient: NutrientName; difference: number };

const RELATIVE_TOLERANCE = 0.1;
/** Whole servings cannot come reliably closer to a target than this. */
const ABSOLUTE_TOLERANCES: Nutrients = { carbG: 12, fluidMl: 200, sodiumMg: 150, caffeineMg: 50 };

export function listCaffeineWarnings(plan: FuelPlan): FuelWarning[] {
  const { stops, planned, target, caffeineCapMg: capMg } = plan;
  const doseWarnings = stops.flatMap(({ minute, entries }): FuelWarning[] => {
    const doseMg = sumEntries(entries).caffeineMg;
    return doseMg > MAX_CAFFEINE_DOSE_MG ? [{ code: 'caffeineDoseTooHigh', minute, doseMg }] : [];
  });
  const totalMg = Math.max(planned.caffeineMg, target.caffeineMg);
  return totalMg > capMg
    ? [{ code: 'caffeineOverCap', totalMg, capMg }, ...doseWarnings]
    : doseWarnings;
}

export function listTargetWarnings(plan: FuelPlan): FuelWarning[] {
  const { planned, caffeineCapMg } = plan;
  // Edited hours can total more caffeine than the cap, and that part is not a shortfall.
  const target = { ...plan.target, caffeineMg: Math.min(plan.target.caffeineMg, caffeineCapMg) };
  return NUTRIENT_NAMES.flatMap((nutrient): FuelWarning[] => {
    const difference = Math.abs(planned[nutrient] - target[nutrient]);
    const tolerance = Math.max(
      target[nutrient] * RELATIVE_TOLERANCE,
      ABSOLUTE_TOLERANCES[nutrient],
    );
    if (difference <= tolerance) return [];
    if (planned[nutrient] < target[nutrient])
      return [{ code: 'underTarget', nutrient, difference }];
    // Excess caffeine is measured against the cap instead.
    return nutrient === 'caffeineMg' ? [] : [{ code: 'overTarget', nutrient, difference }];
  });
}
