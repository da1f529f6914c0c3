import {
  defineNumber,
  profileFields,
  type InferFields,
  type Nutrients,
  type SweatLevel,
} from '../records';

type HydrationRates = Pick<Nutrients, 'fluidMl' | 'sodiumMg'>;

const RATES_BY_LEVEL: Record<SweatLevel, HydrationRates> = {
  low: { fluidMl: 400, sodiumMg: 300 },
  medium: { fluidMl: 600, sodiumMg: 500 },
  high: { fluidMl: 800, sodiumMg: 700 },
};

const MEDIUM_LOSS_ML_PER_HOUR = 750;
const HIGH_LOSS_ML_PER_HOUR = 1250;

export const sweatTestFields = {
  weightBeforeKg: profileFields.weightKg.nonNullable(),
  weightAfterKg: profileFields.weightKg.nonNullable(),
  drinkMl: defineNumber(0, 20_000),
  durationMin: defineNumber(20, 600),
};
export type SweatTest = InferFields<typeof sweatTestFields>;

/** Returns the sweat loss in ml/h, taking 1 kg of body mass as 1 litre. */
export function computeSweatLoss(test: SweatTest): number {
  const lossMl = (test.weightBeforeKg - test.weightAfterKg) * 1000 + test.drinkMl;
  return Math.floor((Math.round(lossMl) * 60) / test.durationMin);
}

/** A loss outside this range is more likely a typing or weighing error than a measurement. */
export function isPlausibleSweatLoss(lossMlPerHour: number): boolean {
  return lossMlPerHour >= 100 && lossMlPerHour <= 5000;
}

export function classifySweatLoss(lossMlPerHour: number): SweatLevel {
  if (lossMlPerHour < MEDIUM_LOSS_ML_PER_HOUR) return 'low';
  return lossMlPerHour < HIGH_LOSS_ML_PER_HOUR ? 'medium' : 'high';
}

/** Returns the amounts per hour for `sweat`. Fluid never exceeds `lossMlPerHour`. */
export function getHydrationRates(
  sweat: SweatLevel,
  lossMlPerHour: number | null | undefined,
): HydrationRates {
  const { fluidMl, sodiumMg } = RATES_BY_LEVEL[sweat];
  return { fluidMl: Math.min(fluidMl, lossMlPerHour ?? Infinity), sodiumMg };
}
