import { sum } from 'd3-array';
import type { Nutrients } from '../records';

export const NUTRIENT_NAMES = ['carbG', 'fluidMl', 'sodiumMg', 'caffeineMg'] as const;
export type NutrientName = (typeof NUTRIENT_NAMES)[number];

export function buildNutrients(getAmount: (name: NutrientName) => number): Nutrients {
  return {
    carbG: getAmount('carbG'),
    fluidMl: getAmount('fluidMl'),
    sodiumMg: getAmount('sodiumMg'),
    caffeineMg: getAmount('caffeineMg'),
  };
}

export function sumNutrient(rows: readonly Nutrients[], name: NutrientName): number {
  return sum(rows, (row) => row[name]);
}

export function sumNutrients(rows: readonly Nutrients[]): Nutrients {
  return buildNutrients((name) => sumNutrient(rows, name));
}
