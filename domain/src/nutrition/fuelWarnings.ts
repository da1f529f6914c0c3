import { rollups } from 'd3-array';
import type { Nutrients } from '../records';
import { MAX_CAFFEINE_DOSE_MG } from './caffeine';
import type { FuelEntry } from './fuelPlan';
import { NUTRIENT_NAMES, sumNutrient, type NutrientName } from './nutrients';

export type FuelWarning =
  | { code: 'caffeineOverCap'; totalMg: number; capMg: number }
  | { code: 'caffeineDoseTooHigh'; minute: number; doseMg: number }
  | { code: 'underTarget' | 'overTarget'; nutrient: NutrientName; difference: number };

const RELATIVE_TOLERANCE = 0.1;
/** Whole servings cannot come reliably closer to a target than this. */
const ABSOLUTE_TOLERANCES: Nutrients = { carbG: 12, fluidMl: 200, sodiumMg: 150, caffeineMg: 50 };

interface FuelTotals {
  entries: readonly FuelEntry[];
  planned: Nutrients;
  target: Nutrients;
  caffeineCapMg: number;
}

export function listCaffeineWarnings(totals: FuelTotals): FuelWarning[] {
  const { entries, planned, target, caffeineCapMg: capMg } = totals;
  const doses = rollups(
    entries,
    (doseEntries) =>
      sumNutrient(
        doseEntries.map(({ product }) => product),
        'caffeineMg',
      ),
    ({ minute }) => minute,
  );
  const doseWarnings = doses
    .filter(([, doseMg]) => doseMg > MAX_CAFFEINE_DOSE_MG)
    .map(([minute, doseMg]): FuelWarning => ({ code: 'caffeineDoseTooHigh', minute, doseMg }));
  const totalMg = Math.max(planned.caffeineMg, target.caffeineMg);
  return totalMg > capMg
    ? [{ code: 'caffeineOverCap', totalMg, capMg }, ...doseWarnings]
    : doseWarnings;
}

export function listTargetWarnings({ planned, target }: FuelTotals): FuelWarning[] {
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
