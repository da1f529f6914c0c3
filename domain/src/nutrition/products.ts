import { nutritionPlanFields, type Nutrients } from '../records';
import type { NutrientName } from './nutrients';

/** One serving of a generic product or of one of the athlete's own. */
export interface Product extends Nutrients {
  id: string;
  name: string;
}

/** Typical label values. Stored plans refer to these keys, so none may be renamed. */
const GENERIC_SERVINGS = {
  gel: { carbG: 25, fluidMl: 0, sodiumMg: 50, caffeineMg: 0 },
  caffeineGel: { carbG: 25, fluidMl: 0, sodiumMg: 50, caffeineMg: 100 },
  drinkMix: { carbG: 12, fluidMl: 200, sodiumMg: 150, caffeineMg: 0 },
  chews: { carbG: 16, fluidMl: 0, sodiumMg: 35, caffeineMg: 0 },
  bar: { carbG: 40, fluidMl: 0, sodiumMg: 120, caffeineMg: 0 },
  banana: { carbG: 27, fluidMl: 0, sodiumMg: 0, caffeineMg: 0 },
  cola: { carbG: 21, fluidMl: 200, sodiumMg: 20, caffeineMg: 20 },
  water: { carbG: 0, fluidMl: 200, sodiumMg: 0, caffeineMg: 0 },
  saltCapsule: { carbG: 0, fluidMl: 0, sodiumMg: 200, caffeineMg: 0 },
  caffeineTablet: { carbG: 0, fluidMl: 0, sodiumMg: 0, caffeineMg: 50 },
} satisfies Record<string, Nutrients>;

export type GenericProductId = keyof typeof GENERIC_SERVINGS;

export const WATER_PRODUCT_ID: GenericProductId = 'water';
const AID_STATION_PRODUCT_IDS: readonly string[] = ['water', 'cola', 'banana'];

export function listGenericProducts(getName: (id: GenericProductId) => string): Product[] {
  const ids = Object.keys(GENERIC_SERVINGS) as GenericProductId[];
  return ids.map((id) => ({ id, name: getName(id), ...GENERIC_SERVINGS[id] }));
}

/** Few athletes can take only gels for longer than this. */
const MAX_GEL_ONLY_DURATION_MIN = 360;
const SOLID_FOOD_IDS: GenericProductId[] = ['bar', 'chews'];

export function listStartingProductIds(durationMin: number): string[] {
  const defaultIds = nutritionPlanFields.productIds.getDefault();
  return durationMin > MAX_GEL_ONLY_DURATION_MIN ? [...defaultIds, ...SOLID_FOOD_IDS] : defaultIds;
}

export function isGenericProduct({ id }: Product): boolean {
  return id in GENERIC_SERVINGS;
}

export function isServedAtAidStations({ id }: Product): boolean {
  return AID_STATION_PRODUCT_IDS.includes(id);
}

/** In the order in which lists show them. */
export const PRODUCT_ROLES = ['food', 'caffeine', 'salt', 'sportsDrink', 'plainDrink'] as const;
export type ProductRole = (typeof PRODUCT_ROLES)[number];

const MIN_DRINK_ML = 100;
const MIN_ENERGY_CARB_G = 5;

export function isDrink(product: Nutrients): boolean {
  return product.fluidMl >= MIN_DRINK_ML;
}

/** Returns what the schedule uses `product` for. */
export function getProductRole(product: Nutrients): ProductRole {
  if (product.caffeineMg > 0) return 'caffeine';
  const hasEnergy = product.carbG >= MIN_ENERGY_CARB_G;
  if (isDrink(product)) return hasEnergy ? 'sportsDrink' : 'plainDrink';
  return hasEnergy ? 'food' : 'salt';
}

const MAIN_NUTRIENTS_BY_ROLE = {
  food: 'carbG',
  sportsDrink: 'fluidMl',
  plainDrink: 'fluidMl',
  salt: 'sodiumMg',
  caffeine: 'caffeineMg',
} as const;

/** Returns the nutrient under which charts and lists show `product`. */
export function getMainNutrient(product: Product): NutrientName {
  return MAIN_NUTRIENTS_BY_ROLE[getProductRole(product)];
}
