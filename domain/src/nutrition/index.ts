export { MAX_CAFFEINE_DOSE_MG } from './caffeine';
export {
  BREAKFAST_GRAMS_PER_KG,
  LOADING_GRAMS_PER_KG,
  needsCarbLoading,
  scaleBand,
  SINGLE_SUGAR_LIMIT,
  type Band,
} from './carbohydrate';
export * from './fuelPlan';
export * from './fuelWarnings';
export { replaceFuelItems } from './itemEdits';
export { buildNutrients, NUTRIENT_NAMES, type NutrientName } from './nutrients';
export * from './packing';
export * from './planFields';
export * from './planNutrition';
export * from './predictedTimeline';
export {
  getMainNutrient,
  isDrink,
  isGenericProduct,
  listGenericProducts,
  listStartingProductIds,
  WATER_PRODUCT_ID,
  type Product,
} from './products';
export * from './raceTiming';
export {
  classifySweatLoss,
  computeSweatLoss,
  isPlausibleSweatLoss,
  sweatTestFields,
} from './sweat';
export { getPositionAtMinute, isInWater, scaleTimeline, type RaceTimeline } from './timeline';
